import { Pressable } from 'react-native';
import type { PressableProps, ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name, when the text inside does not give it. */
  label?: string;
  style?: ViewProps['style'];
}

export function Touchable({ label, style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, (pressed || disabled === true) && { opacity: 0.55 }]}
    />
  );
}
