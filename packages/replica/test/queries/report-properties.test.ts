import { addDays, getShopDate, getTimeRange, HOUR_MS, listDates } from '@books/ledger';
import { ALL_TIME } from '@books/replica/queries/bounds';
import { listDayCloseRows } from '@books/replica/queries/day-close';
import { getFigureTotal, listFigureDocuments } from '@books/replica/queries/figure-documents';
import { getNetProfitReport, PROFIT_LINES } from '@books/replica/queries/net-profit';
import { listSalesGroups, SALES_DIMENSIONS } from '@books/replica/queries/sales-groups';
import { getSalesTotals, listPeriodTotals } from '@books/replica/queries/sales-totals';
import { getShopBalances } from '@books/replica/queries/shop-balances';
import { getStockValueReport, listStockReportRows } from '@books/replica/queries/stock-report';
import { range, sumBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { copyToDatabase } from '../../../../test/support/ledger-database.ts';
import { START_TIME } from '../../../../test/support/ledger-shop.ts';
import { generateHistory } from '../../../../test/support/random-history.ts';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 20);
const CHANGES_PER_SEED = 120;
const PERIODS_PER_SEED = 3;
const UTC_OFFSET_MINUTES = 480;
const FIRST_DATE = getShopDate(START_TIME, UTC_OFFSET_MINUTES);

const histories = [];
/** Each history with each of its random periods. */
const cases = [];

async function generateDeviceHistory(seed) {
  const getInterval = (random) => random.nextInteger(0, 6) * HOUR_MS;
  const history = await generateHistory(seed, CHANGES_PER_SEED, getInterval);
  return { ...history, database: await copyToDatabase(history.shop) };
}

function generateCase({ label, random, ...history }) {
  const start = addDays(FIRST_DATE, random.nextInteger(-1, 12));
  const period = { start, end: addDays(start, random.nextInteger(0, 8)) };
  const timeRange = getTimeRange(period, UTC_OFFSET_MINUTES);
  return { ...history, period, timeRange, label: `${label} start=${start} end=${period.end}` };
}

function listPosted(shop, collection, { from, to } = ALL_TIME) {
  return shop
    .listRecords(collection)
    .filter(({ status, at }) => status === 'posted' && at >= from && at < to);
}

/** Returns the value that opening stock, opening debts and opening supplier balances brought in. */
function sumOpeningFigures(shop) {
  const sumOpenings = (collection, field) =>
    sumBy(listPosted(shop, collection), (record) =>
      record.kind === 'opening' ? record[field] : 0,
    );
  return (
    sumOpenings('customerAdjustments', 'amount') -
    sumOpenings('supplierAdjustments', 'amount') -
    sumOpenings('adjustments', 'cost')
  );
}

const sumField = (rows, field) => sumBy(rows, (row) => row[field]);

const sumSales = (rows) => ({ total: sumField(rows, 'total'), profit: sumField(rows, 'profit') });

async function expectDocumentsToAddUp({ database, timeRange, label }, figure, expected) {
  const documents = await listFigureDocuments(database, figure, timeRange);
  const message = `${label} figure=${JSON.stringify(figure)}`;
  expect(sumField(documents, 'amount'), message).toBe(expected);
  expect(await getFigureTotal(database, figure, timeRange), message).toBe(expected);
}

beforeAll(async () => {
  for (const seed of range(1, SEED_COUNT + 1)) {
    const history = await generateDeviceHistory(seed);
    histories.push(history);
    cases.push(...range(PERIODS_PER_SEED).map(() => generateCase(history)));
  }
});
afterAll(() => Promise.all(histories.map(({ database }) => database.close())));

test("a period's totals are those of its sales less its returns", async () => {
  for (const { shop, database, timeRange, label } of cases) {
    const sales = listPosted(shop, 'sales', timeRange);
    const returns = listPosted(shop, 'saleReturns', timeRange);
    const total = sumField(sales, 'total') - sumField(returns, 'total');
    const cost = sumField(sales, 'cost') - sumField(returns, 'cost');

    expect(await getSalesTotals(database, timeRange), label).toMatchObject({
      total,
      profit: total - cost,
      saleCount: sales.length,
    });
  }
});

test("the totals by day add up to the period's", async () => {
  for (const { database, period, timeRange, label } of cases) {
    const days = listDates(period).map((date) => ({ start: date, end: date }));
    const rows = await listPeriodTotals(database, days, UTC_OFFSET_MINUTES);

    expect(await getSalesTotals(database, timeRange), label).toMatchObject(sumSales(rows));
  }
});

