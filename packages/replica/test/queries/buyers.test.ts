import {
  countSalesMissingBuyer,
  getSaleBuyerView,
  listSalesMissingBuyer,
} from '@books/replica/queries/buyers';
import { getHomeOverview } from '@books/replica/queries/home-overview';
import { expect } from 'vitest';
import { buildSale } from '../../../../test/support/change-builders.ts';
import { getRelativeDate } from '../../../../test/support/stock-builders.ts';
import { TestDevice } from '../../../../test/support/test-device.ts';
import { test } from './pesticide-shop.ts';

const IDENTITY = { idNumber: '11010519491231002X', crop: '小麦', purpose: '杀虫' };

const listMissingIds = async (shop) =>
  (await listSalesMissingBuyer(shop.database, { limit: 10 })).map(({ sale }) => sale.id);

test('a pesticide sale needs a customer or a name', async ({ shop }) => {
  await shop.sellToCustomer(shop.pesticide, 1);
  await shop.recordBuyer(await shop.sellPacks(shop.pesticide, 1));
  const anonymousSale = await shop.sellPacks(shop.pesticide, 1);

  expect(await listMissingIds(shop)).toEqual([anonymousSale.id]);
});

test('a restricted sale is listed until its records together have ID number, crop and purpose', async ({
  shop,
}) => {
  const sale = await shop.sellToCustomer(shop.restricted, 1);
  await shop.recordBuyer(sale, { idNumber: IDENTITY.idNumber, crop: '小麦' });
  expect(await listMissingIds(shop)).toEqual([sale.id]);

  await shop.recordBuyer(sale, { purpose: '杀虫' });

  expect(await listMissingIds(shop)).toEqual([]);
});

test('a void buyer record does not count, and a void sale needs none', async ({ shop }) => {
  await shop.voidDocument(
    'buyerRecord',
    await shop.recordBuyer(await shop.sellPacks(shop.pesticide, 1)),
  );
  await shop.voidDocument('sale', await shop.sellPacks(shop.pesticide, 1));

  expect(await countSalesMissingBuyer(shop.database)).toBe(1);
});

test.for([
  [0, 1],
  [29, 1],
  [30, 0],
])(
  '%d days after a sale without a buyer, Home counts %d',
  async ([dayCount, expected], { shop }) => {
    await shop.sellPacks(shop.pesticide, 1);

    const overview = await getHomeOverview(shop.database, getRelativeDate(dayCount), 480);
    expect(overview.missingBuyerCount).toBe(expected);
  },
);

test('a correction by staff keeps the ID number that their device never receives', async ({
  server,
  shop,
}) => {
  const sale = await shop.sellPacks(shop.restricted, 1);
  await shop.recordBuyer(sale, IDENTITY);
  await shop.device.syncAll();
  const staffDevice = await TestDevice.openSynced(
    await server.createStaff(shop.owner, { voidSale: true }),
  );

  const [correction] = await staffDevice.saveInputs(
    buildSale(shop.restricted, 2, 8000, { replaces: sale.id }),
  );
  await staffDevice.syncAll();
  await shop.device.syncAll();

  expect((await getSaleBuyerView(staffDevice.database, correction.id)).buyer).toMatchObject({
    hasIdNumber: true,
    idNumber: undefined,
  });
  expect((await getSaleBuyerView(shop.database, correction.id)).buyer).toMatchObject(IDENTITY);
});

test('details added to a correction carry over to the next one', async ({ shop }) => {
  const correction = await shop.sellPacks(shop.restricted, 2, {
    replaces: (await shop.sellPacks(shop.restricted, 1)).id,
  });
  await shop.recordBuyer(correction, IDENTITY);

  await shop.sellPacks(shop.restricted, 3, { replaces: correction.id });

  expect(await listMissingIds(shop)).toEqual([]);
});
