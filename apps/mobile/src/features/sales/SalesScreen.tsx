import { getShopDate } from '@books/ledger';
import { listSales } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { formatDayHeading } from '@/i18n/formats';
import { useShop, useShopQuery, useToday } from '@/shop';
import { Button, EmptyState, RecordList, Screen, Section, usePageLimit } from '@/ui';
import { SaleRow } from './SaleRow';

export function SalesScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const today = useToday();
  const { limit, onEndReached } = usePageLimit();
  const views = useShopQuery(listSales, { limit });
  return (
    <Screen
      isTab
      isList
      title={t({ message: 'Sales', context: 'tab' })}
      footer={<Button icon="plus" label={t`New sale`} onPress={() => router.push('/sales/new')} />}
    >
      <RecordList
        items={views}
        getKey={({ sale }) => sale.id}
        getGroup={({ sale }) => getShopDate(sale.at, shop.utcOffsetMinutes)}
        renderGroupHeader={(date) => <Section title={formatDayHeading(date, today)} />}
        renderItem={(view) => <SaleRow view={view} />}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t`No sales yet`}
            message={t`Tap New sale to record the first one.`}
          />
        }
        onEndReached={onEndReached}
      />
    </Screen>
  );
}
