import { formatMoneyInput } from '@books/ledger';
import type { Customer } from '@books/replica/queries/customers';
import { t } from '@lingui/core/macro';
import { object, string } from 'yup';
import type { InferType } from 'yup';
import {
  createRequiredTextInput,
  createTextInput,
  noteInput,
  optionalMoneyInput,
  phoneInput,
} from '@/forms';
import { openingSideInput } from '../documents/opening-balance';

export const contactSchema = object({
  name: createRequiredTextInput(),
  village: createTextInput(),
  phone: phoneInput,
});

export type ContactInputs = InferType<typeof contactSchema>;

export const customerSchema = contactSchema.shape({
  note: noteInput,
  creditLimit: optionalMoneyInput,
  dueDate: string()
    .default('')
    .test({
      message: () => t`This is before the date of the old debt`,
      test: (dueDate, { parent }) =>
        !dueDate || !parent.openingAmount || dueDate >= parent.openingDate,
    }),
  openingSide: openingSideInput,
  openingAmount: optionalMoneyInput,
  openingDate: string().required(),
});

export function createCustomerInputs(customer: Customer | undefined, today: string) {
  return {
    name: customer?.name ?? '',
    village: customer?.village ?? '',
    phone: customer?.phone ?? '',
    note: customer?.note ?? '',
    creditLimit: customer?.creditLimit === undefined ? '' : formatMoneyInput(customer.creditLimit),
    dueDate: customer?.dueDate ?? '',
    openingSide: 'debt',
    openingAmount: '',
    openingDate: today,
  };
}

/** Null clears a field in `customer.save`. */
export function buildContactFields({ name, village, phone }: ContactInputs) {
  return { name, village: village || null, phone: phone || null };
}

export function buildCustomerFields(values: InferType<typeof customerSchema>) {
  const { note, creditLimit = null, dueDate } = values;
  return { ...buildContactFields(values), note, creditLimit, dueDate: dueDate || null };
}
