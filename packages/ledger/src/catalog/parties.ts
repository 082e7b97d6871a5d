import * as v from 'valibot';
import type { ChangeHandler } from '../changes/handler.ts';
import {
  createNameSchema,
  dateSchema,
  idSchema,
  labelSchema,
  makeOptional,
  moneySchema,
  noteSchema,
  phoneSchema,
} from '../changes/value-schemas.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';
import { mergeFields } from './merge-fields.ts';
import { applyRestore, NEW_ARCHIVABLE } from './removal.ts';

const supplierSchema = v.object({
  id: idSchema,
  name: makeOptional(createNameSchema()),
  phone: v.nullish(phoneSchema),
  note: makeOptional(noteSchema),
  archived: makeOptional(v.boolean()),
});

const customerSchema = v.object({
  ...supplierSchema.entries,
  village: v.nullish(labelSchema),
  creditLimit: v.nullish(moneySchema),
  dueDate: v.nullish(dateSchema),
});

export const saveCustomerHandler: ChangeHandler<v.InferOutput<typeof customerSchema>> = {
  schema: customerSchema,
  requirement: 'manageCustomers',
  planLoad: (plan, { data }) => plan.requestRecord('customers', data.id),
  apply({ books, createdAt }, { id, ...edits }) {
    const customer: Stored<'customers'> =
      books.find('customers', id) ?? createParty(id, edits.name);
    books.put('customers', applyRestore(mergeFields(customer, edits, createdAt)));
  },
};

export const saveSupplierHandler: ChangeHandler<v.InferOutput<typeof supplierSchema>> = {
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
