import { useLingui } from '@lingui/react/macro';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '@/forms';
import type { Binding } from '@/forms';
import type { TextFieldProps } from '@/ui';

/** The one amount that a form is about, shown as its leading figure. */
export function AmountField<Inputs extends FieldValues, Output>(
  props: Binding<Inputs, Output> & Pick<TextFieldProps, 'autoFocus' | 'hint' | 'accessory'>,
) {
  const { t } = useLingui();
  return <FormTextField isProminent kind="money" label={t`Amount`} {...props} />;
}
