import { addRecord, listGroups, selectRecords } from '@books/ledger';
import type { AnyRecord, Collection, ReadRequest, RecordSet, RecordTables } from '@books/ledger';
import type { ShopDatabase } from './shop-database.ts';

/**
 * A device replays at most this many later lines of a product, so that correcting an old document
 * stays instant. Costs beyond that stay provisional until the server has re-costed them.
 */
const MAX_REPLAYED_LINES = 500;

const BATCHES_SQL = 'select * from batches where productId in (select value from json_each(?))';
const STOCK_LINES_SQL = `
  select * from stockLines where productId = ? and at >= ?
  order by at desc limit ${MAX_REPLAYED_LINES}`;

const PRODUCTS_WITH_LATER_LINES_SQL = `
  select value ->> 'productId' as productId, value ->> 'since' as since from json_each(?)
  where exists (
    select 1 from stockLines
    where stockLines.productId = value ->> 'productId' and at >= value ->> 'since')`;

/** Answers a ledger read request from the device's tables. */
export async function readStoredRecords(
  database: ShopDatabase,
  request: ReadRequest,
): Promise<RecordSet> {
  const records: RecordSet = {};
  function addRecords(collection: Collection, group: AnyRecord[]) {
    for (const record of group) addRecord(records, collection, record);
  }
  async function addBatches(sql: string, productIds: string[]) {
    if (productIds.length === 0) return;
    addRecords('batches', await database.listBySql('batches', sql, [JSON.stringify(productIds)]));
  }

  for (const [collection, ids] of listGroups(request.ids)) {
    addRecords(collection, await database.listByIds(collection, ids));
  }
  await addBatches(
    `${BATCHES_SQL} and qtyLeft > 0`,
    request.stock.map((item) => item.productId),
  );
  await addBatches(`${BATCHES_SQL} and qtyLeft < 0`, request.shortfallProductIds);
  for (const { productId, since } of await listProductsWithLaterLines(database, request)) {
    addRecords(
      'stockLines',
      await database.listBySql('stockLines', STOCK_LINES_SQL, [productId, since]),
    );
  }
  if (request.includesPromotions) addRecords('promotions', await database.list('promotions'));
  return records;
}

/** Most changes are their products' newest, so one query replaces one for each product. */
async function listProductsWithLaterLines(
  database: ShopDatabase,
  { stock }: ReadRequest,
): Promise<ReadRequest['stock']> {
  if (stock.length === 0) return [];
  return database.selectRows(PRODUCTS_WITH_LATER_LINES_SQL, [JSON.stringify(stock)]);
}

/** Returns the answer to `request` as if `uncommitted` had been written over `stored`. */
export function mergeUncommittedRecords(
  stored: RecordSet,
  uncommitted: RecordTables,
  request: ReadRequest,
): RecordSet {
  const merged: RecordSet = {};
  for (const [collection, group] of listGroups(stored)) {
    merged[collection] = group.filter(({ id }) => !uncommitted[collection]?.has(id));
  }
  for (const [collection, group] of listGroups(selectRecords(uncommitted, request))) {
    for (const record of group) {
      // As on the server, a deleted product or person that still has its fields can be restored.
      if (!record.deleted || 'hasDocuments' in record) addRecord(merged, collection, record);
    }
  }
  return merged;
}
