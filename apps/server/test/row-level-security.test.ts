import { connectDatabase } from '@books/server/database/connection';
import { createScopedTransactionRunner } from '@books/server/postgres/scoped-transaction';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PostgresCluster } from '../../../test/support/postgres-cluster.ts';
import { runAudit } from '../../../test/support/server-process.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { seedEveryCollection } from './sample-shop.ts';

/** These hold no books, and are read before or outside a shop's scope. */
const UNSCOPED_TABLES = ['invites', 'shop_heads', 'till_counters'];
const INSUFFICIENT_PRIVILEGE = '42501';

let cluster;

beforeAll(async () => {
  cluster = await PostgresCluster.create();
});
afterAll(() => cluster.dispose());

describe.each([
  ['a superuser', 'postgres'],
  ['an ordinary owner', 'books'],
])('when DATABASE_URL names %s', (_label, role) => {
  let server, pool, runScoped, owner, otherOwner;

  beforeAll(async () => {
    server = await TestServer.start({ database: await cluster.createDatabase(role) });
    [owner, otherOwner] = await Promise.all([server.createOwner(), server.createOwner()]);
    await Promise.all([owner, otherOwner].map(seedEveryCollection));
    ({ pool } = await connectDatabase(server.database.url));
    runScoped = await createScopedTransactionRunner(pool);
  });
  afterAll(async () => {
    await pool.end();
    await server.dispose();
  });

  const runQuery = (text, setting = ['app.shop_id', owner.shopId]) =>
    runScoped(
      { mode: 'isolation level read committed', setting },
      async (client) => (await client.query(text)).rows,
    );

  test("a query without a filter reads only its own shop's rows, in every table", async () => {
    const tables = await server.database.query(
      "select table_name as name from information_schema.columns where column_name = 'shop_id' and table_name <> all($1)",
      [UNSCOPED_TABLES],
    );

    expect(tables).toContainEqual({ name: 'sales' });
    for (const { name } of tables) {
      expect(await runQuery(`select distinct shop_id from ${name}`), name).toEqual([
        { shop_id: owner.shopId },
      ]);
    }
  });

  test("an update without a filter changes only its own shop's rows", async () => {
    expect(await runQuery("update suppliers set note = 'x' returning shop_id")).toEqual([
      { shop_id: owner.shopId },
    ]);
  });

  test('a row cannot be written into another shop', async () => {
    await expect(
      runQuery(`insert into shop_commits values ('${otherOwner.shopId}', 0, '')`),
    ).rejects.toMatchObject({
      code: INSUFFICIENT_PRIVILEGE,
    });
  });

  test("a shop's transaction cannot read accounts", async () => {
    await expect(runQuery('select * from users')).rejects.toMatchObject({
      code: INSUFFICIENT_PRIVILEGE,
    });
  });

  test("a user's scope reads their own memberships and no books", async () => {
    const setting = ['app.user_id', owner.userId];

    expect(await runQuery('select id from members', setting)).toEqual([{ id: owner.userId }]);
    expect(await runQuery('select id from sales', setting)).toEqual([]);
  });
});

test('a user who does not own the database is told to take ownership', async () => {
  expect(await runAudit({ url: cluster.getUrl('books', 'postgres') })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^The user in DATABASE_URL must own the database.*\n$/),
  });
});
