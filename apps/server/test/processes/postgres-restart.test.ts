import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { PostgresCluster } from '../../../../test/support/postgres-cluster.ts';
import { Deployment } from '../../../../test/support/server-process.ts';
import { TradingShop } from './trading-shop.ts';

const DEVICE_COUNT = 3;
const MAX_SALES_PER_DEVICE = 2000;
const SALE_INTERVAL_MS = 25;

let cluster, deployment, server, shop;

beforeAll(async () => {
  cluster = await PostgresCluster.create();
  deployment = await Deployment.create(await cluster.createDatabase('books'));
  server = await deployment.startServer({ RATE_LIMIT_PER_MINUTE: '1000000' });
  shop = await TradingShop.create(deployment, server);
  for (let index = 0; index < DEVICE_COUNT; index++) await shop.addDevice();
});
afterAll(() => cluster.dispose());
afterAll(() => deployment.dispose());

/** Has every device sell and sync until `stop` is called. */
function startLoad() {
  const controller = new AbortController();
  const syncCounts = { fulfilled: 0, rejected: 0 };
  const loops = shop.devices.map(async (device) => {
    for (let count = 0; count < MAX_SALES_PER_DEVICE && !controller.signal.aborted; count++) {
      await shop.saveSales(device, 1);
      const [{ status }] = await Promise.allSettled([device.syncAll(), sleep(SALE_INTERVAL_MS)]);
      syncCounts[status]++;
    }
  });
  return {
    waitForSyncs(status) {
      const expectedCount = syncCounts[status] + DEVICE_COUNT;
      return vi.waitUntil(() => syncCounts[status] >= expectedCount, { timeout: 50_000 });
    },
    stop() {
      controller.abort();
      return Promise.all(loops);
    },
  };
}

test.each(['fast', 'immediate'])(
  'a restart in %s mode under load loses and doubles no sale',
  async (mode) => {
    const load = startLoad();
    await load.waitForSyncs('fulfilled');
    await cluster.stop(mode);
    await load.waitForSyncs('rejected');
    await cluster.start();
    await load.waitForSyncs('fulfilled');
    await load.stop();

    await shop.expectCompleteBooks();
  },
);

test('/health answers 503 while PostgreSQL is down, and 200 once it is back', async () => {
  await cluster.stop('fast');
  const { status: statusWhileDown } = await fetch(`${server.url}/health`);
  await cluster.start();

  expect(statusWhileDown).toBe(503);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('live updates resume after a restart', async () => {
  await cluster.stop('immediate');
  await cluster.start();

  await shop.expectLiveUpdate(shop.devices[0], shop.devices[1]);
});
