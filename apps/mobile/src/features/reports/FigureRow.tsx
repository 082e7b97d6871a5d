import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, Icon, Money, SPACE, Text, Touchable } from '@/ui';
import type { MoneyProps, TextVariant } from '@/ui';
import { ShareBar } from '../charts/ShareBar';
import type { Share } from '../charts/ShareBar';

const CHEVRON_SIZE = 20;
/** The distance from a row's right edge to its amount. */
export const AMOUNT_INSET = SPACE.sm + CHEVRON_SIZE;

interface FigureRowProps extends Pick<MoneyProps, 'fen' | 'isSigned' | 'tone' | 'variant'> {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown below the amount. */
  detail?: string | false;
  /** Drawn as a bar below the text. */
  share?: Share;
  onPress?: () => void;
}

/** A row of a report. Amounts line up whether or not the row opens anything. */
export function FigureRow({
  title,
  titleVariant = 'strong',
  subtitle,
  leading,
  detail,
  share,
  onPress,
  ...moneyProps
}: FigureRowProps) {
  const styles = useStyles();
  const style = [styles.row, share && styles.rowWithBar, !onPress && styles.rowWithoutChevron];
  const content = (
    <>
      {leading}
      <View style={[styles.names, leading !== undefined && styles.namesAfterLeading]}>
        <Text variant={titleVariant}>{title}</Text>
        {subtitle ? (
          <Text variant="detail" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.figures}>
        <Money {...moneyProps} />
        {detail ? (
          <Text variant="detail" tone="muted" align="right">
            {detail}
          </Text>
        ) : null}
      </View>
      {share && <ShareBar {...share} style={styles.bar} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable style={style} onPress={onPress}>
      {content}
      <Icon name="chevron-right" tone="outline" size={CHEVRON_SIZE} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.md,
    backgroundColor: colors.surface,
  },
  rowWithBar: { paddingBottom: SPACE.xl },
  rowWithoutChevron: { paddingRight: AMOUNT_INSET },
  names: { flex: 1, marginRight: SPACE.sm },
  namesAfterLeading: { marginLeft: SPACE.md },
  figures: { alignItems: 'flex-end', maxWidth: '60%' },
  bar: { position: 'absolute', left: SPACE.lg, right: AMOUNT_INSET, bottom: SPACE.md },
}));
