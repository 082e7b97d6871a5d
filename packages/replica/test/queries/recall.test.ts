import { getRecall, searchLots } from '@books/replica/queries/recall';
import { expect } from 'vitest';
import { buildCustomer } from '../../../../test/support/change-builders.ts';
import { test } from './pesticide-shop.ts';

async function listBuyers(shop, search) {
  const [{ batch }] = await searchLots(shop.database, { search, limit: 1 });
  const { rows } = await getRecall(shop.database, batch.id);
  return rows.map(({ buyer, qty }) => [buyer.name, buyer.phone, qty / 1000]);
}

test('a recall covers every delivery of the lot and no other lot', async ({ shop }) => {
  for (const lot of ['A1', 'B2', 'a1']) await shop.buyLot(lot, 2);
  await shop.sellToCustomer(shop.pesticide, 3);
  await shop.sellToCustomer(shop.pesticide, 2);
  await shop.recordBuyer(await shop.sellPacks(shop.pesticide, 1), { phone: '139' });

  expect(await listBuyers(shop, 'A1')).toEqual([
    ['客户乙', '139', 1],
    ['客户甲', '13800000001', 3],
  ]);
});

test('a recall is net of returns and voids', async ({ shop }) => {
  await shop.buyLot('A1', 10);
  await shop.returnPacks(await shop.sellToCustomer(shop.pesticide, 3), 1);
  await shop.returnPacks(await shop.sellPacks(shop.pesticide, 2), 2);
  await shop.voidDocument('sale', await shop.sellPacks(shop.pesticide, 1));

  expect(await listBuyers(shop, 'A1')).toEqual([['客户甲', '13800000001', 2]]);
});

test('a recall includes a sale that was recorded before its purchase', async ({ shop }) => {
  await shop.sellToCustomer(shop.pesticide, 2);
  await shop.buyLot('A1', 10);

  expect(await listBuyers(shop, 'A1')).toEqual([['客户甲', '13800000001', 2]]);
});

test('a recall follows stock that was transferred to another product', async ({ shop }) => {
  await shop.buyLot('A1', 1);
  await shop.saveChange('transfer.post', {
    sourceProductId: shop.pesticide.id,
    sourceQty: 1000,
    targetProductId: shop.restricted.id,
    targetQty: 20_000,
  });
  await shop.sellToCustomer(shop.restricted, 4);

  expect(await listBuyers(shop, 'A1')).toEqual([['客户甲', '13800000001', 4]]);
});

test('a recall names the customer that a buyer was merged into', async ({ shop }) => {
  await shop.buyLot('A1', 5);
  const duplicate = await shop.saveInput(buildCustomer({ name: '客户丙' }));
  await shop.sellPacks(shop.pesticide, 1, { customerId: duplicate.id });
  await shop.saveChange('customerMerge.post', {
    sourceId: duplicate.id,
    targetId: shop.customer.id,
  });

  expect(await listBuyers(shop, 'A1')).toEqual([['客户甲', '13800000001', 1]]);
});
