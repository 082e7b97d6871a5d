import { DAY_MS, getTimeRange } from '@books/ledger';
import { listActivities } from '@books/replica/queries/activities';
import { listDayCloseRows } from '@books/replica/queries/day-close';
import { listFigureDocuments } from '@books/replica/queries/figure-documents';
import { getNetProfitReport } from '@books/replica/queries/net-profit';
import { listSalesGroups, SALES_DIMENSIONS } from '@books/replica/queries/sales-groups';
import { getSalesTotals, listPeriodTotals } from '@books/replica/queries/sales-totals';
import { getShopBalances } from '@books/replica/queries/shop-balances';
import { getProductSales } from '@books/replica/queries/stock';
import { listStockReportRows } from '@books/replica/queries/stock-report';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildRepayment } from '../../../../test/support/change-builders.ts';
import { copyToDatabase } from '../../../../test/support/ledger-database.ts';
import { LedgerShop, START_TIME } from '../../../../test/support/ledger-shop.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';

const UTC_OFFSET_MINUTES = 480;
const MARCH_1 = { start: '2026-03-01', end: '2026-03-01' };
const DAY_RANGE = getTimeRange(MARCH_1, UTC_OFFSET_MINUTES);

let shop, product, customer;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct({ packPrice: toFen(1000) });
  customer = await shop.addCustomer({ village: '东村' });
  await shop.buyPacks(product, 20, toFen(800));
});

const runQuery = async (query, ...args) => query(await copyToDatabase(shop), ...args);

const sellOnCredit = (packs, { id }, fields) =>
  shop.sellPacks(product, packs, toFen(1000), { customerId: id, paid: 0, ...fields });

describe('15 sold at ¥1,000 that cost ¥800, of which 1 comes back', () => {
  const expected = { total: toFen(14_000), profit: toFen(2800) };

  beforeEach(async () => {
    await shop.returnSale(await sellOnCredit(15, customer), 1);
  });

  test("is ¥14,000 and ¥2,800 in the period's totals, from one sale", async () => {
    expect(await runQuery(getSalesTotals, DAY_RANGE)).toMatchObject({ ...expected, saleCount: 1 });
  });

  test('is ¥14,000 and ¥2,800 by day', async () => {
    const days = await runQuery(listPeriodTotals, [MARCH_1], UTC_OFFSET_MINUTES);

    expect(days).toMatchObject([expected]);
  });

  test.each(SALES_DIMENSIONS)('is ¥14,000 and ¥2,800 by %s', async (dimension) => {
    expect(await runQuery(listSalesGroups, dimension, DAY_RANGE)).toMatchObject([expected]);
  });

  test("is ¥14,000 and ¥2,800 in the product's totals to date", async () => {
    expect(await runQuery(getProductSales, product.id)).toMatchObject({
      amount: expected.total,
      profit: expected.profit,
    });
  });

  test('is ¥2,800 of net profit, with the return on lines of its own', async () => {
    expect(await runQuery(getNetProfitReport, DAY_RANGE)).toMatchObject({
      amounts: {
        sales: toFen(15_000),
        saleReturns: toFen(-1000),
        costOfSales: toFen(-12_000),
        costOfReturns: toFen(800),
      },
      netProfit: expected.profit,
    });
  });

  test('is 21 in, 15 out and 6 left in the stock report', async () => {
    expect(await runQuery(listStockReportRows, DAY_RANGE)).toMatchObject([
      { inQty: toQty(21), outQty: toQty(15), closingQty: toQty(6), closingValue: toFen(4800) },
    ]);
  });

  test('has the return and the sale behind it, newest first', async () => {
    const summary = { partyName: '客户甲', productNames: ['复合肥'] };

    expect(await runQuery(listFigureDocuments, { report: 'sales' }, DAY_RANGE, 10)).toMatchObject([
      { collection: 'saleReturns', amount: toFen(-1000), profit: toFen(-200), summary },
      { collection: 'sales', amount: toFen(15_000), profit: toFen(3000), summary },
    ]);
  });
});

