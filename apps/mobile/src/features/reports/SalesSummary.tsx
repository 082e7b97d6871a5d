import { calculateShare, formatMoney } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import type { SalesTotals } from '@books/replica/queries/sales-totals';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useVisibility } from '@/shop';
import { Card, Row, Text } from '@/ui';
import { openSalesDocuments } from './figure-links';
import { HeroFigure, HeroStat } from './HeroFigure';
import { formatSalesMargin, listProfitCaveats } from './sales-text';

interface TotalsProps {
  /** Undefined while loading. */
  totals: SalesTotals | undefined;
}

/** A period's sales, profit, margin and number of sales, as the content of a hero card. */
export function SalesSummary({ period, totals }: TotalsProps & { period: DateRange }) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  return (
    <>
      <HeroFigure label={t`Sales`} fen={totals?.total} onPress={() => openSalesDocuments(period)} />
      <Row wrap>
        {isProfitVisible && (
          <>
            <HeroStat label={t`Profit`} text={totals && formatMoney(totals.profit)} />
            <HeroStat label={t`Margin`} text={totals && formatSalesMargin(totals)} />
          </>
        )}
        <HeroStat label={t`Bills`} text={totals && String(totals.saleCount)} />
        {!isProfitVisible && (
          <HeroStat label={t`Average bill`} text={totals && formatAverageBill(totals)} />
        )}
      </Row>
      <ProfitCaveats totals={totals} />
    </>
  );
}

function formatAverageBill({ total, saleCount }: SalesTotals): string {
  return saleCount === 0 || total < 0 ? '—' : formatMoney(calculateShare(total, 1, saleCount));
}

/** A low hero card above a list that breaks `totals` down. `children` choose how it does. */
export function SalesListHeader({ totals, children }: TotalsProps & { children: ReactNode }) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  return (
    <Card color="hero">
      {children}
      <Row wrap>
        <HeroStat label={t`Sales`} text={totals && formatMoney(totals.total)} />
        {isProfitVisible ? (
          <HeroStat label={t`Profit`} text={totals && formatMoney(totals.profit)} />
        ) : (
          <HeroStat label={t`Bills`} text={totals && String(totals.saleCount)} />
        )}
      </Row>
      <ProfitCaveats totals={totals} />
    </Card>
  );
}

function ProfitCaveats({ totals }: TotalsProps) {
  const { isProfitVisible } = useVisibility();
  if (!isProfitVisible || !totals) return null;
  return listProfitCaveats(totals).map((caveat) => (
    <Text key={caveat} variant="detail" tone="onHeroMuted">
      {caveat}
    </Text>
  ));
}
