import * as v from 'valibot';
import { assertPermission } from '../changes/handler.ts';
import {
  documentShape,
  idSchema,
  optionalTenderShape,
  signedMoneySchema,
} from '../changes/value-schemas.ts';
import { assertAdjustmentAmount } from '../documents/amount-checks.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit, normalizeTender } from '../documents/entries.ts';
import { SUPPLIER_ADJUSTMENT_KINDS } from '../records/document-collections.ts';

const schema = v.object({
  ...documentShape,
  ...optionalTenderShape,
  supplierId: idSchema,
  kind: v.picklist(SUPPLIER_ADJUSTMENT_KINDS),
  amount: signedMoneySchema,
});

/** Changes a supplier's balance without goods. Only `refund` moves money; the rest need the owner. */
export const supplierAdjustmentType: DocumentType<
  'supplierAdjustments',
  v.InferOutput<typeof schema>
> = {
  collection: 'supplierAdjustments',
  schema,
  requirement: 'purchase',

  planLoad: (plan, data) => plan.requestRecord('suppliers', data.supplierId),

  createDocument(context, data, header) {
    const { supplierId, kind, amount } = data;
    assertAdjustmentAmount(data);
    if (kind === 'refund') return { ...header, ...normalizeTender(data), supplierId, kind, amount };
    assertPermission(context, 'owner');
    return { ...header, supplierId, kind, amount };
  },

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

  afterVoid(context, { kind }) {
    if (kind !== 'refund') assertPermission(context, 'owner');
  },
};
