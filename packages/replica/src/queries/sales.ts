import type { TimeRange, Visible } from '@books/ledger';
import { orderBy } from 'es-toolkit';
import { normalizeSearchText } from '../storage/search-keys.ts';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { ALL_TIME } from './bounds.ts';
import { getCustomer } from './customers.ts';
import type { Customer } from './customers.ts';
import { indexLineProducts } from './documents.ts';
import { listPartyIds, PARTY_IDS_SQL } from './parties.ts';
import type { Product } from './products.ts';
import { searchRecordIds } from './search.ts';
import type { SearchOptions } from './search.ts';

export type Sale = Visible<'sales'>;
export type SaleReturn = Visible<'saleReturns'>;

/** A search lists the documents of at most this many matching customers. */
const MAX_MATCHED_CUSTOMERS = 500;

export type JournalEntry = (
  { collection: 'sales'; document: Sale } | { collection: 'saleReturns'; document: SaleReturn }
) & { customer: Customer | undefined; products: Record<string, Product> };

interface JournalFilter extends SearchOptions {
  range?: TimeRange;
}

/** Lists sales and customer returns, newest first. `search` matches a receipt number or a customer. */
export async function listSalesJournal(
  database: ShopDatabase,
  { search = '', range = ALL_TIME, limit }: JournalFilter,
): Promise<JournalEntry[]> {
  const text = normalizeSearchText(search).trim();
  const customerIds = text
    ? await searchRecordIds(database, 'customers', { search, limit: MAX_MATCHED_CUSTOMERS })
    : [];

  function listDocuments<Name extends 'sales' | 'saleReturns'>(table: Name) {
    // The unary plus keeps each half of the search on its own covering index.
    // Text without a digit is no receipt number, and skips the scan of all of them.
    const condition = text
      ? `rowid in (select rowid from (
           select rowid, at from ${table}
           where customerId in (${PARTY_IDS_SQL}) and +at >= ?3 and +at < ?4
           union select rowid, at from ${table}
           where ?2 glob '*[0-9]*' and instr(receiptNumber, ?2) and +at >= ?3 and +at < ?4
           order by at desc limit ?5))`
      : 'at >= ?3 and at < ?4';
    const sql = `select * from ${table} where ${condition} order by at desc limit ?5`;
    return database.listBySql(table, sql, [
      JSON.stringify(customerIds),
      text,
      range.from,
      range.to,
      limit,
    ]);
  }

  const sales = await listDocuments('sales');
  const returns = await listDocuments('saleReturns');
  const entries = orderBy(
    [
      ...sales.map((document) => ({ collection: 'sales' as const, document })),
      ...returns.map((document) => ({ collection: 'saleReturns' as const, document })),
    ],
    [({ document }) => document.at, ({ document }) => document.createdAt],
    ['desc', 'desc'],
  ).slice(0, limit);
  const documents = entries.map((entry) => entry.document);
  const products = await indexLineProducts(database, documents);
  const customers = await indexDocumentCustomers(database, documents);
  return entries.map((entry) => ({
    ...entry,
    customer: customers[entry.document.customerId ?? ''],
    products,
  }));
}

/** Lists a customer's newest sales, paid or not, including those of the records merged into it. */
export async function listCustomerSales(database: ShopDatabase, customerId: string, limit: number) {
  const sales = await database.listBySql(
    'sales',
    `select * from sales indexed by "sales(customerId, at)"
     where customerId in (select value from json_each(?)) order by at desc limit ?`,
    [JSON.stringify(await listPartyIds(database, customerId)), limit],
  );
  const products = await indexLineProducts(database, sales);
  return sales.map((sale) => ({ sale, products }));
}

export interface SaleView {
  sale: Sale;
  customer: Customer | undefined;
  products: Record<string, Product>;
  /** The sale's posted returns, oldest first. */
  returns: SaleReturn[];
}

export async function getSaleView(
  database: ShopDatabase,
  saleId: string | undefined,
): Promise<SaleView | undefined> {
  const sale = await database.findRecord('sales', saleId);
  if (!sale) return undefined;
  const returns = await database.listByIds('saleReturns', sale.returnIds ?? []);
  return {
    sale,
    customer: await getCustomer(database, sale.customerId),
    products: await indexLineProducts(database, [sale]),
    returns: orderBy(returns, ['at'], ['asc']),
  };
}

export function indexDocumentCustomers(
  database: ShopDatabase,
  documents: { customerId?: string }[],
): Promise<Record<string, Customer>> {
  return database.indexByIds(
    'customers',
    documents.map(({ customerId }) => customerId),
  );
}
