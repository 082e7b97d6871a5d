import { formatMargin, formatMoney } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import { getNetProfitReport } from '@books/replica/queries/net-profit';
import type { NetProfitReport } from '@books/replica/queries/net-profit';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop, useShopQuery, useVisibility } from '@/shop';
import { Card, ListRow, Notice, Row, RowCard } from '@/ui';
import { usePeriod } from '../periods/use-period';
import { CostHiddenState } from './CostHiddenState';
import { HeroFigure, HeroStat } from './HeroFigure';
import { LineItemsCard } from './LineItemsCard';
import { createNetProfitSheet, listProfitSections } from './net-profit-lines';
import { NoTradeState } from './NoTradeState';
import { ReportFrame } from './ReportFrame';
import { listProfitCaveats } from './sales-text';

export function NetProfitScreen() {
  const { t } = useLingui();
  const { database } = useShop().replica;
  const { isCostVisible } = useVisibility();
  const { period, timeRange, setPeriod } = usePeriod('month');
  const report = useShopQuery(getNetProfitReport, timeRange);
  const createSheets = async () => [
    createNetProfitSheet(await getNetProfitReport(database, timeRange)),
  ];
  return (
    <ReportFrame
      title={t`Net profit`}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={isCostVisible ? createSheets : undefined}
    >
      {!isCostVisible && <CostHiddenState />}
      {isCostVisible && report && <NetProfitStatement report={report} period={period} />}
    </ReportFrame>
  );
}

function NetProfitStatement({ report, period }: { report: NetProfitReport; period: DateRange }) {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  if (Object.values(report.amounts).every((fen) => fen === 0)) return <NoTradeState />;

  const netSales = report.amounts.sales + report.amounts.saleReturns;
  return (
    <>
      <Card color="hero">
        <HeroFigure label={t`Net profit`} fen={report.netProfit} />
        <Row wrap>
          <HeroStat label={t`Sales`} text={formatMoney(netSales)} />
          <HeroStat label={t`Net margin`} text={formatMargin(report.netProfit, netSales)} />
        </Row>
      </Card>
      <Notice tone="debt" message={listProfitCaveats(report).join(' ')} />
      {listProfitSections(report).map(({ lines, subtotal }) => (
        <LineItemsCard
          key={subtotal.label}
          lines={lines.filter(({ fen }) => fen !== 0)}
          subtotal={subtotal}
          period={period}
        />
      ))}
      {canMakeChange('expense.post') && (
        <RowCard>
          <ListRow
            icon="wallet-plus-outline"
            title={t`Record an expense`}
            subtitle={t`Rent and wages count once recorded`}
            onPress={() => router.push('/expenses/new')}
          />
        </RowCard>
      )}
    </>
  );
}
