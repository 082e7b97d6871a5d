import { ApiError, createNetworkError, startSync } from '@books/replica';
import { expect, onTestFinished } from 'vitest';
import { buildSale } from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { buildRemoval, EMPTY_OUTBOX, test } from './fixtures.ts';

const POLL_OPTIONS = { timeout: 30_000 };

/** Returns an array that receives each change of connection. */
function startDeviceSync(device) {
  const connections = [];
  const handle = startSync(device.replica, device.api, (connection) =>
    connections.push(connection),
  );
  onTestFinished(() => handle.stopSync());
  return connections;
}

test('a sale on one running device appears on another', async ({ owner, device, product }) => {
  const other = await TestDevice.openSynced(owner);
  startDeviceSync(device);
  startDeviceSync(other);
  const [sale] = await device.saveInputs(buildSale(product, 3));

  await expect.poll(() => other.getRecord('sales', sale), POLL_OPTIONS).toBeDefined();
});

test('a running device retries by itself after an outage', async ({ device, product }) => {
  const { transport } = device;
  device.transport = () => Promise.reject(createNetworkError('offline'));
  await device.saveInputs(buildSale(product, 1));
  const connections = startDeviceSync(device);
  await expect.poll(() => connections, POLL_OPTIONS).toEqual(['offline']);
  device.transport = transport;

  await expect.poll(device.countOutbox, POLL_OPTIONS).toEqual(EMPTY_OUTBOX);
  await expect.poll(() => connections, POLL_OPTIONS).toEqual(['offline', 'online']);
});

test('a device that can pull but not push stays offline', async ({ owner, device, product }) => {
  const { transport } = device;
  const error = new ApiError(503, { code: 'unavailable', message: 'read-only' });
  device.transport = (request) => (request.body ? Promise.reject(error) : transport(request));
  await device.saveInputs(buildSale(product, 1));
  const connections = startDeviceSync(device);
  const [sale] = await owner.saveInputs(buildSale(product, 1));
  await expect.poll(() => device.getRecord('sales', sale), POLL_OPTIONS).toBeDefined();

  expect(connections).toEqual(['offline']);
});

test("a removed member's running device erases the shop", async ({ server, owner }) => {
  const staff = await server.createStaff(owner);
  const device = await TestDevice.openSynced(staff);
  const connections = startDeviceSync(device);
  await owner.saveInputs(buildRemoval(staff));

  await expect.poll(() => connections.at(-1), POLL_OPTIONS).toBe('removed');
  expect(await device.database.countRecords('customers')).toBe(0);
});

test('the session is renewed shortly before it expires', async ({ device }) => {
  const { sessionToken, expiresAt } = device.session;
  device.clockOffset = expiresAt - Date.now() - 60_000;
  await device.pullAll();

  expect(device.session.sessionToken).not.toBe(sessionToken);
});
