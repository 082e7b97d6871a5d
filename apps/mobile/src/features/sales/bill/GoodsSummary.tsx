import { formatMoney } from '@books/ledger';
import type { Offer } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { formatStock } from '@/i18n/formats';
import { Badge, SPACE, Text, TOUCH_SIZE, Touchable } from '@/ui';
import { formatUnitPrice } from '../line-inputs';
import { OfferBadge } from '../OfferBadge';
import { useBillEditor } from './bill-editor';

const STEPPER_WIDTH = 3 * TOUCH_SIZE + SPACE.sm;
const WIDE_PRICE_WIDTH = 164;

interface GoodsSummaryProps {
  product: Product;
  fixedOffer: Offer | undefined;
  /** Puts the price and stock beside the name, instead of below it. */
  isWide: boolean;
  onPress: () => void;
}

/** A product's name, pack price and stock. */
export function GoodsSummary({ product, fixedOffer, isWide, onPress }: GoodsSummaryProps) {
  const { t } = useLingui();
  const { getDayOffer, findLastPrice } = useBillEditor();
  const offer = fixedOffer ?? getDayOffer(product, 'pack');
  const stock = formatStock(product.stock, product);
  const lastPackPrice = findLastPrice(product.id, 'pack') ?? offer.price;
  const lastPrice = formatMoney(lastPackPrice);
  return (
    <Touchable style={isWide && styles.wideSummary} onPress={onPress}>
      <View style={[styles.wrappingRow, isWide && styles.wideName]}>
        <Text variant="heading">{product.name}</Text>
        {product.spec ? (
          <Text variant="detail" tone="muted">
            {product.spec}
          </Text>
        ) : null}
        {lastPackPrice !== offer.price && <Badge tone="muted" label={t`Last time ${lastPrice}`} />}
      </View>
      <View style={[styles.wrappingRow, styles.figures, isWide && styles.wideFigures]}>
        <Text variant="strong" tone="accent">
          {formatUnitPrice({ ...offer, unit: 'pack' }, product)}
        </Text>
        {offer.promotionId ? <OfferBadge offer={offer} /> : null}
        <Text variant="detail" tone={product.stock > 0 ? 'muted' : 'debt'} style={styles.stock}>
          {t`Stock ${stock}`}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.sm,
  },
  // The stepper's width is always kept free, so that rows do not move when one is tapped.
  figures: { minHeight: TOUCH_SIZE, marginRight: STEPPER_WIDTH },
  stock: { width: '100%' },
  wideSummary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  wideName: { flexGrow: 1, flexBasis: WIDE_PRICE_WIDTH },
  wideFigures: { width: WIDE_PRICE_WIDTH },
});
