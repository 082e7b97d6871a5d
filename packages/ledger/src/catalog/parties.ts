import { boolean, object } from 'yup';
import type { InferType } from 'yup';
import type { ChangeHandler } from '../changes/handler.ts';
import {
  createNameSchema,
  dateSchema,
  idSchema,
  labelSchema,
  moneySchema,
  noteSchema,
  phoneSchema,
} from '../changes/value-schemas.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';
import { mergeFields } from './merge-fields.ts';
import { applyRestore, NEW_ARCHIVABLE } from './removal.ts';

const supplierSchema = object({
  id: idSchema.required(),
  name: createNameSchema(),
  phone: phoneSchema.nullable(),
  note: noteSchema,
  archived: boolean(),
});

const customerSchema = supplierSchema.shape({
  village: labelSchema.nullable(),
  creditLimit: moneySchema.nullable(),
  dueDate: dateSchema.nullable(),
});

export const saveCustomerHandler: ChangeHandler<InferType<typeof customerSchema>> = {
  schema: customerSchema,
  requirement: 'manageCustomers',
  planLoad: (plan, { data }) => plan.requestRecord('customers', data.id),
  apply({ books, createdAt }, { id, ...edits }) {
    const customer: Stored<'customers'> =
      books.find('customers', id) ?? createParty(id, edits.name);
    books.put('customers', applyRestore(mergeFields(customer, edits, createdAt)));
  },
};

export const saveSupplierHandler: ChangeHandler<InferType<typeof supplierSchema>> = {
  schema: supplierSchema,
  requirement: 'purchase',
  planLoad: (plan, { data }) => plan.requestRecord('suppliers', data.id),
  apply({ books, createdAt }, { id, ...edits }) {
    const supplier: Stored<'suppliers'> =
      books.find('suppliers', id) ?? createParty(id, edits.name);
    books.put('suppliers', applyRestore(mergeFields(supplier, edits, createdAt)));
  },
};

function createParty(id: string, name: string | undefined) {
  if (name === undefined) {
    throw new RefusalError(
      'unknown_reference',
      `id=${id} is unknown, and a new record requires name`,
    );
  }
  return { ...NEW_ARCHIVABLE, id, name, note: '', balance: 0 };
}
