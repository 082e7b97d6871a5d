import { beforeEach, expect, test } from 'vitest';
import { LedgerShop } from '../../../../test/support/ledger-shop.ts';
import { toFen } from '../../../../test/support/units.ts';

let shop, product;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct();
});

test('a whole bag costs what was paid for it', async () => {
  product = await shop.addProduct({ perPack: 40 });
  await shop.buyPacks(product, 1, toFen(135));

  expect((await shop.sellPacks(product, 1)).cost).toBe(toFen(135));
  expect(shop.getRecord('products', product).stockValue).toBe(0);
});

test('a unit that costs less than a fen still carries cost', async () => {
  product = await shop.addProduct({ perPack: 1000 });
  await shop.buyPacks(product, 1, toFen(4));

  expect((await shop.sellLoose(product, 500)).cost).toBe(toFen(2));
  expect((await shop.sellLoose(product, 500)).cost).toBe(toFen(2));
});

test('a line amount is rounded half up', async () => {
  product = await shop.addProduct({ perPack: 25 });

  expect((await shop.sellLoose(product, 2.5, toFen(3.33))).total).toBe(toFen(8.33));
});

test('a free batch is consumed in its turn', async () => {
  await shop.buyPacks(product, 1, 0);
  await shop.buyPacks(product, 1, toFen(50));

  expect((await shop.sellPacks(product, 1)).cost).toBe(0);
  expect((await shop.sellPacks(product, 1)).cost).toBe(toFen(50));
});

test('freight is spread into the batches by value', async () => {
  const lines = [toFen(100), toFen(200)].map((packCost) => ({
    productId: product.id,
    packs: 1,
    packCost,
  }));
  const purchase = await shop.buyPacks(product, 1, 0, { lines, freight: toFen(10) });

  expect([0, 1].map((line) => shop.getBatch(purchase, line).costIn)).toEqual([
    toFen(103.33),
    toFen(206.67),
  ]);
});
