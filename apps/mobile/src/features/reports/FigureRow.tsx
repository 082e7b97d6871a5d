import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, ListRow, Money, SPACE, Text } from '@/ui';
import type { ListRowProps, MoneyProps } from '@/ui';

interface FigureRowProps
  extends
    Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'onPress'>,
    Pick<MoneyProps, 'fen' | 'isSigned' | 'tone' | 'variant'> {
  /** Shown below the amount. */
  detail?: string | false;
  /** Drawn along the bottom edge. */
  bar?: ReactNode;
}

/** A row of a report. Amounts line up whether or not the row opens anything. */
export function FigureRow({
  fen,
  isSigned,
  tone,
  variant = 'strong',
  detail,
  bar,
  ...rowProps
}: FigureRowProps) {
  return (
    <View>
      <ListRow {...rowProps}>
        <Column gap="none" align="flex-end" style={styles.figures}>
          <Money fen={fen} isSigned={isSigned} tone={tone} variant={variant} />
          {detail ? (
            <Text variant="detail" tone="muted" align="right">
              {detail}
            </Text>
          ) : null}
        </Column>
      </ListRow>
      {rowProps.onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" tone="outline" size={20} />
        </View>
      )}
      {bar ? <View style={styles.bar}>{bar}</View> : null}
    </View>
  );
}

const OVERLAY = { position: 'absolute', pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  figures: { paddingRight: SPACE.md, maxWidth: '100%' },
  chevron: { ...OVERLAY, top: 0, bottom: 0, right: 6, justifyContent: 'center' },
  bar: { ...OVERLAY, left: SPACE.lg, right: SPACE.lg + SPACE.md, bottom: 5 },
});
