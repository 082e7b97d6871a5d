import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Monogram } from './Badge';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useIsWide } from './theme';
import { SPACE } from './tokens';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  label: string;
  /** Takes a quarter of the row at any width. */
  isCompact?: boolean;
  /** Set when the grid has only half of a wide screen, and so keeps a phone's three columns. */
  isInColumn?: boolean;
  onPress: () => void;
}

export function Tile({ icon, label, isCompact, isInColumn, onPress }: TileProps) {
  const column = useIsWide() && !isInColumn ? styles.sixth : styles.third;
  return (
    <Touchable style={[styles.tile, isCompact ? styles.compact : column]} onPress={onPress}>
      <Monogram icon={icon} size={48} />
      <Text
        variant={isCompact ? 'detail' : 'body'}
        align="center"
        style={isCompact && styles.compactLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <Card padding="sm">
      <Row gap="none" align="flex-start" wrap>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
  third: { width: '33.3%', paddingHorizontal: 2 },
  sixth: { width: '16.6%' },
  compact: { width: '25%' },
  // With large type, a long word overhangs its column instead of breaking.
  compactLabel: { marginHorizontal: -SPACE.sm },
});
