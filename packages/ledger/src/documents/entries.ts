import type { Books } from '../books/books.ts';
import { negateInteger } from '../numbers/share.ts';
import type { Stored } from '../records/collections.ts';
import type { LedgerAccount } from '../records/derived-collections.ts';
import type { Tender } from '../records/document-fields.ts';
import { getEntryId } from '../records/ids.ts';
import { addCustomerDebt, addSupplierDebt } from './balances.ts';
import { getParty } from './document-type.ts';
import type { AnyDocument, AnyDocumentType, EntryFacts } from './document-type.ts';

export function createDebit(
  account: LedgerAccount,
  amount: number,
  tender?: Partial<Tender>,
): EntryFacts {
  return { account, amount, method: tender?.method, channel: tender?.channel };
}

export function createCredit(
  account: LedgerAccount,
  amount: number,
  tender?: Partial<Tender>,
): EntryFacts {
  return createDebit(account, negateInteger(amount), tender);
}

/** Defaults the method to cash, and drops a channel that does not belong to the method. */
export function normalizeTender({ method = 'cash', channel }: Partial<Tender>): Tender {
  return { method, channel: method === 'mobile' ? channel : undefined };
}

/** Stores `document` with its entries, and moves balances by its difference from `previous`. */
export function putDocument(
  books: Books,
  type: AnyDocumentType,
  document: AnyDocument,
  previous?: AnyDocument,
): void {
  for (const entry of previous ? createEntries(type, previous) : []) {
    books.put('entries', { ...entry, deleted: true });
    addToBalance(books, entry, -entry.amount);
  }
  for (const entry of createEntries(type, document)) {
    books.put('entries', entry);
    addToBalance(books, entry, entry.amount);
  }
  books.put(type.collection, document);
}

function createEntries(type: AnyDocumentType, document: AnyDocument): Stored<'entries'>[] {
  // A correction stays in the day close of the member who handled the money.
  const { createdAt, createdBy } = document.original ?? document;
  return (type.listEntries?.(document) ?? [])
    .filter((facts) => facts.amount !== 0)
    .map((facts, index) => ({
      id: getEntryId(document.id, index),
      collection: type.collection,
      documentId: document.id,
      partyId: getParty(document)?.id,
      status: document.status,
      at: document.at,
      createdAt,
      createdBy,
      ...facts,
    }));
}

function addToBalance(books: Books, entry: Stored<'entries'>, debit: number): void {
  if (entry.status === 'void' || entry.partyId === undefined) return;
  if (entry.account === 'receivable') addCustomerDebt(books, entry.partyId, debit);
  if (entry.account === 'payable') addSupplierDebt(books, entry.partyId, -debit);
}
