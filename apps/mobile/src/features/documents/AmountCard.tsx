import type { DocumentHeader, Tender } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { Card, DetailRow, Money, Stat, Text } from '@/ui';
import { getTenderName } from './tenders';

interface AmountCardProps {
  label: string;
  /** Undefined when the amount is hidden. */
  fen: number | undefined;
  document: DocumentHeader & Partial<Tender>;
}

/** The leading card of a document that has one amount. */
export function AmountCard({ label, fen, document }: AmountCardProps) {
  const { t } = useLingui();
  return (
    <Card>
      <Stat label={label}>
        {fen === undefined ? (
          <Text variant="strong">{t`Amount hidden`}</Text>
        ) : (
          <Money fen={fen} variant="display" isStruckOut={document.status === 'void'} />
        )}
      </Stat>
      {document.method && (
        <DetailRow label={t`Payment method`}>{getTenderName(document)}</DetailRow>
      )}
    </Card>
  );
}
