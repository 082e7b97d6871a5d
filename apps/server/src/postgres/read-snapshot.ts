import type { PoolClient } from 'pg';
import type { ShopHead, ShopSnapshot } from '../sync/shop-store.ts';
import { buildValuesJson, decodeRecord } from './columns.ts';
import { createPageReader } from './read-page.ts';
import type { CollectionVersions } from './read-page.ts';
import { runStatement, selectIds } from './statement.ts';

export const HEAD_COLUMNS = 'version, token, last_adjusted_at as "lastAdjustedAt"';

const SELECT_SNAPSHOT = `
  select ${HEAD_COLUMNS}, collection_versions as "collectionVersions", (
    select ${buildValuesJson('members')} from members t where t.shop_id = $1 and t.id = $2
  ) as "memberValues"
  from shop_heads where shop_id = $1`;

const SELECT_COMMIT = 'select from shop_commits where shop_id = $1 and version = $2 and token = $3';

const SELECT_CHANGE_IDS = `
  select id from changes
  where shop_id = $1 and user_id = $2 and version > $3 and version <= $4 order by version`;

interface SnapshotRow extends ShopHead {
  memberValues: unknown[] | null;
  collectionVersions: CollectionVersions;
}

export async function readSnapshot(
  client: PoolClient,
  shopId: string,
  userId: string,
): Promise<ShopSnapshot | undefined> {
  const [row] = await runStatement<SnapshotRow>(client, SELECT_SNAPSHOT, [shopId, userId]);
  if (!row) return undefined;
  const { memberValues, collectionVersions, ...head } = row;
  return {
    head,
    member: memberValues ? decodeRecord('members', memberValues) : undefined,
    readPage: createPageReader(client, shopId, collectionVersions),
    hasCommit: async ({ version, token }) =>
      (await runStatement(client, SELECT_COMMIT, [shopId, version, token])).length > 0,
    listChangeIds: (authorId, { after, upTo }) =>
      selectIds(client, SELECT_CHANGE_IDS, [shopId, authorId, after, upTo]),
  };
}
