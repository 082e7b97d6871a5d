import type { DateRange } from '@books/ledger';
import type { PeriodTotals } from '@books/replica/queries/sales-totals';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useToday, useVisibility } from '@/shop';
import type { ChartData, ChartSeries } from '../charts/chart-data';
import { ChartCard } from '../charts/ChartCard';
import { formatAxisPeriod, formatPeriod } from '../periods/format-period';
import type { CalendarUnit } from '../periods/periods';
import { openSalesDocuments } from './figure-links';

interface PeriodChartProps extends Pick<ChartData, 'series' | 'layout'> {
  periods: DateRange[];
  unit: CalendarUnit;
}

/** A chart with a bar for each of `periods`, which opens that period's sales. */
export function PeriodChart({ periods, unit, ...data }: PeriodChartProps) {
  const { t } = useLingui();
  const today = useToday();

  function openPeriod(index: number): void {
    const period = periods[index];
    if (period) openSalesDocuments(period);
  }

  return (
    <ChartCard
      {...data}
      label={t`Sales chart`}
      titles={periods.map((period) => formatPeriod(period, unit, today))}
      axisLabels={periods.map((period) => formatAxisPeriod(period, unit))}
      onOpen={openPeriod}
    />
  );
}

const SERIES_LABELS = {
  day: { total: msg`Day’s sales`, profit: msg`Day’s profit` },
  month: { total: msg`Month’s sales`, profit: msg`Month’s profit` },
  year: { total: msg`Year’s sales`, profit: msg`Year’s profit` },
};

/** Sales as light bars, with the profit as dark bars inside them. */
export function SalesChart({ rows, unit }: { rows: PeriodTotals[]; unit: CalendarUnit }) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  const labels = SERIES_LABELS[unit];
  const series: ChartSeries[] = [
    { label: t(labels.total), color: 'chartFill', values: rows.map((row) => row.total) },
  ];
  if (isProfitVisible) {
    series.push({
      label: t(labels.profit),
      color: 'accent',
      values: rows.map((row) => row.profit),
    });
  }
  return (
    <PeriodChart
      periods={rows.map((row) => row.period)}
      unit={unit}
      series={series}
      layout="overlaid"
    />
  );
}
