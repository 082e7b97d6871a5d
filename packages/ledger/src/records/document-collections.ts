import type { SaleUnit } from '../numbers/quantity.ts';
import type { AccessLevel } from '../permissions.ts';
import {
  goodsFields,
  headerFields,
  lotFields,
  optionalTenderFields,
  tenderFields,
} from './document-fields.ts';
import type { Tender } from './document-fields.ts';
import {
  costMoney,
  defineCollection,
  field,
  optionalInteger,
  optionalText,
  profitMoney,
} from './fields.ts';
import type { CollectionOptions, Fields, StoredShape } from './fields.ts';

export const ADJUSTMENT_KINDS = ['loss', 'count', 'opening'] as const;
export const CUSTOMER_ADJUSTMENT_KINDS = ['opening', 'writeOff', 'surcharge', 'refund'] as const;
export const SUPPLIER_ADJUSTMENT_KINDS = ['opening', 'rebate', 'refund'] as const;

/** `moneyAccess` applies to the entries and stock lines that the document yields. */
function defineDocumentCollection<Declared extends Fields>(
  moneyAccess: AccessLevel,
  fields: Declared,
  options: CollectionOptions<StoredShape<Declared>> = {},
) {
  return {
    fields: { ...defineCollection(headerFields).fields, ...fields },
    ...options,
    moneyAccess,
  };
}

/** Facts: posted once, then only voided or replaced. Their costs and totals are derived. */
export const DOCUMENT_COLLECTIONS = {
  sales: defineDocumentCollection('member', {
    customerId: optionalText,
    collectedBy: optionalText,
    lines: field.list({
      ...goodsFields,
      unit: field.text<SaleUnit>(),
      price: field.integer(),
      promotionId: optionalText,
      batchId: optionalText,
      amount: field.integer(),
      /** `amount` less this line's part of the discount. */
      netAmount: field.integer(),
      cost: profitMoney,
      estimated: field.boolean(),
    }),
    discount: field.integer(),
    total: field.integer(),
    cost: profitMoney,
    profit: profitMoney,
    /** True while part of the cost is that of an unsettled shortfall. */
    estimated: field.boolean(),
    paid: field.integer(),
    ...tenderFields,
    /** The part of `paid` that came by a second method. */
    secondPayment: field.optional(field.json<Tender & { amount: number }>()),
  }),

  saleReturns: defineDocumentCollection('member', {
    saleId: optionalText,
    customerId: optionalText,
    lines: field.list({
      ...goodsFields,
      line: optionalInteger,
      amount: field.integer(),
      cost: profitMoney,
    }),
    total: field.integer(),
    cost: profitMoney,
    refund: field.integer(),
    ...tenderFields,
  }),

  repayments: defineDocumentCollection('member', {
    customerId: field.text(),
    amount: field.integer(),
    /** Debt written off in the same step. */
    forgiven: field.integer(),
    prepayment: field.boolean(),
    ...tenderFields,
  }),

  customerAdjustments: defineDocumentCollection('member', {
    customerId: field.text(),
    kind: field.text<(typeof CUSTOMER_ADJUSTMENT_KINDS)[number]>(),
    amount: field.integer(),
    ...optionalTenderFields,
  }),

  customerMerges: defineDocumentCollection('member', {
    sourceId: field.text(),
    targetId: field.text(),
  }),

  buyerRecords: defineDocumentCollection('member', {
    saleId: field.text(),
    name: field.text(),
    phone: optionalText,
    idNumber: field.restricted('owner', optionalText),
    /** Tells devices that cannot read `idNumber` whether the record is complete. */
    hasIdNumber: field.boolean(),
    crop: optionalText,
    purpose: optionalText,
  }),

  purchases: defineDocumentCollection('cost', {
    supplierId: field.text(),
    lines: field.list({
      ...goodsFields,
      ...lotFields,
      packs: field.integer(),
      packCost: costMoney,
      /** packs × packCost plus this line's part of the freight. */
      amount: costMoney,
    }),
    freight: costMoney,
    total: costMoney,
    paid: costMoney,
    ...tenderFields,
  }),

  purchaseReturns: defineDocumentCollection('cost', {
    purchaseId: optionalText,
    supplierId: field.text(),
    lines: field.list({
      ...goodsFields,
      line: optionalInteger,
      amount: costMoney,
      cost: costMoney,
    }),
    total: costMoney,
    cost: costMoney,
    refund: costMoney,
    ...tenderFields,
  }),

  supplierPayments: defineDocumentCollection('cost', {
    supplierId: field.text(),
    amount: costMoney,
    ...tenderFields,
  }),

  supplierAdjustments: defineDocumentCollection('cost', {
    supplierId: field.text(),
    kind: field.text<(typeof SUPPLIER_ADJUSTMENT_KINDS)[number]>(),
    amount: costMoney,
    ...optionalTenderFields,
  }),

  adjustments: defineDocumentCollection(
    'member',
    {
      kind: field.text<(typeof ADJUSTMENT_KINDS)[number]>(),
      reason: field.text(),
      lines: field.list({
        ...goodsFields,
        ...lotFields,
        batchId: optionalText,
        packCost: field.optional(costMoney),
        /** When this line of a count was taken, if before the document's `at`. */
        countedAt: optionalInteger,
        /** The derived change in stock. */
        delta: field.integer(),
        cost: profitMoney,
      }),
      /** Positive for a loss and negative for a gain. */
      cost: profitMoney,
    },
    { getMoneyAccess: (adjustment) => (adjustment.kind === 'opening' ? 'cost' : 'member') },
  ),

  transfers: defineDocumentCollection('cost', {
    sourceProductId: field.text(),
    sourceQty: field.integer(),
    targetProductId: field.text(),
    targetQty: field.integer(),
  }),

  expenses: defineDocumentCollection('profit', {
    category: field.text(),
    amount: profitMoney,
    ...tenderFields,
  }),
};

export type DocumentCollection = keyof typeof DOCUMENT_COLLECTIONS;

export const DOCUMENT_COLLECTION_NAMES = Object.keys(DOCUMENT_COLLECTIONS) as DocumentCollection[];
