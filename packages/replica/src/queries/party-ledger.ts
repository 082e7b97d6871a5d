import type { Visible } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { loadDocuments } from './documents.ts';
import type { ProductsById, TaggedDocument } from './documents.ts';
import { listPartyIds } from './parties.ts';

const ACCOUNTS = { customers: 'receivable', suppliers: 'payable' } as const;

export type PartyCollection = keyof typeof ACCOUNTS;

export interface LedgerRow {
  entry: Visible<'entries'>;
  /** Undefined while a download has delivered the entry but not yet its document. */
  document: TaggedDocument | undefined;
  products: ProductsById;
  /** The change in the party's balance, and the balance after it. A void row changes nothing. */
  change: number;
  balance: number;
}

/**
 * Lists a party's newest ledger rows. The running balance is worked backwards from the stored
 * balance, so it is right even while older history is still downloading.
 */
export async function listLedgerRows(
  database: ShopDatabase,
  collection: PartyCollection,
  partyId: string,
  limit: number,
): Promise<LedgerRow[]> {
  const entries = await database.listBySql(
    'entries',
    `select * from entries indexed by "entries(partyId, account, at)"
     where partyId in (select value from json_each(?)) and account = ?
     order by at desc, createdAt desc, id desc limit ?`,
    [JSON.stringify(await listPartyIds(database, partyId)), ACCOUNTS[collection], limit],
  );
  const { documents, products } = await loadDocuments(database, entries);
  let balance = (await database.findRecord(collection, partyId))?.balance ?? 0;
  return entries.map((entry) => {
    const row = {
      entry,
      document: documents[entry.documentId],
      products,
      change: collection === 'customers' ? entry.amount : -entry.amount,
      balance,
    };
    if (entry.status === 'posted') balance -= row.change;
    return row;
  });
}
