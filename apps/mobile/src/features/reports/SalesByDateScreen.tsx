import { useLingui } from '@lingui/react/macro';
import { maxBy } from 'es-toolkit';
import { useState } from 'react';
import { useShop, useShopQuery, useToday, useVisibility } from '@/shop';
import { RecordList, SegmentedChoice } from '@/ui';
import { formatPeriod } from '../periods/format-period';
import { chooseChartUnit } from '../periods/periods';
import type { CalendarUnit } from '../periods/periods';
import { usePeriod } from '../periods/use-period';
import { NoTradeState } from './NoTradeState';
import { PeriodSalesRow } from './PeriodSalesRow';
import { ReportFrame } from './ReportFrame';
import { getSalesSeries, hasSales } from './sales-series';
import { createSeriesSheet } from './sales-sheets';
import { SalesListHeader } from './SalesSummary';

export function SalesByDateScreen() {
  const { t } = useLingui();
  const { shop, replica } = useShop();
  const { isProfitVisible } = useVisibility();
  const today = useToday();
  const { period, setPeriod } = usePeriod('month');
  const [unit = chooseChartUnit(period), setUnit] = useState<CalendarUnit>();
  const series = useShopQuery(getSalesSeries, period, shop.utcOffsetMinutes, unit);
  const rows = series?.rows.filter(hasSales).reverse();
  const maxTotal = maxBy(rows ?? [], (row) => row.total)?.total ?? 0;
  const unitOptions = [
    { value: 'day', label: t`By day` },
    { value: 'month', label: t`By month` },
    { value: 'year', label: t`By year` },
  ] as const;

  async function createSheets() {
    const exported = await getSalesSeries(replica.database, period, shop.utcOffsetMinutes, unit);
    return [createSeriesSheet(exported, isProfitVisible)];
  }

  return (
    <ReportFrame
      isList
      title={t`By date`}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={createSheets}
    >
      <RecordList
        items={rows}
        getKey={(row) => row.period.start}
        header={
          <SalesListHeader totals={series?.totals}>
            <SegmentedChoice
              background="hero"
              label={t`Group by`}
              options={unitOptions}
              value={unit}
              onChange={setUnit}
            />
          </SalesListHeader>
        }
        renderItem={(row) => (
          <PeriodSalesRow
            title={formatPeriod(row.period, series?.unit, today)}
            totals={row}
            maxTotal={maxTotal}
          />
        )}
        empty={<NoTradeState />}
      />
    </ReportFrame>
  );
}
