import { CATALOG_COLLECTIONS, COLLECTION_NAMES } from '@books/ledger';
import type { Collection } from '@books/ledger';
import { memoize } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { PageRow, PageScope, VersionRange } from '../sync/shop-store.ts';
import { buildRecordJson, getTableName } from './columns.ts';
import { runStatement } from './statement.ts';

export function readPage(
  client: PoolClient,
  shopId: string,
  scope: PageScope,
  { after, upTo }: VersionRange,
  limit: number,
): Promise<PageRow[]> {
  return runStatement(client, buildPageStatement(scope), [shopId, after, upTo, limit]);
}

/** Each branch is sorted, so PostgreSQL merges them lazily and reads about `limit` rows in all. */
const buildPageStatement = memoize((scope: PageScope) => {
  const order = `order by version ${scope === 'history' ? 'desc' : 'asc'} limit $4`;
  const selects = COLLECTION_NAMES.flatMap((collection) => {
    const condition = getScopeCondition(scope, collection);
    if (!condition) return [];
    return `(
      select '${collection}' as collection, version, updated_at as "updatedAt",
        ${buildRecordJson(collection)} as record
      from ${getTableName(collection)} t
      where shop_id = $1 and version > $2 and version <= $3 and ${condition} ${order}
    )`;
  });
  return `select * from (${selects.join(' union all ')}) page ${order}`;
});

function getScopeCondition(scope: PageScope, collection: Collection): string | undefined {
  if (scope === 'updates') return 'true';
  const isEssentials = scope === 'essentials';
  if (collection === 'batches')
    return `deleted is null and qty_left ${isEssentials ? '<>' : '='} 0`;
  return Object.hasOwn(CATALOG_COLLECTIONS, collection) === isEssentials
    ? 'deleted is null'
    : undefined;
}
