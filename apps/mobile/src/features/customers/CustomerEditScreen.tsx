import type { Customer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormChipChoice, FormDateField, FormScreen, FormTextField } from '@/forms';
import { useRecord, useShop } from '@/shop';
import { Card, Section } from '@/ui';
import { listOpeningSideOptions } from '../documents/opening-balance';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ContactFields } from './ContactFields';
import { getDueDateFieldProps } from './due-dates';
import { useCustomerForm } from './use-customer-form';

export function CustomerEditScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const result = useRecord('customers', id);
  if (!result) return null;
  return id && !result.value ? <NotFoundScreen /> : <CustomerForm customer={result.value} />;
}

function CustomerForm({ customer }: { customer: Customer | undefined }) {
  const { t } = useLingui();
  const { canAdjustBalance } = useShop();
  const [original] = useState(customer);
  const { form, today, addAnother } = useCustomerForm(original);
  const { control } = form;
  return (
    <FormScreen
      title={original ? t`Edit customer` : t`Add customer`}
      form={form}
      onAddAnother={original ? undefined : addAnother}
    >
      <Card>
        <ContactFields autoFocus={!original} control={control} customerId={original?.id} />
      </Card>
      {!original && canAdjustBalance('opening') && (
        <Section title={t`From the old book`}>
          <Card>
            <FormChipChoice
              control={control}
              name="openingSide"
              label={t`Debt or prepayment`}
              options={listOpeningSideOptions('customers')}
            />
            <FormTextField
              control={control}
              name="openingAmount"
              kind="money"
              label={t`Opening amount`}
              hint={t`Leave empty if there is none`}
            />
            {form.watch('openingAmount') !== '' && (
              <FormDateField
                control={control}
                name="openingDate"
                label={t`Dating from`}
                maximumDate={today}
              />
            )}
          </Card>
        </Section>
      )}
      <Section title={t`Credit terms`}>
        <Card>
          <FormTextField
            control={control}
            name="creditLimit"
            kind="money"
            label={t`Credit limit`}
            hint={t`A bill warns above this. Leave empty for no limit.`}
          />
          <FormDateField control={control} name="dueDate" {...getDueDateFieldProps(today)} />
          <FormTextField control={control} name="note" label={t`Note`} />
        </Card>
      </Section>
    </FormScreen>
  );
}
