import { beforeEach, expect, test } from 'vitest';
import { LedgerShop } from '../../../../test/support/ledger-shop.ts';
import { toFen } from '../../../../test/support/units.ts';

let shop, product, onCredit, first, second;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct();
  onCredit = { customerId: (await shop.addCustomer()).id, paid: 0 };
  first = await shop.buyPacks(product, 10, toFen(50));
  second = await shop.buyPacks(product, 10, toFen(60));
});

test('a return reverses the takings last first', async () => {
  const sale = await shop.sellPacks(product, 12, toFen(80), onCredit);

  expect(await shop.returnSale(sale, 3)).toMatchObject({ total: toFen(240), cost: toFen(170) });
  expect(shop.listPacksLeft(first, second)).toEqual([1, 10]);
});

test('a sale keeps its figures after a return', async () => {
  const sale = await shop.sellPacks(product, 12, toFen(80), onCredit);
  await shop.returnSale(sale, 3);

  expect(shop.getRecord('sales', sale)).toMatchObject({ total: toFen(960), cost: toFen(620) });
});

test("a supplier return takes from its own purchase's batch", async () => {
  expect((await shop.returnPurchase(second, 2, toFen(110))).cost).toBe(toFen(120));
});
