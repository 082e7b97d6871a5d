import { getNetProfitReport } from '@books/replica/queries/net-profit';
import { listSalesGroups, SALES_DIMENSIONS } from '@books/replica/queries/sales-groups';
import { getShopBalances } from '@books/replica/queries/shop-balances';
import { useLingui } from '@lingui/react/macro';
import { useShop, useShopQuery, useToday, useVisibility } from '@/shop';
import { Card } from '@/ui';
import { usePeriod } from '../periods/use-period';
import type { Worksheet } from '../spreadsheets/worksheet';
import { listBalanceLines } from './balance-lines';
import { BalancesCard } from './BalancesCard';
import { createMoneySheet } from './money-sheet';
import { createNetProfitSheet } from './net-profit-lines';
import { SalesChart } from './PeriodChart';
import { ReportMenu } from './ReportMenu';
import { ReportFrame } from './ReportFrame';
import { getSalesSeries } from './sales-series';
import { createGroupsSheet, createSeriesSheet } from './sales-sheets';
import { SalesSummary } from './SalesSummary';

export function ReportsScreen() {
  const { t } = useLingui();
  const { shop, replica } = useShop();
  const { isProfitVisible, isCostVisible } = useVisibility();
  const today = useToday();
  const { period, timeRange, setPeriod } = usePeriod('month');
  const series = useShopQuery(getSalesSeries, period, shop.utcOffsetMinutes);

  async function createSheets(): Promise<Worksheet[]> {
    const { database } = replica;
    const sheets = [
      createSeriesSheet(
        await getSalesSeries(database, period, shop.utcOffsetMinutes),
        isProfitVisible,
      ),
    ];
    for (const dimension of SALES_DIMENSIONS) {
      const groups = await listSalesGroups(database, dimension, timeRange);
      sheets.push(createGroupsSheet(dimension, groups, isProfitVisible));
    }
    if (isCostVisible)
      sheets.push(createNetProfitSheet(await getNetProfitReport(database, timeRange)));
    const balances = listBalanceLines(await getShopBalances(database), isCostVisible);
    return [
      ...sheets,
      createMoneySheet(t`Where the money stands now`, balances, [t`Balances on ${today}`]),
    ];
  }

  return (
    <ReportFrame
      title={t`Reports`}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={createSheets}
    >
      <Card color="hero">
        <SalesSummary period={period} totals={series?.totals} />
      </Card>
      <ReportMenu period={period} />
      {series && (
        <>
          {series.rows.length > 1 && <SalesChart rows={series.rows} unit={series.unit} />}
          <BalancesCard />
        </>
      )}
    </ReportFrame>
  );
}
