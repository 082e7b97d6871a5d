import type { DocumentCollection } from '@books/ledger';
import { router } from 'expo-router';
import { getDocumentHref } from './document-links';

/** Replaces a form with the document that it saved. A correction also closes the void original. */
export function showSavedDocument(
  collection: DocumentCollection,
  documentId: string,
  isCorrection: boolean,
): void {
  if (isCorrection && router.canGoBack()) router.back();
  router.replace(getDocumentHref(collection, documentId));
}
