import type { VisibleRecords } from '@books/ledger';
import { normalizeSearchText } from '../storage/search-keys.ts';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { listProductIds } from './documents.ts';
import type { Product } from './products.ts';
import type { Supplier } from './suppliers.ts';

export type SupplierCollection =
  'purchases' | 'purchaseReturns' | 'supplierPayments' | 'supplierAdjustments';

export interface SupplierDocumentView<Name extends SupplierCollection = SupplierCollection> {
  collection: Name;
  document: VisibleRecords[Name];
  supplier: Supplier | undefined;
  products: Record<string, Product>;
}

export interface SupplierDocumentFilter {
  collection: SupplierCollection;
  supplierId?: string;
  /** Matches the supplier, or a product on the document. */
  search?: string;
}

/** Lists documents newest first, void ones included. */
export async function listSupplierDocuments(
  database: ShopDatabase,
  filter: SupplierDocumentFilter,
  limit: number,
): Promise<SupplierDocumentView[]> {
  const { collection } = filter;
  const { where, parameters } = buildWhereClause(filter);
  const documents = await database.listBySql(
    collection,
    `select * from ${collection} where ${where} order by at desc, createdAt desc limit ?`,
    [...parameters, limit],
  );
  return createDocumentViews(database, collection, documents);
}

/** Sums the posted documents of each month (`YYYY-MM`). The result is empty if amounts are hidden. */
export async function sumSupplierDocumentsByMonth(
  database: ShopDatabase,
  filter: SupplierDocumentFilter,
  utcOffsetMinutes: number,
): Promise<Record<string, number>> {
  const { collection } = filter;
  const { where, parameters } = buildWhereClause(filter);
  const amount = hasLines(collection) ? 'total' : 'amount';
  const rows = await database.selectRows<{ month: string; monthTotal: number }>(
    `select strftime('%Y-%m', at / 1000 + ? * 60, 'unixepoch') as month, sum(${amount}) as monthTotal
     from ${collection} where status = 'posted' and ${amount} is not null and ${where} group by month`,
    [utcOffsetMinutes, ...parameters],
  );
  return Object.fromEntries(rows.map(({ month, monthTotal }) => [month, monthTotal]));
}

export async function getSupplierDocument<Name extends SupplierCollection>(
  database: ShopDatabase,
  collection: Name,
  id: string | undefined,
): Promise<SupplierDocumentView<Name> | undefined> {
  const documents = await database.listByIds(collection, [id]);
  return (await createDocumentViews(database, collection, documents))[0];
}

export async function createDocumentViews<Name extends SupplierCollection>(
  database: ShopDatabase,
  collection: Name,
  documents: VisibleRecords[Name][],
): Promise<SupplierDocumentView<Name>[]> {
  const suppliers = await database.indexByIds('suppliers', documents.map(getSupplierId));
  const products = await database.indexByIds('products', documents.flatMap(listProductIds));
  return documents.map((document) => ({
    collection,
    document,
    supplier: suppliers[getSupplierId(document)],
    products,
  }));
}

function getSupplierId(document: VisibleRecords[SupplierCollection]): string {
  return document.supplierId;
}

function hasLines(collection: SupplierCollection): boolean {
  return collection === 'purchases' || collection === 'purchaseReturns';
}

function buildWhereClause({ collection, supplierId, search = '' }: SupplierDocumentFilter) {
  const conditions = supplierId ? ['supplierId = ?'] : ['true'];
  const parameters = supplierId ? [supplierId] : [];
  const text = normalizeSearchText(search).replace(/\s/g, '');
  if (text) {
    const matches = ['supplierId in (select id from suppliers where instr(searchKey, ?))'];
    if (hasLines(collection)) {
      matches.push(`exists (
        select 1 from json_each(lines) where json_extract(value, '$.productId')
        in (select id from products where instr(searchKey, ?)))`);
    }
    conditions.push(`(${matches.join(' or ')})`);
    parameters.push(...matches.map(() => text));
  }
  return { where: conditions.join(' and '), parameters };
}
