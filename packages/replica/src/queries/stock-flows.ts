import type { StockLineKind, TimeRange } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';

/** A stock line's kind, with each count resolved into the gain or the loss that it found. */
export type StockFlow = Exclude<StockLineKind, 'count'> | 'gain';

/** The StockFlow of the stock line `l`. */
export const STOCK_FLOW_SQL = `iif(l.kind = 'count', iif(l.delta > 0, 'gain', 'loss'), l.kind)`;

/** In the order that reports show them: what came in, then what went out. */
export const STOCK_FLOWS: readonly StockFlow[] = [
  'opening',
  'purchase',
  'saleReturn',
  'gain',
  'transferIn',
  'sale',
  'purchaseReturn',
  'loss',
  'transferOut',
];

/** `value` is the change in the stock's value: negative for goods that went out. */
export function sumStockFlows(database: ShopDatabase, { from, to }: TimeRange) {
  return database.selectRows<{ flow: StockFlow; value: number; estimatedCount: number }>(
    `select ${STOCK_FLOW_SQL} as flow, coalesce(-sum(l.cost), 0) as value,
            count(*) filter (where l.shortQty > 0) as estimatedCount
     from stockLines l where l.at >= ? and l.at < ? and l.status = 'posted' group by flow`,
    [from, to],
  );
}
