import { afterAll, beforeAll, expect, test } from 'vitest';
import { Deployment } from '../../../../test/support/server-process.ts';
import { holdLock } from './database-locks.ts';
import { TradingShop } from './trading-shop.ts';

const KILL_COUNT = 50;

/**
 * Points inside a push's transaction. Each is a trigger that waits for the advisory lock with its
 * index. The deferred one runs during COMMIT, so the push commits and only its response is lost.
 */
const BREAKPOINTS = [
  { trigger: 'trigger pause before insert on sales for each statement', isCommitted: false },
  { trigger: 'trigger pause before insert on entries for each row', isCommitted: false },
  { trigger: 'trigger pause before update on shop_heads for each row', isCommitted: false },
  { trigger: 'trigger pause after insert on changes for each statement', isCommitted: false },
  {
    trigger:
      'constraint trigger pause after insert on shop_commits initially deferred for each row',
    isCommitted: true,
  },
];

let deployment;

beforeAll(async () => {
  deployment = await Deployment.create();
});
afterAll(() => deployment.dispose());

function installBreakpoints() {
  return deployment.database.query(`
    create function wait_for_lock() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock(tg_argv[0]::bigint); return new; end';
    ${BREAKPOINTS.map(({ trigger }, index) => `create ${trigger} execute function wait_for_lock(${index});`).join('')}`);
}

async function killDuringPush(server, device, breakpointIndex) {
  const blocker = await holdLock(
    deployment.database,
    `select pg_advisory_xact_lock(${breakpointIndex})`,
  );
  const pushError = device.pushAll().catch((error) => error);
  await blocker.waitForBlocked();
  await server.stop('SIGKILL');
  await blocker.release();
  expect(await pushError).toMatchObject({ code: 'network_error' });
}

async function countStoredSales() {
  // Waits until the killed server's transaction has ended.
  await deployment.database.query('select from shop_heads for update');
  return (await deployment.database.query('select from sales')).length;
}

test(
  `no sale is lost or doubled when the server is killed mid-push ${KILL_COUNT} times`,
  { timeout: 600_000 },
  async () => {
    let server = await deployment.startServer();
    const shop = await TradingShop.create(deployment, server);
    const device = await shop.addDevice();
    await shop.addDevice();
    await installBreakpoints();

    let expectedCount = 0;
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const breakpointIndex = killIndex % BREAKPOINTS.length;
      await shop.saveSales(device, 3);
      await killDuringPush(server, device, breakpointIndex);

      if (BREAKPOINTS[breakpointIndex].isCommitted) expectedCount = shop.confirmedSales.length;
      expect(await countStoredSales()).toBe(expectedCount);
      server = await deployment.startServer();
      shop.owner.url = server.url;
    }

    await shop.expectCompleteBooks();
  },
);
