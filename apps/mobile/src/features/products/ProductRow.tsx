import { isLowStock } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { formatStock, joinDetails } from '@/i18n/formats';
import { Badge, ListRow, Money, Text } from '@/ui';

export function ProductRow({ product, onPress }: { product: Product; onPress: () => void }) {
  const { t } = useLingui();
  const stock = formatStock(product.stock, product);
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(product.spec, t`Stock ${stock}`)}
      badges={isLowStock(product) && <Badge tone="debt" label={t`Low stock`} />}
      onPress={onPress}
    >
      <Money fen={product.packPrice} variant="heading" />
      <Text variant="detail" tone="muted">
        /{product.packUnit}
      </Text>
    </ListRow>
  );
}
