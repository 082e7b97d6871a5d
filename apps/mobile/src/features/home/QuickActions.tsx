import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop } from '@/shop';
import { Tile, TileGrid } from '@/ui';
import type { IconName } from '@/ui';

export function QuickActions() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  return (
    <TileGrid>
      {canMakeChange('purchase.post') && (
        <QuickAction icon="truck-outline" label={t`New purchase`} href="/purchases/new" />
      )}
      <QuickAction icon="sprout-outline" label={t`Products`} href="/products" />
      <QuickAction icon="account-multiple-outline" label={t`Customers`} href="/customers" />
      <QuickAction icon="cash-register" label={t`Day close`} href="/day-close" />
      <QuickAction icon="chart-box-outline" label={t`Reports`} href="/reports" />
    </TileGrid>
  );
}

function QuickAction({ href, ...props }: { icon: IconName; label: string; href: string }) {
  return <Tile {...props} isCompact onPress={() => router.navigate(href)} />;
}
