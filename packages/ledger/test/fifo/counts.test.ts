import { beforeEach, expect, test } from 'vitest';
import { LedgerShop } from '../../../../test/support/ledger-shop.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';

let shop, product;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct();
  await shop.buyPacks(product, 10, toFen(50));
});

test('a sale made before a count and synced after it is deducted once', async () => {
  const createdAt = shop.now + 1;
  const count = await shop.adjustStock('count', product, 8);
  await shop.sellPacks(product, 2, toFen(80), {}, { createdAt });

  expect(shop.getRecord('products', product).stock).toBe(toQty(8));
  expect(shop.getRecord('adjustments', count).cost).toBe(0);
});

test('a sale between counting a product and saving the stock-take is no loss or gain', async () => {
  const countedAt = shop.now + 1;
  const count = await shop.adjustStock('count', product, 10, { countedAt });
  await shop.sellPacks(product, 2, toFen(80), {}, { createdAt: countedAt + 1 });

  expect(shop.getRecord('products', product).stock).toBe(toQty(8));
  expect(shop.getRecord('adjustments', count).cost).toBe(0);
});

test('voiding a sale made before a count removes the gain', async () => {
  const mistake = await shop.sellPacks(product, 2);
  const count = await shop.adjustStock('count', product, 10);
  await shop.voidDocument('sale', mistake);

  expect(shop.getRecord('products', product).stock).toBe(toQty(10));
  expect(shop.getRecord('adjustments', count).cost).toBe(0);
});

test('a counted gain is valued at last cost', async () => {
  await shop.buyPacks(product, 10, toFen(60));

  expect((await shop.adjustStock('count', product, 22)).cost).toBe(-toFen(120));
});
