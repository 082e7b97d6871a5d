import { formatMargin } from '@books/ledger';
import { listSalesGroups, SALES_DIMENSIONS } from '@books/replica/queries/sales-groups';
import type {
  SalesDimension,
  SalesGroup,
  SalesGroupOrder,
} from '@books/replica/queries/sales-groups';
import { getSalesTotals } from '@books/replica/queries/sales-totals';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery, useVisibility } from '@/shop';
import { Card, Column, RecordList, SegmentedChoice, usePageLimit } from '@/ui';
import { ShareBar } from '../charts/ShareBar';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { usePeriod } from '../periods/use-period';
import { openFigureDocuments } from './figure-links';
import { FigureRow } from './FigureRow';
import { NoTradeState } from './NoTradeState';
import { ReportFrame } from './ReportFrame';
import { createGroupsSheet } from './sales-sheets';
import { DIMENSION_LABELS, formatProfit, getGroupName, listProfitCaveats } from './sales-text';
import { SalesSummary } from './SalesSummary';

export function SalesGroupsScreen() {
  const parameters = useLocalSearchParams();
  const dimension = SALES_DIMENSIONS.find((name) => name === parameters.dimension);
  return dimension ? <SalesRanking dimension={dimension} /> : <NotFoundScreen />;
}

function SalesRanking({ dimension }: { dimension: SalesDimension }) {
  const { t } = useLingui();
  const { database } = useShop().replica;
  const { isProfitVisible } = useVisibility();
  const { period, timeRange, setPeriod } = usePeriod('month');
  const { limit, onEndReached } = usePageLimit();
  const [selectedOrder, setOrder] = useState<SalesGroupOrder>('total');
  const order = isProfitVisible ? selectedOrder : 'total';
  const totals = useShopQuery(getSalesTotals, timeRange);
  const groups = useShopQuery(listSalesGroups, dimension, timeRange, { order, limit });
  const orderOptions = [
    { value: 'total', label: t`Most sales` },
    { value: 'profit', label: t`Most profit` },
  ] as const;

  async function createSheets() {
    const allGroups = await listSalesGroups(database, dimension, timeRange, { order });
    const titleLines = isProfitVisible
      ? listProfitCaveats(await getSalesTotals(database, timeRange))
      : [];
    return [{ ...createGroupsSheet(dimension, allGroups, isProfitVisible), titleLines }];
  }

  function renderGroup(group: SalesGroup) {
    const name = getGroupName(group);
    const share = formatMargin(group.total, totals?.total ?? 0);
    const figure = { report: 'sales', dimension, groupKey: group.key } as const;
    return (
      <FigureRow
        title={name}
        subtitle={joinDetails(
          group.detail,
          group.product ? formatStock(group.qty, group.product) : t`${share} of sales`,
        )}
        fen={group.total}
        detail={isProfitVisible && formatProfit(group.profit)}
        bar={<ShareBar value={group[order]} max={groups?.[0]?.[order] ?? 0} />}
        onPress={() => openFigureDocuments(name, figure, period)}
      />
    );
  }

  return (
    <ReportFrame
      isList
      title={t(DIMENSION_LABELS[dimension])}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={createSheets}
    >
      <RecordList
        items={groups}
        getKey={(group) => group.key}
        header={
          <Column>
            <Card color="hero">
              <SalesSummary period={period} totals={totals} />
            </Card>
            {isProfitVisible && (
              <SegmentedChoice
                label={t`Ranking`}
                options={orderOptions}
                value={order}
                onChange={setOrder}
              />
            )}
          </Column>
        }
        renderItem={renderGroup}
        empty={<NoTradeState />}
        onEndReached={onEndReached}
      />
    </ReportFrame>
  );
}
