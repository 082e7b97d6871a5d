import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACE, TOUCH_SIZE } from './tokens';
import type { ColorName } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSoft', foreground: 'accent' },
  plain: { background: undefined, foreground: 'accent' },
  debt: { background: 'debt', foreground: 'onAccent' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Grows to share the free width of its row. */
  fill?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  fill,
  isDisabled,
  isBusy,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const isSolid = foreground === 'onAccent';
  return (
    <Touchable
      label={label}
      disabled={isDisabled || isBusy}
      onPress={() => void onPress()}
      style={[
        styles.button,
        isSolid && styles.solid,
        fill && styles.fill,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} tone={foreground} />}
      <Text variant={isSolid ? 'heading' : 'strong'} tone={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> {
  icon: IconName;
  tone?: ColorName;
}

export function IconButton({ label, icon, tone, onPress, isDisabled }: IconButtonProps) {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={styles.iconButton}
    >
      <Icon name={icon} tone={tone} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  solid: { minHeight: 54 },
  fill: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  iconButton: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
