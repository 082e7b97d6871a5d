import { formatMoney, isLowStock } from '@books/ledger';
import type { Offer } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { formatStock, joinDetails } from '@/i18n/formats';
import { Badge, ListRow, Money, Text } from '@/ui';

interface ProductRowProps {
  product: Product;
  /** The offers default to the product's own prices. */
  packOffer?: Offer;
  looseOffer?: Offer;
  onPress: () => void;
}

export function ProductRow({
  product,
  packOffer = { price: product.packPrice },
  looseOffer = { price: product.loosePrice },
  onPress,
}: ProductRowProps) {
  const { t } = useLingui();
  const stock = formatStock(product.stock, product);
  const isPromoted = Boolean(
    packOffer.promotionId ?? (product.looseAllowed && looseOffer.promotionId),
  );
  const badges = product.archived ? (
    <Badge tone="muted" label={t`Archived`} />
  ) : (
    <>
      {isPromoted && <Badge label={t`Promotion`} />}
      {isLowStock(product) && <Badge tone="debt" label={t`Low stock`} />}
    </>
  );
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(product.spec, t`Stock ${stock}`)}
      badges={badges}
      onPress={onPress}
    >
      <Text variant="detail" tone="muted" align="right">
        <Money
          fen={packOffer.price}
          variant="heading"
          tone={packOffer.promotionId ? 'accent' : 'text'}
        />
        /{product.packUnit}
      </Text>
      {product.looseAllowed && (
        <Text variant="detail" tone="muted">
          {formatMoney(looseOffer.price)}/{product.looseUnit}
        </Text>
      )}
    </ListRow>
  );
}
