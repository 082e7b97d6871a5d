import { addDays } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useShop, useShopQuery, useToday } from '@/shop';
import { Section } from '@/ui';
import { SalesChart } from '../reports/PeriodChart';
import { getSalesSeries } from '../reports/sales-series';

const DAY_COUNT = 30;

export function RecentSalesChart() {
  const { t } = useLingui();
  const today = useToday();
  const period = { start: addDays(today, 1 - DAY_COUNT), end: today };
  const series = useShopQuery(getSalesSeries, period, useShop().shop.utcOffsetMinutes);
  if (!series) return null;
  return (
    <Section title={t`Last 30 days`}>
      <SalesChart rows={series.rows} unit={series.unit} />
    </Section>
  );
}
