import { removeMemberHandler, saveMemberHandler } from '../catalog/member.ts';
import { saveCustomerHandler, saveSupplierHandler } from '../catalog/parties.ts';
import { saveProductHandler } from '../catalog/product.ts';
import { savePromotionHandler } from '../catalog/promotion.ts';
import { createRemoveHandler } from '../catalog/removal.ts';
import { saveShopHandler } from '../catalog/shop.ts';
import { DOCUMENT_TYPES } from '../document-types/index.ts';
import { assertBatchesUnconsumed } from '../document-types/purchase.ts';
import { createPostHandler } from '../documents/post-handler.ts';
import { createVoidHandler } from '../documents/void-handler.ts';
import type { Requirement } from '../permissions.ts';
import type { DocumentCollection } from '../records/document-collections.ts';
import type { ChangeHandler } from './handler.ts';
import {
  acceptHeldChangeHandler,
  dismissHeldChangeHandler,
  HOLDABLE_HANDLERS,
} from './held-changes.ts';

const HANDLERS = {
  'shop.save': saveShopHandler,
  'member.save': saveMemberHandler,
  'member.remove': removeMemberHandler,
  'product.save': saveProductHandler,
  'product.remove': createRemoveHandler('products', 'manageProducts'),
  'customer.save': saveCustomerHandler,
  'customer.remove': createRemoveHandler('customers', 'manageCustomers'),
  'supplier.save': saveSupplierHandler,
  'supplier.remove': createRemoveHandler('suppliers', 'purchase'),
  'promotion.save': savePromotionHandler,
  'heldChange.accept': acceptHeldChangeHandler,
  'heldChange.dismiss': dismissHeldChangeHandler,

  ...HOLDABLE_HANDLERS,
  'sale.void': createVoidHandler(DOCUMENT_TYPES.sales),
  'saleReturn.void': createVoidHandler(DOCUMENT_TYPES.saleReturns),
  'repayment.void': createVoidHandler(DOCUMENT_TYPES.repayments),
  'purchase.post': createPostHandler(DOCUMENT_TYPES.purchases),
  'purchase.void': createVoidHandler(DOCUMENT_TYPES.purchases, assertBatchesUnconsumed),
  'purchaseReturn.post': createPostHandler(DOCUMENT_TYPES.purchaseReturns),
  'purchaseReturn.void': createVoidHandler(DOCUMENT_TYPES.purchaseReturns),
  'supplierPayment.post': createPostHandler(DOCUMENT_TYPES.supplierPayments),
  'supplierPayment.void': createVoidHandler(DOCUMENT_TYPES.supplierPayments),
  'supplierAdjustment.post': createPostHandler(DOCUMENT_TYPES.supplierAdjustments),
  'supplierAdjustment.void': createVoidHandler(DOCUMENT_TYPES.supplierAdjustments),
  'customerAdjustment.post': createPostHandler(DOCUMENT_TYPES.customerAdjustments),
  'customerAdjustment.void': createVoidHandler(DOCUMENT_TYPES.customerAdjustments),
  'customerMerge.post': createPostHandler(DOCUMENT_TYPES.customerMerges),
  'customerMerge.void': createVoidHandler(DOCUMENT_TYPES.customerMerges),
  'buyerRecord.post': createPostHandler(DOCUMENT_TYPES.buyerRecords),
  'buyerRecord.void': createVoidHandler(DOCUMENT_TYPES.buyerRecords),
  'adjustment.post': createPostHandler(DOCUMENT_TYPES.adjustments),
  'adjustment.void': createVoidHandler(DOCUMENT_TYPES.adjustments),
  'transfer.post': createPostHandler(DOCUMENT_TYPES.transfers),
  'transfer.void': createVoidHandler(DOCUMENT_TYPES.transfers),
  'expense.post': createPostHandler(DOCUMENT_TYPES.expenses),
  'expense.void': createVoidHandler(DOCUMENT_TYPES.expenses),
};

export type ChangeType = keyof typeof HANDLERS;

export const CHANGE_TYPES = Object.keys(HANDLERS) as ChangeType[];

export type ChangeData<Type extends ChangeType> =
  (typeof HANDLERS)[Type] extends ChangeHandler<infer Data> ? Data : never;

/** What a screen builds. The replica adds `id` and `createdAt`. */
export type ChangeInput = {
  [Type in ChangeType]: { type: Type; data: ChangeData<Type> };
}[ChangeType];

export type Change = ChangeInput & { id: string; createdAt: number };

export function isChangeType(type: string): type is ChangeType {
  return Object.hasOwn(HANDLERS, type);
}

export function getHandler(type: ChangeType): ChangeHandler<object> {
  return HANDLERS[type];
}

/** Returns the least that a member needs to make a change of `type`. */
export function getRequirement(type: ChangeType): Requirement {
  return HANDLERS[type].requirement;
}

export function getVoidChangeType(collection: DocumentCollection) {
  // Every document collection is named as the plural, in `s`, of its change types' prefix.
  return `${collection.slice(0, -1)}.void` as Extract<ChangeType, `${string}.void`>;
}
