import { StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';
import { useTheme } from './theme';
import { SPACE } from './tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  padding?: keyof typeof SPACE;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', padding, align, justify, fill, style, ...props }: StackProps) {
  const layout = {
    // In a browser, an inline gap of 0 would override a `columnGap` from a style sheet.
    gap: gap === 'none' ? undefined : SPACE[gap],
    padding: padding && SPACE[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Divider() {
  return (
    <View
      style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().colors.divider }}
    />
  );
}
