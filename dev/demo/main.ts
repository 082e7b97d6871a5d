import { loadBooks } from '@books/ledger';
import { createRateLimiter } from '@books/server/auth/rate-limits';
import { findOrCreateUser } from '@books/server/auth/users';
import { connectDatabase } from '@books/server/database/connection';
import { migrateDatabase } from '@books/server/database/migrate';
import { createPostgresShopStore } from '@books/server/postgres/shop-store';
import type { Services } from '@books/server/services';
import { createNextShop } from '@books/server/shops/create-shop';
import { createInvite, joinShop } from '@books/server/shops/invites';
import { runCommand } from '@books/server/startup-error';
import { pushChanges } from '@books/server/sync/push';
import { prepareDevelopmentConfig } from '../config.ts';
import { loggingCodeSender } from '../logging-code-sender.ts';
import { fillDemoShop } from './fill-shop.ts';
import { DEMO_OWNER, DEMO_SHOP_NAME, DEMO_STAFF } from './members.ts';

const DAY_COUNT = 365;

async function findOrCreateShop(services: Services, ownerId: string) {
  const { shopStore, getTime } = services;
  const existing = (await shopStore.listShops(ownerId)).find(({ name }) => name === DEMO_SHOP_NAME);
  const { id: shopId } =
    existing ??
    (await createNextShop(services, { name: DEMO_SHOP_NAME, ownerId, createdAt: getTime() }));
  return shopStore.runTransaction(shopId, async (transaction) => {
    const books = await loadBooks(transaction.readRecords, { shopId, userId: ownerId }, []);
    return books.getShop();
  });
}

async function findOrCreateStaff(
  services: Services,
  shop: { id: string; ownerId: string },
  role: keyof typeof DEMO_STAFF,
): Promise<string> {
  const { contact, name, perms } = DEMO_STAFF[role];
  const userId = await findOrCreateUser(services, contact);
  const isMember = (await services.shopStore.listShops(userId)).some(({ id }) => id === shop.id);
  if (!isMember) {
    const { code } = await createInvite(services, { shopId: shop.id, userId: shop.ownerId }, perms);
    await joinShop(services, { userId, address: 'demo', code, name });
  }
  return userId;
}

/** A second run repeats the same change ids, which the server skips, and adds the days since. */
async function createDemo(services: Services): Promise<number> {
  const ownerId = await findOrCreateUser(services, DEMO_OWNER.contact);
  const shop = await findOrCreateShop(services, ownerId);
  const userIds = {
    owner: ownerId,
    manager: await findOrCreateStaff(services, shop, 'manager'),
    cashier: await findOrCreateStaff(services, shop, 'cashier'),
  };
  const changes = await fillDemoShop(
    (role, batch) => pushChanges(services, { shopId: shop.id, userId: userIds[role] }, batch),
    { ownerId, dayCount: DAY_COUNT, createdAt: shop.createdAt, now: services.getTime() },
  );
  return changes.length;
}

await runCommand(async () => {
  const config = await prepareDevelopmentConfig();
  const { database, pool } = await connectDatabase(config.databaseUrl);
  await migrateDatabase(database);
  const shopStore = await createPostgresShopStore(pool);
  try {
    console.log(`Filling ${DEMO_SHOP_NAME} with a year of trade…`);
    const changeCount = await createDemo({
      config,
      database,
      shopStore,
      pool,
      rateLimiter: createRateLimiter(pool, config),
      codeSender: loggingCodeSender,
      getTime: Date.now,
    });
    console.log(`
The shop holds ${changeCount} demo changes. Run "npm run dev", which prints sign-in codes, and sign in as:

  ${DEMO_OWNER.contact}    the owner
  ${DEMO_STAFF.manager.contact}  staff who may buy, void, and see cost and profit
  ${DEMO_STAFF.cashier.contact}  staff who may sell and add customers
`);
  } finally {
    await shopStore.close();
    await database.destroy();
  }
});
