import type { ChangeInput } from '@books/ledger';
import type { Customer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { InferType } from 'yup';
import {
  FormChipChoice,
  FormDateField,
  FormScreen,
  FormTextField,
  pickChangedFields,
  useChangeForm,
} from '@/forms';
import { createId } from '@/platform/create-id';
import { useRecord, useShop } from '@/shop';
import { Card, Section } from '@/ui';
import { useDocumentDate } from '../documents/use-document-date';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ContactFields } from './ContactFields';
import { buildCustomerFields, createCustomerInputs, customerSchema } from './customer-form';
import { getDueDateFieldProps } from './due-dates';
import { listOpeningSideOptions, signOpeningAmount } from '../documents/opening-balance';

export function CustomerEditScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const result = useRecord('customers', id);
  if (!result) return null;
  return id && !result.value ? <NotFoundScreen /> : <CustomerForm customer={result.value} />;
}

function CustomerForm({ customer }: { customer: Customer | undefined }) {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  const [original] = useState(customer);
  const { defaultDate: today, dateInput, getDocumentTime } = useDocumentDate();

  function buildChanges(values: InferType<typeof customerSchema>, newId: string): ChangeInput[] {
    const customerId = original?.id ?? newId;
    const fields = pickChangedFields(buildCustomerFields(values), original);
    const customerChange: ChangeInput = {
      type: 'customer.save',
      data: { id: customerId, ...fields },
    };
    if (!values.openingAmount) return [customerChange];
    const amount = signOpeningAmount(values.openingAmount, values.openingSide);
    const at = getDocumentTime(values.openingDate);
    const data = { id: createId(), customerId, kind: 'opening', amount, at } as const;
    return [customerChange, { type: 'customerAdjustment.post', data }];
  }

  const defaultValues = createCustomerInputs(original, today);
  const schema = customerSchema.shape({ openingDate: dateInput });
  const form = useChangeForm({ schema, defaultValues, buildChanges });
  const { control } = form;

  /** A paper book is copied out village by village, so the next customer starts with the same one. */
  async function addAnother(): Promise<void> {
    const { village, openingDate } = form.getValues();
    await form.submitAndAddAnother({ village, openingDate });
    if (form.getValues('name') === '') form.setFocus('name');
  }

  return (
    <FormScreen
      title={original ? t`Edit customer` : t`Add customer`}
      form={form}
      onAddAnother={original ? undefined : addAnother}
    >
      <Card>
        <ContactFields autoFocus={!original} control={control} customerId={original?.id} />
      </Card>
      {!original && hasPermission('owner') && (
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
