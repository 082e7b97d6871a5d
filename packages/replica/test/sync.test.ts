import { DAY_MS, MINUTE_MS } from '@books/ledger';
import { createEventLog, createNetworkError, startSync } from '@books/replica';
import { noop } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { buildInput, buildSale } from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { toFen, toQty } from '../../../test/support/units.ts';

let server, owner, product, device;

beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.dispose());
beforeEach(async () => {
  owner = await server.createOwner();
  ({ product } = await owner.seedStock());
  device = await TestDevice.openSynced(owner);
});

const getBagsInStock = async (target = device) =>
  (await target.getRecord('products', product)).stock / toQty(25);

function startDeviceSync(target, onConnectionChange = noop) {
  const handle = startSync(target.replica, target.api, onConnectionChange);
  onTestFinished(() => handle.stop());
}

test('a sale shows its FIFO profit before it syncs', async () => {
  const [sale] = await device.saveInputs(buildSale(product, 12));

  expect(await device.getRecord('sales', sale)).toMatchObject({
    cost: toFen(620),
    profit: toFen(340),
  });
});

test('a locally refused change saves nothing of its group', async () => {
  const refusal = await device.replica.saveChanges([
    buildSale(product, 1),
    buildSale(product, 1, toFen(80), { paid: 0 }),
  ]);

  expect(refusal.code).toBe('walk_in_unpaid');
  expect(await device.countOutbox()).toEqual({ waitingCount: 0, failedCount: 0 });
});

test("a waiting sale is re-costed on top of another device's sale", async () => {
  await owner.saveInputs(buildSale(product, 8));
  device.clockOffset = MINUTE_MS;
  const [sale] = await device.saveInputs(buildSale(product, 8));
  await device.pullAll();

  expect((await device.getRecord('sales', sale)).cost).toBe(toFen(460));
  expect(await getBagsInStock()).toBe(4);
});

test('a pull that overtakes a lost push response doubles nothing', async () => {
  const { transport } = device;
  await device.saveInputs(buildSale(product, 1));
  device.transport = (request) =>
    transport(request).then(() => Promise.reject(createNetworkError('response lost')));
  await expect(device.pushAll()).rejects.toThrow('response lost');
  device.transport = transport;
  await device.pullAll();

  expect(await getBagsInStock()).toBe(19);
  expect(await device.countOutbox()).toEqual({ waitingCount: 0, failedCount: 0 });
});

test('a change that the server refuses is undone and listed as failed', async () => {
  const staff = await server.createStaff(owner, { editPrice: true });
  const staffDevice = await TestDevice.openSynced(staff);
  await owner.saveInputs(
    buildInput('member.save', { userId: staff.userId, perms: { editPrice: false } }),
  );
  await staffDevice.saveInputs(
    buildSale(product, 1),
    buildSale(product, 5, toFen(1)),
    buildSale(product, 1),
  );
  await staffDevice.pushAll();

  expect(await getBagsInStock(staffDevice)).toBe(18);
  expect(await staffDevice.countOutbox()).toEqual({ waitingCount: 0, failedCount: 1 });
});

test('without viewCost a new sale has no profit until it syncs', async () => {
  const staffDevice = await TestDevice.openSynced(
    await server.createStaff(owner, { viewProfit: true }),
  );
  const [sale] = await staffDevice.saveInputs(buildSale(product, 12));
  expect(await staffDevice.getRecord('sales', sale)).not.toHaveProperty('profit');
  await staffDevice.syncAll();

  expect((await staffDevice.getRecord('sales', sale)).profit).toBe(toFen(340));
});

test("a wrong device clock is corrected by the server's", async () => {
  const wrongDevice = await TestDevice.openSynced(owner, { clockOffset: -3000 * DAY_MS });
  const [sale] = await wrongDevice.saveInputs(buildSale(product, 1));

  expect(Math.abs((await wrongDevice.getRecord('sales', sale)).at - Date.now())).toBeLessThan(
    MINUTE_MS,
  );
});

test('receipt numbers differ between offline devices', async () => {
  const other = await TestDevice.openSynced(owner);
  const [first] = await device.saveInputs(buildSale(product, 1));
  const [second] = await other.saveInputs(buildSale(product, 1));

  expect((await device.getRecord('sales', first)).receiptNumber).toBe('1-0001');
  expect((await other.getRecord('sales', second)).receiptNumber).toBe('2-0001');
});

test('the session is renewed shortly before it expires', async () => {
  const { sessionToken, expiresAt } = device.session;
  device.clockOffset = expiresAt - Date.now() - MINUTE_MS;
  await device.pullAll();

  expect(device.session.sessionToken).not.toBe(sessionToken);
});

test('a sale on one running device appears on another', async () => {
  const other = await TestDevice.openSynced(owner);
  startDeviceSync(device);
  startDeviceSync(other);
  await device.saveInputs(buildSale(product, 3));

  await expect.poll(() => getBagsInStock(other), { timeout: 10_000 }).toBe(17);
});

test('a running device retries by itself after an outage', async () => {
  const { transport } = device;
  const connections = [];
  device.transport = () => Promise.reject(createNetworkError('offline'));
  await device.saveInputs(buildSale(product, 1));
  startDeviceSync(device, (connection) => connections.push(connection));
  await expect.poll(() => connections).toEqual(['offline']);
  device.transport = transport;

  await expect.poll(device.countOutbox, { timeout: 20_000 }).toMatchObject({ waitingCount: 0 });
});

test('product events reach the server without personal data', async () => {
  const loggingDevice = await TestDevice.openSynced(owner, { createEvents: createEventLog });
  await loggingDevice.saveInputs(buildSale(product, 1));
  await loggingDevice.replica.events.sendEvents();

  expect(await server.database.query('select * from events')).toEqual([
    { name: 'sale_posted', at: expect.any(String), received_at: expect.any(String) },
  ]);
});

test('product events that cannot be sent are dropped silently', async () => {
  const loggingDevice = await TestDevice.openSynced(owner, { createEvents: createEventLog });
  await loggingDevice.saveInputs(buildSale(product, 1));
  loggingDevice.transport = () => Promise.reject(createNetworkError('offline'));
  await loggingDevice.replica.events.sendEvents();

  expect(await loggingDevice.database.count('events')).toBe(0);
});
