import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop } from '@/shop';
import { Card, Monogram, Row, SPACE, Text, Touchable } from '@/ui';
import type { IconName } from '@/ui';

export function QuickActions() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  return (
    <Card padding="md">
      <Row gap="none" align="flex-start">
        {canMakeChange('purchase.post') && (
          <QuickAction icon="truck-outline" label={t`New purchase`} href="/purchases/new" />
        )}
        <QuickAction icon="sprout-outline" label={t`Products`} href="/products" />
        <QuickAction icon="account-multiple-outline" label={t`Customers`} href="/customers" />
      </Row>
    </Card>
  );
}

function QuickAction({ icon, label, href }: { icon: IconName; label: string; href: string }) {
  return (
    <Touchable
      onPress={() => router.navigate(href)}
      style={{ flex: 1, alignItems: 'center', gap: SPACE.xs }}
    >
      <Monogram icon={icon} size={48} />
      <Text align="center">{label}</Text>
    </Touchable>
  );
}
