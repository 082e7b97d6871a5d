import {
  addDays,
  addMonths,
  countDays,
  getMonthStart,
  getYearStart,
  isValidDate,
} from '@books/ledger';
import type { DateRange } from '@books/ledger';
import { isEqual } from 'es-toolkit';

/** Rejects a half-typed year, which a browser's date field reports as 0002 or 0020. */
const EARLIEST_DATE = '2000-01-01';

const CALENDAR_UNITS = ['day', 'month', 'year'] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

export function isSelectableDate(date: string, today: string): boolean {
  return isValidDate(date) && date >= EARLIEST_DATE && date <= today;
}

/** Returns the day, month or year that contains `date`. It ends no later than `today`. */
export function getCalendarPeriod(unit: CalendarUnit, date: string, today: string): DateRange {
  if (unit === 'day') return { start: date, end: date };
  const start = unit === 'month' ? getMonthStart(date) : getYearStart(date);
  const end = addDays(addMonths(start, unit === 'month' ? 1 : 12), -1);
  return { start, end: end < today ? end : today };
}

/**
 * Returns the unit that `period` spans exactly, if any. `preferredUnit` breaks a tie: in January
 * the month to date is also the year to date.
 */
export function findCalendarUnit(
  period: DateRange,
  today: string,
  preferredUnit: CalendarUnit = 'day',
): CalendarUnit | undefined {
  return [preferredUnit, ...CALENDAR_UNITS].find((unit) =>
    isEqual(getCalendarPeriod(unit, period.start, today), period),
  );
}

/** Returns the adjacent period: one `unit` away or, without a unit, of the same length. */
export function shiftPeriod(
  period: DateRange,
  direction: -1 | 1,
  unit: CalendarUnit | undefined,
  today: string,
): DateRange {
  if (unit) {
    const adjacentDate = addDays(direction < 0 ? period.start : period.end, direction);
    return getCalendarPeriod(unit, adjacentDate, today);
  }
  const dayOffset = direction * countDays(period);
  const end = addDays(period.end, dayOffset);
  return { start: addDays(period.start, dayOffset), end: end < today ? end : today };
}

/**
 * Adjacent periods map to adjacent periods, so that last year's parts add up to its whole: a
 * 29 February last year goes with the 28th, and one this year maps to an empty period.
 */
export function getSamePeriodLastYear({ start, end }: DateRange): DateRange {
  const shiftStart = (date: string) =>
    addMonths(date.endsWith('-02-29') ? addDays(date, 1) : date, -12);
  return { start: shiftStart(start), end: addDays(shiftStart(addDays(end, 1)), -1) };
}

/** Cuts `period` at the boundaries of `unit`. The first and the last part may be partial. */
export function splitPeriod({ start, end }: DateRange, unit: CalendarUnit): DateRange[] {
  const parts: DateRange[] = [];
  for (let partStart = start; partStart <= end;) {
    const partEnd = getCalendarPeriod(unit, partStart, end).end;
    parts.push({ start: partStart, end: partEnd });
    partStart = addDays(partEnd, 1);
  }
  return parts;
}

const MAX_DAYS_CHARTED_BY_DAY = 45;
const MAX_DAYS_CHARTED_BY_MONTH = 3 * 366;

/** Returns the finest unit whose bars still fit a phone's width. */
export function chooseChartUnit(period: DateRange): CalendarUnit {
  const dayCount = countDays(period);
  if (dayCount <= MAX_DAYS_CHARTED_BY_DAY) return 'day';
  return dayCount <= MAX_DAYS_CHARTED_BY_MONTH ? 'month' : 'year';
}
