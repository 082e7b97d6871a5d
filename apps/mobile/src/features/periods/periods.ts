import {
  addDays,
  addMonths,
  DAY_MS,
  getDayStart,
  getMonthStart,
  getYearStart,
} from '@books/ledger';
import type { DateRange } from '@books/ledger';
import { isEqual } from 'es-toolkit';

const CALENDAR_UNITS = ['day', 'month', 'year'] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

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

export function countDays({ start, end }: DateRange): number {
  return (getDayStart(end, 0) - getDayStart(start, 0)) / DAY_MS + 1;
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

export function getSamePeriodLastYear({ start, end }: DateRange): DateRange {
  // Shifting the day after `end` keeps a whole February whole next to a leap year.
  const lastYearEnd = addDays(addMonths(addDays(end, 1), -12), -1);
  const sameDayEnd = addMonths(end, -12);
  return { start: addMonths(start, -12), end: lastYearEnd > sameDayEnd ? lastYearEnd : sameDayEnd };
}
