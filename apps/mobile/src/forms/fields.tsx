// The UI kit's controls, bound to react-hook-form.

import { useController } from 'react-hook-form';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { ChipChoice, DateField, Field, SwitchRow, TextField } from '@/ui';
import type { ChoiceProps, DateFieldProps, SwitchRowProps, TextFieldProps } from '@/ui';

export interface Binding<Inputs extends FieldValues, Output> {
  control: Control<Inputs, unknown, Output>;
  name: Path<Inputs>;
}

type BoundProps<Props, Inputs extends FieldValues, Output> = Binding<Inputs, Output> &
  Omit<Props, 'value' | 'onChange'>;

export function FormTextField<Inputs extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: BoundProps<TextFieldProps, Inputs, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Inputs extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Inputs, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}

export function FormChipChoice<Inputs extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChoiceProps<string>, Inputs, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={props.label} error={fieldState.error?.message}>
      <ChipChoice {...props} value={value} onChange={onChange} />
    </Field>
  );
}

export function FormDateField<Inputs extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Inputs, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateField {...props} value={value} onChange={onChange} error={fieldState.error?.message} />
  );
}
