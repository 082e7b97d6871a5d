import type { DocumentHeader } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { getCustomer } from './customers.ts';
import type { Customer } from './customers.ts';
import { loadDocuments } from './documents.ts';
import type { ProductsById, TaggedDocument } from './documents.ts';
import { listPartyIds } from './parties.ts';

const RECEIPT_COLLECTIONS = ['sales', 'saleReturns', 'repayments'] as const;

type ReceiptDocument = TaggedDocument<(typeof RECEIPT_COLLECTIONS)[number]>;

export interface Receipt {
  document: ReceiptDocument;
  products: ProductsById;
  /** Both are undefined for a walk-in. */
  customer?: Customer;
  /** The customer's balance right after the document, as on the document's ledger row. */
  balanceAfter?: number;
}

/** `collectionName` comes from an address, so it may be any text. */
export async function getReceipt(
  database: ShopDatabase,
  collectionName: string,
  documentId: string,
): Promise<Receipt | undefined> {
  const collection = RECEIPT_COLLECTIONS.find((name) => name === collectionName);
  if (!collection) return undefined;
  const { documents, products } = await loadDocuments(database, [{ collection, documentId }]);
  const [document] = Object.values(documents) as ReceiptDocument[];
  if (!document) return undefined;
  const customer = await getCustomer(database, document.customerId);
  const balanceAfter = customer && (await getBalanceAfter(database, customer.id, document));
  return { document, products, customer, balanceAfter };
}

async function getBalanceAfter(
  database: ShopDatabase,
  customerId: string,
  { id, at, createdAt, original }: DocumentHeader,
): Promise<number | undefined> {
  const partyIds = JSON.stringify(await listPartyIds(database, customerId));
  const [row] = await database.selectRows<{ balance: number }>(
    `select balance - (
       select coalesce(sum(amount), 0) from entries indexed by "entries(partyId, account, at)"
       where partyId in (select value from json_each(?)) and account = 'receivable'
         and status = 'posted' and (at, createdAt, documentId) > (?, ?, ?)
     ) as balance from customers where id = ?`,
    [partyIds, at, original?.createdAt ?? createdAt, id, customerId],
  );
  return row?.balance;
}
