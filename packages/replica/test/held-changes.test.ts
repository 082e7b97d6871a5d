import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import { buildInput, buildProduct, buildSale } from '../../../test/support/change-builders.ts';
import { expectRefusal } from '../../../test/support/expect-refusal.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { toFen, toQty } from '../../../test/support/units.ts';
import { buildGrant, buildRemoval, EMPTY_OUTBOX, test as base } from './fixtures.ts';

const ID_NUMBER = '999999197001010009';

const test = base.extend({
  staff: async ({ server, owner }, use) =>
    use(await server.createStaff(owner, { editPrice: true })),
  staffDevice: async ({ staff, filePath }, use) =>
    use(await TestDevice.openSynced(staff, { filePath })),
  /** A sale at ¥70 with a buyer record, refused because editPrice had been revoked. */
  async held({ owner, staff, staffDevice, product }, use) {
    await owner.saveInputs(buildGrant(staff, { editPrice: false }));
    await saveSaleWithBuyer(staffDevice, product);
    await staffDevice.syncAll();
    await use((await owner.pullBooks()).heldChanges[0]);
  },
});

function saveSaleWithBuyer(device, product) {
  const sale = buildSale(product, 1, toFen(70));
  const buyer = { saleId: sale.data.id, name: '客户甲', idNumber: ID_NUMBER };
  return device.saveInputs(sale, buildInput('buyerRecord.post', buyer));
}

/** Searches the bytes of the database and its journal. */
function hasIdNumber({ filePath }) {
  const directory = path.dirname(filePath);
  return readdirSync(directory).some((name) =>
    readFileSync(path.join(directory, name)).includes(ID_NUMBER),
  );
}

test("a refused sale reaches the owner's device and stays out of the books", async ({
  device,
  staff,
  held,
}) => {
  await device.pullAll();

  expect(await device.getRecord('heldChanges', held)).toMatchObject({
    status: 'pending',
    code: 'price_not_allowed',
    createdBy: staff.userId,
  });
  expect(await device.database.countRecords('sales')).toBe(0);
});

test("an accepted sale returns to its author's device and leaves the failed list", async ({
  owner,
  staff,
  staffDevice,
  held,
}) => {
  await owner.saveInputs(buildInput('heldChange.accept', { id: held.id }));
  await staffDevice.pullAll();
  await staffDevice.pushAll();

  expect(await staffDevice.getRecord('sales', held.data)).toMatchObject({
    createdBy: staff.userId,
    at: held.createdAt,
  });
  expect(await staffDevice.countOutbox()).toEqual(EMPTY_OUTBOX);
});

test("a dismissed sale leaves its author's failed list, with its buyer record", async ({
  owner,
  staffDevice,
  held,
}) => {
  await owner.saveInputs(buildInput('heldChange.dismiss', { id: held.id }));
  await staffDevice.pullAll();

  expect(await staffDevice.countOutbox()).toEqual(EMPTY_OUTBOX);
  expect(hasIdNumber(staffDevice)).toBe(false);
});

test("a dismissed sale is not posted by its author's retry", async ({
  owner,
  staff,
  staffDevice,
  held,
}) => {
  await owner.saveInputs(
    buildInput('heldChange.dismiss', { id: held.id }),
    buildGrant(staff, { editPrice: true }),
  );
  await staffDevice.replica.retryFailedChange(held.id);
  await staffDevice.pushAll();

  expect((await owner.pullBooks()).sales).toEqual([]);
});

test('a sale that is both retried and accepted is posted once', async ({
  owner,
  staff,
  staffDevice,
  held,
}) => {
  await owner.saveInputs(buildGrant(staff, { editPrice: true }));
  await staffDevice.replica.retryFailedChange(held.id);
  await staffDevice.pushAll();
  await owner.saveInputs(buildInput('heldChange.accept', { id: held.id }));

  expect((await owner.pullBooks()).sales).toHaveLength(1);
});

test('a held sale is not accepted against another pack size', async ({ owner, staff }) => {
  const [product] = await owner.saveInputs(buildProduct({ perPack: 50 }));
  const line = {
    productId: product.id,
    qty: toQty(50),
    unit: 'pack',
    price: toFen(80),
    perPack: 25,
  };
  const [{ id }] = await staff.pushInputs(buildSale(product, 2, toFen(80), { lines: [line] }));

  await expectRefusal(
    owner.saveInputs(buildInput('heldChange.accept', { id })),
    'pack_size_changed',
  );
});

test('a held return is not accepted once its sale is void', async ({ owner, product }) => {
  const [sale] = await owner.saveInputs(buildSale(product, 1));
  await owner.saveInputs(buildInput('sale.void', { id: sale.id }));
  const lines = [{ line: 0, qty: toQty(25) }];
  const [{ id }] = await owner.pushInputs(
    buildInput('saleReturn.post', { saleId: sale.id, lines, refund: toFen(80), method: 'cash' }),
  );

  await expectRefusal(owner.saveInputs(buildInput('heldChange.accept', { id })), 'document_void');
});

test('an ID number leaves a staff device once the server has it', async ({
  owner,
  staffDevice,
  product,
}) => {
  await saveSaleWithBuyer(staffDevice, product);
  expect(hasIdNumber(staffDevice)).toBe(true);
  await staffDevice.pushAll();

  expect(hasIdNumber(staffDevice)).toBe(false);
  expect((await owner.pullBooks()).buyerRecords).toMatchObject([{ idNumber: ID_NUMBER }]);
});

test("an ID number leaves a removed member's device", async ({
  owner,
  staff,
  staffDevice,
  product,
}) => {
  await saveSaleWithBuyer(staffDevice, product);
  await owner.saveInputs(buildRemoval(staff));
  await staffDevice.pushAll();

  expect(hasIdNumber(staffDevice)).toBe(false);
});
