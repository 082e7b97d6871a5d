import * as v from 'valibot';
import {
  documentShape,
  idSchema,
  positiveMoneySchema,
  tenderShape,
} from '../changes/value-schemas.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit, normalizeTender } from '../documents/entries.ts';

const schema = v.object({
  ...documentShape,
  ...tenderShape,
  supplierId: idSchema,
  amount: positiveMoneySchema,
});

export const supplierPaymentType: DocumentType<'supplierPayments', v.InferOutput<typeof schema>> = {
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
