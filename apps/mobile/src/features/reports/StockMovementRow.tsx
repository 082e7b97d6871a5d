import type { StockReportRow } from '@books/replica/queries/stock-report';
import { useLingui } from '@lingui/react/macro';
import { formatStock } from '@/i18n/formats';
import { useVisibility } from '@/shop';
import { Column, createStylesHook, Money, RADIUS, Row, SPACE, Text, Touchable } from '@/ui';

/** One product's stock at the start of a period, what came in and went out, and what was left. */
export function StockMovementRow({ row, onPress }: { row: StockReportRow; onPress: () => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { isCostVisible } = useVisibility();
  const quantities = [
    { label: t`At start`, qty: row.openingQty },
    { label: t`In`, qty: row.inQty },
    { label: t`Out`, qty: row.outQty },
    { label: t`At end`, qty: row.closingQty },
  ];
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Row>
        <Column gap="none" fill>
          <Text variant="strong">{row.name}</Text>
          {row.spec !== '' && (
            <Text variant="detail" tone="muted">
              {row.spec}
            </Text>
          )}
        </Column>
        {isCostVisible && row.closingValue !== null && (
          <Column gap="none" align="flex-end">
            <Money fen={row.closingValue} />
            <Text variant="detail" tone="muted">{t`Value at the end`}</Text>
          </Column>
        )}
      </Row>
      <Row gap="sm" padding="sm" align="flex-start" style={styles.quantities}>
        {quantities.map(({ label, qty }) => (
          <Column key={label} gap="none" fill>
            <Text variant="detail" tone="muted">
              {label}
            </Text>
            <Text variant="detail" tone={qty < 0 ? 'debt' : 'text'}>
              {formatStock(qty, row)}
            </Text>
          </Column>
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    backgroundColor: colors.surface,
  },
  quantities: { backgroundColor: colors.background, borderRadius: RADIUS.sm },
}));
