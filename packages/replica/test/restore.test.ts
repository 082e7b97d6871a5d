import { getSyncState } from '@books/replica';
import { expect } from 'vitest';
import {
  buildCustomer,
  buildInput,
  buildRepayment,
  buildSale,
} from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { toFen } from '../../../test/support/units.ts';
import { buildGrant, buildRemoval, EMPTY_OUTBOX, takeBackup, test } from './fixtures.ts';

const SYNC_ORDERS = ['012', '021', '102', '120', '201', '210'];

async function saveAndSync(device, ...inputs) {
  await device.pullAll();
  const saved = await device.saveInputs(...inputs);
  await device.syncAll();
  return saved;
}

const getTillNumber = async (device) => (await getSyncState(device.database)).tillNumber;

test.for(SYNC_ORDERS)(
  "devices that depend on each other's changes refill a restore in order %s",
  async (order, { server, owner, device, product }) => {
    const seller = await server.createStaff(owner);
    const cashier = await server.createStaff(owner, { voidSale: true });
    const devices = [
      device,
      await TestDevice.openSynced(seller),
      await TestDevice.openSynced(cashier),
    ];
    const restoreBackup = await takeBackup(server);
    const price = toFen(90);
    await saveAndSync(
      device,
      buildInput('product.save', { id: product.id, packPrice: price }),
      buildGrant(seller, { manageCustomers: true }),
    );
    const [customer, sale] = await saveAndSync(
      devices[1],
      buildCustomer({ name: '客户乙' }),
      buildSale(product, 1, price),
    );
    await saveAndSync(
      devices[2],
      buildRepayment(customer.id, toFen(10)),
      buildInput('sale.void', { id: sale.id }),
    );

    await restoreBackup();
    for (const index of order.repeat(6)) await devices[index].syncAll();

    expect(await owner.pullBooks()).toMatchObject({
      sales: [{ total: price, status: 'void' }],
      repayments: [{ customerId: customer.id }],
    });
    for (const each of devices) expect(await each.countOutbox()).toEqual(EMPTY_OUTBOX);
  },
);

test('a sale refused before its device has noticed the restore is retried', async ({
  server,
  owner,
  device,
  product,
}) => {
  const staffDevice = await TestDevice.openSynced(await server.createStaff(owner));
  const restoreBackup = await takeBackup(server);
  await saveAndSync(device, buildInput('product.save', { id: product.id, packPrice: toFen(90) }));
  await staffDevice.pullAll();
  await staffDevice.saveInputs(buildSale(product, 1, toFen(90)));

  await restoreBackup();
  for (const each of [staffDevice, staffDevice, device, device, staffDevice, staffDevice])
    await each.syncAll();

  expect(await owner.pullBooks()).toMatchObject({
    sales: [{ total: toFen(90) }],
    heldChanges: [{ status: 'accepted' }],
  });
});

test('a change that failed long before a restore is not revived by it', async ({
  server,
  owner,
}) => {
  const staff = await server.createStaff(owner, { manageCustomers: true });
  const device = await TestDevice.openSynced(staff);
  const restoreBackup = await takeBackup(server);
  await owner.saveInputs(buildGrant(staff, { manageCustomers: false }));
  await device.saveInputs(buildCustomer());
  await device.syncAll();

  await restoreBackup();
  await device.pullAll();
  await device.pushAll();

  expect(await device.countOutbox()).toEqual({ waitingCount: 0, failedCount: 1 });
});

test('an accepted sale is sent again when a restore leaves the cursor valid', async ({
  server,
  owner,
  device,
  product,
}) => {
  const restoreBackup = await takeBackup(server);
  await device.saveInputs(buildSale(product, 1));
  await device.pushAll();

  await restoreBackup();
  await device.pullAll();
  await device.pushAll();

  expect((await owner.pullBooks()).sales).toHaveLength(1);
});

test("a removed member's lost sale reaches the owner when the removal is refilled first", async ({
  server,
  owner,
  device,
  product,
}) => {
  const staff = await server.createStaff(owner);
  const staffDevice = await TestDevice.openSynced(staff);
  const restoreBackup = await takeBackup(server);
  const [sale] = await saveAndSync(staffDevice, buildSale(product, 1));
  await saveAndSync(device, buildRemoval(staff));

  await restoreBackup();
  await device.pullAll();
  await device.pushAll();
  await expect(staffDevice.pullAll()).rejects.toMatchObject({ code: 'member_removed' });
  await staffDevice.pushAll();

  expect((await owner.pullBooks()).heldChanges).toMatchObject([{ data: { id: sale.id } }]);
});

test('a member whom the backup lacks refills their sale after joining again', async ({
  server,
  owner,
  product,
}) => {
  const restoreBackup = await takeBackup(server);
  const staff = await server.createStaff(owner);
  const device = await TestDevice.open(staff);
  await saveAndSync(device, buildSale(product, 1));

  await restoreBackup();
  await expect(device.pullAll()).rejects.toMatchObject({ code: 'not_a_member' });
  await staff.joinShop(await owner.createInvite());
  await device.pullAll();
  await device.pushAll();

  expect((await owner.pullBooks()).sales).toHaveLength(1);
});

test("held trade that a restore dropped returns to the owner's list", async ({
  server,
  owner,
  product,
}) => {
  const staff = await server.createStaff(owner, { editPrice: true });
  const device = await TestDevice.openSynced(staff);
  await owner.saveInputs(buildGrant(staff, { editPrice: false }));
  const restoreBackup = await takeBackup(server);
  await device.saveInputs(buildSale(product, 1, toFen(1)));
  await device.syncAll();

  await restoreBackup();
  await device.pullAll();
  await device.pushAll();

  expect((await owner.pullBooks()).heldChanges).toMatchObject([{ status: 'pending' }]);
});

test("an offline device's till number is not reissued after a restore", async ({
  server,
  owner,
  device,
  product,
}) => {
  const restoreBackup = await takeBackup(server);
  const offlineDevice = await TestDevice.openSynced(owner);
  await saveAndSync(device, buildSale(product, 1));

  await restoreBackup();
  await device.syncAll();
  const newDevice = await TestDevice.openSynced(owner);

  expect(await getTillNumber(newDevice)).toBeGreaterThan(await getTillNumber(offlineDevice));
});

test('a till number reissued before any device noticed the restore is replaced', async ({
  server,
  owner,
  product,
}) => {
  const restoreBackup = await takeBackup(server);
  const oldDevice = await TestDevice.open(owner);
  await saveAndSync(oldDevice, buildSale(product, 1));

  await restoreBackup();
  const newDevice = await TestDevice.openSynced(owner);
  await saveAndSync(oldDevice, buildSale(product, 1));
  await newDevice.pullAll();
  await saveAndSync(newDevice, buildSale(product, 1));

  const { sales } = await owner.pullBooks();
  expect(new Set(sales.map((sale) => sale.receiptNumber)).size).toBe(3);
});
