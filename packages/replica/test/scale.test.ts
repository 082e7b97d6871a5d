import { getStockLineId, LIMITS } from '@books/ledger';
import { createNetworkError } from '@books/replica';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import {
  buildCustomer,
  buildPurchase,
  buildRepayment,
  buildSale,
} from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { toQty } from '../../../test/support/units.ts';
import { buildGrant, EMPTY_OUTBOX, test } from './fixtures.ts';

const buildCustomers = (count) => range(count).map(() => buildCustomer());

/** Counts the rows that `action` reads from SQLite or writes to it, which timing noise cannot affect. */
async function countRowAccesses({ driver }, action) {
  const { executeQuery } = driver;
  const countWrites = async () =>
    (await executeQuery('select total_changes() as count', []))[0].count;
  let rowCount = -(await countWrites());
  driver.executeQuery = async (...parameters) => {
    const rows = await executeQuery(...parameters);
    rowCount += rows.length;
    return rows;
  };
  await action();
  driver.executeQuery = executeQuery;
  return rowCount + (await countWrites());
}

/** Alternates the two steps as a running device does, whose long poll returns after every push. */
async function syncAlternately({ synchronizer }) {
  while (await synchronizer.pushBatch()) await synchronizer.pullPage();
  while (await synchronizer.pullPage());
}

/** Makes a response time out unless a link of that speed would deliver it in time. */
function limitBandwidth(device, charactersPerSecond) {
  const { transport } = device;
  device.transport = async (request) => {
    const { timeoutMs = Infinity } = request;
    const response = await transport(request);
    const durationMs = Math.ceil((JSON.stringify(response).length / charactersPerSecond) * 1000);
    device.monotonicOffset += Math.min(durationMs, timeoutMs);
    if (durationMs > timeoutMs) throw createNetworkError('timeout');
    return response;
  };
}

async function pullWithRetries(device, attemptCount = 10) {
  try {
    await device.pullAll();
  } catch (error) {
    if (attemptCount === 1) throw error;
    await pullWithRetries(device, attemptCount - 1);
  }
}

test.for([
  ['accepted', true],
  ['refused', false],
])('syncing an import that is %s takes linear work', async ([, manageCustomers], { server }) => {
  async function measureWorkPerChange(changeCount) {
    const owner = await server.createOwner();
    const staff = await server.createStaff(owner, { manageCustomers: true });
    const device = await TestDevice.openSynced(staff);
    await device.replica.saveChanges(buildCustomers(changeCount));
    await owner.saveInputs(buildGrant(staff, { manageCustomers }));
    const rowCount = await countRowAccesses(device, () => syncAlternately(device));
    expect(await device.database.countRecords('customers')).toBe(manageCustomers ? changeCount : 0);
    return rowCount / changeCount;
  }

  expect(await measureWorkPerChange(6000)).toBeLessThan(1.25 * (await measureWorkPerChange(1500)));
});

test('saving a sale takes no more work behind a large outbox', async ({ device, product }) => {
  const measureSale = () =>
    countRowAccesses(device, () => device.saveInputs(buildSale(product, 1)));
  const baselineRowCount = await measureSale();
  await device.replica.saveChanges(buildCustomers(2000));

  expect(await measureSale()).toBeLessThanOrEqual(baselineRowCount);
});

test('more failed changes than fit one push are all retried', async ({
  takeBackup,
  owner,
  device,
}) => {
  const restoreBackup = await takeBackup();
  const customer = buildCustomer();
  await owner.saveInputs(customer);
  await device.pullAll();
  await device.saveInputs(
    ...range(LIMITS.changesPerPush + 1).map(() => buildRepayment(customer.data.id, 100)),
  );
  await restoreBackup();
  await device.pushAll();
  await owner.saveInputs(customer);

  const restarted = await TestDevice.open(owner, { driver: device.driver });
  await restarted.pushAll();

  expect(await restarted.countOutbox()).toEqual(EMPTY_OUTBOX);
});

test('a sale with more later lines than a device replays can be corrected', async ({
  owner,
  device,
  product,
}) => {
  const [sale, purchase] = await device.saveInputs(
    buildSale(product, 1),
    buildPurchase(product, 1000, 5000, { supplierId: owner.seeded.supplier.id }),
    ...range(510).map(() => buildSale(product, 1)),
  );
  const correction = buildSale(product, 2, product.packPrice, { replaces: sale.id });
  correction.data.lines[0].batchId = getStockLineId(purchase.id, 0);
  await device.saveInputs(correction);

  expect((await device.getRecord('products', product)).stock).toBe(toQty(508 * 25));
});

test('a first download finishes on a link too weak for a full page', async ({ owner }) => {
  await owner.saveInputs(...buildCustomers(499));
  const device = await TestDevice.open(owner);
  limitBandwidth(device, 500);
  await pullWithRetries(device);

  expect(await device.database.countRecords('customers')).toBe(500);
});

test('a list of applied changes that no page size shortens gets a longer timeout', async ({
  device,
}) => {
  await device.saveInputs(...buildCustomers(500));
  await device.pushAll();
  limitBandwidth(device, 200);
  await pullWithRetries(device);

  expect(await device.database.countRecords('beforeImages')).toBe(0);
});
