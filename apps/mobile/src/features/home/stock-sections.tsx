import type { HomeOverview } from '@books/replica/queries/home-overview';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Button, Card, EmptyState, ListRow, RowCard, Section, Text } from '@/ui';
import { ExpiryBadge } from '../expiry/ExpiryBadge';

export function ExpirySection({ expiringBatches }: HomeOverview) {
  const { t } = useLingui();
  if (expiringBatches.length === 0) return null;
  return (
    <Section
      title={t`Expired or expiring`}
      action={<Button variant="plain" label={t`See all`} onPress={() => router.push('/expiry')} />}
    >
      <RowCard>
        {expiringBatches.map((batch) => {
          const { product, expiresOn } = batch;
          return (
            <ListRow
              key={batch.id}
              title={product.name}
              subtitle={joinDetails(t`Use by ${expiresOn}`, formatStock(batch.qtyLeft, product))}
              badges={<ExpiryBadge expiresOn={expiresOn} />}
              onPress={() => router.push(`/products/${product.id}`)}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}

export function LowStockSection({ setupProgress, lowStockProducts, lowStockCount }: HomeOverview) {
  const { t } = useLingui();
  if (!setupProgress.products) return <AddProductPrompt />;
  if (lowStockCount === 0) {
    return (
      <RowCard>
        <ListRow icon="check-circle-outline" title={t`No product is low on stock`} />
      </RowCard>
    );
  }
  const openAll = () => router.navigate('/products?filter=lowStock');
  return (
    <Section
      title={t`Low stock`}
      action={<Button variant="plain" label={t`See all (${lowStockCount})`} onPress={openAll} />}
    >
      <RowCard>
        {lowStockProducts.map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={product.spec}
            onPress={() => router.push(`/products/${product.id}`)}
          >
            <Text variant="strong" tone="debt" align="right">
              {formatStock(product.stock, product)}
            </Text>
          </ListRow>
        ))}
      </RowCard>
    </Section>
  );
}

function AddProductPrompt() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  return (
    <Card padding="none">
      <EmptyState
        icon="sprout-outline"
        title={t`No products yet`}
        message={t`Products that run low are listed here.`}
      >
        {canMakeChange('product.save') && (
          <Button
            variant="secondary"
            icon="plus"
            label={t`Add the first product`}
            onPress={() => router.push('/products/edit')}
          />
        )}
      </EmptyState>
    </Card>
  );
}
