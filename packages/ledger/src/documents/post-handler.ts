import type { Books } from '../books/books.ts';
import { markReferenced } from '../catalog/removal.ts';
import { assertPermission } from '../changes/handler.ts';
import type { ChangeHandler, PostContext } from '../changes/handler.ts';
import { getBackdatingRequirement } from '../document-types/index.ts';
import { hasPermission } from '../permissions.ts';
import type { DocumentCollection } from '../records/document-collections.ts';
import type { DocumentHeader } from '../records/document-fields.ts';
import { getEntryId, getStockLineId } from '../records/ids.ts';
import { RefusalError } from '../refusal.ts';
import { recordActivity } from './activities.ts';
import { getParty } from './document-type.ts';
import type { AnyDocument, AnyDocumentType, DocumentData } from './document-type.ts';
import { putDocument } from './entries.ts';
import { postGoods } from './goods.ts';
import { listCorrectionRequirements } from './requirements.ts';
import { planVoid, voidDocument } from './void-handler.ts';

export function createPostHandler(type: AnyDocumentType): ChangeHandler<DocumentData> {
  return {
    schema: type.schema,
    requirement: type.requirement,
    planLoad(plan, { data, createdAt }) {
      plan.requestRecord(type.collection, data.id);
      plan.requestRecord('stockLines', getStockLineId(data.id, 0));
      plan.requestRecord('entries', getEntryId(data.id, 0));
      const replaced = planVoid(plan, type, data.replaces);
      const replacedAt = replaced?.at ?? plan.documentTimes.get(data.replaces ?? '');
      const at = getDocumentTime(data, createdAt, replacedAt);
      plan.documentTimes.set(data.id, Math.min(at, plan.documentTimes.get(data.id) ?? at));
      type.planLoad(plan, data, at);
    },
    apply: (context, data) => postDocument(context, type, data),
  };
}

function postDocument(context: PostContext, type: AnyDocumentType, data: DocumentData): void {
  const { books } = context;
  const existing = books.find(type.collection, data.id);
  if (existing?.changeId === context.changeId) return;
  if (existing && type.isRepetition?.(existing, data)) return;
  assertUnusedId(books, type.collection, data.id);

  const replaced = data.replaces
    ? replaceDocument(context, type, data.replaces, data.id)
    : undefined;
  const header = createHeader(context, data, replaced);
  if (header.at !== (replaced?.at ?? context.createdAt)) recordBackdating(context, type, header);

  const document = type.createDocument(context, data, header);
  const party = getParty(document);
  if (party) markReferenced(books, party.collection, party.id);
  putDocument(books, type, document);
  postGoods(books, type, document);
  type.afterPost?.(books, document);

  const activity = type.getActivity?.(document);
  if (activity) recordActivity(context, type.collection, document.id, activity);
}

/** Derived ids start with the document's id, so it must be unique across all document types. */
function assertUnusedId(books: Books, collection: DocumentCollection, id: string): void {
  const existing =
    books.find(collection, id) ??
    books.find('stockLines', getStockLineId(id, 0)) ??
    books.find('entries', getEntryId(id, 0));
  if (existing) throw new RefusalError('duplicate_id', `a document with id=${id} already exists`);
}

function replaceDocument(
  context: PostContext,
  type: AnyDocumentType,
  replacedId: string,
  replacedBy: string,
): AnyDocument {
  const { books } = context;
  const replaced = books.get(type.collection, replacedId);
  assertPermission(context, ...listCorrectionRequirements(type, replaced));
  // Accepting a second correction would post the same trade twice.
  if (replaced.replacedBy !== undefined) {
    throw new RefusalError(
      'document_already_corrected',
      `document id=${replacedId} is already replaced by id=${replaced.replacedBy}`,
    );
  }
  if (replaced.status === 'posted') voidDocument(context, type, replaced);
  books.put(type.collection, { ...books.get(type.collection, replacedId), replacedBy });
  recordActivity(context, type.collection, replacedBy, { kind: 'correction' });
  return replaced;
}

function createHeader(
  { changeId, createdAt, createdBy }: PostContext,
  data: DocumentData,
  replaced: AnyDocument | undefined,
): DocumentHeader {
  const original = replaced && (replaced.original ?? replaced);
  return {
    id: data.id,
    changeId,
    status: 'posted',
    at: getDocumentTime(data, createdAt, replaced?.at),
    createdAt,
    createdBy,
    receiptNumber: data.receiptNumber,
    note: data.note,
    replaces: data.replaces,
    original: original && {
      id: original.id,
      createdAt: original.createdAt,
      createdBy: original.createdBy,
    },
  };
}

function getDocumentTime(data: DocumentData, createdAt: number, replacedAt?: number): number {
  return data.at === undefined ? (replacedAt ?? createdAt) : Math.min(data.at, createdAt);
}

function recordBackdating(
  context: PostContext,
  type: AnyDocumentType,
  header: DocumentHeader,
): void {
  if (!hasPermission(context.member, getBackdatingRequirement(type.collection))) {
    throw new RefusalError(
      'backdating_not_allowed',
      `only the owner may set at=${header.at} on a document in ${type.collection}`,
    );
  }
  recordActivity(context, type.collection, header.id, { kind: 'backdating' });
}
