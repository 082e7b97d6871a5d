import { formatMoney, isLowStock } from '@books/ledger';
import type { Offer } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { formatStock } from '@/i18n/formats';
import { Badge, Column, createStylesHook, Money, Row, SPACE, Text, Touchable } from '@/ui';
import { ProductIcon } from './ProductIcon';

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
  const styles = useStyles();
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
    <Touchable style={styles.row} onPress={onPress}>
      <ProductIcon kind={product.kind} />
      <Column gap="none" fill>
        <Row gap="none" wrap style={styles.heading}>
          <Text variant="strong">{product.name}</Text>
          {badges}
        </Row>
        <Row gap="xs">
          <Column gap="none" fill>
            {product.spec !== '' && (
              <Text variant="detail" tone="muted">
                {product.spec}
              </Text>
            )}
            <Text tone={isLowStock(product) ? 'debt' : 'text'}>{t`Stock ${stock}`}</Text>
          </Column>
          <Column gap="none" align="flex-end">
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
          </Column>
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    backgroundColor: colors.surface,
  },
  heading: { columnGap: SPACE.sm },
}));
