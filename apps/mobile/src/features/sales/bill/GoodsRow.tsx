import { formatMoney, getBestOffer } from '@books/ledger';
import type { Offer } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { formatStock } from '@/i18n/formats';
import {
  Badge,
  Column,
  createStylesHook,
  Icon,
  Row,
  SPACE,
  Text,
  TOUCH_SIZE,
  Touchable,
} from '@/ui';
import { formatUnitPrice } from '../line-inputs';
import { OfferBadge } from '../OfferBadge';
import { isGift } from './bill';
import { useBillEditor } from './bill-editor';
import { LineStepper } from './LineStepper';
import { LooseButton } from './LooseButton';
import { StockWarnings } from './StockWarnings';

const STEPPER_WIDTH = 3 * TOUCH_SIZE + SPACE.sm;

interface GoodsRowProps {
  product: Product;
  /** Marks the row that Enter adds. */
  isHighlighted: boolean;
  /** Set where the bill, which has the same warnings, is not on screen. */
  hasWarnings: boolean;
  onAddPack: () => void;
}

/** A product on the till. Pressing it adds one pack, and its lines on the bill show as steppers. */
export function GoodsRow({ product, isHighlighted, hasWarnings, onAddPack }: GoodsRowProps) {
  const styles = useStyles();
  const { bill, pricing } = useBillEditor();
  const lines = bill.lines.filter((line) => line.productId === product.id);
  const packLine = lines.find((line) => line.unit === 'pack' && !isGift(line));
  const otherLines = pricing.lines.filter(
    (line) => line.productId === product.id && line.key !== packLine?.key,
  );
  return (
    <View style={[styles.row, isHighlighted && styles.highlightedRow]}>
      <View>
        <Touchable onPress={onAddPack}>
          <GoodsSummary product={product} fixedOffer={packLine?.fixedOffer} />
        </Touchable>
        <View style={styles.controls}>
          {packLine ? (
            <LineStepper line={packLine} product={product} />
          ) : (
            <AddButtons product={product} onAddPack={onAddPack} />
          )}
        </View>
      </View>
      {otherLines.map((line) => (
        <Row key={line.key} gap="sm">
          <OfferBadge offer={line} />
          <Text variant="strong" fill>
            {formatUnitPrice(line, product)}
          </Text>
          <LineStepper line={line} product={product} />
        </Row>
      ))}
      {/* The key resets the warnings' state when the list recycles this row. */}
      {hasWarnings && lines.length > 0 && <StockWarnings key={product.id} product={product} />}
    </View>
  );
}

function AddButtons({ product, onAddPack }: Pick<GoodsRowProps, 'product' | 'onAddPack'>) {
  const { t } = useLingui();
  const styles = useStyles();
  const { name } = product;
  return (
    <Row gap="none">
      <LooseButton product={product} />
      <Touchable label={t`More ${name}`} style={styles.addButton} onPress={onAddPack}>
        <Icon name="plus-circle" tone="accent" size={36} />
      </Touchable>
    </Row>
  );
}

function GoodsSummary({ product, fixedOffer }: { product: Product; fixedOffer?: Offer }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { promotions, date, findLastPrice } = useBillEditor();
  const offer = fixedOffer ?? getBestOffer(product, 'pack', promotions, date);
  const stock = formatStock(product.stock, product);
  const lastPackPrice = findLastPrice(product.id, 'pack') ?? offer.price;
  const lastPrice = formatMoney(lastPackPrice);
  return (
    <>
      <Row gap="none" wrap style={{ columnGap: SPACE.sm }}>
        <Text variant="heading">{product.name}</Text>
        {product.spec ? (
          <Text variant="detail" tone="muted">
            {product.spec}
          </Text>
        ) : null}
        {offer.promotionId ? <OfferBadge offer={offer} /> : null}
        {lastPackPrice !== offer.price && <Badge tone="debt" label={t`Last time ${lastPrice}`} />}
      </Row>
      <Column gap="none" style={styles.priceAndStock}>
        <Text variant="strong" tone="accent">
          {formatUnitPrice({ ...offer, unit: 'pack' }, product)}
        </Text>
        <Text variant="detail" tone="muted">{t`Stock ${stock}`}</Text>
      </Column>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderLeftWidth: SPACE.xs,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  highlightedRow: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  // The stepper's width is always kept free, so that rows do not move when one is tapped.
  priceAndStock: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingRight: STEPPER_WIDTH },
  controls: { position: 'absolute', right: 0, bottom: 0 },
  addButton: { padding: 6 },
}));
