import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { createStylesHook, Icon, Row, SPACE, Text, Touchable } from '@/ui';
import { formatUnitPrice } from '../line-inputs';
import { OfferBadge } from '../OfferBadge';
import { canAddLooseLine, isGift } from './bill';
import { useBillEditor } from './bill-editor';
import { GoodsSummary } from './GoodsSummary';
import { LineStepper } from './LineStepper';
import { LooseButton } from './LooseButton';
import { StockWarnings } from './StockWarnings';

interface GoodsRowProps {
  product: Product;
  /** Marks the row that Enter adds. */
  isHighlighted: boolean;
  isWide: boolean;
  onAddPack: () => void;
}

/** A product on the till. Pressing it adds one pack, and its lines on the bill show as steppers. */
export function GoodsRow({ product, isHighlighted, isWide, onAddPack }: GoodsRowProps) {
  const styles = useStyles();
  const { bill, pricing } = useBillEditor();
  const lines = bill.lines.filter((line) => line.productId === product.id);
  const packLine = lines.find((line) => line.unit === 'pack' && !isGift(line));
  const otherLines = pricing.lines.filter(
    (line) => line.productId === product.id && line.key !== packLine?.key,
  );
  // A wide screen shows the same warnings on the bill.
  const hasWarnings = !isWide && lines.length > 0;
  return (
    <View style={[styles.row, isHighlighted && styles.highlightedRow]}>
      <View>
        <GoodsSummary
          product={product}
          fixedOffer={packLine?.fixedOffer}
          isWide={isWide}
          onPress={onAddPack}
        />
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
      {hasWarnings && <StockWarnings key={product.id} product={product} />}
    </View>
  );
}

function AddButtons({ product, onAddPack }: Pick<GoodsRowProps, 'product' | 'onAddPack'>) {
  const { t } = useLingui();
  const styles = useStyles();
  const { bill } = useBillEditor();
  const { name } = product;
  return (
    <>
      {canAddLooseLine(bill, product) && <LooseButton product={product} hasPrice />}
      <Touchable label={t`More ${name}`} style={styles.addButton} onPress={onAddPack}>
        <Icon name="plus-circle" tone="accent" size={36} />
      </Touchable>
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
  controls: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  addButton: { padding: 6 },
}));
