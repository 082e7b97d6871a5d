import { useLingui } from '@lingui/react/macro';
import type { FieldValues } from 'react-hook-form';
import { FormChipChoice } from '@/forms';
import type { Binding } from '@/forms';
import { listTenderOptions } from './tenders';

export function TenderField<Inputs extends FieldValues, Output>(binding: Binding<Inputs, Output>) {
  const { t } = useLingui();
  return <FormChipChoice {...binding} label={t`Payment method`} options={listTenderOptions()} />;
}
