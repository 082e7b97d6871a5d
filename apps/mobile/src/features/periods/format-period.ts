import type { DateRange } from '@books/ledger';
import { formatDate, formatDayHeading, joinDetails } from '@/i18n/formats';
import type { CalendarUnit } from './periods';
import type { PeriodPreset } from './presets';

/** Formats both dates in full: `2026-03-01 ~ 2026-03-31`, or one date for a single day. */
export function formatDateRange({ start, end }: DateRange): string {
  return start === end ? start : `${start} ~ ${end}`;
}

/** Formats a period as briefly as its `unit` allows: `3月1日周日`, `2026年3月`, `2026年`. */
export function formatPeriod(
  period: DateRange,
  unit: CalendarUnit | undefined,
  today: string,
): string {
  if (unit === 'day') return formatDayHeading(period.start, today);
  if (unit === 'month') return formatDate(period.start, { year: 'numeric', month: 'short' });
  if (unit === 'year') return formatDate(period.start, { year: 'numeric' });
  return formatDateRange(period);
}

const AXIS_DATE_PARTS = {
  day: { month: 'numeric', day: 'numeric' },
  month: { month: 'short' },
  year: { year: 'numeric' },
} as const;

/** Formats a period for a chart's axis: `3/1`, `3月`, `2026年`. */
export function formatAxisPeriod(period: DateRange, unit: CalendarUnit): string {
  return formatDate(period.start, AXIS_DATE_PARTS[unit]);
}

/** Formats a preset with the day, month or year that it stands for: `本月 · 3月`. */
export function formatPreset({ label, period, unit }: PeriodPreset, today: string): string {
  if (unit === 'day') return joinDetails(label, formatDayHeading(period.start, today));
  return joinDetails(label, unit && formatAxisPeriod(period, unit));
}
