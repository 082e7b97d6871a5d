import type { ShopSummary, Stored } from '@books/ledger';
import { escapeLiteral } from 'pg';
import type { Pool, PoolClient } from 'pg';
import type {
  Commit,
  ShopHead,
  ShopSnapshot,
  ShopStore,
  ShopTransaction,
} from '../sync/shop-store.ts';
import { buildRecordJson } from './columns.ts';
import { startCommitListener } from './commit-listener.ts';
import { createPageReader } from './read-page.ts';
import type { CollectionVersions } from './read-page.ts';
import { readRecords } from './read-records.ts';
import { createScopedTransactionRunner } from './scoped-transaction.ts';
import { runStatement } from './statement.ts';
import { writeCommit } from './write-commit.ts';

const HEAD_COLUMNS = 'version, token, last_adjusted_at as "lastAdjustedAt"';
const SNAPSHOT_MODE = 'isolation level repeatable read read only';

type SnapshotRow = ShopHead & {
  member: Stored<'members'> | null;
  collectionVersions: CollectionVersions;
};

export async function createPostgresShopStore(pool: Pool): Promise<ShopStore> {
  const runScoped = await createScopedTransactionRunner(pool);
  const { subscribe, close, createPayload, publishCommit } = startCommitListener(pool.options);
  return {
    subscribe,
    close,

    async createShop(shopId) {
      await pool.query('insert into shop_heads (shop_id) values ($1) on conflict do nothing', [
        shopId,
      ]);
    },

    listShops(userId) {
      const firstQuery = `select shop_id as id, role from members
        where id = ${escapeLiteral(userId)} and status = 'active' order by joined_at`;
      return runScoped(
        { mode: SNAPSHOT_MODE, setting: ['app.user_id', userId], firstQuery },
        addShopNames,
      );
    },

    runTransaction(shopId, action) {
      const firstQuery = `select ${HEAD_COLUMNS} from shop_heads
        where shop_id = ${escapeLiteral(shopId)} for update`;
      let written: Commit | undefined;
      const result = runScoped(
        { mode: 'read write', setting: ['app.shop_id', shopId], firstQuery },
        (client, [head]: ShopHead[]) =>
          action(
            head && {
              ...createTransactionReads(client, shopId, head),
              writeCommit(commit) {
                written = commit;
                return writeCommit(client, shopId, commit, createPayload(shopId));
              },
            },
          ),
      );
      // A failed COMMIT may still have taken effect, so subscribers then read for themselves.
      result.then(
        () => written && publishCommit(shopId, written),
        () => written && publishCommit(shopId),
      );
      return result;
    },

    readSnapshot(shopId, userId, action) {
      const firstQuery = `
        select ${HEAD_COLUMNS}, collection_versions as "collectionVersions", (
          select ${buildRecordJson('members')} from members t
          where t.shop_id = h.shop_id and t.id = ${escapeLiteral(userId)}
        ) as member
        from shop_heads h where shop_id = ${escapeLiteral(shopId)}`;
      return runScoped(
        { mode: SNAPSHOT_MODE, setting: ['app.shop_id', shopId], firstQuery },
        (client, [row]: SnapshotRow[]) => action(row && createSnapshot(client, shopId, row)),
      );
    },
  };
}

function createTransactionReads(
  client: PoolClient,
  shopId: string,
  head: ShopHead,
): Omit<ShopTransaction, 'writeCommit'> {
  return {
    head,
    readRecords: (request) => readRecords(client, shopId, request),
    findAcceptedIds: (ids) =>
      selectIds(
        client,
        `select k.id from unnest($2::text[]) k(id),
          lateral (select from changes t where t.shop_id = $1 and t.id = k.id offset 0) found`,
        [shopId, ids],
      ),
  };
}

function createSnapshot(
  client: PoolClient,
  shopId: string,
  { member, collectionVersions, ...head }: SnapshotRow,
): ShopSnapshot {
  return {
    head,
    member: member ?? undefined,
    readPage: createPageReader(client, shopId, collectionVersions),
    async hasCommit({ version, token }) {
      const text = 'select from shop_commits where shop_id = $1 and version = $2 and token = $3';
      return (await runStatement(client, text, [shopId, version, token])).length > 0;
    },
    listChangeIds: (userId, { after, upTo }) =>
      selectIds(
        client,
        `select id from changes
          where shop_id = $1 and user_id = $2 and version > $3 and version <= $4 order by version`,
        [shopId, userId, after, upTo],
      ),
  };
}

async function selectIds(client: PoolClient, text: string, values: unknown[]): Promise<string[]> {
  return (await runStatement<{ id: string }>(client, text, values)).map(({ id }) => id);
}

/** Reads each name inside its own shop's scope, so that no query joins across shops. */
async function addShopNames(
  client: PoolClient,
  memberships: Omit<ShopSummary, 'name'>[],
): Promise<ShopSummary[]> {
  const shops: ShopSummary[] = [];
  for (const { id, role } of memberships) {
    await runStatement(client, "select set_config('app.shop_id', $1, true)", [id]);
    const rows = await runStatement<{ name: string }>(
      client,
      'select name from shops where shop_id = $1',
      [id],
    );
    shops.push(...rows.map(({ name }) => ({ id, name, role })));
  }
  return shops;
}
