import { deriveBooks, DOCUMENT_COLLECTION_NAMES, getFields, isJsonEqual } from '@books/ledger';
import type { AnyRecord, Books, Collection, RecordSet } from '@books/ledger';
import type { PoolClient } from 'pg';
import type { ScopedTransactionRunner } from '../postgres/scoped-transaction.ts';
import { readCollection } from './read-collection.ts';

/** These hold the facts. Some of their fields, such as costs and balances, are derived too. */
const SOURCE_COLLECTIONS: Collection[] = [
  'products',
  'customers',
  'suppliers',
  ...DOCUMENT_COLLECTION_NAMES,
];
const AUDITED_COLLECTIONS: Collection[] = [
  ...SOURCE_COLLECTIONS,
  'batches',
  'stockLines',
  'stockMoves',
  'entries',
];

/** Describes each difference between a shop's stored books and those that its documents yield. */
export function auditShop(runScoped: ScopedTransactionRunner, shopId: string): Promise<string[]> {
  return runScoped(
    {
      // One snapshot, so that trade during the audit is neither blocked nor reported.
      mode: 'isolation level repeatable read read only',
      setting: ['app.shop_id', shopId],
    },
    async (client) => {
      // The transaction is idle while the books are being derived.
      await client.query('set local idle_in_transaction_session_timeout = 0');
      return compareBooks(client, shopId);
    },
  );
}

async function compareBooks(client: PoolClient, shopId: string): Promise<string[]> {
  const sources: RecordSet = {};
  for (const collection of SOURCE_COLLECTIONS) {
    sources[collection] = await readCollection(client, shopId, collection);
  }

  let books: Books;
  try {
    books = deriveBooks(shopId, sources);
  } catch (error) {
    return [`a document is malformed or refers to a missing record (${String(error)})`];
  }

  const differences: string[][] = [];
  for (const collection of AUDITED_COLLECTIONS) {
    const stored = sources[collection] ?? (await readCollection(client, shopId, collection));
    differences.push(compareCollection(collection, stored, books.list(collection)));
  }
  return differences.flat();
}

function compareCollection(
  collection: Collection,
  storedRecords: AnyRecord[],
  derivedRecords: AnyRecord[],
): string[] {
  const unmatched = new Map(derivedRecords.map((record) => [record.id, record]));
  const differences: string[] = [];
  for (const stored of storedRecords.filter((record) => !record.deleted)) {
    const derived = unmatched.get(stored.id);
    unmatched.delete(stored.id);
    const problems = derived ? compareFields(collection, stored, derived) : ['has no document'];
    for (const problem of problems) differences.push(`${collection} ${stored.id} ${problem}`);
  }
  for (const id of unmatched.keys()) differences.push(`${collection} ${id} is missing`);
  return differences;
}

function compareFields(collection: Collection, stored: object, derived: object): string[] {
  return Object.keys(getFields(collection)).flatMap((name) => {
    const actual: unknown = Reflect.get(stored, name);
    const expected: unknown = Reflect.get(derived, name);
    if (isJsonEqual(actual, expected)) return [];
    return `has ${name}=${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`;
  });
}
