// Net profit = −Σ entries of the accounts that are neither balances nor opening figures
//              −Σ cost of the stock lines that are not opening stock.
// The two tables below only choose the line of the report that shows each part.

import type { LedgerAccount, TimeRange } from '@books/ledger';
import { sum, sumBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { sumStockFlows } from './stock-flows.ts';
import type { StockFlow } from './stock-flows.ts';

export const GROSS_PROFIT_LINES = ['sales', 'saleReturns', 'costOfSales', 'costOfReturns'] as const;
export const OTHER_PROFIT_LINES = [
  'stockLosses',
  'stockGains',
  'writeOffs',
  'surcharges',
  'rebates',
  'purchaseReturns',
  'transfers',
  'expenses',
] as const;
export const PROFIT_LINES = [...GROSS_PROFIT_LINES, ...OTHER_PROFIT_LINES] as const;
export type ProfitLine = (typeof PROFIT_LINES)[number];

export const PROFIT_LINE_BY_ACCOUNT: Record<LedgerAccount, ProfitLine | undefined> = {
  money: undefined,
  receivable: undefined,
  payable: undefined,
  opening: undefined,
  sales: 'sales',
  saleReturns: 'saleReturns',
  // A purchase's entry and its stock lines always cancel.
  purchases: undefined,
  purchaseReturns: 'purchaseReturns',
  writeOffs: 'writeOffs',
  surcharges: 'surcharges',
  rebates: 'rebates',
  expenses: 'expenses',
};

export const PROFIT_LINE_BY_FLOW: Record<StockFlow, ProfitLine | undefined> = {
  opening: undefined,
  sale: 'costOfSales',
  saleReturn: 'costOfReturns',
  loss: 'stockLosses',
  gain: 'stockGains',
  purchaseReturn: 'purchaseReturns',
  purchase: undefined,
  // A transfer's two lines differ only if it ran short and the shortfall settled at another cost.
  transferIn: 'transfers',
  transferOut: 'transfers',
};

export interface NetProfitReport {
  /** What each line adds to profit. Costs are negative. */
  amounts: Record<ProfitLine, number>;
  grossProfit: number;
  netProfit: number;
  /** Stock lines whose cost is an estimate until stock arrives. */
  estimatedCount: number;
}

/** Needs a device that may see costs: any other lacks the entries of purchases and suppliers. */
export async function getNetProfitReport(
  database: ShopDatabase,
  range: TimeRange,
): Promise<NetProfitReport> {
  const accounts = await sumAccounts(database, range);
  const flows = await sumStockFlows(database, range);
  const parts = [
    ...accounts.map(({ account, credit }) => [PROFIT_LINE_BY_ACCOUNT[account], credit] as const),
    ...flows.map(({ flow, value }) => [PROFIT_LINE_BY_FLOW[flow], value] as const),
  ];
  const amounts = {} as Record<ProfitLine, number>;
  for (const line of PROFIT_LINES) {
    amounts[line] = sumBy(parts, ([partLine, amount]) => (partLine === line ? amount : 0));
  }
  return {
    amounts,
    grossProfit: sumBy(GROSS_PROFIT_LINES, (line) => amounts[line]),
    netProfit: sum(Object.values(amounts)),
    estimatedCount: sumBy(flows, (flow) => flow.estimatedCount),
  };
}

function sumAccounts(database: ShopDatabase, { from, to }: TimeRange) {
  return database.selectRows<{ account: LedgerAccount; credit: number }>(
    `select account, -sum(amount) as credit from entries
     where account in (select key from json_each(?)) and at >= ? and at < ? and status = 'posted'
     group by account`,
    // JSON omits the accounts that have no line.
    [JSON.stringify(PROFIT_LINE_BY_ACCOUNT), from, to],
  );
}
