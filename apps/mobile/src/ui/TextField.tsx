import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { Input } from './Input';
import { useInputStyles } from './input-styles';
import { Text } from './Text';

const INPUT_MODES = {
  text: 'text',
  money: 'decimal',
  decimal: 'decimal',
  integer: 'numeric',
  phone: 'tel',
} as const;

export interface TextFieldProps extends FieldProps, Omit<ComponentProps<typeof Input>, 'style'> {
  kind?: keyof typeof INPUT_MODES;
  /** Shows the value as a leading figure, for the one amount that a form is about. */
  isProminent?: boolean;
  /** A unit, shown after the value. */
  suffix?: string;
  /** A control at the end of the box, such as an IconButton. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  fill,
  kind = 'text',
  isProminent,
  suffix,
  accessory,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} fill={fill}>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {kind === 'money' && (
          <Text aria-hidden variant={isProminent ? 'title' : 'body'} tone="muted">
            ¥
          </Text>
        )}
        <Input
          aria-label={label}
          inputMode={INPUT_MODES[kind]}
          selectTextOnFocus={kind !== 'text' && kind !== 'phone'}
          {...props}
          style={[styles.input, isProminent && styles.prominentInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
        {accessory}
      </View>
    </Field>
  );
}