test("a sale at 06:30 belongs to the shop's day, not to the UTC day before", async () => {
  await sellOnCredit(1, customer, { at: Date.parse('2026-03-01T06:30:00+08:00') });
  const periods = [{ start: '2026-02-28', end: '2026-02-28' }, MARCH_1];

  const days = await runQuery(listPeriodTotals, periods, UTC_OFFSET_MINUTES);

  expect(days.map((day) => day.saleCount)).toEqual([0, 1]);
});

test('a chain of merged customers is reported under the last one', async () => {
  const second = await shop.addCustomer({ name: '客户乙' });
  const third = await shop.addCustomer({ name: '客户丙', village: '西村' });
  for (const buyer of [customer, second, third]) await sellOnCredit(1, buyer);
  await shop.postChange('customerMerge.post', { sourceId: customer.id, targetId: second.id });
  await shop.postChange('customerMerge.post', { sourceId: second.id, targetId: third.id });

  expect(await runQuery(listSalesGroups, 'customer', DAY_RANGE)).toMatchObject([
    { key: third.id, name: '客户丙', detail: '西村', total: toFen(3000) },
  ]);
});

test('groups can be ranked by profit instead of sales', async () => {
  const seed = await shop.addProduct({ name: '玉米种' });
  await shop.buyPacks(seed, 1, toFen(100));
  await shop.sellPacks(seed, 1, toFen(500));
  await shop.sellPacks(product, 1);

  const groups = await runQuery(listSalesGroups, 'product', DAY_RANGE, { order: 'profit' });

  expect(groups.map((group) => group.name)).toEqual(['玉米种', '复合肥']);
});

test('profit counts as estimated until a purchase settles the shortfall', async () => {
  await shop.sellPacks(product, 22);
  expect(await runQuery(getSalesTotals, DAY_RANGE)).toMatchObject({ estimatedCount: 1 });

  await shop.buyPacks(product, 2, toFen(900));

  expect(await runQuery(getSalesTotals, DAY_RANGE)).toMatchObject({ estimatedCount: 0 });
});

test("one customer's credit does not lower what the others owe", async () => {
  const prepayer = await shop.addCustomer({ name: '客户乙' });
  await sellOnCredit(1, customer);
  await shop.postInput(buildRepayment(prepayer.id, toFen(300), { prepayment: true }));

  expect(await runQuery(getShopBalances)).toMatchObject({
    customerDebt: toFen(1000),
    customerCredit: toFen(300),
  });
});

test('the day close splits a payment between WeChat and Alipay', async () => {
  const secondPayment = { method: 'mobile', channel: 'alipay', amount: toFen(400) };
  await shop.sellPacks(product, 1, toFen(1000), {
    method: 'mobile',
    channel: 'wechat',
    secondPayment,
  });

  const rows = await runQuery(listDayCloseRows, DAY_RANGE);

  expect(rows.filter((row) => row.account === 'money')).toMatchObject([
    { tender: 'alipay', amount: toFen(400) },
    { tender: 'wechat', amount: toFen(600) },
  ]);
});

test('the stock report has no value on a device that may not see costs', async () => {
  const database = await copyToDatabase(shop, { accessLevel: 'profit' });

  expect(await listStockReportRows(database, DAY_RANGE)).toMatchObject([
    { closingQty: toQty(20), closingValue: null },
  ]);
});

test("back-dating is listed on the day that it was done, with the document's date", async () => {
  const at = START_TIME - 3 * DAY_MS;
  await sellOnCredit(1, customer, { at });

  expect(await runQuery(listActivities, DAY_RANGE)).toMatchObject([
    { kind: 'backdating', summary: { at, partyName: '客户甲' } },
  ]);
});

test('activities can be narrowed to one kind by one member', async () => {
  const staff = shop.addStaff({ voidSale: true, editPrice: true });
  const discounted = await shop.sellPacks(product, 2, toFen(1000), { discount: toFen(5) }, staff);
  await shop.voidDocument('sale', discounted, staff);
  await shop.voidDocument('sale', await shop.sellPacks(product, 1));
  const filter = { ...DAY_RANGE, kind: 'void', createdBy: staff.userId };

  expect(await runQuery(listActivities, filter)).toMatchObject([
    { kind: 'void', documentId: discounted.id, amount: toFen(1995) },
  ]);
});
