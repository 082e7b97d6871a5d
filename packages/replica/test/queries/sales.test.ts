import { ShopDatabase } from '@books/replica';
import { listLastPrices, listTillProducts } from '@books/replica/queries/bills';
import { listSoldLines } from '@books/replica/queries/sale-returns';
import { listSalesJournal } from '@books/replica/queries/sales';
import { beforeAll, expect, test } from 'vitest';
import { openNodeSqlDriver } from '../../../../test/support/node-sql-driver.ts';

let database;

function buildSaleRecord(at, customerId, productId, price, fields) {
  const lines = [{ productId, price, unit: 'pack', qty: 2000 }];
  return {
    id: `sale${at}`,
    at,
    receiptNumber: `1-00${at}`,
    status: 'posted',
    customerId,
    lines,
    ...fields,
  };
}

function buildStockLine({ id, at, status, customerId, lines: [{ productId }] }) {
  return {
    id: `${id}:0`,
    documentId: id,
    kind: 'sale',
    at,
    status,
    productId,
    partyId: customerId,
  };
}

beforeAll(async () => {
  const sales = [
    buildSaleRecord(10, 'first', 'urea', 8000, { returnIds: ['return25'] }),
    buildSaleRecord(20, 'merged', 'urea', 7800),
    buildSaleRecord(30, 'first', 'urea', 7000, { status: 'void' }),
    buildSaleRecord(40, 'first', 'film', 0),
    buildSaleRecord(50, undefined, 'urea', 8200),
  ];
  const records = {
    sales,
    stockLines: sales.map(buildStockLine),
    saleReturns: [
      {
        id: 'return25',
        at: 25,
        saleId: 'sale10',
        customerId: 'first',
        lines: [{ productId: 'urea', line: 0, qty: 1000 }],
      },
    ],
    products: [
      { id: 'urea', name: '尿素', archived: false },
      { id: 'film', name: '地膜', archived: false },
    ],
    customers: [
      { id: 'first', name: '客户甲' },
      { id: 'merged', name: '客户乙', mergedIntoId: 'first' },
    ],
  };
  database = await ShopDatabase.open(openNodeSqlDriver());
  await database.runWrite(async (batch) => batch.putRecords(records));
});

test.each([
  [
    'sales and returns, newest first',
    { limit: 5 },
    ['sale50', 'sale40', 'sale30', 'return25', 'sale20'],
  ],
  ['a period without its end', { range: { from: 20, to: 30 } }, ['return25', 'sale20']],
  ['part of a receipt number', { search: '００５０' }, ['sale50']],
  [
    'a customer, with merged records',
    { search: 'khj' },
    ['sale40', 'sale30', 'return25', 'sale20', 'sale10'],
  ],
  ['a customer within a period', { search: 'khj', range: { from: 35, to: 60 } }, ['sale40']],
  ['nothing for an unknown name', { search: "%'" }, []],
])('the journal lists %s', async (_, filter, expectedIds) => {
  const entries = await listSalesJournal(database, { limit: 10, ...filter });

  expect(entries.map(({ document }) => document.id)).toEqual(expectedIds);
});

test('a last price ignores voided sales, gifts and other customers', async () => {
  expect(await listLastPrices(database, 'first')).toMatchObject([
    { productId: 'urea', price: 7800 },
  ]);
});

test.each([
  [{}, ['sale50', 'sale40', 'sale20', 'sale10']],
  [{ customerId: 'first' }, ['sale40', 'sale20', 'sale10']],
  [{ productId: 'urea' }, ['sale50', 'sale20', 'sale10']],
  [{ customerId: 'first', productId: 'urea' }, ['sale20', 'sale10']],
])('sold lines are filtered by %j', async (filter, expectedIds) => {
  const lines = await listSoldLines(database, { limit: 10, ...filter });

  expect(lines.map(({ sale }) => sale.id)).toEqual(expectedIds);
});

test('a sold line counts only the returns of its own sale', async () => {
  const lines = await listSoldLines(database, { limit: 10 });

  expect(lines.map((line) => line.returnedQty)).toEqual([0, 0, 0, 1000]);
});

test('pinned products come before often-sold ones', async () => {
  const products = await listTillProducts(database, { limit: 10, pinnedIds: ['film', 'deleted'] });

  expect(products.map(({ id }) => id)).toEqual(['film', 'urea']);
});
