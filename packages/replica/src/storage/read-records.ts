import { addRecord, listGroups, selectRecords } from '@books/ledger';
import type { AnyRecord, Collection, ReadRequest, RecordSet, RecordTables } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import type { ShopDatabase } from './shop-database.ts';

/**
 * A device replays at most this many later lines of a product, so that correcting an old document
 * stays instant. Costs beyond that stay provisional until the server has re-costed them.
 */
const MAX_REPLAYED_LINES = 500;

/** Answers a ledger read request from the device's tables. */
export async function readStoredRecords(
  database: ShopDatabase,
  request: ReadRequest,
): Promise<RecordSet> {
  const records: RecordSet = {};
  function addRecords(collection: Collection, group: AnyRecord[]) {
    for (const record of group) addRecord(records, collection, record);
  }
  async function addBatches(productIds: string[], qtyLeft: Q.Comparison) {
    if (productIds.length === 0) return;
    const ofProducts = Q.where('productId', Q.oneOf(productIds));
    addRecords('batches', await database.list('batches', ofProducts, Q.where('qtyLeft', qtyLeft)));
  }

  for (const [collection, ids] of listGroups(request.ids)) {
    addRecords(collection, await database.listByIds(collection, ids));
  }
  await addBatches(
    request.stock.map((item) => item.productId),
    Q.gt(0),
  );
  await addBatches(request.shortfallProductIds, Q.lt(0));
  for (const { productId, since } of request.stock) {
    const conditions = [Q.where('productId', productId), Q.where('at', Q.gte(since))];
    const newest = [Q.sortBy('at', Q.desc), Q.take(MAX_REPLAYED_LINES)];
    addRecords('stockLines', await database.list('stockLines', ...conditions, ...newest));
  }
  if (request.includesPromotions) addRecords('promotions', await database.list('promotions'));
  return records;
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
      if (!record.deleted) addRecord(merged, collection, record);
    }
  }
  return merged;
}
