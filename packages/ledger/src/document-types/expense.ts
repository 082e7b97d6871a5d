import * as v from 'valibot';
import {
  createNameSchema,
  documentShape,
  positiveMoneySchema,
  tenderShape,
} from '../changes/value-schemas.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit, normalizeTender } from '../documents/entries.ts';

const schema = v.object({
  ...documentShape,
  ...tenderShape,
  category: createNameSchema(),
  amount: positiveMoneySchema,
});

export const expenseType: DocumentType<'expenses', v.InferOutput<typeof schema>> = {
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
