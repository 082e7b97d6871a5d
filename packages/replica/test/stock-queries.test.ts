import { randomUUID } from 'node:crypto';
import { DAY_MS, parseLabel } from '@books/ledger';
import { findExpiredGoods, listExpiringBatches } from '@books/replica/queries/expiry';
import {
  listProducts,
  listProductsByLabel,
  listProductsForBill,
} from '@books/replica/queries/products';
import {
  getProductSales,
  getStockOverview,
  listStockMovements,
} from '@books/replica/queries/stock';
import { buildStockTakeChanges, reconcileCounts } from '@books/replica/queries/stock-take';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buildInput, buildProduct, buildSale } from '../../../test/support/change-builders.ts';
import { buildAdjustment } from '../../../test/support/stock-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { toFen, toQty } from '../../../test/support/units.ts';

let server, owner, device, database, product, customer;

beforeAll(async () => {
  server = await TestServer.start();
});

afterAll(() => server.dispose());

beforeEach(async () => {
  owner = await server.createOwner();
  ({ product, customer } = await owner.seedStock({ perPack: 1 }));
  device = await TestDevice.openSynced(owner);
  database = device.database;
});

async function openStaffDatabase(perms) {
  await device.syncAll();
  return (await TestDevice.openSynced(await server.createStaff(owner, perms))).database;
}

test('often-sold products stay first on a bill after a large stock-take', async () => {
  const [unsold] = await device.saveInputs(buildProduct({ name: '氨水' }), buildSale(product, 1));
  const lines = Array(200).fill({ productId: unsold.id, qty: 0 });
  const buildCount = () => buildInput('adjustment.post', { kind: 'count', reason: '', lines });
  await device.saveInputs(...Array.from({ length: 4 }, buildCount));

  expect(await listProductsForBill(database, { limit: 1 })).toMatchObject([{ id: product.id }]);
});

describe('finding a product by its code', () => {
  test.each([
    [{ barcode: '012345678905' }, '0012345678905'],
    [{ barcode: '0012345678905' }, '012345678905'],
    [{ traceKey: '12308841005' }, 'http://example.com/ny?c=12308841005260627001000011857410'],
    [{ traceKey: '郑单958|甲种业' }, '品种名称：郑单958\n生产经营者：甲种业\n0001'],
  ])('%j matches a scan of %j', async (fields, code) => {
    const [{ id }] = await device.saveInputs(buildProduct(fields));
    expect(await listProductsByLabel(database, parseLabel(code))).toMatchObject([{ id }]);
  });

  test('an empty code matches nothing', async () => {
    await device.saveInputs(buildProduct({ barcode: '' }));
    expect(await listProductsByLabel(database, parseLabel(''))).toEqual([]);
  });

  test('a search for a whole trace code finds its product', async () => {
    const [{ id }] = await device.saveInputs(buildProduct({ traceKey: '12308841005' }));
    const search = '12308841005260627001000011857410';
    expect(await listProducts(database, { search, limit: 10 })).toMatchObject([{ id }]);
  });

  test('a search for an EAN-13 finds its UPC-A', async () => {
    const [{ id }] = await device.saveInputs(buildProduct({ barcode: '012345678905' }));
    expect(await listProducts(database, { search: '0012345678905', limit: 10 })).toMatchObject([
      { id },
    ]);
  });
});

describe('a product’s sales to date', () => {
  test('are net of returns', async () => {
    const [sale] = await device.saveInputs(buildSale(product, 12));
    await device.saveInputs(
      buildInput('saleReturn.post', {
        saleId: sale.id,
        lines: [{ line: 0, qty: toQty(3) }],
        refund: toFen(240),
        method: 'cash',
      }),
    );
    expect(await getProductSales(database, product.id)).toEqual({
      qty: toQty(9),
      amount: toFen(720),
      profit: toFen(270),
    });
  });

  test('leave out void sales', async () => {
    const [{ id }] = await device.saveInputs(buildSale(product, 12));
    await device.saveInputs(buildInput('sale.void', { id }));
    expect(await getProductSales(database, product.id)).toEqual({ qty: 0, amount: 0, profit: 0 });
  });

  test('have no profit for staff without viewProfit', async () => {
    await device.saveInputs(buildSale(product, 12));
    expect(await getProductSales(await openStaffDatabase({}), product.id)).toMatchObject({
      amount: toFen(960),
      profit: null,
    });
  });
});

test('movements carry a running stock that skips void lines', async () => {
  const [{ id }] = await device.saveInputs(
    buildSale(product, 5),
    buildSale(product, 2, toFen(80), { customerId: customer.id }),
  );
  await device.saveInputs(buildInput('sale.void', { id }));

  expect(await listStockMovements(database, product.id, 10)).toMatchObject([
    { kind: 'sale', partyName: '客户甲', stockAfter: toQty(18) },
    { kind: 'sale', status: 'void' },
    { kind: 'purchase', partyName: '供应商甲', stockAfter: toQty(20) },
    { kind: 'purchase', stockAfter: toQty(10) },
  ]);
});

