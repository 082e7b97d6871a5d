import {
  getRecords,
  isJsonEqual,
  loadBooks,
  parseChange,
  postChanges,
  updateHeldChange,
} from '@books/ledger';
import type { Author, Change, PushResult, RecordSet, Refusal } from '@books/ledger';
import { isPlainObject, uniqBy } from 'es-toolkit';
import type { Services } from '../services.ts';
import { createNotMemberError } from '../shops/membership.ts';
import { createCommit } from './commit.ts';
import { adjustFutureStamps } from './future-stamps.ts';
import type { LoggedChange, ShopTransaction } from './shop-store.ts';

/** Validates and posts `inputs` one by one, commits the accepted ones together, and returns a result for each. */
export async function pushChanges(
  { shopStore, getTime }: Pick<Services, 'shopStore' | 'getTime'>,
  author: Author,
  inputs: readonly unknown[],
): Promise<PushResult[]> {
  const parsed = inputs.map((input) => ({ id: getInputId(input), ...parseChange(input) }));
  const changes = uniqBy(
    parsed.flatMap(({ change }) => change ?? []),
    (change) => change.id,
  );

  const refusalsById = await shopStore.runTransaction(author.shopId, (transaction) =>
    commitChanges(transaction, author, changes, getTime),
  );
  return parsed.map(({ id, refusal = refusalsById.get(id) }) =>
    refusal ? { id, status: 'refused', ...refusal } : { id, status: 'accepted' },
  );
}

async function commitChanges(
  transaction: ShopTransaction,
  author: Author,
  received: Change[],
  getTime: () => number,
): Promise<Map<string, Refusal | undefined>> {
  const { userId } = author;
  // The books are loaded before the changes are known to be new, to share one round trip.
  const [head, acceptedIds, receivedBooks] = await Promise.all([
    transaction.lockShop(),
    transaction.findAcceptedIds(received.map(({ id }) => id)),
    loadBooks(transaction.readRecords, author, received),
  ]);
  // A removed member passes: the ledger refuses their changes, and their trade is held for the owner.
  if (!head || !receivedBooks.find('members', userId)) throw createNotMemberError(author);

  const now = getTime();
  const newChanges = received.filter(({ id }) => !acceptedIds.includes(id));
  const { changes, lastAdjustedAt } = adjustFutureStamps(newChanges, now, head.lastAdjustedAt);
  const books = isJsonEqual(changes, received)
    ? receivedBooks
    : await loadBooks(transaction.readRecords, author, changes);
  const refusals = postChanges(books, userId, changes);
  for (const [index, change] of changes.entries()) {
    updateHeldChange(books, { ...change, createdBy: userId }, refusals[index]);
  }

  const writes = books.getWrites();
  const accepted = changes
    .filter((_, index) => !refusals[index])
    .map((change) => ({ ...change, userId }));
  const logged = uniqBy([...accepted, ...listReleasedChanges(writes)], (change) => change.id);
  const commit = createCommit({ ...head, lastAdjustedAt }, writes, logged, now);
  if (commit.head.version > head.version) await transaction.writeCommit(commit);
  return new Map(changes.map(({ id }, index) => [id, refusals[index]]));
}

/** A held change that the owner accepts is logged under its author, whose device then clears it. */
function listReleasedChanges(writes: RecordSet): LoggedChange[] {
  return getRecords(writes, 'heldChanges')
    .filter((held) => held.status === 'accepted')
    .map(({ id, type, createdAt, data, createdBy }) => ({
      id,
      type,
      createdAt,
      data,
      userId: createdBy,
    }));
}

function getInputId(input: unknown): string {
  return isPlainObject(input) && typeof input.id === 'string' ? input.id : '';
}
