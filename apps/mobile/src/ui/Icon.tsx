import { memoize } from 'es-toolkit';
import { useFonts } from 'expo-font';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import CODE_POINTS from './icon-font/code-points.json';
import iconFont from './icon-font/icons.ttf';
import { useToneStyles } from './theme';
import type { ColorName } from './tokens';

const FONT_FAMILY = 'MaterialDesignIcons';

/** To use another Material Design icon, write its name in the source and run `npm run icons`. */
export type IconName = keyof typeof CODE_POINTS;

interface IconProps {
  name: IconName;
  tone?: ColorName;
  size?: number;
}

/** Loads the icon font. Returns false after a failure too, because the app works without icons. */
export function useIsIconFontLoading(): boolean {
  const [isLoaded, error] = useFonts({ [FONT_FAMILY]: iconFont });
  return !isLoaded && !error;
}

export const Icon = memo(function Icon({ name, tone = 'text', size = 24 }: IconProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[getStyles(size).icon, useToneStyles()[tone]]}
    >
      {String.fromCodePoint(CODE_POINTS[name])}
    </Text>
  );
});

const getStyles = memoize((size: number) =>
  StyleSheet.create({
    icon: {
      width: size,
      height: size,
      fontFamily: FONT_FAMILY,
      fontSize: size,
      userSelect: 'none',
    },
  }),
);
