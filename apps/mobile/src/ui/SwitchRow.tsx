import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { RADIUS, SPACE, TOUCH_SIZE } from './tokens';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

/** The whole row is the switch, because the platform's own is smaller than a touch target. */
export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => void onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" fill>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="detail" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { width: 54, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.full, backgroundColor: colors.surface },
}));
