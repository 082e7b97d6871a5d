import type { DocumentCollection } from '@books/ledger';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { kebabCase } from 'es-toolkit';

const DOCUMENT_NAMES: Record<DocumentCollection, MessageDescriptor> = {
  sales: msg`Sale`,
  saleReturns: msg`Customer return`,
  repayments: msg`Repayment`,
  customerAdjustments: msg`Balance change`,
  customerMerges: msg`Customer merge`,
  buyerRecords: msg`Buyer details`,
  purchases: msg`Purchase`,
  purchaseReturns: msg`Supplier return`,
  supplierPayments: msg`Supplier payment`,
  supplierAdjustments: msg`Balance change`,
  adjustments: msg`Stock adjustment`,
  transfers: msg`Stock transfer`,
  expenses: msg`Expense`,
};

export function getDocumentName(collection: DocumentCollection): string {
  return i18n._(DOCUMENT_NAMES[collection]);
}

export function getCorrectionTitle(documentName: string): string {
  const name = documentName.toLowerCase();
  return t`Correct ${name}`;
}

export function getDocumentHref(collection: DocumentCollection, documentId: string): string {
  return `/${kebabCase(collection)}/${documentId}`;
}

/** A document's `new` route fills its form from the document that `replaces` names. */
export function getCorrectionHref(collection: DocumentCollection, documentId: string): string {
  return `/${kebabCase(collection)}/new?replaces=${documentId}`;
}
