import { copyFileSync } from 'node:fs';
import { DAY_MS } from '@books/ledger';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { buildSale } from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { buildGrant, EMPTY_OUTBOX, test } from './fixtures.ts';

test('a sale is still waiting after the app is killed', async ({ owner, product, filePath }) => {
  const device = await TestDevice.openSynced(owner, { filePath });
  await device.saveInputs(buildSale(product, 1));
  // A copy of a file that was never closed is what a killed process leaves behind.
  copyFileSync(filePath, `${filePath}.copy`);

  const reopened = await TestDevice.open(owner, { filePath: `${filePath}.copy` });
  expect(await reopened.countOutbox()).toEqual({ waitingCount: 1, failedCount: 0 });
});

test('a change that waits at sign-out syncs once after the next sign-in', async ({
  server,
  owner,
  product,
  filePath,
}) => {
  const device = await TestDevice.openSynced(owner, { filePath });
  await device.saveInputs(buildSale(product, 1));
  await device.database.close();

  server.clockOffset = DAY_MS;
  const user = Object.assign(await server.signIn(owner.contact), { shopId: owner.shopId });
  await TestDevice.openSynced(user, { filePath });

  expect((await user.pullBooks()).sales).toHaveLength(1);
});

test('a change keeps waiting when the sign-in has expired', async ({ server, device, product }) => {
  await device.saveInputs(buildSale(product, 1));
  server.clockOffset = 3650 * DAY_MS;

  await expect(device.pushAll()).rejects.toMatchObject({ status: 401 });
  await expect(device.pullAll()).rejects.toMatchObject({ status: 401 });
  expect(await device.countOutbox()).toEqual({ waitingCount: 1, failedCount: 0 });
});

test('a waiting sale stays visible through a reset', async ({ server, owner, product }) => {
  const staff = await server.createStaff(owner);
  const device = await TestDevice.openSynced(staff);
  const [sale] = await device.saveInputs(buildSale(product, 1));
  await owner.saveInputs(buildGrant(staff, { viewProfit: true }));
  await device.pullAll();

  expect(await device.getRecord('sales', sale)).toBeDefined();
  expect(await device.countOutbox()).toEqual({ waitingCount: 1, failedCount: 0 });
});

test('after 90 days applied changes are deleted and waiting ones are kept', async ({
  server,
  device,
  product,
}) => {
  await device.saveInputs(buildSale(product, 1));
  await device.syncAll();
  await device.saveInputs(buildSale(product, 1));
  for (const dayCount of [45, 91]) {
    server.clockOffset = device.clockOffset = dayCount * DAY_MS;
    await device.pullAll();
  }

  expect(await device.database.listRecords('outbox')).toMatchObject([{ status: 'waiting' }]);
});

test('a full store rejects a save whole, and saves once there is room', async ({
  device,
  product,
}) => {
  const sales = range(80).map(() => buildSale(product, 1));
  await device.driver.executeScript('pragma max_page_count = 1');
  await expect(device.saveInputs(...sales)).rejects.toThrow('full');
  expect(await device.countOutbox()).toEqual(EMPTY_OUTBOX);

  await device.driver.executeScript('pragma max_page_count = 1000000');
  const [sale] = await device.saveInputs(...sales);
  expect((await device.getRecord('sales', sale)).receiptNumber).toBe('1-0001');
});
