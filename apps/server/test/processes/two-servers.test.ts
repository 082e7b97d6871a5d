import { createHttpTransport } from '@books/replica';
import { countBy, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Deployment } from '../../../../test/support/server-process.ts';
import { TradingShop } from './trading-shop.ts';

let deployment, servers, shop;

beforeAll(async () => {
  deployment = await Deployment.create();
  servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  shop = await TradingShop.create(deployment, servers[0]);
  await shop.addDevice();
  await shop.addDevice(await shop.addStaff(servers[1]));
});
afterAll(() => deployment.dispose());

test('a sale pushed to either process wakes a pull that waits on the other', async () => {
  const [first, second] = shop.devices;

  await shop.expectLiveUpdate(first, second);
  await shop.expectLiveUpdate(second, first);
});

test('simultaneous pushes to both processes give one set of books', async () => {
  async function sellRepeatedly(device) {
    for (let round = 0; round < 20; round++) {
      await shop.saveSales(device, 2);
      await device.syncAll();
    }
  }
  await Promise.all(shop.devices.map(sellRepeatedly));

  await shop.expectCompleteBooks();
});

/** Sends `request` 16 times at once, alternating between the processes, and counts the error codes. */
async function countOutcomes(request) {
  const responses = range(16).map((index) => createHttpTransport(servers[index % 2].url)(request));
  return countBy(await Promise.allSettled(responses), ({ reason }) => reason?.code ?? 'ok');
}

test('both processes count codes against one limit', async () => {
  const request = { path: '/auth/request-code', body: { contact: 'limited@example.com' } };

  expect(await countOutcomes(request)).toEqual({ ok: 10, rate_limited: 6 });
});

test('both processes count invite guesses against one limit', async () => {
  const request = {
    path: '/shops/join',
    body: { code: '000000' },
    token: shop.owner.session.sessionToken,
  };

  expect(await countOutcomes(request)).toEqual({ invite_invalid: 10, rate_limited: 6 });
});
