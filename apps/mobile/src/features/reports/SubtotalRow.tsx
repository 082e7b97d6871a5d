import { Money, Row, SPACE, Text, useTheme } from '@/ui';
import type { MoneyLine } from './money-sheet';

/** Closes a card of FigureRows with their result. */
export function SubtotalRow({ label, fen }: MoneyLine) {
  const backgroundColor = useTheme().colors.accentSoft;
  return (
    <Row
      padding="lg"
      justify="space-between"
      wrap
      style={{ backgroundColor, paddingRight: SPACE.lg + SPACE.md }}
    >
      <Text variant="heading" tone="accent">
        {label}
      </Text>
      <Money fen={fen} variant="heading" tone={fen < 0 ? 'debt' : 'accent'} />
    </Row>
  );
}
