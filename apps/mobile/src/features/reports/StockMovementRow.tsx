import type { DateRange } from '@books/ledger';
import type { StockReportRow } from '@books/replica/queries/stock-report';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { formatStock } from '@/i18n/formats';
import { useVisibility } from '@/shop';
import { createStylesHook, Money, RADIUS, Row, SPACE, Text, Touchable } from '@/ui';
import { openFigureDocuments } from './figure-links';

/** One product's stock at the start of `period`, what came in and went out, and what was left. */
export function StockMovementRow({ row, period }: { row: StockReportRow; period: DateRange }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { isCostVisible } = useVisibility();
  const cells = [
    { label: t`At start`, qty: row.openingQty },
    { label: t`In`, qty: row.inQty },
    { label: t`Out`, qty: row.outQty },
    { label: t`At end`, qty: row.closingQty, isResult: true },
  ];
  return (
    <Touchable
      style={styles.row}
      onPress={() => openFigureDocuments(row.name, { report: 'stock', productId: row.id }, period)}
    >
      <Row>
        <Text variant="strong" fill>
          {row.name}
        </Text>
        {isCostVisible && row.closingValue !== null && <Money fen={row.closingValue} />}
      </Row>
      {row.spec !== '' && (
        <Text variant="detail" tone="muted">
          {row.spec}
        </Text>
      )}
      <View style={styles.cells}>
        {cells.map(({ label, qty, isResult }) => (
          <View key={label} style={[styles.cell, isResult && styles.resultCell]}>
            <Text variant="detail" tone="muted" align="center">
              {label}
            </Text>
            <Text variant="detail" tone={qty < 0 ? 'debt' : 'text'} align="center">
              {formatStock(qty, row)}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, backgroundColor: colors.surface },
  // With large type a whole cell wraps, so that no number is parted from its unit.
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.sm },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: '20%',
    padding: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
  resultCell: { backgroundColor: colors.accentSoft },
}));
