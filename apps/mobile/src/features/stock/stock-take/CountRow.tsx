import type { Product } from '@books/replica/queries/products';
import type { ReconciledCount } from '@books/replica/queries/stock-take';
import { useLingui } from '@lingui/react/macro';
import { formatStock, joinDetails } from '@/i18n/formats';
import { ListRow, Text } from '@/ui';
import { formatStockChange } from '../stock-formats';
import { StockDifference } from '../StockDifference';

interface CountRowProps {
  product: Product;
  count: ReconciledCount | undefined;
  onPress: () => void;
}

export function CountRow({ product, count, onPress }: CountRowProps) {
  const { t } = useLingui();
  const stock = formatStock(product.stock, product);
  const quantity = formatStock(count?.countedQty ?? 0, product);
  const change = count?.movedQty ? formatStockChange(count.movedQty, product) : undefined;
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(
        product.spec,
        t`Books ${stock}`,
        change && t`${change} since the count`,
      )}
      onPress={onPress}
    >
      {count ? (
        <>
          <Text variant="strong">{t`Counted ${quantity}`}</Text>
          <StockDifference difference={count.difference} product={product} />
        </>
      ) : (
        <Text tone="muted">{t`Not counted`}</Text>
      )}
    </ListRow>
  );
}
