import { listSalesGroups, SALES_DIMENSIONS } from '@books/replica/queries/sales-groups';
import type { SalesDimension, SalesGroupOrder } from '@books/replica/queries/sales-groups';
import { getSalesTotals } from '@books/replica/queries/sales-totals';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useShop, useShopQuery, useVisibility } from '@/shop';
import { RecordList, SegmentedChoice, usePageLimit } from '@/ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { usePeriod } from '../periods/use-period';
import { NoTradeState } from './NoTradeState';
import { ReportFrame } from './ReportFrame';
import { createGroupsSheet } from './sales-sheets';
import { DIMENSION_LABELS, listProfitCaveats } from './sales-text';
import { SalesGroupRow } from './SalesGroupRow';
import { SalesListHeader } from './SalesSummary';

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

  return (
    <ReportFrame
      isList
      title={t(DIMENSION_LABELS[dimension])}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={createSheets}
    >
      <RecordList
        items={groups?.map((group, index) => ({ group, rank: index + 1 }))}
        getKey={({ group }) => group.key}
        header={
          <SalesListHeader totals={totals}>
            {isProfitVisible && (
              <SegmentedChoice
                background="hero"
                label={t`Ranking`}
                options={orderOptions}
                value={order}
                onChange={setOrder}
              />
            )}
          </SalesListHeader>
        }
        renderItem={(item) => (
          <SalesGroupRow
            {...item}
            share={{ value: item.group[order], max: groups?.[0]?.[order] ?? 0 }}
            period={period}
            periodTotal={totals?.total ?? 0}
          />
        )}
        empty={<NoTradeState />}
        onEndReached={onEndReached}
      />
    </ReportFrame>
  );
}
