import * as v from 'valibot';
import type { Books } from '../books/books.ts';
import type { ChangeHandler } from '../changes/handler.ts';
import { idSchema } from '../changes/value-schemas.ts';
import type { Requirement } from '../permissions.ts';
import { mergeFields } from './merge-fields.ts';

type RemovableCollection = 'products' | 'customers' | 'suppliers';

export const NEW_ARCHIVABLE = { archived: false, hasDocuments: false, fieldTimes: {} };

/** Deletes a record that no document refers to, and archives any other. */
export function createRemoveHandler(
  collection: RemovableCollection,
  requirement: Requirement,
): ChangeHandler<{ id: string }> {
  return {
    schema: v.object({ id: idSchema }),
    requirement,
    planLoad: (plan, { data }) => plan.requestRecord(collection, data.id),
    apply({ books, createdAt }, { id }) {
      const record = mergeFields(books.get(collection, id), { archived: true }, createdAt);
      books.put(collection, record);
      if (record.archived && !record.hasDocuments) books.delete(collection, id);
    },
  };
}

/** Sets `hasDocuments`. A deleted record is restored, and stays archived. */
export function markReferenced(books: Books, collection: RemovableCollection, id: string): void {
  const record = books.get(collection, id);
  if (!record.hasDocuments) {
    books.put(collection, { ...record, hasDocuments: true, deleted: undefined });
  }
}

/** Saving `archived: false` restores a deleted record too. */
export function applyRestore<Row extends { archived: boolean; deleted?: boolean }>(
  record: Row,
): Row {
  return record.archived ? record : { ...record, deleted: undefined };
}
