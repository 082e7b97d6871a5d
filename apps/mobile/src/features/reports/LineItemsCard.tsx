import type { DateRange } from '@books/ledger';
import { View } from 'react-native';
import { createStylesHook, Money, RowCard, SPACE, Text } from '@/ui';
import { openFigureDocuments } from './figure-links';
import { AMOUNT_INSET, FigureRow } from './FigureRow';
import type { MoneySection } from './money-sheet';

/** Amounts and their sum. A line with a `figure` opens its documents in `period`. */
export function LineItemsCard({ lines, subtotal, period }: MoneySection & { period: DateRange }) {
  const styles = useStyles();
  return (
    <RowCard>
      {lines.map(({ label, fen, figure }) => (
        <FigureRow
          key={label}
          title={label}
          titleVariant="body"
          fen={fen}
          isSigned={figure !== undefined}
          onPress={figure && (() => openFigureDocuments(label, figure, period))}
        />
      ))}
      <View style={styles.subtotal}>
        <Text variant="strong" tone="accent" fill>
          {subtotal.label}
        </Text>
        <Money fen={subtotal.fen} variant="heading" tone={subtotal.fen < 0 ? 'debt' : 'accent'} />
      </View>
    </RowCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  subtotal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingRight: AMOUNT_INSET,
    backgroundColor: colors.accentSoft,
  },
}));
