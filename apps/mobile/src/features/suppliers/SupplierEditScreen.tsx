import type { Supplier } from '@books/replica/queries/suppliers';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { object } from 'yup';
import {
  createRequiredTextInput,
  FormScreen,
  FormTextField,
  noteInput,
  pickChangedFields,
  useChangeForm,
} from '@/forms';
import { useRecord } from '@/shop';
import { Card } from '@/ui';

const schema = object({ name: createRequiredTextInput(), note: noteInput });

export function SupplierEditScreen() {
  const result = useRecord('suppliers', useLocalSearchParams<{ id?: string }>().id);
  return result && <SupplierForm supplier={result.value} />;
}

function SupplierForm({ supplier }: { supplier: Supplier | undefined }) {
  const { t } = useLingui();
  const [original] = useState(supplier);
  const form = useChangeForm({
    schema,
    defaultValues: { name: original?.name ?? '', note: original?.note ?? '' },
    buildChanges: (values, newId) => [
      {
        type: 'supplier.save',
        data: { id: original?.id ?? newId, ...pickChangedFields(values, original) },
      },
    ],
  });
  return (
    <FormScreen title={original ? t`Edit supplier` : t`Add supplier`} form={form}>
      <Card>
        <FormTextField control={form.control} name="name" label={t`Supplier name`} />
        <FormTextField control={form.control} name="note" label={t`Note`} />
      </Card>
    </FormScreen>
  );
}
