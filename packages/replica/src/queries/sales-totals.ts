import { getTimeRange } from '@books/ledger';
import type { DateRange, TimeRange } from '@books/ledger';
import { keyBy, mapValues, sumBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';

/** Sales net of customer returns. */
export interface SalesTotals {
  total: number;
  /** Covers the lines whose cost the device knows. */
  profit: number;
  saleCount: number;
  /** Lines whose cost is hidden from the device, or not yet computed by the server. */
  uncostedCount: number;
  /** Lines sold short, whose cost is an estimate until stock arrives. */
  estimatedCount: number;
}

export interface PeriodTotals extends SalesTotals {
  period: DateRange;
}

export const EMPTY_TOTALS: SalesTotals = {
  total: 0,
  profit: 0,
  saleCount: 0,
  uncostedCount: 0,
  estimatedCount: 0,
};

/** The stock lines, aliased `l`, that every sales figure is summed from. */
export const SALES_LINES_SQL = `l.status = 'posted' and l.kind in ('sale', 'saleReturn')`;

export const SALES_AMOUNT_SQL = `iif(l.kind = 'sale', l.amount, -l.amount)`;

/** Selects the SalesTotals of a group of those lines. */
export const SALES_TOTALS_SQL = `
  coalesce(sum(${SALES_AMOUNT_SQL}), 0) as total,
  coalesce(sum(${SALES_AMOUNT_SQL} - l.cost), 0) as profit,
  count(*) filter (where l.kind = 'sale' and l.line = 0) as saleCount,
  count(*) filter (where l.cost is null) as uncostedCount,
  count(*) filter (where l.shortQty > 0) as estimatedCount`;

export function sumSalesTotals(parts: readonly SalesTotals[]): SalesTotals {
  return mapValues(EMPTY_TOTALS, (_, name) => sumBy(parts, (part) => part[name]));
}

export async function getSalesTotals(
  database: ShopDatabase,
  { from, to }: TimeRange,
): Promise<SalesTotals> {
  const [totals = EMPTY_TOTALS] = await database.selectRows<SalesTotals>(
    `select ${SALES_TOTALS_SQL} from stockLines l where at >= ? and at < ? and ${SALES_LINES_SQL}`,
    [from, to],
  );
  return totals;
}

/** Lists the totals of each of `periods`, those without sales included. */
export async function listPeriodTotals(
  database: ShopDatabase,
  periods: DateRange[],
  utcOffsetMinutes: number,
): Promise<PeriodTotals[]> {
  // One index range per period needs no sort, unlike grouping by a date computed from `at`.
  const rows = await database.selectRows<SalesTotals & { periodIndex: number }>(
    `select periods.key as periodIndex, ${SALES_TOTALS_SQL}
     from json_each(?) periods cross join stockLines l
     where l.at >= periods.value ->> 'from' and l.at < periods.value ->> 'to'
       and ${SALES_LINES_SQL}
     group by periods.rowid`,
    [JSON.stringify(periods.map((period) => getTimeRange(period, utcOffsetMinutes)))],
  );
  const rowsByIndex = keyBy(rows, (row) => row.periodIndex);
  return periods.map((period, index) => ({ ...EMPTY_TOTALS, ...rowsByIndex[index], period }));
}
