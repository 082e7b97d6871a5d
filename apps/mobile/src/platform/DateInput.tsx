import { getDayStart, getShopDate } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Icon } from '@/ui/Icon';
import { useInputStyles } from '@/ui/input-styles';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { DateInputProps } from './types';

/** The system picker: a dialog on Android, and a calendar below the field on iOS. */
export function DateInput({ label, value, minimumDate, maximumDate, onChange }: DateInputProps) {
  const { t, i18n } = useLingui();
  const styles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label={`${label} ${value}`} style={styles.box} onPress={() => setIsOpen(!isOpen)}>
        <Text fill tone={value ? 'text' : 'muted'}>
          {value || t`Pick a date`}
        </Text>
        <Icon name="calendar-blank-outline" tone="muted" />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={i18n.locale}
          value={convertToLocalDate(value) ?? new Date()}
          minimumDate={convertToLocalDate(minimumDate)}
          maximumDate={convertToLocalDate(maximumDate)}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_event, picked) => {
            setIsOpen(false);
            onChange(getShopDate(picked.getTime(), -picked.getTimezoneOffset()));
          }}
        />
      )}
    </>
  );
}

/** The picker works in the phone's time zone. */
function convertToLocalDate(date: string | undefined): Date | undefined {
  if (!date) return undefined;
  const utcDate = new Date(getDayStart(date, 0));
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate());
}
