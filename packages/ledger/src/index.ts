export { Books } from './books/books.ts';
export * from './books/derive-books.ts';
export * from './books/load-books.ts';
export * from './books/read-request.ts';
export * from './calendar.ts';
export { createStaffMember, permissionsSchema } from './catalog/member.ts';
export { isLowStock } from './catalog/product.ts';
export { createShopRecords, shopNameSchema } from './catalog/shop.ts';
export type { NewShop } from './catalog/shop.ts';
export { findDocumentCollection, getVoidChangeType } from './changes/document-handlers.ts';
export { canWaiveAmount } from './changes/handler.ts';
export { CHANGE_TYPES, getRequirement } from './changes/handlers.ts';
export type { Change, ChangeData, ChangeInput, ChangeType } from './changes/handlers.ts';
export { isHeldOnRefusal, updateHeldChange } from './changes/held-changes.ts';
export * from './changes/parse-change.ts';
export * from './changes/post-changes.ts';
export {
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  makeOptional,
  timestampSchema,
  UUID_PATTERN,
} from './changes/value-schemas.ts';
export * from './contracts/api.ts';
export * from './contracts/import-columns.ts';
export * from './contracts/import-identity.ts';
export * from './contracts/import-preview.ts';
export { getAdjustmentRequirement } from './document-types/balance-adjustments.ts';
export type { BalanceAdjustmentKind } from './document-types/balance-adjustments.ts';
export { getBackdatingRequirement, getDocumentPermissions } from './document-types/index.ts';
export { getReturnedQty } from './document-types/returns.ts';
export { listSalePayments } from './document-types/sale-payments.ts';
export { priceReturnLines } from './document-types/sale-return-amounts.ts';
export { applyLine } from './fifo/apply-line.ts';
export * from './fifo/book-order.ts';
export { calculateCostAtRate } from './fifo/incoming.ts';
export { createInventory } from './fifo/inventory.ts';
export { createUnappliedFigures } from './fifo/revert-line.ts';
export * from './goods/expiry.ts';
export * from './goods/labels.ts';
export * from './goods/pack-weight.ts';
export * from './goods/pricing.ts';
export * from './goods/regulated-goods.ts';
export * from './goods/repacking.ts';
export * from './limits.ts';
export * from './numbers/decimal.ts';
export * from './numbers/money.ts';
export * from './numbers/quantity.ts';
export * from './numbers/share.ts';
export * from './permissions.ts';
export * from './records/catalog-collections.ts';
export * from './records/collections.ts';
export * from './records/derived-collections.ts';
export * from './records/document-collections.ts';
export type {
  DocumentHeader,
  MobileChannel,
  PaymentMethod,
  Tender,
} from './records/document-fields.ts';
export * from './records/equality.ts';
export type { Field } from './records/fields.ts';
export * from './records/ids.ts';
export * from './records/visibility.ts';
export * from './refusal.ts';
