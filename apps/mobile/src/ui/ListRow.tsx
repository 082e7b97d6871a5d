import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { SPACE } from './tokens';
import type { ColorName } from './tokens';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Text too long to share a line with `children`. It takes the row's whole width. */
  description?: string;
  /** Colours the icon and the title. */
  tone?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  badges?: ReactNode;
  /** Right-aligned content. A pressable row without any shows a chevron. */
  children?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  description,
  tone,
  icon,
  leading,
  badges,
  children,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <Row>
        {icon ? <Icon name={icon} tone={tone ?? 'accent'} /> : leading}
        <Column gap="none" fill>
          <View style={styles.heading}>
            <Text variant={icon ? 'body' : 'strong'} tone={tone}>
              {title}
            </Text>
            {badges}
          </View>
          {subtitle ? (
            <Text variant="detail" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {children ? (
          <Column gap="none" align="flex-end" style={styles.trailing}>
            {children}
          </Column>
        ) : (
          onPress && <Icon name="chevron-right" tone="outline" />
        )}
      </Row>
      {description ? (
        <Text variant="detail" tone="muted">
          {description}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={() => void onPress()}>
      {content}
    </Touchable>
  );
}

/** A label with its value on the right, inside a Card. A string child is shown as text. */
export function DetailRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row role="group" aria-label={label} justify="space-between">
      <Text tone="muted" style={useStyles().detailLabel}>
        {label}
      </Text>
      {typeof children === 'string' ? <Text align="right">{children}</Text> : children}
    </Row>
  );
}

/** A label above its figure. */
export function Stat({
  label,
  tone = 'muted',
  children,
}: {
  label: string;
  tone?: ColorName;
  children: ReactNode;
}) {
  return (
    <Column role="group" aria-label={label} gap="none" style={useStyles().stat}>
      <Text variant="detail" tone={tone}>
        {label}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 58,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  trailing: { maxWidth: '55%' },
  detailLabel: { flexShrink: 0, maxWidth: '55%' },
  stat: { flexGrow: 1, flexShrink: 1 },
}));
