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
import { CUSTOMER_ADJUSTMENT_KINDS } from '../records/document-collections.ts';

const schema = v.object({
  ...documentShape,
  ...optionalTenderShape,
  customerId: idSchema,
  kind: v.picklist(CUSTOMER_ADJUSTMENT_KINDS),
  amount: signedMoneySchema,
});

/** Changes a customer's balance without goods. Only `refund` moves money; the rest need the owner. */
export const customerAdjustmentType: DocumentType<
  'customerAdjustments',
  v.InferOutput<typeof schema>
> = {
  collection: 'customerAdjustments',
  schema,
  requirement: 'voidSale',

  planLoad: (plan, data) => plan.requestRecord('customers', data.customerId),

  createDocument(context, data, header) {
    const { customerId, kind, amount } = data;
    assertAdjustmentAmount(data);
    if (kind === 'refund') return { ...header, ...normalizeTender(data), customerId, kind, amount };
    assertPermission(context, 'owner');
    return { ...header, customerId, kind, amount };
  },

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

  afterVoid(context, { kind }) {
    if (kind !== 'refund') assertPermission(context, 'owner');
  },
};
