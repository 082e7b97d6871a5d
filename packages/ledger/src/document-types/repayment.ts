import { boolean, object } from 'yup';
import type { InferType } from 'yup';
import { canWaiveAmount } from '../changes/handler.ts';
import { documentShape, idSchema, moneySchema, tenderShape } from '../changes/value-schemas.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit, normalizeTender } from '../documents/entries.ts';
import { RefusalError } from '../refusal.ts';

const schema = object({
  ...documentShape,
  ...tenderShape,
  customerId: idSchema.required(),
  amount: moneySchema.min(1).required(),
  forgiven: moneySchema,
  prepayment: boolean(),
});

export const repaymentType: DocumentType<'repayments', InferType<typeof schema>> = {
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
