import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { RADIUS, SPACE, TOUCH_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  /** Leave undefined for an action that is not a toggle. */
  isSelected?: boolean;
  onPress: () => void;
}

/** An icon above a short label. Up to five share a row. */
export function ActionButton({ icon, label, isSelected, onPress }: ActionButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.button, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Icon name={icon} tone={isSelected ? 'onAccent' : 'accent'} size={26} />
      <Text variant="detail" tone={isSelected ? 'onAccent' : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  selected: { backgroundColor: colors.accent },
}));
