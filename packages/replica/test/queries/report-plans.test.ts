import { getTimeRange } from '@books/ledger';
import { listDayCloseRows } from '@books/replica/queries/day-close';
import { getNetProfitReport } from '@books/replica/queries/net-profit';
import { listSalesGroups, SALES_DIMENSIONS } from '@books/replica/queries/sales-groups';
import { getSalesTotals, listPeriodTotals } from '@books/replica/queries/sales-totals';
import { getStockValueReport, listStockReportRows } from '@books/replica/queries/stock-report';
import { expect, test } from 'vitest';
import { copyToDatabase } from '../../../../test/support/ledger-database.ts';
import { LedgerShop } from '../../../../test/support/ledger-shop.ts';
import { openNodeSqlDriver } from '../../../../test/support/node-sql-driver.ts';
import { toFen } from '../../../../test/support/units.ts';

const UTC_OFFSET_MINUTES = 480;
const MARCH_1 = { start: '2026-03-01', end: '2026-03-01' };
const DAY_RANGE = getTimeRange(MARCH_1, UTC_OFFSET_MINUTES);

/** Returns the steps of SQLite's plans for `query` that read stockLines or entries. */
async function listHistoryReads(query, ...args) {
  const shop = new LedgerShop();
  await shop.buyPacks(await shop.addProduct(), 20, toFen(800));
  const driver = openNodeSqlDriver();
  const database = await copyToDatabase(shop, { driver });
  const { executeQuery } = driver;
  const steps = [];
  driver.executeQuery = async (sql, parameters) => {
    steps.push(...(await executeQuery(`explain query plan ${sql}`, parameters)));
    return executeQuery(sql, parameters);
  };
  await query(database, ...args);
  return steps
    .map((step) => step.detail)
    .filter((detail) => /^(SCAN|SEARCH) (l|stockLines|entries)\b/.test(detail));
}

test.each([
  ['sales totals', getSalesTotals, DAY_RANGE],
  ['sales by day', listPeriodTotals, [MARCH_1], UTC_OFFSET_MINUTES],
  ...SALES_DIMENSIONS.map((name) => [`sales by ${name}`, listSalesGroups, name, DAY_RANGE]),
  ['net profit', getNetProfitReport, DAY_RANGE],
  ['stock quantities', listStockReportRows, DAY_RANGE],
  ['stock value', getStockValueReport, DAY_RANGE],
  ['the day close', listDayCloseRows, DAY_RANGE],
])('the query for %s reads only a time range of a covering index', async (_, query, ...args) => {
  const reads = await listHistoryReads(query, ...args);

  expect(reads).not.toEqual([]);
  for (const read of reads) expect(read).toMatch(/^SEARCH .* COVERING INDEX .*at>\?/);
});
