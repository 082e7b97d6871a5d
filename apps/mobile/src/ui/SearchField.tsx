import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';
import { useInputStyles } from './input-styles';
import { useTheme } from './theme';

interface SearchFieldProps extends Pick<
  ComponentProps<typeof Input>,
  'autoFocus' | 'blurOnSubmit' | 'onSubmitEditing' | 'ref' | 'selectTextOnFocus'
> {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  accessory?: ReactNode;
}

export function SearchField({ label, accessory, ...props }: SearchFieldProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        { paddingRight: 0, borderColor: colors.divider },
        isFocused && styles.focusedBox,
      ]}
    >
      <Icon name="magnify" tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        enterKeyHint="search"
        {...props}
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {props.value !== '' && (
        <IconButton
          label={t`Clear search`}
          icon="close-circle"
          tone="muted"
          onPress={() => props.onChangeText('')}
        />
      )}
      {accessory}
    </View>
  );
}
