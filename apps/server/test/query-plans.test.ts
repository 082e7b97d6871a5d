import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  buildCustomer,
  buildProduct,
  buildPurchase,
  buildSale,
} from '../../../test/support/change-builders.ts';
import { TestServer } from '../../../test/support/test-server.ts';

const PRODUCT_COUNT = 400;

let server;

beforeEach(async () => {
  server = await TestServer.start();
  // Fresh statistics would replace the misleading ones that each test sets up.
  for (const { name } of await server.database.query(
    'select relname as name from pg_stat_user_tables',
  ))
    await server.database.query(`alter table ${name} set (autovacuum_enabled = false)`);
});
afterEach(() => server.dispose());

/** Restarts the server, because a PostgreSQL backend reports its counters when it exits. */
async function countRowsRead() {
  await server.stopListening();
  const selectOtherBackends = `select from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`;
  await vi.waitUntil(async () => (await server.database.query(selectOtherBackends)).length === 0, {
    timeout: 30_000,
  });
  const [{ count }] = await server.database.query(
    'select sum(seq_tup_read + idx_tup_fetch)::int as count from pg_stat_user_tables join pg_class on oid = relid where relrowsecurity',
  );
  await server.listen();
  return count;
}

async function countRowsReadByOneSale() {
  const owner = await server.createOwner();
  const { supplier } = await owner.seedStock();
  const products = await owner.saveInputs(...range(PRODUCT_COUNT).map(() => buildProduct()));
  const customers = await owner.saveInputs(...products.map(() => buildCustomer()));
  await owner.saveInputs(
    ...products.map((product) => buildPurchase(product, 10, 5000, { supplierId: supplier.id })),
  );

  const initialCount = await countRowsRead();
  await owner.saveInputs(buildSale(products[0], 1, 8000, { customerId: customers[0].id }));
  return (await countRowsRead()) - initialCount;
}

test('a sale reads only its own rows before any table has statistics', async () => {
  expect(await countRowsReadByOneSale()).toBeLessThan(20);
});

test('a sale reads only its own rows when the statistics describe tiny shops', async () => {
  const user = await server.signIn();
  for (const index of range(20)) await (await user.createShop(`店${index}`)).seedStock();
  await server.database.query('analyze');

  expect(await countRowsReadByOneSale()).toBeLessThan(20);
});
