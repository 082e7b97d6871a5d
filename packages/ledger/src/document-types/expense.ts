import { object } from 'yup';
import type { InferType } from 'yup';
import {
  createNameSchema,
  documentShape,
  moneySchema,
  tenderShape,
} from '../changes/value-schemas.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit, normalizeTender } from '../documents/entries.ts';

const schema = object({
  ...documentShape,
  ...tenderShape,
  category: createNameSchema().required(),
  amount: moneySchema.min(1).required(),
});

export const expenseType: DocumentType<'expenses', InferType<typeof schema>> = {
  collection: 'expenses',
  schema,
  requirement: 'owner',

  // An expense refers to no other record.
  planLoad: () => undefined,

  createDocument: (_context, data, header) => ({
    ...header,
    ...normalizeTender(data),
    category: data.category,
    amount: data.amount,
  }),

  listEntries: (expense) => [
    createDebit('expenses', expense.amount),
    createCredit('money', expense.amount, expense),
  ],
};
