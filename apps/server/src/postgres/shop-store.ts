import type { ShopSummary } from '@books/ledger';
import type { Pool, PoolClient } from 'pg';
import type { Commit, ShopHead, ShopStore } from '../sync/shop-store.ts';
import { startCommitListener } from './commit-listener.ts';
import { readRecords } from './read-records.ts';
import { HEAD_COLUMNS, readSnapshot } from './read-snapshot.ts';
import { createScopedTransactionRunner } from './scoped-transaction.ts';
import { runStatement, selectIds } from './statement.ts';
import { writeCommit } from './write-commit.ts';

const SNAPSHOT_MODE = 'isolation level repeatable read read only';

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

    listShops: (userId) =>
      runScoped({ mode: SNAPSHOT_MODE, setting: ['app.user_id', userId] }, (client) =>
        listUserShops(client, userId),
      ),

    runTransaction(shopId, action) {
      let written: Commit | undefined;
      const result = runScoped(
        { mode: 'isolation level read committed', setting: ['app.shop_id', shopId] },
        (client) =>
          action({
            lockShop: () => lockShop(client, shopId),
            readRecords: (request) => readRecords(client, shopId, request),
            findAcceptedIds: (changeIds) => findAcceptedIds(client, shopId, changeIds),
            writeCommit(commit) {
              written = commit;
              return writeCommit(client, shopId, commit, createPayload(shopId));
            },
          }),
      );
      // A failed COMMIT may still have taken effect, so subscribers then read for themselves.
      result.then(
        () => written && publishCommit(shopId, written),
        () => written && publishCommit(shopId),
      );
      return result;
    },

    readSnapshot: (shopId, userId, action) =>
      runScoped({ mode: SNAPSHOT_MODE, setting: ['app.shop_id', shopId] }, async (client) =>
        action(await readSnapshot(client, shopId, userId)),
      ),
  };
}

async function lockShop(client: PoolClient, shopId: string): Promise<ShopHead | undefined> {
  const text = `select ${HEAD_COLUMNS} from shop_heads where shop_id = $1 for update`;
  return (await runStatement<ShopHead>(client, text, [shopId]))[0];
}

function findAcceptedIds(
  client: PoolClient,
  shopId: string,
  changeIds: string[],
): Promise<string[]> {
  const text = `select k.id from unnest($2::text[]) k(id),
    lateral (select from changes t where t.shop_id = $1 and t.id = k.id offset 0) found`;
  return selectIds(client, text, [shopId, changeIds]);
}

/** Reads each name inside its own shop's scope, so that no query joins across shops. */
async function listUserShops(client: PoolClient, userId: string): Promise<ShopSummary[]> {
  const memberships = await runStatement<Omit<ShopSummary, 'name'>>(
    client,
    "select shop_id as id, role from members where id = $1 and status = 'active' order by joined_at",
    [userId],
  );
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