test.each(SALES_DIMENSIONS)("the totals by %s add up to the period's", async (dimension) => {
  for (const { database, timeRange, label } of cases) {
    const groups = await listSalesGroups(database, dimension, timeRange);

    expect(await getSalesTotals(database, timeRange), label).toMatchObject(sumSales(groups));
  }
});

test("the net profit report's gross profit is the sales report's profit", async () => {
  for (const { database, timeRange, label } of cases) {
    const { profit } = await getSalesTotals(database, timeRange);

    expect((await getNetProfitReport(database, timeRange)).grossProfit, label).toBe(profit);
  }
});

test('net profit so far is stock + customer balances − supplier balances + money', async () => {
  for (const { shop, database, label } of histories) {
    const balances = await getShopBalances(database);
    const rows = await listDayCloseRows(database, ALL_TIME);
    const netWorth =
      sumField(shop.listRecords('batches'), 'costLeft') +
      (balances.customerDebt - balances.customerCredit) -
      (balances.supplierDebt - balances.supplierPrepayment) +
      sumBy(rows, (row) => (row.account === 'money' ? row.amount : 0));

    const { netProfit } = await getNetProfitReport(database, ALL_TIME);

    expect(netProfit, label).toBe(netWorth - sumOpeningFigures(shop));
  }
});

test('the generated periods cover every line of net profit', async () => {
  const reports = await Promise.all(
    cases.map(({ database, timeRange }) => getNetProfitReport(database, timeRange)),
  );

  const zeroLines = PROFIT_LINES.filter((line) =>
    reports.every(({ amounts }) => amounts[line] === 0),
  );

  expect(zeroLines).toEqual([]);
});

test("the stock report's quantities follow from the moves since the shop opened", async () => {
  for (const { shop, database, timeRange, label } of cases) {
    const earlierLines = listPosted(shop, 'stockLines', { from: 0, to: timeRange.from });

    for (const row of await listStockReportRows(database, timeRange)) {
      const productLines = earlierLines.filter((line) => line.productId === row.id);
      expect(row.openingQty, label).toBe(sumField(productLines, 'delta'));
      expect(row.closingQty, label).toBe(row.openingQty + row.inQty - row.outQty);
    }
  }
});

test("the stock report's closing value is that of the moves since the shop opened", async () => {
  for (const { shop, database, timeRange, label } of cases) {
    const lines = listPosted(shop, 'stockLines', { from: 0, to: timeRange.to });
    const expected = sumBy(lines, (line) => -line.cost);

    const rows = await listStockReportRows(database, timeRange);

    expect(sumField(rows, 'closingValue'), label).toBe(expected);
    expect((await getStockValueReport(database, timeRange)).closingValue, label).toBe(expected);
  }
});

test.each(SALES_DIMENSIONS)('the documents of each %s add up to its sales', async (dimension) => {
  for (const testCase of cases) {
    const groups = await listSalesGroups(testCase.database, dimension, testCase.timeRange);
    for (const { key, total } of groups) {
      await expectDocumentsToAddUp(testCase, { report: 'sales', dimension, groupKey: key }, total);
    }
  }
});

test('the documents of each line of net profit add up to it', async () => {
  for (const testCase of cases) {
    const { amounts } = await getNetProfitReport(testCase.database, testCase.timeRange);
    for (const line of PROFIT_LINES) {
      await expectDocumentsToAddUp(testCase, { report: 'netProfit', line }, amounts[line]);
    }
  }
});

test('the documents of each stock flow add up to its value', async () => {
  for (const testCase of cases) {
    const { flows } = await getStockValueReport(testCase.database, testCase.timeRange);
    for (const { flow, value } of flows) {
      await expectDocumentsToAddUp(testCase, { report: 'stock', flow }, value);
    }
  }
});

test('the documents of each sum of money in the day close add up to it', async () => {
  for (const testCase of cases) {
    const rows = await listDayCloseRows(testCase.database, testCase.timeRange);
    for (const { amount, ...filter } of rows.filter((row) => row.account === 'money')) {
      await expectDocumentsToAddUp(testCase, { report: 'dayClose', ...filter }, amount);
    }
  }
});

test("a page of a figure's documents is the start of the whole list", async () => {
  const figures = [{ report: 'sales' }, { report: 'netProfit', line: 'purchaseReturns' }];
  for (const { database, label } of histories) {
    for (const figure of figures) {
      const all = await listFigureDocuments(database, figure, ALL_TIME);

      const page = await listFigureDocuments(database, figure, ALL_TIME, 3);

      expect(page, label).toEqual(all.slice(0, 3));
    }
  }
});
