import type { PostContext } from '../changes/handler.ts';
import type { DocumentCollection } from '../records/document-collections.ts';
import type { ActivityFacts } from './document-type.ts';

export function recordActivity(
  { books, changeId, createdAt, createdBy }: PostContext,
  collection: DocumentCollection,
  documentId: string,
  facts: ActivityFacts,
): void {
  const id = `${changeId}:${facts.kind}`;
  books.put('activities', { id, collection, documentId, createdAt, createdBy, ...facts });
}
