import { createShopRecords } from '@books/ledger';
import type { NewShop, ShopSummary } from '@books/ledger';
import { deriveUuid } from '../auth/secrets.ts';
import type { Services } from '../services.ts';
import { createCommit } from '../sync/commit.ts';
import type { ShopStore } from '../sync/shop-store.ts';

/**
 * The id is derived from the owner and the number of shops they own. Creating a shop that a
 * restored backup lacks therefore yields its old id, and its devices send their changes again.
 */
export async function createNextShop(
  { shopStore, config }: Services,
  shop: Omit<NewShop, 'id'>,
): Promise<ShopSummary> {
  const memberships = await shopStore.listShops(shop.ownerId);
  const ownedCount = memberships.filter(({ role }) => role === 'owner').length;
  // Repeats only when a concurrent request of the same owner has taken the id.
  for (let index = ownedCount; ; index++) {
    const id = deriveUuid(config, `shop ${index} ${shop.ownerId}`);
    const created = await createShop(shopStore, { ...shop, id });
    if (created) return created;
  }
}

/** Returns undefined if a shop with this id exists. */
export async function createShop(
  shopStore: ShopStore,
  shop: NewShop,
): Promise<ShopSummary | undefined> {
  await shopStore.createShop(shop.id);
  return shopStore.runTransaction(shop.id, async (transaction) => {
    const head = await transaction.lockShop();
    if (!head) throw new Error(`shopId=${shop.id} is missing right after its creation`);
    if (head.version > 0) return undefined;
    await transaction.writeCommit(createCommit(head, createShopRecords(shop), [], shop.createdAt));
    return { id: shop.id, name: shop.name, role: 'owner' };
  });
}
