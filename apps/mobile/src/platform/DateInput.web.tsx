import { View } from 'react-native';
import { useInputStyles } from '@/ui/input-styles';
import { useTheme } from '@/ui/theme';
import type { DateInputProps } from './types';

export function DateInput({ label, value, minimumDate, maximumDate, onChange }: DateInputProps) {
  const { colors, type, isDark } = useTheme();
  return (
    <View style={useInputStyles().box}>
      <input
        type="date"
        aria-label={label}
        value={value}
        min={minimumDate}
        max={maximumDate ?? '2999-12-31'}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{
          flex: 1,
          minWidth: 0,
          alignSelf: 'stretch',
          border: 0,
          background: 'none',
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `${type.body.fontSize}px system-ui, sans-serif`,
        }}
      />
    </View>
  );
}
