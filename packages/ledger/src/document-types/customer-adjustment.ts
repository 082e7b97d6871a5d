import * as v from 'valibot';
import {
  documentShape,
  idSchema,
  optionalTenderShape,
  signedMoneySchema,
} from '../changes/value-schemas.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit } from '../documents/entries.ts';
import { isSameOpeningBalance } from '../documents/openings.ts';
import { CUSTOMER_ADJUSTMENT_KINDS } from '../records/document-collections.ts';
import { createAdjustmentFields, getAdjustmentRequirement } from './balance-adjustments.ts';

const schema = v.object({
  ...documentShape,
  ...optionalTenderShape,
  customerId: idSchema,
  kind: v.picklist(CUSTOMER_ADJUSTMENT_KINDS),
  amount: signedMoneySchema,
});

/** Changes a customer's balance without goods. */
export const customerAdjustmentType: DocumentType<
  'customerAdjustments',
  v.InferOutput<typeof schema>
> = {
  collection: 'customerAdjustments',
  schema,
  requirement: 'voidSale',
  getExtraVoidRequirement: ({ kind }) => getAdjustmentRequirement(kind),

  planLoad: (plan, data) => plan.requestRecord('customers', data.customerId),

  createDocument: (context, data, header) => ({
    ...header,
    ...createAdjustmentFields(context, data),
    customerId: data.customerId,
  }),

  isRepetition: isSameOpeningBalance,

  listEntries(adjustment) {
    const { kind, amount } = adjustment;
    switch (kind) {
      case 'opening':
        return [createDebit('receivable', amount), createCredit('opening', amount)];
      case 'surcharge':
        return [createDebit('receivable', amount), createCredit('surcharges', amount)];
      case 'refund':
        return [createDebit('receivable', amount), createCredit('money', amount, adjustment)];
      case 'writeOff':
        return [createDebit('writeOffs', amount), createCredit('receivable', amount)];
    }
  },

  getActivity: ({ amount }) => ({ kind: 'adjustment', amount }),
};
