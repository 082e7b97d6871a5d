import { DAY_MS, getTimeRange, listDates } from '@books/ledger';
import type { DateRange, TimeRange } from '@books/ledger';
import { keyBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';

/** Sales net of customer returns. */
export interface SalesTotals {
  total: number;
  /** Covers the lines whose cost the device knows. */
  profit: number;
  saleCount: number;
  /** Lines whose cost is hidden from the device, or not yet computed by the server. */
  uncostedCount: number;
}

export const EMPTY_TOTALS: SalesTotals = { total: 0, profit: 0, saleCount: 0, uncostedCount: 0 };

/** The stock lines, aliased `l`, that every sales figure is summed from. */
export const SALES_LINES_SQL = `l.status = 'posted' and l.kind in ('sale', 'saleReturn')`;

const SIGNED_AMOUNT_SQL = `iif(l.kind = 'sale', l.amount, -l.amount)`;

/** Selects the SalesTotals of a group of those lines. */
export const SALES_TOTALS_SQL = `
  coalesce(sum(${SIGNED_AMOUNT_SQL}), 0) as total,
  coalesce(sum(${SIGNED_AMOUNT_SQL} - l.cost), 0) as profit,
  count(*) filter (where l.kind = 'sale' and l.line = 0) as saleCount,
  count(*) filter (where l.cost is null) as uncostedCount`;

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

export async function getProductSalesTotals(
  database: ShopDatabase,
  productId: string,
): Promise<SalesTotals> {
  const [totals = EMPTY_TOTALS] = await database.selectRows<SalesTotals>(
    `select ${SALES_TOTALS_SQL} from stockLines l where productId = ? and ${SALES_LINES_SQL}`,
    [productId],
  );
  return totals;
}

/** Lists the totals of every day in `dates`, days without sales included. */
export async function listDailyTotals(
  database: ShopDatabase,
  dates: DateRange,
  utcOffsetMinutes: number,
): Promise<(SalesTotals & { date: string })[]> {
  const { from, to } = getTimeRange(dates, utcOffsetMinutes);
  const rows = await database.selectRows<SalesTotals & { dayIndex: number }>(
    `select cast((at - ?) / ${DAY_MS} as integer) as dayIndex, ${SALES_TOTALS_SQL}
     from stockLines l where at >= ? and at < ? and ${SALES_LINES_SQL} group by dayIndex`,
    [from, from, to],
  );
  const rowsByDay = keyBy(rows, (row) => row.dayIndex);
  return listDates(dates).map((date, dayIndex) => ({
    ...EMPTY_TOTALS,
    ...rowsByDay[dayIndex],
    date,
  }));
}
