import { mapValues, memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { TextStyle, ViewStyle } from 'react-native';
import { DARK_COLORS, LARGE_TYPE_SCALE, LIGHT_COLORS, TYPE_SCALE, WIDE_BREAKPOINT } from './tokens';

export type Theme = ReturnType<typeof createTheme>;

function createTheme(isDark: boolean, isLargeType: boolean) {
  const scale = isLargeType ? LARGE_TYPE_SCALE : 1;
  const type = mapValues(TYPE_SCALE, ({ fontSize, fontWeight }) => ({
    fontWeight,
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(fontSize * scale * 1.35),
  }));
  return { isDark, scale, type, colors: isDark ? DARK_COLORS : LIGHT_COLORS };
}

const THEMES = {
  light: { normal: createTheme(false, false), large: createTheme(false, true) },
  dark: { normal: createTheme(true, false), large: createTheme(true, true) },
};

/** Always returns the same object for the same arguments, because styles are cached by theme. */
export function getTheme(isDark: boolean, isLargeType: boolean): Theme {
  return THEMES[isDark ? 'dark' : 'light'][isLargeType ? 'large' : 'normal'];
}

export const ThemeContext = createContext(THEMES.light.normal);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme. They are built once per theme. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
) {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}

export const useToneStyles = createStylesHook(({ colors }) =>
  mapValues(colors, (color) => ({ color })),
);

export const useBackgroundStyles = createStylesHook(({ colors }) =>
  mapValues(colors, (backgroundColor) => ({ backgroundColor })),
);

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_BREAKPOINT;
}
