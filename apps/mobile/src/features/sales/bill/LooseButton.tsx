import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { createStylesHook, RADIUS, SPACE, Text, TOUCH_SIZE, Touchable } from '@/ui';
import { formatUnitPrice } from '../line-inputs';
import { createLine } from './bill';
import { useBillEditor } from './bill-editor';

/** Starts a line in loose units. */
export function LooseButton({ product, hasPrice }: { product: Product; hasPrice?: boolean }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { getDayOffer, openSheet } = useBillEditor();
  return (
    <Touchable
      style={[styles.button, hasPrice && styles.tinted]}
      onPress={() => openSheet({ name: 'line', product, line: createLine(product, 'loose') })}
    >
      <Text variant="strong" tone="accent">{t`Loose`}</Text>
      {hasPrice && (
        <Text variant="detail" tone="accent">
          {formatUnitPrice({ ...getDayOffer(product, 'loose'), unit: 'loose' }, product)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
  tinted: { minWidth: 2 * TOUCH_SIZE, borderRadius: RADIUS.md, backgroundColor: colors.accentSoft },
}));
