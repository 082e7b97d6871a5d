import { beforeEach, expect, test } from 'vitest';
import { LedgerShop } from '../../../../test/support/ledger-shop.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';

let shop, product;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct();
});

test('a shortfall is estimated at last cost', async () => {
  await shop.buyPacks(product, 10, toFen(50));

  expect(await shop.sellPacks(product, 12)).toMatchObject({ cost: toFen(600), estimated: true });
});

test('the next purchase replaces the estimate', async () => {
  await shop.buyPacks(product, 10, toFen(50));
  const sale = await shop.sellPacks(product, 12);
  await shop.buyPacks(product, 10, toFen(60));

  expect(shop.getRecord('sales', sale)).toMatchObject({ cost: toFen(620), estimated: false });
  expect(shop.getRecord('products', product)).toMatchObject({
    stock: toQty(8),
    stockValue: toFen(480),
  });
});

test('what stays short keeps the rest of its estimate', async () => {
  await shop.buyPacks(product, 1, toFen(50));
  const sale = await shop.sellPacks(product, 11);
  await shop.buyPacks(product, 2, toFen(60));

  expect(shop.getRecord('sales', sale)).toMatchObject({ cost: toFen(570), estimated: true });
  expect(shop.getRecord('products', product)).toMatchObject({
    stock: -toQty(8),
    stockValue: -toFen(400),
  });
});

test('free goods do not set the last cost', async () => {
  await shop.buyPacks(product, 1, toFen(50));
  await shop.buyPacks(product, 1, 0);

  expect((await shop.sellPacks(product, 3)).cost).toBe(toFen(100));
});

test('opening stock settles earlier sales and leaves the quantity counted', async () => {
  const sale = await shop.sellPacks(product, 5);
  await shop.adjustStock('opening', product, 95, { packCost: toFen(50) });

  expect(shop.getRecord('products', product).stock).toBe(toQty(95));
  expect(shop.getRecord('sales', sale).cost).toBe(toFen(250));
});
