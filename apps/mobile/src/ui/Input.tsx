import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ComponentProps, ComponentRef } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from './theme';
import { MAX_SYSTEM_FONT_SCALE } from './tokens';

type InputHandle = ComponentRef<typeof TextInput>;

/** A TextInput with the app's defaults, whose `autoFocus` also works in a sheet above a sheet. */
export function Input({ ref, autoFocus, ...props }: ComponentProps<typeof TextInput>) {
  const inputRef = useRef<InputHandle>(null);
  useImperativeHandle(ref, () => inputRef.current as InputHandle, []);
  const [isFocusedOnMount] = useState(autoFocus);
  useEffect(() => {
    if (!isFocusedOnMount) return;
    // The lower sheet traps the focus until the upper one has mounted.
    const timer = setTimeout(() => inputRef.current?.focus());
    return () => clearTimeout(timer);
  }, [isFocusedOnMount]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoComplete="off"
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      placeholderTextColor={useTheme().colors.muted}
      {...props}
    />
  );
}
