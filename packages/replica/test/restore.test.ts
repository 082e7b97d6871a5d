import { expect } from 'vitest';
import {
  buildCustomer,
  buildInput,
  buildPurchase,
  buildRepayment,
  buildSale,
} from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { toFen } from '../../../test/support/units.ts';
import { buildGrant, buildRemoval, EMPTY_OUTBOX, test } from './fixtures.ts';

const SYNC_ORDERS = ['012', '021', '102', '120', '201', '210'];

/** The pull notices the restore, and the push sends what the backup lacks. */
async function refillServer(device) {
  await device.pullAll();
  await device.pushAll();
}

test.for(SYNC_ORDERS)(
  "devices that depend on each other's changes refill a restore in order %s",
  async (order, { server, takeBackup, owner, device, product }) => {
    const seller = await server.createStaff(owner);
    const cashier = await server.createStaff(owner, { voidSale: true });
    const devices = [
      device,
      await TestDevice.openSynced(seller),
      await TestDevice.openSynced(cashier),
    ];
    const restoreBackup = await takeBackup();
    const price = toFen(90);
    await device.saveAndSync(
      buildInput('product.save', { id: product.id, packPrice: price }),
      buildGrant(seller, { manageCustomers: true }),
    );
    const [customer, sale] = await devices[1].saveAndSync(
      buildCustomer({ name: '客户乙' }),
      buildSale(product, 1, price),
    );
    await devices[2].saveAndSync(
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
  takeBackup,
  owner,
  device,
  product,
}) => {
  const staffDevice = await TestDevice.openSynced(await server.createStaff(owner));
  const restoreBackup = await takeBackup();
  await device.saveAndSync(buildInput('product.save', { id: product.id, packPrice: toFen(90) }));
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
  takeBackup,
  owner,
}) => {
  const staff = await server.createStaff(owner, { manageCustomers: true });
  const device = await TestDevice.openSynced(staff);
  const restoreBackup = await takeBackup();
  await owner.saveInputs(buildGrant(staff, { manageCustomers: false }));
  await device.saveInputs(buildCustomer());
  await device.syncAll();

  await restoreBackup();
  await refillServer(device);

  expect(await device.countOutbox()).toEqual({ waitingCount: 0, failedCount: 1 });
});

test('an accepted sale is sent again when a restore leaves the cursor valid', async ({
  takeBackup,
  owner,
  device,
  product,
}) => {
  const restoreBackup = await takeBackup();
  await device.saveInputs(buildSale(product, 1));
  await device.pushAll();

  await restoreBackup();
  await refillServer(device);

  expect((await owner.pullBooks()).sales).toHaveLength(1);
});

test("a removed member's lost sale reaches the owner when the removal is refilled first", async ({
  server,
  takeBackup,
  owner,
  device,
  product,
}) => {
  const staff = await server.createStaff(owner);
  const staffDevice = await TestDevice.openSynced(staff);
  const restoreBackup = await takeBackup();
  const [sale] = await staffDevice.saveAndSync(buildSale(product, 1));
  await device.saveAndSync(buildRemoval(staff));

  await restoreBackup();
  await refillServer(device);
  await expect(staffDevice.pullAll()).rejects.toMatchObject({ code: 'member_removed' });
  await staffDevice.pushAll();

  expect((await owner.pullBooks()).heldChanges).toMatchObject([{ data: { id: sale.id } }]);
});

test('a purchase that a refilled revoke refused is posted once the permission returns', async ({
  server,
  takeBackup,
  owner,
  device,
  product,
}) => {
  const staff = await server.createStaff(owner, { purchase: true });
  const staffDevice = await TestDevice.openSynced(staff);
  const restoreBackup = await takeBackup();
  const supplierId = owner.seeded.supplier.id;
  await staffDevice.saveAndSync(buildPurchase(product, 1, toFen(50), { supplierId }));
  await device.saveAndSync(buildGrant(staff, { purchase: false }));

  await restoreBackup();
  await refillServer(device);
  await refillServer(staffDevice);
  expect(await staffDevice.countOutbox()).toEqual({ waitingCount: 0, failedCount: 1 });
  await device.saveAndSync(buildGrant(staff, { purchase: true }));
  await refillServer(staffDevice);

  expect((await owner.pullBooks()).purchases).toHaveLength(3);
});

test('a member whom the backup lacks refills their sale after joining again', async ({
  server,
  takeBackup,
  owner,
  product,
}) => {
  const restoreBackup = await takeBackup();
  const staff = await server.createStaff(owner);
  const device = await TestDevice.open(staff);
  await device.saveAndSync(buildSale(product, 1));

  await restoreBackup();
  await expect(device.pullAll()).rejects.toMatchObject({ code: 'not_a_member' });
  await staff.joinShop(await owner.createInvite());
  await refillServer(device);

  expect((await owner.pullBooks()).sales).toHaveLength(1);
});

test("held trade that a restore dropped returns to the owner's list", async ({
  server,
  takeBackup,
  owner,
  product,
}) => {
  const staff = await server.createStaff(owner, { editPrice: true });
  const device = await TestDevice.openSynced(staff);
  await owner.saveInputs(buildGrant(staff, { editPrice: false }));
  const restoreBackup = await takeBackup();
  await device.saveInputs(buildSale(product, 1, toFen(1)));
  await device.syncAll();

  await restoreBackup();
  await refillServer(device);

  expect((await owner.pullBooks()).heldChanges).toMatchObject([{ status: 'pending' }]);
});
