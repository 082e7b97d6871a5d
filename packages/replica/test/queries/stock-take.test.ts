import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@books/ledger';
import { buildStockTakeChanges, reconcileCounts } from '@books/replica/queries/stock-take';
import { expect } from 'vitest';
import { buildInput, buildProduct, buildSale } from '../../../../test/support/change-builders.ts';
import { buildAdjustment } from '../../../../test/support/stock-builders.ts';
import { toQty } from '../../../../test/support/units.ts';
import { test } from './stock-fixtures.ts';

/** Counts now, and moves the device's clock on so that later changes follow the count. */
function countPacks(device, { id: productId }, packs) {
  const countedAt = device.getTime() + DAY_MS;
  device.clockOffset += 2 * DAY_MS;
  return { productId, perPack: 1, qty: toQty(packs), countedAt };
}

async function saveCounts(device, ...counts) {
  const changes = buildStockTakeChanges(
    await reconcileCounts(device.database, counts),
    '盘点',
    randomUUID,
  );
  const saved = await device.saveInputs(...changes);
  return Promise.all(saved.map((adjustment) => device.getRecord('adjustments', adjustment)));
}

test('a stock-take does not put back what was sold after the count', async ({
  device,
  product,
}) => {
  const count = countPacks(device, product, 19);
  await device.saveInputs(buildSale(product, 3));
  expect(await saveCounts(device, count)).toMatchObject([
    { lines: [{ qty: toQty(19), delta: toQty(-1) }] },
  ]);
  expect((await device.getRecord('products', product)).stock).toBe(toQty(16));
});

test('a stock-take does not deduct twice a sale from before the count that syncs after it', async ({
  owner,
  device,
  product,
}) => {
  await owner.saveInputs(buildSale(product, 2));
  const count = countPacks(device, product, 18);
  await device.pullAll();
  expect(await saveCounts(device, count)).toMatchObject([
    { lines: [{ qty: toQty(18), delta: 0 }] },
  ]);
});

test('a stock-take ignores a later sale that was voided', async ({ device, product }) => {
  const count = countPacks(device, product, 20);
  const [{ id }] = await device.saveInputs(buildSale(product, 3));
  await device.saveInputs(buildInput('sale.void', { id }));
  expect(await saveCounts(device, count)).toMatchObject([{ lines: [{ delta: 0 }] }]);
});

test('a stock-take leaves a shortfall when more was sold than was counted', async ({
  device,
  product,
}) => {
  const count = countPacks(device, product, 2);
  await device.saveInputs(buildSale(product, 5));
  await saveCounts(device, count);
  expect((await device.getRecord('products', product)).stock).toBe(toQty(-3));
});

test('a stock-take drops a count that a later count supersedes', async ({ device, product }) => {
  const count = countPacks(device, product, 18);
  await device.saveInputs(buildAdjustment('count', product, 18));
  expect(await reconcileCounts(device.database, [count])).toEqual([]);
});

test('a stock-take drops a count made under another pack size', async ({ device }) => {
  const [newProduct] = await device.saveInputs(buildProduct());
  const count = countPacks(device, newProduct, 5);
  await device.saveInputs(buildInput('product.save', { id: newProduct.id, perPack: 40 }));
  expect(await reconcileCounts(device.database, [count])).toEqual([]);
});

test('a stock-take of 201 products becomes two documents', async ({ device }) => {
  const products = await device.saveInputs(...Array.from({ length: 201 }, () => buildProduct()));
  const adjustments = await saveCounts(
    device,
    ...products.map((newProduct) => countPacks(device, newProduct, 1)),
  );
  expect(adjustments.map((adjustment) => adjustment.lines.length)).toEqual([200, 1]);
});
