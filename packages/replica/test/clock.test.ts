import { DAY_MS, HOUR_MS } from '@books/ledger';
import { expect } from 'vitest';
import { buildSale } from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { test as base } from './fixtures.ts';

const YEAR_HOURS = (365 * DAY_MS) / HOUR_MS;

/** Drives a device through time. Hours are counted from the start of the test. */
const test = base.extend({
  async phone({ server, owner, device: firstDevice, product }, use) {
    const startTime = Date.now();
    let device = firstDevice;
    const sales = [];
    const phone = {
      shiftClock: (hours) => (device.clockOffset += hours * HOUR_MS),
      sleepHours(hours) {
        server.clockOffset += hours * HOUR_MS;
        phone.shiftClock(hours);
      },
      runHours(hours) {
        phone.sleepHours(hours);
        device.monotonicOffset += hours * HOUR_MS;
      },
      async restartApp() {
        const { driver, clockOffset } = device;
        device = await TestDevice.open(owner, { driver, clockOffset });
      },
      saveSale: async () => sales.push(...(await device.saveInputs(buildSale(product, 1)))),
      /** Syncs, and returns each sale's time in the books. */
      async syncSaleTimes() {
        await device.syncAll();
        return Promise.all(sales.map(async (sale) => (await device.getRecord('sales', sale)).at));
      },
      syncSaleHours: async () =>
        (await phone.syncSaleTimes()).map((time) => Math.floor((time - startTime) / HOUR_MS + 0.5)),
    };
    await use(phone);
  },
});

test('a sale made offline on Monday and synced on Tuesday belongs to Monday', async ({ phone }) => {
  phone.sleepHours(1);
  await phone.saveSale();
  phone.sleepHours(24);

  expect(await phone.syncSaleHours()).toEqual([1]);
});

test.for([1, -1, 8 * YEAR_HOURS, -8 * YEAR_HOURS])(
  'a clock that is %d hours out while online is corrected',
  async (hours, { phone }) => {
    phone.shiftClock(hours);
    await phone.syncSaleTimes();
    await phone.saveSale();

    expect(await phone.syncSaleHours()).toEqual([0]);
  },
);

test.for([8, -8, 8 * YEAR_HOURS, -8 * YEAR_HOURS])(
  'sales before and after a jump of %d hours while offline keep their times',
  async (hours, { phone }) => {
    phone.sleepHours(12);
    await phone.saveSale();
    phone.runHours(1);
    phone.shiftClock(hours);
    await phone.saveSale();
    phone.sleepHours(24);
    await phone.saveSale();
    phone.sleepHours(24);

    expect(await phone.syncSaleHours()).toEqual([12, 13, 37]);
  },
);

test('sales after a flat battery has reset the clock overnight keep their times', async ({
  phone,
}) => {
  await phone.saveSale();
  phone.sleepHours(14);
  phone.shiftClock(-27 * YEAR_HOURS);
  await phone.restartApp();
  await phone.saveSale();
  phone.sleepHours(24);
  await phone.restartApp();
  await phone.saveSale();
  phone.sleepHours(3);

  expect(await phone.syncSaleHours()).toEqual([0, 14, 38]);
});

test('sales keep their times when the clock jumps and is set right again, all offline', async ({
  phone,
}) => {
  phone.runHours(1);
  phone.shiftClock(YEAR_HOURS);
  await phone.saveSale();
  phone.runHours(1);
  phone.shiftClock(-YEAR_HOURS);
  await phone.saveSale();
  phone.sleepHours(48);

  expect(await phone.syncSaleHours()).toEqual([1, 2]);
});

test('sales stay in order when jumps during sleep hide their times', async ({ phone }) => {
  for (const hours of [5 * YEAR_HOURS, -9 * YEAR_HOURS, 7, -3]) {
    phone.sleepHours(5);
    phone.shiftClock(hours);
    await phone.saveSale();
  }
  const times = await phone.syncSaleTimes();

  expect(times).toEqual([...new Set(times)].sort((left, right) => left - right));
});

test('a response that waited while the app was suspended does not set the clock back', async ({
  phone,
  device,
}) => {
  const { transport } = device;
  device.transport = (request) => {
    device.transport = transport;
    return transport(request).finally(() => phone.sleepHours(10));
  };
  await device.pullAll();
  await phone.saveSale();

  expect(await phone.syncSaleHours()).toEqual([10]);
});
