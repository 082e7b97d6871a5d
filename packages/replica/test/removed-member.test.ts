import { expect } from 'vitest';
import {
  buildCustomer,
  buildInput,
  buildPurchase,
  buildSale,
} from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { toFen, toQty } from '../../../test/support/units.ts';
import { getChangeSummary, listHeldChanges } from '../src/queries/changes.ts';
import { buildRemoval, test as base } from './fixtures.ts';

const test = base.extend({
  staff: async ({ server, owner }, use) =>
    use(await server.createStaff(owner, { manageCustomers: true, purchase: true })),

  /** Saves inputs on the staff device and pushes them after the removal. Returns the held changes. */
  async handOverInputs({ owner, device, staff }, use) {
    const staffDevice = await TestDevice.openSynced(staff);
    await use(async (...inputs) => {
      await staffDevice.saveInputs(...inputs);
      await owner.saveInputs(buildRemoval(staff));
      await expect(staffDevice.pullAll()).rejects.toMatchObject({ code: 'member_removed' });
      await staffDevice.pushAll();
      await device.pullAll();
      return listHeldChanges(device.database, 10);
    });
  },
});

const buildAcceptance = ({ id }) => buildInput('heldChange.accept', { id });

test('a waiting sale reaches the owner after the device is erased', async ({
  owner,
  product,
  handOverInputs,
}) => {
  await handOverInputs(buildSale(product, 1));

  expect(await owner.pullBooks()).toMatchObject({
    sales: [],
    heldChanges: [{ code: 'member_removed' }],
  });
});

test('a credit sale is accepted together with its new customer', async ({
  owner,
  device,
  product,
  handOverInputs,
}) => {
  const customer = buildCustomer({ name: '客户乙' });
  const sale = buildSale(product, 1, toFen(80), { customerId: customer.data.id, paid: 0 });
  const heldChanges = await handOverInputs(customer, sale);
  await device.saveInputs(...heldChanges.map(buildAcceptance));
  await device.syncAll();

  expect((await owner.pullBooks()).customers).toContainEqual(
    expect.objectContaining({ name: '客户乙', balance: toFen(80) }),
  );
});

test("an accepted purchase is posted under its author's name", async ({
  owner,
  device,
  staff,
  product,
  handOverInputs,
}) => {
  const purchase = buildPurchase(product, 1, toFen(50), { supplierId: owner.seeded.supplier.id });
  const [held] = await handOverInputs(purchase);
  await owner.saveInputs(buildAcceptance(held));
  await device.pullAll();

  expect(await device.getRecord('purchases', purchase.data)).toMatchObject({
    createdBy: staff.userId,
    total: toFen(50),
  });
});

test('a held void shows the goods of its document', async ({ owner, device, handOverInputs }) => {
  const [held] = await handOverInputs(
    buildInput('purchase.void', { id: owner.seeded.purchases[0].id }),
  );

  expect(await getChangeSummary(device.database, held)).toMatchObject({
    name: '供应商甲',
    lines: [{ product: { name: '复合肥' }, qty: toQty(250), price: toFen(50) }],
  });
});

test('a change that only an owner may make is not held', async ({ owner, staff }) => {
  await owner.saveInputs(buildRemoval(staff));
  await staff.pushInputs({ type: 'shop.save', data: { name: '新店名' } });

  expect((await owner.pullBooks()).heldChanges).toEqual([]);
});
