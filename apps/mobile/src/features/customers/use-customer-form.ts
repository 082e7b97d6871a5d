import type { ChangeInput } from '@books/ledger';
import type { Customer } from '@books/replica/queries/customers';
import type { InferType } from 'yup';
import { pickChangedFields, useChangeForm } from '@/forms';
import { createId } from '@/platform/create-id';
import { signOpeningAmount } from '../documents/opening-balance';
import { useDocumentDate } from '../documents/use-document-date';
import { buildCustomerFields, createCustomerInputs, customerSchema } from './customer-form';

/** `original` is the customer as they were when the form opened, or undefined for a new one. */
export function useCustomerForm(original: Customer | undefined) {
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

  /** A paper book is copied out village by village, so the next customer starts with the same one. */
  async function addAnother(): Promise<void> {
    const { village, openingDate } = form.getValues();
    await form.submitAndAddAnother({ village, openingDate });
    if (form.getValues('name') === '') form.setFocus('name');
  }

  return { form, today, addAnother };
}
