import { getCustomerTotals } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop, useShopQuery } from '@/shop';
import { Button, ListRow, Money, RowCard, Screen } from '@/ui';
import { QuickActions } from './QuickActions';
import { SalesChart } from './SalesChart';
import { TakingsCard } from './TakingsCard';

export function HomeScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const customerTotals = useShopQuery(getCustomerTotals);
  return (
    <Screen
      isTab
      title={shop.name}
      footer={<Button icon="plus" label={t`New sale`} onPress={() => router.push('/sales/new')} />}
    >
      <TakingsCard />
      <QuickActions />
      <RowCard>
        <ListRow title={t`Owed by customers`} onPress={() => router.navigate('/customers')}>
          <Money fen={customerTotals?.debt ?? 0} variant="heading" tone="debt" />
        </ListRow>
      </RowCard>
      <SalesChart />
    </Screen>
  );
}
