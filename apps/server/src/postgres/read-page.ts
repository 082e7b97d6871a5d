import { CATALOG_COLLECTIONS, COLLECTION_NAMES } from '@books/ledger';
import type { Collection } from '@books/ledger';
import type { PoolClient } from 'pg';
import type { PageRow, PageScope, ShopSnapshot } from '../sync/shop-store.ts';
import { buildValuesJson, decodeRecord, getTableName } from './columns.ts';
import { runStatement } from './statement.ts';

/** For each collection, the version of the shop's last commit that wrote to it. */
export type CollectionVersions = Partial<Record<Collection, number>>;

type EncodedPageRow = Omit<PageRow, 'record'> & { values: unknown[] };

export function createPageReader(
  client: PoolClient,
  shopId: string,
  collectionVersions: CollectionVersions,
): ShopSnapshot['readPage'] {
  return async (scope, { after, upTo }, limit) => {
    // Opening a table costs more than reading a sale's rows, so unchanged tables are left out.
    const selects = COLLECTION_NAMES.filter(
      (collection) => (collectionVersions[collection] ?? 0) > after,
    ).flatMap((collection) => buildSelect(scope, collection) ?? []);
    if (selects.length === 0) return [];
    const text = `select * from (${selects.join(' union all ')}) page ${buildOrder(scope)}`;
    const rows = await runStatement<EncodedPageRow>(client, text, [shopId, after, upTo, limit]);
    return rows.map(({ collection, version, updatedAt, values }) => ({
      collection,
      version,
      updatedAt,
      record: decodeRecord(collection, values),
    }));
  };
}

/** Each branch is sorted, so PostgreSQL merges them lazily and reads about `limit` rows in all. */
function buildSelect(scope: PageScope, collection: Collection): string | undefined {
  const condition = getScopeCondition(scope, collection);
  if (!condition) return undefined;
  return `(
    select '${collection}' as collection, version, updated_at as "updatedAt",
      ${buildValuesJson(collection)} as values
    from ${getTableName(collection)} t
    where shop_id = $1 and version > $2 and version <= $3 and ${condition} ${buildOrder(scope)}
  )`;
}

function buildOrder(scope: PageScope): string {
  return `order by version ${scope === 'history' ? 'desc' : 'asc'} limit $4`;
}

function getScopeCondition(scope: PageScope, collection: Collection): string | undefined {
  if (scope === 'updates') return 'true';
  const isEssentials = scope === 'essentials';
  if (collection === 'batches')
    return `deleted is null and qty_left ${isEssentials ? '<>' : '='} 0`;
  return Object.hasOwn(CATALOG_COLLECTIONS, collection) === isEssentials
    ? 'deleted is null'
    : undefined;
}
