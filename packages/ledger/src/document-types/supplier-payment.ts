import { object } from 'yup';
import type { InferType } from 'yup';
import { documentShape, idSchema, moneySchema, tenderShape } from '../changes/value-schemas.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit, normalizeTender } from '../documents/entries.ts';

const schema = object({
  ...documentShape,
  ...tenderShape,
  supplierId: idSchema.required(),
  amount: moneySchema.min(1).required(),
});

export const supplierPaymentType: DocumentType<'supplierPayments', InferType<typeof schema>> = {
  collection: 'supplierPayments',
  schema,
  requirement: 'purchase',

  planLoad: (plan, data) => plan.requestRecord('suppliers', data.supplierId),

  createDocument: (_context, data, header) => ({
    ...header,
    ...normalizeTender(data),
    supplierId: data.supplierId,
    amount: data.amount,
  }),

  listEntries: (payment) => [
    createDebit('payable', payment.amount),
    createCredit('money', payment.amount, payment),
  ],
};
