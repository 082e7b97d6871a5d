import { getSyncState } from '@books/replica';
import { expect } from 'vitest';
import { buildSale } from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { test } from './fixtures.ts';

const getTillNumber = async (device) => (await getSyncState(device.database)).tillNumber;

test('receipt numbers differ between offline devices', async ({ owner, device, product }) => {
  const other = await TestDevice.openSynced(owner);
  const [first] = await device.saveInputs(buildSale(product, 1));
  const [second] = await other.saveInputs(buildSale(product, 1));

  expect((await device.getRecord('sales', first)).receiptNumber).toBe('1-0001');
  expect((await other.getRecord('sales', second)).receiptNumber).toBe('2-0001');
});

test("an offline device's till number is not reissued after a restore", async ({
  takeBackup,
  owner,
  device,
  product,
}) => {
  const restoreBackup = await takeBackup();
  const offlineDevice = await TestDevice.openSynced(owner);
  await device.saveAndSync(buildSale(product, 1));

  await restoreBackup();
  await device.syncAll();
  const newDevice = await TestDevice.openSynced(owner);

  expect(await getTillNumber(newDevice)).toBeGreaterThan(await getTillNumber(offlineDevice));
});

test('a till number reissued before any device noticed the restore is replaced', async ({
  takeBackup,
  owner,
  product,
}) => {
  const restoreBackup = await takeBackup();
  const oldDevice = await TestDevice.open(owner);
  await oldDevice.saveAndSync(buildSale(product, 1));

  await restoreBackup();
  const newDevice = await TestDevice.openSynced(owner);
  await oldDevice.saveAndSync(buildSale(product, 1));
  await newDevice.pullAll();
  await newDevice.saveAndSync(buildSale(product, 1));

  const { sales } = await owner.pullBooks();
  expect(new Set(sales.map((sale) => sale.receiptNumber)).size).toBe(3);
});
