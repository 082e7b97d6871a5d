// The groups of fields that several document collections share.

import { field, optionalInteger, optionalText } from './fields.ts';
import type { StoredShape } from './fields.ts';

export const PAYMENT_METHODS = ['cash', 'mobile', 'bank', 'other'] as const;
export const MOBILE_CHANNELS = ['wechat', 'alipay'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type MobileChannel = (typeof MOBILE_CHANNELS)[number];

/** How money changed hands. `channel` applies to the `mobile` method only. */
export interface Tender {
  method: PaymentMethod;
  channel?: MobileChannel;
}

/** Identifies the first document of a chain of corrections. */
interface OriginalDocument {
  id: string;
  createdAt: number;
  createdBy: string;
}

export const headerFields = {
  changeId: field.text(),
  status: field.text<'posted' | 'void'>(),
  at: field.integer(),
  createdAt: field.integer(),
  createdBy: field.text(),
  receiptNumber: optionalText,
  note: optionalText,
  replaces: optionalText,
  replacedBy: optionalText,
  /** Set on a correction, which sorts at the position of its original. */
  original: field.optional(field.json<OriginalDocument>()),
  voidedAt: optionalInteger,
  voidedBy: optionalText,
  /** The posted returns that refer to this document. */
  returnIds: field.optional(field.json<string[]>()),
};

export type DocumentHeader = StoredShape<typeof headerFields> & { id: string };

const channel = field.optional(field.text<MobileChannel>());
export const tenderFields = { method: field.text<PaymentMethod>(), channel };
export const optionalTenderFields = { method: field.optional(tenderFields.method), channel };
export const lotFields = { lot: optionalText, producedOn: optionalText, expiresOn: optionalText };
export const goodsFields = {
  productId: field.text(),
  qty: field.integer(),
  perPack: field.integer(),
};
