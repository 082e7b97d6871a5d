import * as v from 'valibot';
import { canWaiveAmount } from '../changes/handler.ts';
import {
  documentShape,
  idSchema,
  makeOptional,
  moneySchema,
  positiveMoneySchema,
  tenderShape,
} from '../changes/value-schemas.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit, normalizeTender } from '../documents/entries.ts';
import { RefusalError } from '../refusal.ts';

const schema = v.object({
  ...documentShape,
  ...tenderShape,
  customerId: idSchema,
  amount: positiveMoneySchema,
  forgiven: makeOptional(moneySchema),
  prepayment: makeOptional(v.boolean()),
});

export const repaymentType: DocumentType<'repayments', v.InferOutput<typeof schema>> = {
  collection: 'repayments',
  schema,
  requirement: 'member',
  voidRequirement: 'voidSale',

  planLoad: (plan, data) => plan.requestRecord('customers', data.customerId),

  createDocument({ books, member }, data, header) {
    const { customerId, amount, forgiven = 0, prepayment = false } = data;
    if (!canWaiveAmount(member, books.getShop(), forgiven, 'owner')) {
      throw new RefusalError('discount_not_allowed', `forgiven=${forgiven} exceeds roundOffLimit`);
    }
    return { ...header, ...normalizeTender(data), customerId, amount, forgiven, prepayment };
  },

  listEntries: (repayment) => [
    createDebit('money', repayment.amount, repayment),
    createDebit('writeOffs', repayment.forgiven),
    createCredit('receivable', repayment.amount + repayment.forgiven),
  ],

  getActivity: ({ forgiven }) =>
    forgiven > 0 ? { kind: 'discount', amount: forgiven } : undefined,
};
