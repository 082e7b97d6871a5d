import { DEFAULT_UTC_OFFSET_MINUTES, getTimeRange } from '@books/ledger';
import { sumExpensesByCategory } from '@books/replica/queries/expenses';
import { findLastPackCost, listReturnSources } from '@books/replica/queries/purchases';
import {
  listSupplierDocuments,
  sumSupplierDocumentsByMonth,
} from '@books/replica/queries/supplier-documents';
import { getSupplierTotals } from '@books/replica/queries/suppliers';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  buildInput,
  buildProduct,
  buildPurchase,
  buildSupplier,
} from '../../../../test/support/change-builders.ts';
import { TestDevice } from '../../../../test/support/test-device.ts';
import { TestServer } from '../../../../test/support/test-server.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';

const MARCH_START = Date.parse('2026-03-01T00:00:00+08:00');
let server, owner, device, product, supplier;

beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.dispose());
beforeEach(async () => {
  owner = await server.createOwner();
  device = await TestDevice.openSynced(owner);
  [product, supplier] = await device.saveInputs(buildProduct({ perPack: 40 }), buildSupplier());
});

const saveInput = async (input) => (await device.saveInputs(input))[0];
const buyPack = (yuan, fields, boughtProduct = product) =>
  saveInput(buildPurchase(boughtProduct, 1, toFen(yuan), { supplierId: supplier.id, ...fields }));
const voidPurchase = ({ id }) => saveInput(buildInput('purchase.void', { id }));
const sumPurchases = ({ database }) =>
  sumSupplierDocumentsByMonth(database, { collection: 'purchases' }, DEFAULT_UTC_OFFSET_MINUTES);
const listIds = (views) => views.map(({ document }) => document.id);

test('the last cost leaves out freight', async () => {
  await buyPack(80, { freight: toFen(5) });

  expect(await findLastPackCost(device.database, product.id)).toBe(toFen(80));
});

test('the last cost skips void purchases and free goods', async () => {
  await buyPack(80);
  await voidPurchase(await buyPack(800));
  await buyPack(0);

  expect(await findLastPackCost(device.database, product.id)).toBe(toFen(80));
});

test('the last cost skips free goods that bore freight', async () => {
  await buyPack(80);
  await buyPack(0, { freight: toFen(5) });

  expect(await findLastPackCost(device.database, product.id)).toBe(toFen(80));
});

test('before any purchase, the last cost is that of the opening stock', async () => {
  const lines = [{ productId: product.id, qty: toQty(100), packCost: toFen(76) }];
  await saveInput(buildInput('adjustment.post', { kind: 'opening', reason: '', lines }));

  expect(await findLastPackCost(device.database, product.id)).toBe(toFen(76));
});

test('monthly totals count posted purchases by the shop’s calendar', async () => {
  await buyPack(10, { at: MARCH_START - 1 });
  await buyPack(20, { at: MARCH_START });
  await voidPurchase(await buyPack(40, { at: MARCH_START }));

  expect(await sumPurchases(device)).toEqual({ '2026-02': toFen(10), '2026-03': toFen(20) });
});

test('a member without viewCost gets no monthly total instead of 0', async () => {
  await buyPack(10);
  await device.syncAll();
  const staffDevice = await TestDevice.openSynced(
    await server.createStaff(owner, { purchase: true }),
  );

  expect(await sumPurchases(staffDevice)).toEqual({});
});

test.each(['尿素', 'NS', '供应商乙', 'gysy'])(
  'searching purchases for %s finds only the match',
  async (search) => {
    await buyPack(10);
    const [urea, otherSupplier] = await device.saveInputs(
      buildProduct({ name: '尿素' }),
      buildSupplier({ name: '供应商乙' }),
    );
    const purchase = await buyPack(10, { supplierId: otherSupplier.id }, urea);

    const views = await listSupplierDocuments(
      device.database,
      { collection: 'purchases', search },
      10,
    );

    expect(listIds(views)).toEqual([purchase.id]);
  },
);

test('a product can be returned from its posted purchases only', async () => {
  const purchase = await buyPack(10);
  await voidPurchase(await buyPack(10));
  await buyPack(10, {}, await saveInput(buildProduct({ name: '尿素' })));

  const views = await listReturnSources(device.database, { productId: product.id }, 10);

  expect(listIds(views)).toEqual([purchase.id]);
});

test('a prepayment to one supplier does not lower what is owed to another', async () => {
  await buyPack(100);
  const { id: supplierId } = await saveInput(buildSupplier({ name: '供应商乙' }));
  await saveInput(
    buildInput('supplierPayment.post', { supplierId, amount: toFen(30), method: 'bank' }),
  );

  expect(await getSupplierTotals(device.database)).toMatchObject({
    owed: toFen(100),
    prepaid: toFen(30),
  });
});

test('a period’s expenses are summed by category, largest first', async () => {
  const buildExpense = (category, yuan, at) =>
    buildInput('expense.post', { category, amount: toFen(yuan), method: 'cash', at });
  await device.saveInputs(
    buildExpense('房租', 900, MARCH_START - 1),
    buildExpense('水电', 150, MARCH_START),
    buildExpense('油费', 100, MARCH_START),
    buildExpense('油费', 100, MARCH_START),
  );
  const range = getTimeRange(
    { start: '2026-03-01', end: '2026-03-31' },
    DEFAULT_UTC_OFFSET_MINUTES,
  );

  expect(await sumExpensesByCategory(device.database, range)).toEqual([
    { category: '油费', total: toFen(200) },
    { category: '水电', total: toFen(150) },
  ]);
});
