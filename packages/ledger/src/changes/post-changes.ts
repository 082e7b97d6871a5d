import type { Books } from '../books/books.ts';
import { DOCUMENT_TYPES } from '../document-types/index.ts';
import type { AnyDocumentType } from '../documents/document-type.ts';
import type { StockLine } from '../fifo/inventory.ts';
import { recostStaleProducts } from '../fifo/recost.ts';
import { RefusalError } from '../refusal.ts';
import type { Refusal } from '../refusal.ts';
import { assertPermission } from './handler.ts';
import type { PostContext } from './handler.ts';
import { getHandler } from './handlers.ts';
import type { Change } from './handlers.ts';
import { assertNotDismissed, isHoldable } from './held-changes.ts';

type PostOptions = Pick<PostContext, 'defersPriceChecks'>;

/**
 * Posts `changes` by `userId` to `books`, in order, and returns each one's refusal, if any.
 * A refused change writes nothing. Devices and the server both run this function.
 */
export function postChanges(
  books: Books,
  userId: string,
  changes: readonly Change[],
  options: PostOptions = { defersPriceChecks: false },
): (Refusal | undefined)[] {
  const refusals = changes.map((change) => postChange(books, userId, change, options));
  // Costing once, at the end, replays each product once however many changes touch it.
  updateCosts(books);
  return refusals;
}

function postChange(
  books: Books,
  userId: string,
  change: Change,
  options: PostOptions,
): Refusal | undefined {
  if (getHandler(change.type).readsBatches) updateCosts(books);
  try {
    books.runAtomically(() => applyChange(books, userId, change, options));
    return undefined;
  } catch (error) {
    if (error instanceof RefusalError) return { code: error.code, message: error.message };
    throw error;
  }
}

function applyChange(
  books: Books,
  userId: string,
  { id, type, createdAt, data }: Change,
  options: PostOptions,
): void {
  const member = books.get('members', userId);
  if (member.status === 'removed') {
    throw new RefusalError('member_removed', `userId=${userId} has been removed from the shop`);
  }
  if (isHoldable(type)) assertNotDismissed(books, id);
  const handler = getHandler(type);
  const context = {
    books,
    member,
    changeId: id,
    createdAt,
    createdBy: userId,
    isApproved: false,
    ...options,
  };
  assertPermission(context, handler.requirement);
  handler.apply(context, data);
}

function updateCosts(books: Books): void {
  applyLineCosts(books, recostStaleProducts(books));
}

/** Copies the figures of each of `lines` into its document. */
export function applyLineCosts(books: Books, lines: readonly StockLine[]): void {
  for (const line of lines) {
    const type: AnyDocumentType = DOCUMENT_TYPES[line.collection];
    const document = books.find(line.collection, line.documentId);
    const costed = document && type.applyLineCost?.(document, line);
    if (costed) books.put(line.collection, costed);
  }
}
