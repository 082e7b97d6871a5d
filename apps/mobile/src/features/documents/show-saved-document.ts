import type { DocumentCollection } from '@books/ledger';
import { router } from 'expo-router';
import { getDocumentHref } from './document-links';

/** A correction also closes the void original, so that Back does not lead to it. */
function replaceForm(href: string, isCorrection: boolean): void {
  if (isCorrection && router.canGoBack()) router.back();
  router.replace(href);
}

/** Replaces a form with the document that it saved. */
export function showSavedDocument(
  collection: DocumentCollection,
  documentId: string,
  isCorrection: boolean,
): void {
  replaceForm(getDocumentHref(collection, documentId), isCorrection);
}

/** Replaces a form with the receipt of the document that it saved. */
export function showSavedReceipt(
  collection: 'sales' | 'saleReturns' | 'repayments',
  documentId: string,
  isCorrection: boolean,
): void {
  replaceForm(`/receipts/${collection}/${documentId}`, isCorrection);
}
