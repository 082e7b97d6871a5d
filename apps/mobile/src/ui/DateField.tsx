import { useLingui } from '@lingui/react/macro';
import { DateInput } from '@/platform/DateInput';
import type { DateInputProps } from '@/platform/types';
import { Chip } from './Chips';
import type { Option } from './Chips';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { Row } from './layout';
import { SPACE } from './tokens';

export interface DateFieldProps extends FieldProps, DateInputProps {
  presets?: Option<string>[];
  /** Lets the user clear the date, which reports an empty string. */
  isOptional?: boolean;
}

export function DateField({
  hint,
  error,
  fill,
  presets = [],
  isOptional,
  onChange,
  ...props
}: DateFieldProps) {
  const { t } = useLingui();
  const options =
    isOptional && props.value ? [...presets, { value: '', label: t`No date` }] : presets;
  return (
    <Field label={props.label} hint={hint} error={error} fill={fill}>
      <DateInput {...props} onChange={(date) => (date || isOptional) && onChange(date)} />
      {options.length > 0 && (
        <Row gap="none" wrap style={{ columnGap: SPACE.sm }}>
          {options.map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={value === props.value}
              onPress={() => onChange(value)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
