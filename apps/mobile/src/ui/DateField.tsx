import { joinDateTime, splitDateTime } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { range } from 'es-toolkit';
import { DateInput } from '@/platform/DateInput';
import type { DateInputProps } from '@/platform/types';
import { Chip, ChipChoice } from './Chips';
import type { Option } from './Chips';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { Row } from './layout';
import { SPACE } from './tokens';

const DEFAULT_TIME = '08:00';
const TIME_OPTIONS = range(6, 22).map((hour) => {
  const time = `${String(hour).padStart(2, '0')}:00`;
  return { value: time, label: time };
});

export interface DateFieldProps extends FieldProps, DateInputProps {
  presets?: Option<string>[];
  /** Lets the user clear the date, which reports an empty string. */
  isOptional?: boolean;
  /** Lets the user add an hour, which makes `value` a `YYYY-MM-DD HH:mm`. */
  canSetTime?: boolean;
}

export function DateField({
  hint,
  error,
  fill,
  presets = [],
  isOptional,
  canSetTime,
  value: dateTime,
  onChange,
  ...props
}: DateFieldProps) {
  const { t } = useLingui();
  const { date, time } = splitDateTime(dateTime);
  const setDate = (picked: string) => onChange(joinDateTime(picked, time));
  const setTime = (picked: string | undefined) => onChange(joinDateTime(date, picked));
  const options = isOptional && date ? [...presets, { value: '', label: t`No date` }] : presets;
  return (
    <Field label={props.label} hint={hint} error={error} fill={fill}>
      <DateInput
        {...props}
        value={date}
        onChange={(picked) => (picked || isOptional) && setDate(picked)}
      />
      {(options.length > 0 || canSetTime) && (
        <Row gap="none" wrap style={{ columnGap: SPACE.sm }}>
          {options.map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={value === date}
              onPress={() => setDate(value)}
            />
          ))}
          {canSetTime && (
            <Chip
              label={t`Hour`}
              isSelected={time !== undefined}
              onPress={() => setTime(time ? undefined : DEFAULT_TIME)}
            />
          )}
        </Row>
      )}
      {time !== undefined && (
        <ChipChoice label={t`Time`} options={TIME_OPTIONS} value={time} onChange={setTime} />
      )}
    </Field>
  );
}
