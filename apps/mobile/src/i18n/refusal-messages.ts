import type { RefusalCode } from '@books/ledger';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

const REFUSAL_MESSAGES: Record<RefusalCode, MessageDescriptor> = {
  invalid_change: msg`Something is missing or out of range. Check what you entered.`,
  unknown_change_type: msg`The server is too old for this kind of record. It needs an update.`,
  permission_denied: msg`You do not have permission for this. Ask the owner.`,
  member_removed: msg`The person who recorded this is no longer in the shop.`,
  unknown_reference: msg`A product, person or document that this refers to was not found.`,
  duplicate_id: msg`This has already been saved.`,
  amount_too_large: msg`The amount or quantity is too large.`,
  price_not_allowed: msg`Changing a price needs the owner’s permission.`,
  discount_not_allowed: msg`This is more than staff may take off.`,
  discount_exceeds_total: msg`The discount is more than the bill.`,
  backdating_not_allowed: msg`Only the owner can change the date.`,
  loose_sale_not_allowed: msg`This product is not sold loose.`,
  partial_pack: msg`Packs must be a whole number.`,
  pack_size_changed: msg`The product’s pack size has changed. Enter it again.`,
  pack_size_locked: msg`The pack size cannot change once the product has been bought or sold.`,
  paid_exceeds_total: msg`The amount paid is more than the total.`,
  walk_in_unpaid: msg`A walk-in must pay in full. Choose a customer to sell on credit.`,
  refund_exceeds_total: msg`The refund is more than the returned goods are worth.`,
  walk_in_refund_mismatch: msg`A walk-in’s return must be refunded in full.`,
  return_exceeds_original: msg`This is more than is left to return.`,
  document_void: msg`The original document has been voided.`,
  document_has_returns: msg`This document has returns. Void them first.`,
  document_already_corrected: msg`This document has already been corrected.`,
  batch_consumed: msg`Some of these goods have already gone out, so it cannot be voided. Correct it instead.`,
  customer_already_merged: msg`These customers have already been merged.`,
  owner_immutable: msg`The owner always has every permission.`,
  invalid_date_range: msg`The end date is before the start date.`,
  expiry_before_production: msg`The expiry date is before the production date`,
};

export function describeRefusal({ code }: { code: RefusalCode }): string {
  // A newer server can send a code that this release does not know.
  return i18n._(REFUSAL_MESSAGES[code] ?? REFUSAL_MESSAGES.invalid_change);
}
