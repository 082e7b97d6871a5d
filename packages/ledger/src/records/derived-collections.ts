import type { RefusalCode } from '../refusal.ts';
import type { CostRate } from './catalog-collections.ts';
import { DOCUMENT_COLLECTIONS } from './document-collections.ts';
import { lotFields, optionalTenderFields } from './document-fields.ts';
import type { DocumentCollection } from './document-collections.ts';
import {
  costMoney,
  defineCollection,
  field,
  optionalInteger,
  optionalText,
  profitMoney,
} from './fields.ts';

export type StockLineKind =
  | 'purchase'
  | 'purchaseReturn'
  | 'sale'
  | 'saleReturn'
  | 'loss'
  | 'count'
  | 'opening'
  | 'transferOut'
  | 'transferIn';

export type StockMoveKind =
  'purchase' | 'purchaseReturn' | 'sale' | 'saleReturn' | 'adjust' | 'settlement' | 'void';

export type LedgerAccount =
  | 'money'
  | 'receivable'
  | 'payable'
  | 'opening'
  | 'sales'
  | 'saleReturns'
  | 'purchases'
  | 'purchaseReturns'
  | 'writeOffs'
  | 'surcharges'
  | 'rebates'
  | 'expenses';

export type ActivityKind = 'void' | 'correction' | 'discount' | 'backdating' | 'adjustment';

const sourceFields = { collection: field.text<DocumentCollection>(), documentId: field.text() };
const status = field.text<'posted' | 'void'>();
const optionalCostRate = field.restricted('cost', field.optional(field.json<CostRate>()));

/** Records that the ledger computes. No change writes one directly. */
export const DERIVED_COLLECTIONS = {
  /** A batch has the id of the stock line that created it. */
  batches: defineCollection({
    productId: field.text(),
    purchaseId: optionalText,
    supplierId: optionalText,
    receivedAt: field.integer(),
    createdAt: field.integer(),
    originalId: optionalText,
    /** True for a shortfall, whose quantities and costs are negative. */
    placeholder: field.boolean(),
    qtyIn: field.integer(),
    qtyLeft: field.integer(),
    costIn: costMoney,
    costLeft: costMoney,
    /** Fen per loose unit, rounded. For display only. */
    unitCost: costMoney,
    ...lotFields,
  }),

  /** One row for each document line that moves goods: the input of FIFO, and what reports sum. */
  stockLines: defineCollection(
    {
      ...sourceFields,
      line: field.integer(),
      kind: field.text<StockLineKind>(),
      status,
      at: field.integer(),
      /** With `originalId`, taken from the original document when this line is a correction's. */
      createdAt: field.integer(),
      originalId: optionalText,
      productId: field.text(),
      partyId: optionalText,
      /** The quantity moved or, on a count or opening line, counted. */
      qty: field.integer(),
      /** What was charged, paid or credited for the goods. */
      amount: field.restricted('member', field.integer()),
      /** The batch to take from first. */
      batchId: optionalText,
      /** The sale line that a return reverses, or the incoming line of a transfer. */
      linkedLineId: optionalText,
      /** On the outgoing line of a transfer: the product that receives its cost. */
      targetProductId: optionalText,
      statedCost: optionalCostRate,
      ...lotFields,
      /** The change in stock. This and the following fields are the output of FIFO. */
      delta: field.integer(),
      /** Positive for goods that went out and negative for goods that came in. */
      cost: profitMoney,
      shortQty: field.integer(),
      /** What a sale took from each batch and has not been returned. */
      takings: field.list({ batchId: field.text(), qty: field.integer(), cost: costMoney }),
      moveCount: field.integer(),
      /** The last cost that this line superseded, kept so that the line can be reverted. */
      previousLastCost: optionalCostRate,
    },
    {
      getMoneyAccess: (line) =>
        line.kind === 'opening' ? 'cost' : DOCUMENT_COLLECTIONS[line.collection].moneyAccess,
    },
  ),

  stockMoves: defineCollection({
    productId: field.text(),
    batchId: field.text(),
    kind: field.text<StockMoveKind>(),
    at: field.integer(),
    /** The document and stock line that bear the cost. */
    refId: field.text(),
    lineId: field.text(),
    delta: field.integer(),
    /** The change in the batch's value. It has the sign of `delta`. */
    cost: costMoney,
    /** On a customer's return: the index of the sale line's taking that it reverses. */
    takingIndex: optionalInteger,
  }),

  /** Debits are positive and credits negative. A document's entries sum to zero. */
  entries: defineCollection(
    {
      ...sourceFields,
      account: field.text<LedgerAccount>(),
      partyId: optionalText,
      ...optionalTenderFields,
      amount: field.integer(),
      status,
      at: field.integer(),
      createdAt: field.integer(),
      createdBy: field.text(),
    },
    { getRowAccess: (entry) => DOCUMENT_COLLECTIONS[entry.collection].moneyAccess },
  ),

  /** The owner's audit trail. */
  activities: defineCollection(
    {
      ...sourceFields,
      kind: field.text<ActivityKind>(),
      amount: optionalInteger,
      createdAt: field.integer(),
      createdBy: field.text(),
    },
    { getRowAccess: () => 'owner' },
  ),

  /** Changes that the server refused, kept for the owner to accept or dismiss. Keyed by change id. */
  heldChanges: defineCollection(
    {
      type: field.text(),
      data: field.json<object>(),
      createdAt: field.integer(),
      createdBy: field.text(),
      code: field.text<RefusalCode>(),
      status: field.text<'pending' | 'accepted' | 'dismissed'>(),
    },
    { getRowAccess: () => 'owner' },
  ),
};
