import type { DateRange } from '@books/ledger';
import type { ShopDatabase } from '@books/replica';
import {
  EMPTY_TOTALS,
  listPeriodTotals,
  sumSalesTotals,
} from '@books/replica/queries/sales-totals';
import type { PeriodTotals, SalesTotals } from '@books/replica/queries/sales-totals';
import { chooseChartUnit, getSamePeriodLastYear, splitPeriod } from '../periods/periods';
import type { CalendarUnit } from '../periods/periods';

/** A period's sales for each day, month or year in it, oldest first. */
export interface SalesSeries {
  unit: CalendarUnit;
  rows: PeriodTotals[];
  totals: SalesTotals;
}

export interface ComparisonRow extends PeriodTotals {
  lastYear: SalesTotals;
}

export interface SalesComparison extends SalesSeries {
  rows: ComparisonRow[];
  lastYearTotals: SalesTotals;
}

/** A period with only a return has no sale, but does have a total. */
export function hasSales({ saleCount, total, profit }: SalesTotals): boolean {
  return saleCount > 0 || total !== 0 || profit !== 0;
}

export async function getSalesSeries(
  database: ShopDatabase,
  period: DateRange,
  utcOffsetMinutes: number,
  unit = chooseChartUnit(period),
): Promise<SalesSeries> {
  const rows = await listPeriodTotals(database, splitPeriod(period, unit), utcOffsetMinutes);
  return { unit, rows, totals: sumSalesTotals(rows) };
}

export async function getSalesComparison(
  database: ShopDatabase,
  period: DateRange,
  utcOffsetMinutes: number,
): Promise<SalesComparison> {
  const series = await getSalesSeries(database, period, utcOffsetMinutes);
  const lastYearPeriods = series.rows.map((row) => getSamePeriodLastYear(row.period));
  const lastYearRows = await listPeriodTotals(database, lastYearPeriods, utcOffsetMinutes);
  return {
    ...series,
    rows: series.rows.map((row, index) => ({
      ...row,
      lastYear: lastYearRows[index] ?? EMPTY_TOTALS,
    })),
    lastYearTotals: sumSalesTotals(lastYearRows),
  };
}
