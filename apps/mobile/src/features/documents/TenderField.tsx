import { useLingui } from '@lingui/react/macro';
import { useController, type FieldValues } from 'react-hook-form';
import type { Binding } from '@/forms';
import { Field, SegmentedChoice } from '@/ui';
import { listTenderOptions } from './tenders';

/** The payment method of a form, in the same control as on the till. */
export function TenderField<Inputs extends FieldValues, Output>({
  isRefund,
  ...binding
}: Binding<Inputs, Output> & { isRefund?: boolean }) {
  const { t } = useLingui();
  const { value, onChange } = useController(binding).field;
  const label = isRefund ? t`Refund method` : t`Payment method`;
  return (
    <Field label={label}>
      <SegmentedChoice
        label={label}
        options={listTenderOptions()}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
