import { createShopRecords } from '@books/ledger';
import type { NewShop, ShopSummary } from '@books/ledger';
import { createCommit } from '../sync/commit.ts';
import type { ShopStore } from '../sync/shop-store.ts';

export async function createShop(shopStore: ShopStore, shop: NewShop): Promise<ShopSummary> {
  await shopStore.createShop(shop.id);
  await shopStore.runTransaction(shop.id, async (transaction) => {
    if (!transaction) throw new Error(`shopId=${shop.id} is missing right after its creation`);
    await transaction.writeCommit(
      createCommit(transaction.head, createShopRecords(shop), [], shop.createdAt),
    );
  });
  return { id: shop.id, name: shop.name, role: 'owner' };
}
