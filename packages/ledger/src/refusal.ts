export const REFUSAL_CODES = [
  'invalid_change',
  'unknown_change_type',
  'permission_denied',
  'member_removed',
  'unknown_reference',
  'duplicate_id',
  'amount_too_large',
  'price_not_allowed',
  'discount_not_allowed',
  'discount_exceeds_total',
  'backdating_not_allowed',
  'loose_sale_not_allowed',
  'partial_pack',
  'pack_size_changed',
  'pack_size_locked',
  'paid_exceeds_total',
  'walk_in_unpaid',
  'refund_exceeds_total',
  'walk_in_refund_mismatch',
  'return_exceeds_original',
  'document_void',
  'document_has_returns',
  'document_already_corrected',
  'batch_consumed',
  'customer_already_merged',
  'owner_immutable',
  'invalid_date_range',
  'expiry_before_production',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** The app translates `code` for users. `message` names the offending values for developers. */
export interface Refusal {
  code: RefusalCode;
  message: string;
}

/** Aborts the change being posted. `postChanges` converts it to a result value. */
export class RefusalError extends Error implements Refusal {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}
