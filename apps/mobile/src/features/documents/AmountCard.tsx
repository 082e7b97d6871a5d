import type { DocumentHeader, Tender } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Card, Row } from '@/ui';
import { HeroFigure, HeroStat } from '../reports/HeroFigure';
import { getTenderName } from './tenders';

interface AmountCardProps {
  label: string;
  /** Undefined when the amount is hidden. */
  fen: number | undefined;
  document: DocumentHeader;
  /** Lesser figures, as HeroStats. */
  children?: ReactNode;
}

/** The leading card of a document. */
export function AmountCard({ label, fen, document, children }: AmountCardProps) {
  const { t } = useLingui();
  return (
    <Card color="hero">
      {fen === undefined ? (
        <HeroStat label={label} text={t`Hidden`} />
      ) : (
        <HeroFigure label={label} fen={fen} isStruckOut={document.status === 'void'} />
      )}
      {children ? <Row wrap>{children}</Row> : null}
    </Card>
  );
}

export function TenderStat({ tender }: { tender: Partial<Tender> }) {
  const { t } = useLingui();
  return <HeroStat label={t`Payment method`} text={getTenderName(tender)} />;
}
