import { addRecord, listGroups, selectRecords } from '@books/ledger';
import type { Collection, ReadRequest, RecordSet, RecordTables } from '@books/ledger';
import { clamp, isNotNil } from 'es-toolkit';
import { decodeRowJson, getRowJsonSql } from './rows.ts';
import type { ShopDatabase } from './shop-database.ts';

/**
 * A device replays only the newest of a product's later lines, so that saving an old document takes
 * no longer in an old shop. The result stays provisional until the server has re-costed all of them.
 */
const MAX_LINES_PER_PRODUCT = 500;
/** The products of a request share this many lines, but each gets at least MIN_LINES_PER_PRODUCT. */
const LINES_PER_REQUEST = 1500;
const MIN_LINES_PER_PRODUCT = 50;

const BATCHES_SQL = 'batches where productId in (select value from json_each(?))';
const STOCK_LINES_SQL = `
  stockLines where rowid in (
    select line.rowid from json_each(?) as item cross join stockLines as line
    where line.rowid in (
      select rowid from stockLines
      where productId = item.value ->> 'productId' and at >= item.value ->> 'since'
      order by at desc limit ?))`;

/** `source` is the SQL after `from`. Its parameters are `items` as JSON and then `limit`, where present. */
interface Selection {
  collection: Collection;
  source: string;
  items?: unknown[];
  limit?: number;
}

/** Answers a ledger read request from the device's tables, with one statement. */
export async function readStoredRecords(
  database: ShopDatabase,
  request: ReadRequest,
): Promise<RecordSet> {
  const selections = listSelections(request);
  if (selections.length === 0) return {};
  const selects = selections.map(
    ({ collection, source }) =>
      `select '${collection}' as collection, ${getRowJsonSql(collection)} as rowJson from ${source}`,
  );
  const rows = await database.selectRows<{ collection: Collection; rowJson: string }>(
    selects.join(' union all '),
    selections
      .flatMap(({ items, limit }) => [items && JSON.stringify(items), limit])
      .filter(isNotNil),
  );

  const records: RecordSet = {};
  for (const { collection, rowJson } of rows) {
    addRecord(records, collection, decodeRowJson(collection, rowJson));
  }
  return records;
}

function listSelections({
  ids,
  stock,
  shortfallProductIds,
  includesPromotions,
}: ReadRequest): Selection[] {
  const productIds = stock.map((item) => item.productId);
  const lineShare = Math.floor(LINES_PER_REQUEST / stock.length);
  const limit = clamp(lineShare, MIN_LINES_PER_PRODUCT, MAX_LINES_PER_PRODUCT);
  const selections: Selection[] = [
    ...listGroups(ids).map(([collection, items]) => ({
      collection,
      source: `${collection} where id in (select value from json_each(?))`,
      items,
    })),
    { collection: 'batches', source: `${BATCHES_SQL} and qtyLeft > 0`, items: productIds },
    { collection: 'batches', source: `${BATCHES_SQL} and qtyLeft < 0`, items: shortfallProductIds },
    { collection: 'stockLines', source: STOCK_LINES_SQL, items: stock, limit },
  ];
  if (includesPromotions) selections.push({ collection: 'promotions', source: 'promotions' });
  return selections.filter(({ items }) => items?.length !== 0);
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
