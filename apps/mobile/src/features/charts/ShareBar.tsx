import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { createStylesHook, RADIUS } from '@/ui';

export interface Share {
  value: number;
  /** The value that fills the bar. */
  max: number;
}

/** A horizontal bar that shows `value` as a part of `max`. */
export function ShareBar({ value, max, style, ...props }: Share & ViewProps) {
  const styles = useStyles();
  const percent = max > 0 ? clamp((value / max) * 100, 0, 100) : 0;
  return (
    <View {...props} style={[styles.track, style]}>
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.background },
  bar: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.chartFill },
}));
