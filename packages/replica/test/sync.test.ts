import { MINUTE_MS } from '@books/ledger';
import { createNetworkError, getSyncState } from '@books/replica';
import { expect } from 'vitest';
import { buildInput, buildSale } from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { toFen, toQty } from '../../../test/support/units.ts';
import { buildGrant, EMPTY_OUTBOX, test } from './fixtures.ts';

const countBags = async (device, product) =>
  (await device.getRecord('products', product)).stock / toQty(25);

async function pushAndLoseResponse(device) {
  const { transport } = device;
  device.transport = (request) =>
    transport(request).then(() => Promise.reject(createNetworkError('response lost')));
  await expect(device.pushAll()).rejects.toThrow('response lost');
  device.transport = transport;
}

test('a sale shows its FIFO profit before it syncs', async ({ device, product }) => {
  const [sale] = await device.saveInputs(buildSale(product, 12));

  expect(await device.getRecord('sales', sale)).toMatchObject({
    cost: toFen(620),
    profit: toFen(340),
  });
});

test('a locally refused change saves nothing of its group', async ({ device, product }) => {
  const refusal = await device.replica.saveChanges([
    buildSale(product, 1),
    buildSale(product, 1, toFen(80), { paid: 0 }),
  ]);

  expect(refusal.code).toBe('walk_in_unpaid');
  expect(await device.countOutbox()).toEqual(EMPTY_OUTBOX);
});

test("a waiting sale is re-costed on top of another device's sale", async ({
  owner,
  device,
  product,
}) => {
  await owner.saveInputs(buildSale(product, 8));
  device.clockOffset = MINUTE_MS;
  const [sale] = await device.saveInputs(buildSale(product, 8));
  await device.pullAll();

  expect((await device.getRecord('sales', sale)).cost).toBe(toFen(460));
  expect(await countBags(device, product)).toBe(4);
});

test('a retry after a lost push response makes one sale', async ({ owner, device, product }) => {
  await device.saveInputs(buildSale(product, 1));
  await pushAndLoseResponse(device);
  await device.syncAll();

  expect((await owner.pullBooks()).sales).toHaveLength(1);
  expect(await device.countOutbox()).toEqual(EMPTY_OUTBOX);
});

test('a pull that overtakes a lost push response doubles nothing', async ({ device, product }) => {
  await device.saveInputs(buildSale(product, 1));
  await pushAndLoseResponse(device);
  await device.pullAll();

  expect(await countBags(device, product)).toBe(19);
  expect(await device.countOutbox()).toEqual(EMPTY_OUTBOX);
});

test('a bill saved twice at once makes one sale', async ({ owner, device, product }) => {
  const inputs = [buildSale(product, 1)];
  await Promise.all([device.replica.saveChanges(inputs), device.replica.saveChanges(inputs)]);
  await device.syncAll();

  expect((await owner.pullBooks()).sales).toHaveLength(1);
  expect(await device.countOutbox()).toEqual(EMPTY_OUTBOX);
});

test('identical sales on two devices in the same millisecond make two sales', async ({
  owner,
  device,
  product,
}) => {
  const time = Date.now() + MINUTE_MS;
  const devices = [device, await TestDevice.openSynced(owner)];
  for (const each of devices) {
    const { clockOffset } = await getSyncState(each.database);
    each.getTime = () => time - clockOffset;
    await each.saveInputs(buildSale(product, 1));
    await each.pushAll();
  }

  expect((await owner.pullBooks()).sales.map((sale) => sale.createdAt)).toEqual([time, time]);
});

test('a refused change between two sales fails alone and is undone', async ({
  server,
  owner,
  product,
}) => {
  const staff = await server.createStaff(owner, { editPrice: true });
  const device = await TestDevice.openSynced(staff);
  await owner.saveInputs(buildGrant(staff, { editPrice: false }));
  await device.saveInputs(
    buildSale(product, 1),
    buildSale(product, 5, toFen(1)),
    buildSale(product, 1),
  );
  await device.pushAll();

  expect((await owner.pullBooks()).sales).toHaveLength(2);
  expect(await countBags(device, product)).toBe(18);
  expect(await device.countOutbox()).toEqual({ waitingCount: 0, failedCount: 1 });
});

test("undoing a refused void restores the document's entries", async ({
  server,
  owner,
  product,
}) => {
  const [sale] = await owner.saveInputs(buildSale(product, 1));
  const staff = await server.createStaff(owner, { voidSale: true });
  const device = await TestDevice.openSynced(staff);
  const entries = await device.database.listRecords('entries');
  await owner.saveInputs(buildGrant(staff, { voidSale: false }));
  await device.saveInputs(buildInput('sale.void', { id: sale.id }));
  await device.syncAll();

  expect(entries).not.toEqual([]);
  expect(await device.database.listRecords('entries')).toEqual(expect.arrayContaining(entries));
});

test('old batch costs arrive with viewCost and leave the device with it', async ({
  server,
  owner,
}) => {
  const staff = await server.createStaff(owner, { viewProfit: true });
  const device = await TestDevice.openSynced(staff);
  async function listCosts(viewCost) {
    await owner.saveInputs(buildGrant(staff, { viewCost }));
    await device.pullAll();
    return (await device.database.listRecords('batches')).map((batch) => batch.costLeft).sort();
  }

  expect(await listCosts(true)).toEqual([toFen(500), toFen(600)]);
  expect(await listCosts(false)).toEqual([undefined, undefined]);
});

test('without viewCost a new sale has no profit until it syncs', async ({
  server,
  owner,
  product,
}) => {
  const device = await TestDevice.openSynced(await server.createStaff(owner, { viewProfit: true }));
  const [sale] = await device.saveInputs(buildSale(product, 12));
  expect(await device.getRecord('sales', sale)).not.toHaveProperty('profit');
  await device.syncAll();

  expect((await device.getRecord('sales', sale)).profit).toBe(toFen(340));
});
