import { getNetProfitReport } from '@books/replica/queries/net-profit';
import { listSalesGroups, SALES_DIMENSIONS } from '@books/replica/queries/sales-groups';
import { getShopBalances } from '@books/replica/queries/shop-balances';
import { useLingui } from '@lingui/react/macro';
import { useShop, useShopQuery, useToday, useVisibility } from '@/shop';
import { Card, useIsWide } from '@/ui';
import { usePeriod } from '../periods/use-period';
import type { Worksheet } from '../spreadsheets/worksheet';
import { listBalanceLines } from './balance-lines';
import { BalancesCard } from './BalancesCard';
import { createMoneySheet } from './money-sheet';
import { createNetProfitSheet } from './net-profit-lines';
import { SalesChart } from './PeriodChart';
import { ReportColumns } from './ReportColumns';
import { ReportFrame } from './ReportFrame';
import { ReportMenu } from './ReportMenu';
import { getSalesSeries, hasSales } from './sales-series';
import { createGroupsSheet, createSeriesSheet } from './sales-sheets';
import { SalesSummary } from './SalesSummary';

export function ReportsScreen() {
  const { t } = useLingui();
  const { shop, replica } = useShop();
  const { isProfitVisible, isCostVisible } = useVisibility();
  const today = useToday();
  const isWide = useIsWide();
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

  const chart = series && series.rows.length > 1 && hasSales(series.totals) && (
    <SalesChart rows={series.rows} unit={series.unit} />
  );
  return (
    <ReportFrame
      isFullWidth={isWide}
      title={t`Reports`}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={createSheets}
    >
      <ReportColumns
        secondary={
          <>
            <ReportMenu period={period} />
            {!isWide && chart}
            {series && <BalancesCard />}
          </>
        }
      >
        <Card color="hero">
          <SalesSummary period={period} totals={series?.totals} />
        </Card>
        {isWide && chart}
      </ReportColumns>
    </ReportFrame>
  );
}
