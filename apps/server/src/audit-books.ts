// The entry point of `npm run audit-books [-- <shop id>…]`. It only reads.

import type { Pool } from 'pg';
import { auditShop } from './audit/audit-shop.ts';
import { readDatabaseUrl } from './config.ts';
import { connectDatabase } from './database/connection.ts';
import { createScopedTransactionRunner } from './postgres/scoped-transaction.ts';
import { runCommand, StartupError } from './startup-error.ts';

/** Returns `requestedIds`, or every shop's id if there are none. */
async function selectShopIds(pool: Pool, requestedIds: string[]): Promise<string[]> {
  const { rows } = await pool
    .query<{ id: string }>('select shop_id as id from shop_heads order by shop_id')
    .catch((error: Error) => {
      throw new StartupError(
        `Cannot list the shops (${error.message}). Set DATABASE_URL to the server's database.`,
      );
    });
  const shopIds = rows.map(({ id }) => id);
  const unknownId = requestedIds.find((id) => !shopIds.includes(id));
  if (unknownId !== undefined)
    throw new StartupError(`No shop has id=${unknownId}. Pass no id to audit every shop.`);
  return requestedIds.length > 0 ? requestedIds : shopIds;
}

await runCommand(async () => {
  const { pool } = await connectDatabase(readDatabaseUrl(process.env));
  const runScoped = await createScopedTransactionRunner(pool);
  const shopIds = await selectShopIds(pool, process.argv.slice(2));

  let differenceCount = 0;
  for (const shopId of shopIds) {
    const differences = await auditShop(runScoped, shopId);
    for (const difference of differences) console.log(`shop ${shopId}: ${difference}`);
    differenceCount += differences.length;
  }
  await pool.end();

  console.log(`Shops audited: ${shopIds.length}. Differences: ${differenceCount}.`);
  if (differenceCount > 0) process.exitCode = 1;
});
