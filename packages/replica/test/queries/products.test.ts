import { parseLabel } from '@books/ledger';
import {
  listProducts,
  listProductsByLabel,
  listProductsForBill,
} from '@books/replica/queries/products';
import { describe, expect } from 'vitest';
import { buildInput, buildProduct, buildSale } from '../../../../test/support/change-builders.ts';
import { test } from './stock-fixtures.ts';

test('often-sold products stay first on a bill after a large stock-take', async ({
  device,
  database,
  product,
}) => {
  const [unsold] = await device.saveInputs(buildProduct({ name: '氨水' }), buildSale(product, 1));
  const lines = Array(200).fill({ productId: unsold.id, qty: 0 });
  const buildCount = () => buildInput('adjustment.post', { kind: 'count', reason: '', lines });
  await device.saveInputs(...Array.from({ length: 4 }, buildCount));

  expect(await listProductsForBill(database, { limit: 1 })).toMatchObject([{ id: product.id }]);
});

describe('finding a product by its code', () => {
  test.for([
    [{ barcode: '012345678905' }, '0012345678905'],
    [{ barcode: '0012345678905' }, '012345678905'],
    [{ traceKey: '12308841005' }, 'http://example.com/ny?c=12308841005260627001000011857410'],
    [{ traceKey: '郑单958|甲种业' }, '品种名称：郑单958\n生产经营者：甲种业\n0001'],
  ])('%j matches a scan of %j', async ([fields, code], { device, database }) => {
    const [{ id }] = await device.saveInputs(buildProduct(fields));
    expect(await listProductsByLabel(database, parseLabel(code))).toMatchObject([{ id }]);
  });

  test('an empty code matches nothing', async ({ device, database }) => {
    await device.saveInputs(buildProduct({ barcode: '' }));
    expect(await listProductsByLabel(database, parseLabel(''))).toEqual([]);
  });

  test('a search for a whole trace code finds its product', async ({ device, database }) => {
    const [{ id }] = await device.saveInputs(buildProduct({ traceKey: '12308841005' }));
    const search = '12308841005260627001000011857410';
    expect(await listProducts(database, { search, limit: 10 })).toMatchObject([{ id }]);
  });

  test('a search for an EAN-13 finds its UPC-A', async ({ device, database }) => {
    const [{ id }] = await device.saveInputs(buildProduct({ barcode: '012345678905' }));
    expect(await listProducts(database, { search: '0012345678905', limit: 10 })).toMatchObject([
      { id },
    ]);
  });
});
