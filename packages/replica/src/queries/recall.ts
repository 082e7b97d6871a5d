import type { Visible } from '@books/ledger';
import { groupBy, sumBy } from 'es-toolkit';
import { normalizeSearchText } from '../storage/search-keys.ts';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { loadBuyers } from './buyers.ts';
import type { Buyer } from './buyers.ts';
import type { Product } from './products.ts';
import type { SearchOptions } from './search.ts';

type Batch = Visible<'batches'>;

/** All of a product's deliveries with one lot number, or a single delivery that has none. */
export interface Lot {
  /** The latest of those deliveries. */
  batch: Batch;
  product: Product;
}

/** What one buyer still holds of the lot. */
export interface RecallRow {
  buyer: Buyer;
  product: Product;
  qty: number;
  latestSale: Visible<'sales'>;
}

export interface Recall extends Lot {
  supplier?: Visible<'suppliers'>;
  qtyIn: number;
  qtyLeft: number;
  rows: RecallRow[];
}

/** Finds lots by lot number or product, newest first. */
export async function searchLots(
  database: ShopDatabase,
  { search = '', limit }: SearchOptions,
): Promise<Lot[]> {
  const text = normalizeSearchText(search).trim();
  const batches = await database.listBySql(
    'batches',
    `select *, max(receivedAt) from batches
     where not placeholder
       and (instr(lower(lot), ?) or productId in (select id from products where instr(searchKey, ?)))
     group by productId, coalesce(nullif(lower(lot), ''), id) order by receivedAt desc limit ?`,
    [text, text, limit],
  );
  const products = await database.indexByIds(
    'products',
    batches.map((batch) => batch.productId),
  );
  return batches.flatMap((batch) => {
    const product = products[batch.productId];
    return product ? { batch, product } : [];
  });
}

/** Traces the lot of `batchId` to its buyers, latest sale first. */
export async function getRecall(
  database: ShopDatabase,
  batchId: string,
): Promise<Recall | undefined> {
  const batch = await database.findRecord('batches', batchId);
  const product = await database.findRecord('products', batch?.productId);
  if (!batch || !product) return undefined;

  const batches = await database.listBySql(
    'batches',
    'select * from batches where productId = ? and (id = ? or lower(lot) = lower(?))',
    [product.id, batch.id, batch.lot || null],
  );
  return {
    batch,
    product,
    supplier: await database.findRecord('suppliers', batch.supplierId),
    qtyIn: sumBy(batches, ({ qtyIn }) => qtyIn),
    qtyLeft: sumBy(batches, ({ qtyLeft }) => qtyLeft),
    rows: await listRecallRows(
      database,
      batches.map(({ id }) => id),
    ),
  };
}

/**
 * A sale line's takings are net of its returns, and include what settled its shortfall. Stock that
 * was transferred to another product is followed into the batch that the transfer created.
 */
const TAKINGS_SQL = `
  with recursive lotBatches(id) as (
    select value from json_each(?)
    union
    select line.linkedLineId from lotBatches
    cross join stockMoves move on move.batchId = lotBatches.id
    cross join stockLines line on line.id = move.lineId
    where line.kind = 'transferOut' and line.status = 'posted'
  )
  select line.documentId as saleId, line.productId, json_extract(taking.value, '$.qty') as takenQty
  from stockLines line, json_each(line.takings) taking
  where line.productId in (select productId from batches where id in lotBatches)
    and line.kind = 'sale' and line.status = 'posted'
    and json_extract(taking.value, '$.batchId') in lotBatches and takenQty > 0
  order by line.at desc`;

async function listRecallRows(database: ShopDatabase, batchIds: string[]): Promise<RecallRow[]> {
  const takings = await database.selectRows<{
    saleId: string;
    productId: string;
    takenQty: number;
  }>(TAKINGS_SQL, [JSON.stringify(batchIds)]);
  const sales = await database.indexByIds(
    'sales',
    takings.map(({ saleId }) => saleId),
  );
  const products = await database.indexByIds(
    'products',
    takings.map(({ productId }) => productId),
  );
  const getBuyer = await loadBuyers(database, Object.values(sales));
  const rows = takings.flatMap(({ saleId, productId, takenQty }) => {
    const [latestSale, product] = [sales[saleId], products[productId]];
    return latestSale && product
      ? { latestSale, product, qty: takenQty, buyer: getBuyer(latestSale) }
      : [];
  });
  return Object.values(groupBy(rows, getRecallRowKey)).flatMap((group) =>
    group.slice(0, 1).map((row) => ({ ...row, qty: sumBy(group, ({ qty }) => qty) })),
  );
}

/** Walk-ins without a phone are never combined, because a name alone may be two people. */
export function getRecallRowKey({ buyer, product, latestSale }: RecallRow): string {
  const { customer, name, phone } = buyer;
  return JSON.stringify([product.id, customer?.id ?? phone ?? latestSale.id, name, phone]);
}
