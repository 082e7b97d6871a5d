// Closing figures are today's less what moved after the period, so that a report reads no line
// older than its period.

import type { TimeRange } from '@books/ledger';
import { sortBy, sumBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { ALL_TIME, NO_LIMIT } from './bounds.ts';
import type { Product } from './products.ts';
import { STOCK_FLOWS, sumStockFlows } from './stock-flows.ts';
import type { StockFlow } from './stock-flows.ts';

type ProductFields = 'id' | 'name' | 'spec' | 'perPack' | 'packUnit' | 'looseUnit';

/** openingQty + inQty − outQty = closingQty. */
export interface StockReportRow extends Pick<Product, ProductFields> {
  openingQty: number;
  inQty: number;
  outQty: number;
  closingQty: number;
  /** Null on a device that may not see costs. */
  closingValue: number | null;
}

/** openingValue + Σ value of `flows` = closingValue. */
export interface StockValueReport {
  openingValue: number;
  flows: { flow: StockFlow; value: number }[];
  closingValue: number;
}

/** Lists the products that moved in the period or had stock at its end, the most active first. */
export function listStockReportRows(
  database: ShopDatabase,
  { from, to }: TimeRange,
  limit = NO_LIMIT,
): Promise<StockReportRow[]> {
  // The unary plus keeps SQLite from scanning all history by the productId index to skip a sort.
  return database.selectRows(
    `with moves as (
       select productId,
              count(*) filter (where not isLater) as lineCount,
              sum(delta) filter (where not isLater and delta > 0) as inQty,
              -sum(delta) filter (where not isLater and delta < 0) as outQty,
              sum(delta) as sinceStartQty,
              sum(delta) filter (where isLater) as laterQty,
              sum(cost) filter (where isLater) as laterCost
       from (select productId, delta, cost, at >= ? as isLater
             from stockLines where at >= ? and status = 'posted')
       group by +productId
     )
     select id, name, spec, perPack, packUnit, looseUnit,
            stock - coalesce(sinceStartQty, 0) as openingQty,
            coalesce(inQty, 0) as inQty,
            coalesce(outQty, 0) as outQty,
            stock - coalesce(laterQty, 0) as closingQty,
            stockValue + coalesce(laterCost, 0) as closingValue
     from products left join moves on productId = products.id
     where lineCount > 0 or closingQty <> 0 or closingValue <> 0
     order by lineCount desc, searchKey limit ?`,
    [to, from, limit],
  );
}

/** Needs a device that may see costs. */
export async function getStockValueReport(
  database: ShopDatabase,
  range: TimeRange,
): Promise<StockValueReport> {
  const flows = await sumStockFlows(database, range);
  const closingValue = await getStockValue(database, range.to);
  return {
    openingValue: closingValue - sumBy(flows, ({ value }) => value),
    flows: sortBy(flows, [({ flow }) => STOCK_FLOWS.indexOf(flow)]),
    closingValue,
  };
}

/** Returns the value of all stock just before the instant `time`, or else its current value. */
export async function getStockValue(database: ShopDatabase, time = ALL_TIME.to): Promise<number> {
  const [row] = await database.selectRows<{ value: number }>(
    `select (select coalesce(sum(stockValue), 0) from products) + coalesce(sum(cost), 0) as value
     from stockLines where at >= ? and status = 'posted'`,
    [time],
  );
  return row?.value ?? 0;
}
