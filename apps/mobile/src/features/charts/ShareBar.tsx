import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { createStylesHook, RADIUS } from '@/ui';

/** A horizontal bar that shows `value` as a part of `max`. */
export function ShareBar({ value, max }: { value: number; max: number }) {
  const styles = useStyles();
  const percent = max > 0 ? clamp((value / max) * 100, 0, 100) : 0;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 4, borderRadius: RADIUS.full, backgroundColor: colors.background },
  bar: { height: 4, borderRadius: RADIUS.full, backgroundColor: colors.chartFill },
}));
