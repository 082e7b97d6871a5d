import type { Visible } from '@books/ledger';
import type { ProductsById, TaggedDocument } from '@books/replica/queries/entry-documents';
import { i18n } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { formatLineQuantity, joinDetails } from '@/i18n/formats';
import { getDocumentName } from './document-links';
import { getTenderName } from './tenders';

const MAX_LISTED_LINES = 3;

const BALANCE_CHANGE_NAMES = {
  opening: msg`Opening entry`,
  writeOff: msg`Debt write-off`,
  surcharge: msg`Surcharge`,
  refund: msg`Prepayment paid back`,
  rebate: msg`Rebate`,
};

export function getBalanceChangeName(
  kind: Visible<'customerAdjustments' | 'supplierAdjustments'>['kind'],
): string {
  return i18n._(BALANCE_CHANGE_NAMES[kind]);
}

/** Names a document more exactly than its collection does: a prepayment, a write-off. */
export function getDocumentKindName(document: TaggedDocument): string {
  switch (document.collection) {
    case 'repayments':
      return document.prepayment ? t`Prepayment` : t`Repayment`;
    case 'customerAdjustments':
    case 'supplierAdjustments':
      return getBalanceChangeName(document.kind);
    default:
      return getDocumentName(document.collection);
  }
}

/** Summarizes a document's goods or, if it has none, its payment method and note. */
export function describeDocumentContents(document: TaggedDocument, products: ProductsById): string {
  if (!('lines' in document)) {
    const hasTender = 'method' in document && document.method !== undefined;
    return joinDetails(hasTender && getTenderName(document), document.note);
  }
  const goods = document.lines.slice(0, MAX_LISTED_LINES).map((line) => {
    const product = products[line.productId];
    return `${product?.name ?? ''} ${formatLineQuantity({ unit: 'pack', ...line }, product)}`;
  });
  return joinDetails(...goods, document.lines.length > MAX_LISTED_LINES && '…');
}
