// These tests run the commands in docs/operating.md.

import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buildCustomer } from '../../../../test/support/change-builders.ts';
import { PostgresCluster } from '../../../../test/support/postgres-cluster.ts';
import { Deployment } from '../../../../test/support/server-process.ts';
import { TestDevice } from '../../../../test/support/test-device.ts';
import { seedEveryCollection } from '../sample-shop.ts';
import { TradingShop } from './trading-shop.ts';

const SKIP_TILL_NUMBERS_SQL = 'update till_counters set last_number = last_number + 100';

let cluster, deployment, server;

beforeAll(async () => {
  cluster = await PostgresCluster.create();
});
afterAll(() => cluster.dispose());
afterEach(() => deployment.dispose());

async function deployServer(role) {
  deployment = await Deployment.create(await cluster.createDatabase(role));
  server = await deployment.startServer();
}

function createBackup() {
  return cluster.runProgram(
    'pg_dump',
    '--format=custom',
    '--file=books.dump',
    deployment.database.url,
  );
}

/** Restores into a new database, starts a server on it, and points `users` to that server. */
async function restoreBackup(...users) {
  await server.stop();
  deployment.database = await cluster.createDatabase(new URL(deployment.database.url).username);
  await cluster.runProgram(
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    `--dbname=${deployment.database.url}`,
    'books.dump',
  );
  await cluster.runProgram('psql', deployment.database.url, `--command=${SKIP_TILL_NUMBERS_SQL}`);
  server = await deployment.startServer();
  for (const user of users) user.url = server.url;
}

test.each([
  ['a superuser', 'postgres'],
  ['an ordinary owner', 'books'],
])('the backup of %s holds every record', async (_label, role) => {
  await deployServer(role);
  const owner = await deployment.createOwner(server);
  await seedEveryCollection(owner);
  const expectedBooks = await owner.pullBooks();

  await createBackup();
  await restoreBackup(owner);

  expect(await owner.pullBooks()).toEqual(expectedBooks);
});

describe('after a restore', () => {
  beforeEach(() => deployServer('books'));

  test('the devices send the sales that the backup lacks', async () => {
    const shop = await TradingShop.create(deployment, server);
    const staff = await shop.addStaff(server);
    const devices = [await shop.addDevice(), await shop.addDevice(staff)];
    async function sellAndSync() {
      for (const device of devices) {
        await shop.saveSales(device, 5);
        await device.syncAll();
      }
    }
    await sellAndSync();
    await createBackup();
    await sellAndSync();

    await restoreBackup(shop.owner, staff);
    expect((await shop.owner.pullBooks()).sales).toHaveLength(10);
    await sellAndSync();

    await shop.expectCompleteBooks();
  });

  test('a new device gets an unused till number before any old device reconnects', async () => {
    const owner = await deployment.createOwner(server);
    const allocateTill = () => owner.request(`/shops/${owner.shopId}/tills`, {});
    await allocateTill();
    await createBackup();
    const { tillNumber } = await allocateTill();

    await restoreBackup(owner);

    expect((await allocateTill()).tillNumber).toBeGreaterThan(tillNumber);
  });

  test('an owner who signed up after the backup creates the shop again and gets its books back', async () => {
    await createBackup();
    const owner = await deployment.createOwner(server);
    const device = await TestDevice.openSynced(owner);
    const [customer] = await device.saveInputs(buildCustomer());
    await device.syncAll();

    await restoreBackup();
    const restoredOwner = await (await deployment.signIn(server, owner.contact)).createShop();
    expect(restoredOwner).toMatchObject({ userId: owner.userId, shopId: owner.shopId });
    const reopenedDevice = await TestDevice.openSynced(restoredOwner, { driver: device.driver });
    await reopenedDevice.syncAll();

    expect((await restoredOwner.pullBooks()).customers).toMatchObject([customer]);
  });
});
