import {
  getProductSales,
  getStockOverview,
  listStockMovements,
} from '@books/replica/queries/stock';
import { describe, expect } from 'vitest';
import { buildInput, buildProduct, buildSale } from '../../../../test/support/change-builders.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';
import { test } from './stock-fixtures.ts';

describe('a product’s sales to date', () => {
  test('are net of returns', async ({ device, database, product }) => {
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

  test('leave out void sales', async ({ device, database, product }) => {
    const [{ id }] = await device.saveInputs(buildSale(product, 12));
    await device.saveInputs(buildInput('sale.void', { id }));
    expect(await getProductSales(database, product.id)).toEqual({ qty: 0, amount: 0, profit: 0 });
  });

  test('have no profit for staff without viewProfit', async ({
    device,
    product,
    openStaffDatabase,
  }) => {
    await device.saveInputs(buildSale(product, 12));
    expect(await getProductSales(await openStaffDatabase({}), product.id)).toMatchObject({
      amount: toFen(960),
      profit: null,
    });
  });
});

test('movements carry a running stock that skips void lines', async ({
  device,
  database,
  product,
  customer,
}) => {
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
  test('sums the stock and recent purchases', async ({ device, database, product }) => {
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

  test('has no money for staff without viewCost', async ({ openStaffDatabase }) => {
    expect(await getStockOverview(await openStaffDatabase({ viewProfit: true }), 0)).toMatchObject({
      stockValue: null,
      purchaseCount: 2,
      purchaseTotal: null,
    });
  });
});
