import { createEventLog, createNetworkError } from '@books/replica';
import { expect } from 'vitest';
import { buildSale } from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { test } from './fixtures.ts';

test('product events reach the server without personal data', async ({
  server,
  owner,
  product,
}) => {
  const device = await TestDevice.openSynced(owner, { createEvents: createEventLog });
  await device.saveInputs(buildSale(product, 1));
  await device.replica.events.sendEvents();

  expect(await server.database.query('select * from events')).toEqual([
    { name: 'sale_posted', at: expect.any(String), received_at: expect.any(String) },
  ]);
});

test('product events that are not sent at once are stored', async ({ owner, product }) => {
  const device = await TestDevice.openSynced(owner, { createEvents: createEventLog });
  await device.saveInputs(buildSale(product, 1));
  device.replica.events.flushEvents();

  await expect.poll(() => device.database.countRecords('events')).toBe(1);
});

test('product events that cannot be sent are dropped silently', async ({ owner, product }) => {
  const device = await TestDevice.openSynced(owner, { createEvents: createEventLog });
  await device.saveInputs(buildSale(product, 1));
  device.transport = () => Promise.reject(createNetworkError('offline'));
  await device.replica.events.sendEvents();

  expect(await device.database.countRecords('events')).toBe(0);
});