describe('the stock overview', () => {
  test('sums the stock and recent purchases', async () => {
    await device.saveInputs(buildSale(product, 12), buildProduct({ lowStock: toQty(1) }));
    expect(await getStockOverview(database, 0)).toEqual({
      productCount: 2,
      lowStockCount: 1,
      archivedCount: 0,
      stockValue: toFen(480),
      purchaseCount: 2,
      purchaseTotal: toFen(1100),
    });
  });

  test('has no money for staff without viewCost', async () => {
    expect(await getStockOverview(await openStaffDatabase({ viewProfit: true }), 0)).toMatchObject({
      stockValue: null,
      purchaseCount: 2,
      purchaseTotal: null,
    });
  });
});

describe('expiring batches', () => {
  test('are those expired or within 90 days of it, earliest first', async () => {
    const dates = ['2026-05-31', '2026-05-30', '2026-02-28', '2026-03-01'];
    await device.saveInputs(
      ...dates.map((expiresOn, index) =>
        buildAdjustment('opening', product, 21 + index, { expiresOn }),
      ),
    );

    expect(await listExpiringBatches(database, '2026-03-01')).toMatchObject([
      { expiresOn: '2026-02-28', isExpired: true, product: { name: '复合肥' } },
      { expiresOn: '2026-03-01', isExpired: false },
      { expiresOn: '2026-05-30', isExpired: false },
    ]);
  });

  test('leave out what is sold out', async () => {
    await device.saveInputs(
      buildAdjustment('opening', product, 21, { expiresOn: '2026-02-28' }),
      buildSale(product, 21),
    );
    expect(await listExpiringBatches(database, '2026-03-01')).toEqual([]);
  });
});

test.each([
  [[20], undefined],
  [[20, 0.5], { name: '复合肥', expiresOn: '2026-02-28' }],
])(
  'with 20 good packs before an expired one, lines of %j find %j',
  async (quantities, expected) => {
    await device.saveInputs(buildAdjustment('opening', product, 21, { expiresOn: '2026-02-28' }));
    const lines = quantities.map((quantity) => ({ productId: product.id, qty: toQty(quantity) }));
    expect(await findExpiredGoods(database, lines, '2026-03-01')).toEqual(expected);
  },
);

describe('a stock-take', () => {
  /** Counts now, and moves the device's clock on so that later changes follow the count. */
  function countPacks({ id: productId }, packs) {
    const countedAt = device.getTime() + DAY_MS;
    device.clockOffset += 2 * DAY_MS;
    return { productId, perPack: 1, qty: toQty(packs), countedAt };
  }

  async function saveCounts(...counts) {
    const changes = buildStockTakeChanges(
      await reconcileCounts(database, counts),
      '盘点',
      randomUUID,
    );
    const saved = await device.saveInputs(...changes);
    return Promise.all(saved.map((adjustment) => device.getRecord('adjustments', adjustment)));
  }

  test('does not put back what was sold after the count', async () => {
    const count = countPacks(product, 19);
    await device.saveInputs(buildSale(product, 3));
    expect(await saveCounts(count)).toMatchObject([
      { lines: [{ qty: toQty(19), delta: toQty(-1) }] },
    ]);
    expect((await device.getRecord('products', product)).stock).toBe(toQty(16));
  });

  test('does not deduct twice a sale from before the count that syncs after it', async () => {
    await owner.saveInputs(buildSale(product, 2));
    const count = countPacks(product, 18);
    await device.pullAll();
    expect(await saveCounts(count)).toMatchObject([{ lines: [{ qty: toQty(18), delta: 0 }] }]);
  });

  test('ignores a later sale that was voided', async () => {
    const count = countPacks(product, 20);
    const [{ id }] = await device.saveInputs(buildSale(product, 3));
    await device.saveInputs(buildInput('sale.void', { id }));
    expect(await saveCounts(count)).toMatchObject([{ lines: [{ delta: 0 }] }]);
  });

  test('leaves a shortfall when more was sold than was counted', async () => {
    const count = countPacks(product, 2);
    await device.saveInputs(buildSale(product, 5));
    await saveCounts(count);
    expect((await device.getRecord('products', product)).stock).toBe(toQty(-3));
  });

  test('drops a count that a later count supersedes', async () => {
    const count = countPacks(product, 18);
    await device.saveInputs(buildAdjustment('count', product, 18));
    expect(await reconcileCounts(database, [count])).toEqual([]);
  });

  test('drops a count made under another pack size', async () => {
    const [newProduct] = await device.saveInputs(buildProduct());
    const count = countPacks(newProduct, 5);
    await device.saveInputs(buildInput('product.save', { id: newProduct.id, perPack: 40 }));
    expect(await reconcileCounts(database, [count])).toEqual([]);
  });

  test('of 201 products becomes two documents', async () => {
    const products = await device.saveInputs(...Array.from({ length: 201 }, () => buildProduct()));
    const adjustments = await saveCounts(
      ...products.map((newProduct) => countPacks(newProduct, 1)),
    );
    expect(adjustments.map((adjustment) => adjustment.lines.length)).toEqual([200, 1]);
  });
});
