import { mapValues } from 'es-toolkit';
import { StyleSheet, Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { createStylesHook, useToneStyles } from './theme';
import { MAX_SYSTEM_FONT_SCALE } from './tokens';
import type { ColorName, TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of its row. */
  fill?: boolean;
  isStruckOut?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  fill,
  isStruckOut,
  style,
  ...props
}: TextProps) {
  const variantStyles = useVariantStyles();
  const toneStyles = useToneStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        variantStyles[variant],
        toneStyles[tone],
        align && styles[align],
        fill && styles.fill,
        isStruckOut && styles.struckOut,
        style,
      ]}
    />
  );
}

// In the browser, registered styles become cached class names, and inline ones are compiled on every render.
const useVariantStyles = createStylesHook(({ type }) => mapValues(type, (style) => ({ ...style })));
const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fill: { flex: 1 },
  struckOut: { textDecorationLine: 'line-through' },
});
