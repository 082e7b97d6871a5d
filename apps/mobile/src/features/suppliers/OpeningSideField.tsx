import { useLingui } from '@lingui/react/macro';
import type { FieldValues } from 'react-hook-form';
import { FormChipChoice } from '@/forms';
import type { Binding } from '@/forms';
import { listOpeningSideOptions } from '../documents/opening-balance';

/** Whether a supplier's opening balance is a debt or an advance. */
export function OpeningSideField<Inputs extends FieldValues, Output>(
  binding: Binding<Inputs, Output>,
) {
  const { t } = useLingui();
  return (
    <FormChipChoice
      {...binding}
      label={t`This amount is`}
      options={listOpeningSideOptions('suppliers')}
    />
  );
}
