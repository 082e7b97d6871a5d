import { memoize } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';
import { createStylesHook } from './theme';
import { SPACE } from './tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  padding?: keyof typeof SPACE;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

/** Registers each distinct layout once, because a browser compiles an inline style on every render. */
const getLayoutStyle = memoize((layout: ViewStyle) => StyleSheet.create({ layout }).layout, {
  getCacheKey: (layout) => JSON.stringify(layout),
});

function renderStack(
  { gap = 'md', padding, align, justify, fill, style, ...props }: StackProps,
  direction?: ViewStyle,
) {
  const layoutStyle = getLayoutStyle({
    ...direction,
    // In a browser, a gap of 0 would override a `columnGap` from a style sheet.
    gap: gap === 'none' ? undefined : SPACE[gap],
    padding: padding && SPACE[padding],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  });
  return <View {...props} style={[layoutStyle, style]} />;
}

export function Column(props: StackProps) {
  return renderStack(props);
}

export function Row({ wrap, ...props }: StackProps & { wrap?: boolean }) {
  return renderStack(
    { align: 'center', ...props },
    { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' },
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
}));
