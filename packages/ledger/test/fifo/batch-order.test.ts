import { getStockLineId, HOUR_MS, MINUTE_MS } from '@books/ledger';
import { beforeEach, expect, test } from 'vitest';
import { LedgerShop } from '../../../../test/support/ledger-shop.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';

let shop, product, first, second;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct();
  first = await shop.buyPacks(product, 10, toFen(50));
  second = await shop.buyPacks(product, 10, toFen(60));
});

test('a sale spanning two batches costs each part at its own price', async () => {
  expect(await shop.sellPacks(product, 12, toFen(80))).toMatchObject({
    cost: toFen(620),
    profit: toFen(340),
  });
  expect(shop.listPacksLeft(first, second)).toEqual([0, 8]);
});

test('the earlier sale gets the older batch although it arrives later', async () => {
  const createdAt = shop.now + HOUR_MS;
  const later = await shop.sellPacks(
    product,
    8,
    toFen(80),
    {},
    { createdAt: createdAt + 5 * MINUTE_MS },
  );
  const earlier = await shop.sellPacks(product, 8, toFen(80), {}, { createdAt });

  expect([earlier.cost, shop.getRecord('sales', later).cost]).toEqual([toFen(400), toFen(460)]);
});

test('a line that names a batch takes from it first', async () => {
  const loss = await shop.adjustStock('loss', product, 11, {
    batchId: getStockLineId(second.id, 0),
  });

  expect(loss.cost).toBe(toFen(650));
});

test('a transfer carries its FIFO cost to the target, also after a correction', async () => {
  const target = await shop.addProduct({ perPack: 40 });
  const transfer = {
    sourceProductId: product.id,
    sourceQty: toQty(20),
    targetProductId: target.id,
    targetQty: toQty(800),
  };
  await shop.postChange('transfer.post', transfer);
  await shop.buyPacks(product, 10, toFen(55), { replaces: first.id });

  expect(shop.getRecord('products', target)).toMatchObject({
    stock: toQty(800),
    stockValue: toFen(1150),
  });
});

test('a named batch stays named when its purchase is corrected', async () => {
  const loss = await shop.adjustStock('loss', product, 1, {
    batchId: getStockLineId(second.id, 0),
  });
  await shop.buyPacks(product, 10, toFen(65), { replaces: second.id });

  expect(shop.getRecord('adjustments', loss).cost).toBe(toFen(65));
});
