import { addRecord, listGroups } from '@books/ledger';
import type { Collection, ReadRequest, RecordSet } from '@books/ledger';
import type { PoolClient } from 'pg';
import { buildValuesJson, decodeRecord, getTableName } from './columns.ts';
import { Parameters, runStatement } from './statement.ts';

/** Answers `request` with one statement. */
export async function readRecords(
  client: PoolClient,
  shopId: string,
  request: ReadRequest,
): Promise<RecordSet> {
  const parameters = new Parameters();
  const text = buildSelects(parameters, shopId, request).join(' union all ');
  const rows = await runStatement<{ collection: Collection; values: unknown[] }>(
    client,
    text,
    parameters.values,
  );
  const records: RecordSet = {};
  for (const { collection, values } of rows)
    addRecord(records, collection, decodeRecord(collection, values));
  return records;
}

function buildSelects(parameters: Parameters, shopId: string, request: ReadRequest): string[] {
  const shop = parameters.bind(shopId, 'uuid');
  // `offset 0` stops the planner from flattening the lateral subquery. Each key is then an index
  // lookup, also under a cached plan that was made while the shop was small. An ORDER BY only
  // selects the index: see PLANNER_SETTINGS.
  const buildLookup = (collection: Collection, keys: string, condition: string) => `
    select '${collection}' as collection, found.values from ${keys}, lateral (
      select ${buildValuesJson(collection)} as values from ${getTableName(collection)} t
      where t.shop_id = ${shop} and ${condition} offset 0
    ) found`;

  const selects = listGroups(request.ids).map(([collection, ids]) =>
    buildLookup(collection, `unnest(${parameters.bind(ids, 'text[]')}) k(id)`, 't.id = k.id'),
  );
  const ofProduct = 't.product_id = k.product_id and t.deleted is null';
  if (request.stock.length > 0) {
    const productIds = parameters.bind(
      request.stock.map((item) => item.productId),
      'text[]',
    );
    const times = parameters.bind(
      request.stock.map((item) => item.since),
      'bigint[]',
    );
    const keys = `unnest(${productIds}, ${times}) k(product_id, since)`;
    selects.push(
      buildLookup('batches', keys, `${ofProduct} and t.qty_left > 0 order by t.received_at`),
      buildLookup('stockLines', keys, `${ofProduct} and t.at >= k.since order by t.at`),
    );
  }
  if (request.shortfallProductIds.length > 0) {
    const keys = `unnest(${parameters.bind(request.shortfallProductIds, 'text[]')}) k(product_id)`;
    selects.push(
      buildLookup('batches', keys, `${ofProduct} and t.qty_left < 0 order by t.received_at`),
    );
  }
  if (request.includesPromotions) selects.push(buildLookup('promotions', '(select) k', 'true'));
  return selects;
}
