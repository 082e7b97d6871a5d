import { compareBatchOrder, listEquivalentBarcodes, parseLabel } from '@books/ledger';
import type { ProductLabel, Visible } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import { uniqBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { searchRecords } from './search.ts';
import type { SearchOptions } from './search.ts';

export type Product = Visible<'products'>;

/** How many of the newest sale lines decide which products count as often sold. */
const RECENT_LINE_COUNT = 600;

export interface ProductFilter extends SearchOptions {
  category?: string;
  isLowStock?: boolean;
  isArchived?: boolean;
  includedIds?: string[];
  excludedIds?: string[];
}

export function listProducts(database: ShopDatabase, filter: ProductFilter): Promise<Product[]> {
  const conditions = [filter.isArchived ? 'archived' : 'not archived'];
  const parameters: string[] = [];
  if (filter.isLowStock) conditions.push('isLowStock');
  if (filter.category) {
    conditions.push('category = ?');
    parameters.push(filter.category);
  }
  if (filter.includedIds) {
    conditions.push('id in (select value from json_each(?))');
    parameters.push(JSON.stringify(filter.includedIds));
  }
  if (filter.excludedIds) {
    conditions.push('id not in (select value from json_each(?))');
    parameters.push(JSON.stringify(filter.excludedIds));
  }
  const { traceKey } = parseLabel(filter.search ?? '');
  if (traceKey) {
    conditions.push('traceKey = ?');
    parameters.push(traceKey);
  }
  // A barcode's shortest spelling is part of its other one, so it matches both.
  const search = traceKey ? '' : listEquivalentBarcodes(filter.search ?? '')[0];
  return searchRecords(database, 'products', { ...filter, search }, { conditions, parameters });
}

/** Lists the products, archived ones too, that have the barcode or the trace key of a label. */
export function listProductsByLabel(
  database: ShopDatabase,
  { barcode, traceKey }: ProductLabel,
): Promise<Product[]> {
  return database.listBySql(
    'products',
    `select * from products where barcode in (select value from json_each(?)) or traceKey = ?
     order by searchKey`,
    [JSON.stringify(barcode ? listEquivalentBarcodes(barcode) : []), traceKey ?? null],
  );
}

/** Lists products for a bill: matches of a search, or else the often-sold ones first. */
export async function listProductsForBill(
  database: ShopDatabase,
  options: SearchOptions,
): Promise<Product[]> {
  const products = await listProducts(database, options);
  if (options.search?.trim()) return products;
  const oftenSold = await database.listBySql(
    'products',
    `select products.* from (
       select productId, count(*) as saleCount
       from (select productId from stockLines where kind = 'sale' order by at desc limit ${RECENT_LINE_COUNT})
       group by productId
     ) join products on products.id = productId
     where not archived order by saleCount desc, searchKey limit ?`,
    [options.limit],
  );
  return uniqBy([...oftenSold, ...products], (product) => product.id).slice(0, options.limit);
}

export function indexProducts(
  database: ShopDatabase,
  productIds: string[],
): Promise<Record<string, Product>> {
  return database.indexByIds('products', productIds);
}

export async function listCategories(database: ShopDatabase): Promise<string[]> {
  const rows = await database.selectRows<{ category: string }>(
    `select category from products where not archived and category <> ''
     group by category order by count(*) desc, category`,
  );
  return rows.map((row) => row.category);
}

export type OpenBatch = Visible<'batches'> & { supplierName?: string };

/** Lists the batches with stock left, and open shortfalls, oldest first. */
export async function listOpenBatches(
  database: ShopDatabase,
  productId: string,
): Promise<OpenBatch[]> {
  const batches = await database.listRecords(
    'batches',
    Q.where('productId', productId),
    Q.where('qtyLeft', Q.notEq(0)),
  );
  const suppliers = await database.indexByIds(
    'suppliers',
    batches.map((batch) => batch.supplierId),
  );
  return batches
    .sort(compareBatchOrder)
    .map((batch) => ({ ...batch, supplierName: suppliers[batch.supplierId ?? '']?.name }));
}
