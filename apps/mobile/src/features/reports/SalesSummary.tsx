import { calculateShare, formatMoney } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import type { SalesTotals } from '@books/replica/queries/sales-totals';
import { useLingui } from '@lingui/react/macro';
import { useVisibility } from '@/shop';
import { Row, Text } from '@/ui';
import { openSalesDocuments } from './figure-links';
import { HeroFigure, HeroStat } from './HeroFigure';
import { formatSalesMargin, listProfitCaveats } from './sales-text';

interface SalesSummaryProps {
  period: DateRange;
  /** Undefined while loading. */
  totals: SalesTotals | undefined;
}

/** A period's sales, profit, margin and number of sales, as the content of a hero card. */
export function SalesSummary({ period, totals }: SalesSummaryProps) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  const caveats = isProfitVisible && totals ? listProfitCaveats(totals) : [];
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
      {caveats.map((caveat) => (
        <Text key={caveat} variant="detail" tone="onHeroMuted">
          {caveat}
        </Text>
      ))}
    </>
  );
}

function formatAverageBill({ total, saleCount }: SalesTotals): string {
  return saleCount === 0 || total < 0 ? '—' : formatMoney(calculateShare(total, 1, saleCount));
}
