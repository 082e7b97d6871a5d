import type { Customer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { object } from 'yup';
import {
  createRequiredTextInput,
  createTextInput,
  FormScreen,
  FormTextField,
  noteInput,
  phoneInput,
  pickChangedFields,
  useChangeForm,
} from '@/forms';
import { useRecord } from '@/shop';
import { Card } from '@/ui';

const schema = object({
  name: createRequiredTextInput(),
  village: createTextInput(),
  phone: phoneInput,
  note: noteInput,
});

export function CustomerEditScreen() {
  const result = useRecord('customers', useLocalSearchParams<{ id?: string }>().id);
  return result && <CustomerForm customer={result.value} />;
}

function CustomerForm({ customer }: { customer: Customer | undefined }) {
  const { t } = useLingui();
  const [original] = useState(customer);
  const form = useChangeForm({
    schema,
    defaultValues: {
      name: original?.name ?? '',
      village: original?.village ?? '',
      phone: original?.phone ?? '',
      note: original?.note ?? '',
    },
    buildChanges(values, newId) {
      const fields = { ...values, village: values.village || null, phone: values.phone || null };
      return [
        {
          type: 'customer.save',
          data: { id: original?.id ?? newId, ...pickChangedFields(fields, original) },
        },
      ];
    },
  });
  const { control } = form;
  return (
    <FormScreen title={original ? t`Edit customer` : t`Add customer`} form={form}>
      <Card>
        <FormTextField control={control} name="name" label={t`Name`} />
        <FormTextField control={control} name="village" label={t`Village`} />
        <FormTextField control={control} name="phone" kind="phone" label={t`Phone`} />
        <FormTextField control={control} name="note" label={t`Note`} />
      </Card>
    </FormScreen>
  );
}
