import { COLLECTION_NAMES, DAY_MS } from '@books/ledger';
import { createNetworkError, getSyncState, Synchronizer } from '@books/replica';
import { range, uniq } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { buildSale } from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { EMPTY_OUTBOX, test } from './fixtures.ts';

/** Adds 20 sales to the shop, and opens a new device that prefetches pages of 25 records. */
async function openNewDevice(owner, product, waitUntilIdle) {
  await owner.saveInputs(...range(20).map(() => buildSale(product, 1)));
  const device = await TestDevice.open(owner);
  const { transport } = device;
  device.pullPaths = [];
  device.transport = (request) => {
    if (request.path.includes('since=')) device.pullPaths.push(request.path);
    return transport({ ...request, path: request.path.replace(/limit=\d+/, 'limit=25') });
  };
  const options = { isPrefetchEnabled: true, waitUntilIdle };
  device.synchronizer = new Synchronizer(device.replica, device.api, options);
  return device;
}

function readAllRows({ database }) {
  return Promise.all(
    COLLECTION_NAMES.map((table) => database.selectRows(`select * from ${table} order by id`)),
  );
}

async function expectWholeShop(device, owner) {
  expect(await readAllRows(device)).toEqual(await readAllRows(await TestDevice.openSynced(owner)));
}

test('a prefetched page is not requested again', async ({ owner, product }) => {
  const device = await openNewDevice(owner, product);
  await device.synchronizer.pullPage();
  await device.synchronizer.pullPage();

  expect(device.pullPaths).toHaveLength(3);
  expect(uniq(device.pullPaths)).toEqual(device.pullPaths);
});

test('a sale that is pushed after a page was prefetched counts once', async ({
  owner,
  product,
}) => {
  const device = await openNewDevice(owner, product);
  await device.synchronizer.pullPage();
  await device.saveInputs(buildSale(product, 1));
  await device.syncAll();

  expect(await device.countOutbox()).toEqual(EMPTY_OUTBOX);
  await expectWholeShop(device, owner);
});

test('a download continues after a failed prefetch', async ({ owner, product }) => {
  const device = await openNewDevice(owner, product);
  await device.synchronizer.pullPage();
  device.transport = vi.fn(device.transport).mockRejectedValueOnce(createNetworkError('offline'));
  await device.pullAll();

  await expectWholeShop(device, owner);
});

test('history waits until the user is idle, and a sale does not', async ({ owner, product }) => {
  const idle = Promise.withResolvers();
  const waitUntilIdle = vi.fn(() => idle.promise);
  const device = await openNewDevice(owner, product, waitUntilIdle);
  const download = device.pullAll();
  await expect.poll(() => waitUntilIdle, { timeout: 30_000 }).toHaveBeenCalled();
  await device.saveInputs(buildSale(product, 1));
  expect(await device.database.countRecords('sales')).toBe(1);

  idle.resolve();
  await download;
  expect(await device.database.countRecords('sales')).toBe(21);
});

/** Pulls `saleCount` new sales to `device`, and returns the mock of its `waitUntilIdle`. */
async function pullNewSales({ owner, device, product }, saleCount) {
  const waitUntilIdle = vi.fn();
  device.synchronizer = new Synchronizer(device.replica, device.api, { waitUntilIdle });
  await owner.saveInputs(...range(saleCount).map(() => buildSale(product, 1)));
  await device.pullAll();
  return waitUntilIdle;
}

test('a small pull does not wait until the user is idle', async ({ owner, device, product }) => {
  expect(await pullNewSales({ owner, device, product }, 1)).not.toHaveBeenCalled();
});

test('a large pull waits until the user is idle', async ({ owner, device, product }) => {
  expect(await pullNewSales({ owner, device, product }, 450)).toHaveBeenCalledOnce();
});

test('a device that is catching up stores a large pull at once', async ({
  owner,
  device,
  product,
}) => {
  const state = await getSyncState(device.database);
  await device.database.putSetting('syncState', { ...state, lastSyncAt: Date.now() - DAY_MS });

  expect(await pullNewSales({ owner, device, product }, 450)).not.toHaveBeenCalled();
});
