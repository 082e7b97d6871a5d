import { formatMoney } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import type { SalesTotals } from '@books/replica/queries/sales-totals';
import { useLingui } from '@lingui/react/macro';
import { useShop, useShopQuery, useToday, useVisibility } from '@/shop';
import { Card, EmptyState, Row, RowCard } from '@/ui';
import { formatPeriod } from '../periods/format-period';
import { getSamePeriodLastYear } from '../periods/periods';
import { usePeriod } from '../periods/use-period';
import { openSalesDocuments } from './figure-links';
import { FigureRow } from './FigureRow';
import { HeroFigure, HeroStat } from './HeroFigure';
import { PeriodChart } from './PeriodChart';
import { PeriodSalesRow } from './PeriodSalesRow';
import { ReportFrame } from './ReportFrame';
import { getSalesComparison, hasSales } from './sales-series';
import type { SalesComparison } from './sales-series';
import { createComparisonSheet } from './sales-sheets';
import { formatGrowth } from './sales-text';

export function ComparisonScreen() {
  const { t } = useLingui();
  const { shop, replica } = useShop();
  const { isProfitVisible } = useVisibility();
  const { period, setPeriod } = usePeriod('month');
  const comparison = useShopQuery(getSalesComparison, period, shop.utcOffsetMinutes);

  async function createSheets() {
    const exported = await getSalesComparison(replica.database, period, shop.utcOffsetMinutes);
    return [createComparisonSheet(exported, isProfitVisible)];
  }

  return (
    <ReportFrame
      title={t`Year on year`}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={createSheets}
    >
      {comparison && <Comparison comparison={comparison} period={period} />}
    </ReportFrame>
  );
}

function Comparison({ comparison, period }: { comparison: SalesComparison; period: DateRange }) {
  const { t } = useLingui();
  if (!hasSales(comparison.lastYearTotals)) {
    return (
      <>
        <TotalsCard {...comparison} period={period} />
        <EmptyState
          icon="compare-horizontal"
          title={t`Nothing to compare with`}
          message={t`No sales were recorded on these dates a year earlier. Choose other dates at the top.`}
        />
      </>
    );
  }
  return (
    <>
      <GrowthCard {...comparison} />
      <TotalsCard {...comparison} period={period} />
      {comparison.rows.length > 1 && <ComparisonBreakdown {...comparison} />}
    </>
  );
}

function GrowthCard({ totals, lastYearTotals }: SalesComparison) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  const formatChange = (name: keyof SalesTotals) =>
    formatGrowth(totals[name], lastYearTotals[name]);
  const difference = totals.total - lastYearTotals.total;
  return (
    <Card color="hero">
      <HeroFigure
        label={difference < 0 ? t`Sold less than a year earlier` : t`Sold more than a year earlier`}
        fen={Math.abs(difference)}
      />
      <Row wrap>
        <HeroStat label={t`Sales`} text={formatChange('total')} />
        {isProfitVisible && <HeroStat label={t`Profit`} text={formatChange('profit')} />}
        <HeroStat label={t`Bills`} text={formatChange('saleCount')} />
      </Row>
    </Card>
  );
}

function TotalsCard({ totals, lastYearTotals, period }: SalesComparison & { period: DateRange }) {
  const { t } = useLingui();
  const maxTotal = Math.max(totals.total, lastYearTotals.total);
  return (
    <RowCard>
      <PeriodSalesRow title={t`This period`} totals={{ ...totals, period }} maxTotal={maxTotal} />
      <PeriodSalesRow
        title={t`A year earlier`}
        totals={{ ...lastYearTotals, period: getSamePeriodLastYear(period) }}
        maxTotal={maxTotal}
      />
    </RowCard>
  );
}

function ComparisonBreakdown({ unit, rows }: SalesComparison) {
  const { t } = useLingui();
  const today = useToday();
  const rowsWithSales = rows.filter((row) => row.total !== 0 || row.lastYear.total !== 0);
  return (
    <>
      <PeriodChart
        periods={rows.map((row) => row.period)}
        unit={unit}
        layout="grouped"
        series={[
          {
            label: t`A year earlier`,
            color: 'outline',
            values: rows.map((row) => row.lastYear.total),
          },
          { label: t`This period`, color: 'accent', values: rows.map((row) => row.total) },
        ]}
      />
      <RowCard>
        {rowsWithSales.reverse().map(({ period, total, lastYear }) => {
          const lastYearTotal = formatMoney(lastYear.total);
          return (
            <FigureRow
              key={period.start}
              title={formatPeriod(period, unit, today)}
              subtitle={t`A year earlier ${lastYearTotal}`}
              fen={total}
              detail={formatGrowth(total, lastYear.total)}
              onPress={() => openSalesDocuments(period)}
            />
          );
        })}
      </RowCard>
    </>
  );
}
