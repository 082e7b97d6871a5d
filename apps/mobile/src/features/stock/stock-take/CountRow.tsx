import type { Product } from '@books/replica/queries/products';
import type { ReconciledCount } from '@books/replica/queries/stock-take';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { formatStock } from '@/i18n/formats';
import { Icon, ListRow, Text } from '@/ui';
import type { ColorName, IconName } from '@/ui';
import { formatStockChange } from '../stock-formats';
import { StockDifference } from '../StockDifference';

interface CountRowProps {
  product: Product;
  count: ReconciledCount | undefined;
  onPress: () => void;
}

function getStatusIcon(count: ReconciledCount | undefined): { name: IconName; tone: ColorName } {
  if (!count) return { name: 'circle-outline', tone: 'outline' };
  return count.difference === 0
    ? { name: 'check-circle', tone: 'accent' }
    : { name: 'alert-circle', tone: 'debt' };
}

export function CountRow({ product, count, onPress }: CountRowProps) {
  const { t } = useLingui();
  const stock = formatStock(product.stock, product);
  const quantity = formatStock(count?.countedQty ?? 0, product);
  const change = count?.movedQty ? formatStockChange(count.movedQty, product) : undefined;
  const details = [
    product.spec,
    count && t`Counted ${quantity}`,
    change && t`${change} since the count`,
  ];
  return (
    <ListRow
      title={product.name}
      subtitle={compact(details).join('\n')}
      leading={<Icon {...getStatusIcon(count)} size={26} />}
      onPress={onPress}
    >
      {count ? (
        <StockDifference difference={count.difference} product={product} />
      ) : (
        <>
          <Text>{stock}</Text>
          <Text variant="detail" tone="muted">{t`In the books`}</Text>
        </>
      )}
    </ListRow>
  );
}
