import { getShopDate } from '@books/ledger';
import { countOutbox } from '@books/replica';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  buildCustomer,
  buildInput,
  buildRepayment,
  buildSale,
} from '../../../test/support/change-builders.ts';
import '../../../test/support/chinese-messages.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { importFile } from './import-file.ts';

const CUSTOMERS = '姓名,村,欠款\n客户甲,东村,100\n客户甲,西村,200';
const PRODUCTS = '名称,单位,售价,库存,进价\n尿素,袋,80,10,50';

let server, owner, device;
beforeAll(async () => (server = await TestServer.start()));
afterAll(() => server.dispose());
beforeEach(async () => {
  owner = await server.createOwner();
  device = await TestDevice.openSynced(owner);
});

async function syncBalances(...devices) {
  for (const target of devices) await target.syncAll();
  return (await owner.pullBooks()).customers
    .map(({ balance }) => balance)
    .sort((first, second) => first - second);
}

describe('a second device that imports before it has synced', () => {
  async function countFailures(kind, firstContent, secondContent) {
    const otherDevice = await TestDevice.openSynced(owner);
    await importFile(device, kind, firstContent);
    await importFile(otherDevice, kind, secondContent);
    await device.syncAll();
    await otherDevice.syncAll();
    return (await countOutbox(otherDevice.database)).failedCount;
  }

  test.each([
    ['products', PRODUCTS],
    ['customers', CUSTOMERS],
    ['suppliers', '名称,欠款\n供应商甲,100'],
  ])('has no failed change for the same file of %s', async (kind, content) => {
    expect(await countFailures(kind, content, content)).toBe(0);
  });

  test.each([
    ['products', PRODUCTS, PRODUCTS.replace('50', '55')],
    ['customers', CUSTOMERS, CUSTOMERS.replace('200', '250')],
  ])('has a failed change for a figure of %s that differs', async (kind, first, second) => {
    expect(await countFailures(kind, first, second)).toBe(1);
  });
});

describe('importing again doubles nothing', () => {
  test('on the same device', async () => {
    await importFile(device, 'customers', CUSTOMERS);

    expect(await importFile(device, 'customers', CUSTOMERS)).toEqual(['existing', 'existing']);
    expect(await syncBalances(device)).toEqual([10000, 20000]);
  });

  test('after an interruption', async () => {
    await importFile(device, 'customers', CUSTOMERS, { rowLimit: 1 });

    expect(await importFile(device, 'customers', CUSTOMERS)).toEqual(['existing', 'new']);
    expect(await syncBalances(device)).toEqual([10000, 20000]);
  });

  test('on two devices that have not synced', async () => {
    const otherDevice = await TestDevice.openSynced(owner);
    await importFile(device, 'customers', CUSTOMERS);
    await importFile(otherDevice, 'customers', CUSTOMERS);

    expect(await syncBalances(device, otherDevice)).toEqual([10000, 20000]);
  });

  test('when a second device imports stock that the first has sold from', async () => {
    const otherDevice = await TestDevice.openSynced(owner);
    await importFile(device, 'products', PRODUCTS);
    await device.saveInputs(buildSale((await device.database.listRecords('products'))[0], 3));
    await importFile(otherDevice, 'products', PRODUCTS);
    await device.syncAll();
    await otherDevice.syncAll();

    expect((await owner.pullBooks()).products).toMatchObject([{ stock: 7000, stockValue: 35000 }]);
  });

  test('after a customer is renamed and has repaid', async () => {
    await importFile(device, 'customers', CUSTOMERS, { rowLimit: 1 });
    const [{ id }] = await device.database.listRecords('customers');
    await device.saveInputs(buildCustomer({ id, name: '客户乙' }), buildRepayment(id, 10000));

    expect(await importFile(device, 'customers', CUSTOMERS)).toEqual(['different', 'new']);
    expect(await syncBalances(device)).toEqual([0, 20000]);
  });
});

describe('matching a row to a record', () => {
  test('the owner adds the debts that an import by staff left out', async () => {
    const staffDevice = await TestDevice.openSynced(
      await server.createStaff(owner, { manageCustomers: true }),
    );
    await importFile(staffDevice, 'customers', CUSTOMERS, { isOwner: false });
    expect(await syncBalances(staffDevice, device)).toEqual([0, 0]);

    await importFile(device, 'customers', CUSTOMERS);

    expect(await syncBalances(device)).toEqual([10000, 20000]);
  });

  test('a customer entered by hand gets the debt of their row', async () => {
    await device.saveInputs(buildCustomer({ village: '东村', phone: '138' }));

    expect(await importFile(device, 'customers', CUSTOMERS)).toEqual(['opening', 'new']);
  });

  test('a record that fits two rows goes to neither', async () => {
    await device.saveInputs(buildCustomer());

    expect(await importFile(device, 'customers', CUSTOMERS)).toEqual(['ambiguous', 'ambiguous']);
  });

  test('a corrected phone number does not make a second debtor', async () => {
    await importFile(device, 'customers', '姓名,电话,欠款\n客户甲,138,100');

    expect(await importFile(device, 'customers', '姓名,电话,欠款\n客户甲,139,100')).toEqual([
      'ambiguous',
    ]);
  });

  test('a deleted record comes back', async () => {
    await importFile(device, 'customers', '姓名\n客户甲');
    await device.saveInputs(
      buildInput('customer.remove', (await device.database.listRecords('customers'))[0]),
    );
    await device.syncAll();

    await importFile(device, 'customers', '姓名\n客户甲');

    expect(await syncBalances(device)).toEqual([0]);
  });
});

test("a supplier's opening debt keeps the date of its row", async () => {
  await importFile(device, 'suppliers', '供应商,期初应付,日期\n供应商甲,100,2024年3月5日');
  await device.syncAll();

  const [{ amount, at }] = (await owner.pullBooks()).supplierAdjustments;
  expect([amount, getShopDate(at, 480)]).toEqual([10000, '2024-03-05']);
});
