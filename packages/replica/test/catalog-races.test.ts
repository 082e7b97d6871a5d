import { expect } from 'vitest';
import { buildInput, buildProduct, buildSale } from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { toFen, toQty } from '../../../test/support/units.ts';
import { EMPTY_OUTBOX, test as base } from './fixtures.ts';

const test = base.extend({
  /** The synced device of a member without editPrice. */
  staffDevice: async ({ server, owner }, use) =>
    use(await TestDevice.openSynced(await server.createStaff(owner, { voidSale: true }))),
  editProduct: ({ owner, product }, use) =>
    use((fields) => owner.saveInputs(buildInput('product.save', { id: product.id, ...fields }))),
});

test('a waiting sale stays on the device when a pull brings a new price', async ({
  staffDevice,
  product,
  editProduct,
}) => {
  const [sale] = await staffDevice.saveInputs(buildSale(product, 1));
  await editProduct({ packPrice: toFen(90) });
  await staffDevice.pullAll();

  expect(await staffDevice.getRecord('sales', sale)).toMatchObject({ total: toFen(80) });
});

test('a waiting loose sale stays on the device when a pull switches loose sale off', async ({
  device,
  product,
  editProduct,
}) => {
  const lines = [{ productId: product.id, qty: toQty(5), unit: 'loose', price: toFen(4) }];
  const [sale] = await device.saveInputs(
    buildInput('sale.post', { lines, paid: toFen(20), method: 'cash' }),
  );
  await editProduct({ looseAllowed: false });
  await device.pullAll();

  expect(await device.getRecord('sales', sale)).toMatchObject({ total: toFen(20) });
});

test('a waiting sale stays on the device when pulls delete its product and customer', async ({
  owner,
  device,
}) => {
  const { customer } = owner.seeded;
  const [film] = await owner.saveInputs(buildProduct({ name: '地膜' }));
  await device.pullAll();
  await device.saveInputs(buildSale(film, 1, toFen(80), { customerId: customer.id, paid: 0 }));
  await owner.saveInputs(buildInput('product.remove', { id: film.id }));
  await device.pullAll();
  await owner.saveInputs(buildInput('customer.remove', { id: customer.id }));
  await device.pullAll();

  expect(await device.getRecord('customers', customer)).toMatchObject({
    archived: true,
    balance: toFen(80),
  });
});

test('staff correct a sale at its own price after the price has changed', async ({
  staffDevice,
  product,
  editProduct,
}) => {
  const [sale] = await staffDevice.saveInputs(buildSale(product, 1));
  await editProduct({ packPrice: toFen(90) });
  await staffDevice.syncAll();
  const [correction] = await staffDevice.saveInputs(
    buildSale(product, 2, toFen(80), { replaces: sale.id }),
  );
  await staffDevice.syncAll();

  expect(await staffDevice.countOutbox()).toEqual(EMPTY_OUTBOX);
  expect(await staffDevice.getRecord('sales', correction)).toMatchObject({ total: toFen(160) });
});

test('the server refuses a correction by staff at a price that was never offered', async ({
  staffDevice,
  product,
}) => {
  const [sale] = await staffDevice.saveInputs(buildSale(product, 1));
  await staffDevice.saveInputs(buildSale(product, 1, toFen(1), { replaces: sale.id }));
  await staffDevice.syncAll();

  expect(await staffDevice.countOutbox()).toEqual({ waitingCount: 0, failedCount: 1 });
  expect(await staffDevice.getRecord('sales', sale)).toMatchObject({ status: 'posted' });
});

test('the device refuses a new sale by staff at another price', async ({
  staffDevice,
  product,
}) => {
  await expect(staffDevice.saveInputs(buildSale(product, 1, toFen(70)))).rejects.toMatchObject({
    code: 'price_not_allowed',
  });
});
