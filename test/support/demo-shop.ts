import { fillDemoShop } from '../../dev/demo/fill-shop.ts';
import { DEMO_SHOP_NAME, DEMO_STAFF } from '../../dev/demo/members.ts';

/**
 * Creates a shop on a TestServer with `dayCount` days of demo trade that end today. Returns the
 * ApiUsers `owner`, `manager` (sees cost and profit) and `cashier` (sees neither), and `changes`.
 */
export async function createDemoShop(server, { dayCount = 30 } = {}) {
  const owner = await server.createOwner(DEMO_SHOP_NAME);
  const users = { owner };
  for (const [role, { name, perms }] of Object.entries(DEMO_STAFF)) {
    users[role] = await (await server.signIn()).joinShop(await owner.createInvite(perms), name);
  }
  const now = Date.now();
  const changes = await fillDemoShop((role, batch) => users[role].pushChanges(batch), {
    ownerId: owner.userId,
    dayCount,
    createdAt: now,
    now,
  });
  return { ...users, changes };
}
