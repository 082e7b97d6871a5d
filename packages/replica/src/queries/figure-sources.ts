import type { DocumentCollection } from '@books/ledger';
import type { SqlValue } from '../storage/sql-driver.ts';
import { ENTRY_TENDER_SQL } from './day-close.ts';
import type { DayCloseAccount } from './day-close.ts';
import { PROFIT_LINE_BY_ACCOUNT, PROFIT_LINE_BY_FLOW } from './net-profit.ts';
import type { ProfitLine } from './net-profit.ts';
import { SALES_GROUP_CONDITIONS } from './sales-groups.ts';
import type { SalesDimension } from './sales-groups.ts';
import { SALES_AMOUNT_SQL, SALES_LINES_SQL } from './sales-totals.ts';
import { STOCK_FLOW_SQL } from './stock-flows.ts';
import type { StockFlow } from './stock-flows.ts';

/** Identifies one figure of a report. An omitted filter matches every row. */
export type Figure =
  | { report: 'sales'; dimension?: SalesDimension; groupKey?: string }
  | { report: 'netProfit'; line: ProfitLine }
  | { report: 'stock'; productId?: string; flow?: StockFlow }
  | ({ report: 'dayClose'; account: DayCloseAccount } & DayCloseFilter);

export interface DayCloseFilter {
  collection?: DocumentCollection;
  tender?: string;
  createdBy?: string;
}

/** The rows, aliased `l`, that a figure sums. */
export interface FigureSource {
  table: 'entries' | 'stockLines';
  /** What a row adds to the figure. */
  amountSql: string;
  profitSql?: string;
  qtySql?: string;
  conditions: SqlCondition[];
}

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export function listFigureSources(figure: Figure): FigureSource[] {
  switch (figure.report) {
    case 'sales':
      return [createSalesSource(figure.dimension, figure.groupKey)];
    case 'netProfit':
      return listProfitLineSources(figure.line);
    case 'stock':
      return [createStockSource(figure.flow, figure.productId)];
    case 'dayClose':
      // Sales are credits, and the day close shows them as a positive figure.
      return [createEntrySource(figure.account, figure.account === 'sales' ? -1 : 1, figure)];
  }
}

/** Returns the condition `sql` with its one parameter, or none if `value` is undefined. */
function createFilter(sql: string, value: string | undefined): SqlCondition[] {
  return value === undefined ? [] : [{ sql, parameters: [value] }];
}

function createSalesSource(dimension: SalesDimension | undefined, groupKey = ''): FigureSource {
  return {
    table: 'stockLines',
    amountSql: SALES_AMOUNT_SQL,
    profitSql: `${SALES_AMOUNT_SQL} - l.cost`,
    qtySql: '-l.delta',
    conditions: [
      { sql: SALES_LINES_SQL, parameters: [] },
      ...(dimension ? createFilter(SALES_GROUP_CONDITIONS[dimension], groupKey) : []),
    ],
  };
}

function createStockSource(flow: string | undefined, productId?: string): FigureSource {
  return {
    table: 'stockLines',
    amountSql: '-l.cost',
    qtySql: 'l.delta',
    conditions: [
      { sql: 'l.delta <> 0', parameters: [] },
      ...createFilter(`${STOCK_FLOW_SQL} = ?`, flow),
      ...createFilter('l.productId = ?', productId),
    ],
  };
}

/** A `sign` of 1 counts debits as positive, and −1 counts credits as positive. */
function createEntrySource(
  account: string,
  sign: 1 | -1,
  filter: DayCloseFilter = {},
): FigureSource {
  return {
    table: 'entries',
    amountSql: `${sign} * l.amount`,
    conditions: [
      ...createFilter('l.account = ?', account),
      ...createFilter('l.collection = ?', filter.collection),
      ...createFilter(`${ENTRY_TENDER_SQL} = ?`, filter.tender),
      ...createFilter('l.createdBy = ?', filter.createdBy),
    ],
  };
}

function listProfitLineSources(line: ProfitLine): FigureSource[] {
  const listKeys = (lineByKey: Record<string, ProfitLine | undefined>) =>
    Object.keys(lineByKey).filter((key) => lineByKey[key] === line);
  return [
    ...listKeys(PROFIT_LINE_BY_ACCOUNT).map((account) => createEntrySource(account, -1)),
    ...listKeys(PROFIT_LINE_BY_FLOW).map((flow) => createStockSource(flow)),
  ];
}
