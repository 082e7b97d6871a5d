import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { MAX_SYSTEM_FONT_SCALE, type ColorName, type TextVariant } from './tokens';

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
  const { colors, type } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      {...props}
      style={[
        type[variant],
        { color: colors[tone], textAlign: align, flexShrink: 1, fontVariant: ['tabular-nums'] },
        fill && { flex: 1 },
        isStruckOut && { textDecorationLine: 'line-through' },
        style,
      ]}
    />
  );
}
