import type { Visible } from '@books/ledger';
import type { ProductsById, TaggedDocument } from '@books/replica/queries/documents';
import { i18n } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { joinDetails } from '@/i18n/formats';
import { summarizeGoods } from '../sales/summarize-goods';
import { describeAdjustmentKind } from '../suppliers/adjustment-kinds';
import { getDocumentName } from './document-links';
import { getTenderName } from './tenders';

const BALANCE_CHANGE_NAMES = {
  opening: msg`Opening entry`,
  writeOff: msg`Debt write-off`,
  surcharge: msg`Surcharge`,
  refund: msg`Prepayment paid back`,
};

export function getBalanceChangeName(kind: Visible<'customerAdjustments'>['kind']): string {
  return i18n._(BALANCE_CHANGE_NAMES[kind]);
}

/** Names a document more exactly than its collection does: a prepayment, a write-off. */
export function getDocumentKindName(document: TaggedDocument): string {
  switch (document.collection) {
    case 'repayments':
      return document.prepayment ? t`Prepayment` : t`Repayment`;
    case 'customerAdjustments':
      return getBalanceChangeName(document.kind);
    case 'supplierAdjustments':
      return describeAdjustmentKind(document.kind).name;
    default:
      return getDocumentName(document.collection);
  }
}

/** Summarizes a document's goods or, if it has none, its payment method and note. */
export function describeDocumentContents(document: TaggedDocument, products: ProductsById): string {
  if ('lines' in document) return summarizeGoods(document.lines, products);
  const hasTender = 'method' in document && document.method !== undefined;
  return joinDetails(hasTender && getTenderName(document), document.note);
}
