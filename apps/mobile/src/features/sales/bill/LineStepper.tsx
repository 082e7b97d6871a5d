import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { formatLineQuantity } from '@/i18n/formats';
import { createStylesHook, IconButton, RADIUS, Row, Text, TOUCH_SIZE, Touchable } from '@/ui';
import { stepLine } from './bill';
import type { BillLine } from './bill';
import { useBillEditor } from './bill-editor';

/** A line's quantity between minus and plus. Pressing the quantity opens the line's sheet. */
export function LineStepper({ line, product }: { line: BillLine; product: Product }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { updateBill, openSheet } = useBillEditor();
  const { name } = product;
  const quantity = formatLineQuantity(line, product);
  const stepQuantity = (direction: 1 | -1) =>
    updateBill((bill) => stepLine(bill, line.key, direction));
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        label={t`Less ${name}`}
        icon="minus"
        tone="accent"
        onPress={() => stepQuantity(-1)}
      />
      <Touchable
        label={t`Edit ${name}: ${quantity}`}
        style={styles.quantity}
        onPress={() => openSheet({ name: 'line', product, line })}
      >
        <Text variant="heading" align="center">
          {quantity}
        </Text>
      </Touchable>
      <IconButton
        label={t`More ${name}`}
        icon="plus"
        tone="accent"
        onPress={() => stepQuantity(1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stepper: { borderRadius: RADIUS.full, backgroundColor: colors.accentSoft },
  quantity: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
}));
