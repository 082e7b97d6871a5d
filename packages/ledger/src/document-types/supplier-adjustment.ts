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
import { SUPPLIER_ADJUSTMENT_KINDS } from '../records/document-collections.ts';
import { createAdjustmentFields, getAdjustmentRequirement } from './balance-adjustments.ts';

const schema = v.object({
  ...documentShape,
  ...optionalTenderShape,
  supplierId: idSchema,
  kind: v.picklist(SUPPLIER_ADJUSTMENT_KINDS),
  amount: signedMoneySchema,
});

/** Changes a supplier's balance without goods. */
export const supplierAdjustmentType: DocumentType<
  'supplierAdjustments',
  v.InferOutput<typeof schema>
> = {
  collection: 'supplierAdjustments',
  schema,
  requirement: 'purchase',
  getExtraVoidRequirement: ({ kind }) => getAdjustmentRequirement(kind),

  planLoad: (plan, data) => plan.requestRecord('suppliers', data.supplierId),

  createDocument: (context, data, header) => ({
    ...header,
    ...createAdjustmentFields(context, data),
    supplierId: data.supplierId,
  }),

  isRepetition: isSameOpeningBalance,

  listEntries(adjustment) {
    const { kind, amount } = adjustment;
    switch (kind) {
      case 'opening':
        return [createDebit('opening', amount), createCredit('payable', amount)];
      case 'refund':
        return [createDebit('money', amount, adjustment), createCredit('payable', amount)];
      case 'rebate':
        return [createDebit('payable', amount), createCredit('rebates', amount)];
    }
  },

  getActivity: ({ amount }) => ({ kind: 'adjustment', amount }),
};
