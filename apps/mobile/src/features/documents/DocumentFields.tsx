import type { DocumentCollection } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import type { Control, Path } from 'react-hook-form';
import { FormDateField, FormTextField } from '@/forms';
import { useShop } from '@/shop';
import { Card } from '@/ui';
import { useDocumentDate } from './use-document-date';

interface DocumentInputs {
  date: string;
  note: string;
}

interface DocumentFieldsProps<Inputs extends DocumentInputs, Output> {
  control: Control<Inputs, unknown, Output>;
  collection: DocumentCollection;
}

/** The last card of a document's form: its date and note. */
export function DocumentFields<Inputs extends DocumentInputs, Output>({
  control,
  collection,
}: DocumentFieldsProps<Inputs, Output>) {
  const { t } = useLingui();
  const { canBackdate } = useShop();
  const { dateFieldProps } = useDocumentDate();
  return (
    <Card>
      {canBackdate(collection) && (
        <FormDateField control={control} name={'date' as Path<Inputs>} {...dateFieldProps} />
      )}
      <FormTextField control={control} name={'note' as Path<Inputs>} label={t`Note`} />
    </Card>
  );
}
