// A shop has a fixed UTC offset, so its calendar needs no time-zone database (Hermes has none).
// Dates are `YYYY-MM-DD` strings, which sort chronologically.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DEFAULT_UTC_OFFSET_MINUTES = 8 * 60;

/** Both dates are inclusive. */
export interface DateRange {
  start: string;
  end: string;
}

/** Epoch milliseconds; `from` is inclusive and `to` is exclusive. */
export interface TimeRange {
  from: number;
  to: number;
}

export function getShopDate(time: number, utcOffsetMinutes: number): string {
  return new Date(time + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

/** Returns `HH:mm`. */
export function getShopTimeOfDay(time: number, utcOffsetMinutes: number): string {
  return new Date(time + utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16);
}

export function getDayStart(date: string, utcOffsetMinutes: number): number {
  return Date.parse(`${date}T00:00:00Z`) - utcOffsetMinutes * MINUTE_MS;
}

export function getTimeRange({ start, end }: DateRange, utcOffsetMinutes: number): TimeRange {
  return {
    from: getDayStart(start, utcOffsetMinutes),
    to: getDayStart(end, utcOffsetMinutes) + DAY_MS,
  };
}

export function addDays(date: string, dayCount: number): string {
  return getShopDate(getDayStart(date, 0) + dayCount * DAY_MS, 0);
}

/** Adds calendar months. A day that the target month lacks becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  const source = new Date(getDayStart(date, 0));
  const year = source.getUTCFullYear();
  const month = source.getUTCMonth() + monthCount;
  const sameDay = Date.UTC(year, month, source.getUTCDate());
  return getShopDate(Math.min(sameDay, Date.UTC(year, month + 1, 0)), 0);
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getYearStart(date: string): string {
  return `${date.slice(0, 4)}-01-01`;
}

export function countDays({ start, end }: DateRange): number {
  return (getDayStart(end, 0) - getDayStart(start, 0)) / DAY_MS + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.start, index));
}

/** Splits `YYYY-MM-DD HH:mm`, whose time is optional. */
export function splitDateTime(dateTime: string): { date: string; time?: string } {
  const [date = '', time] = dateTime.split(' ');
  return { date, time };
}

export function joinDateTime(date: string, time: string | undefined): string {
  return time ? `${date} ${time}` : date;
}

/** Returns the instant of a picked `dateTime`. Without a time, it takes the time of day of `now`. */
export function getTimeOnDate(dateTime: string, now: number, utcOffsetMinutes: number): number {
  const { date, time } = splitDateTime(dateTime);
  if (time) return Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * MINUTE_MS;
  const today = getShopDate(now, utcOffsetMinutes);
  return now + getDayStart(date, 0) - getDayStart(today, 0);
}

export function isValidDate(date: string): boolean {
  const time = /^\d{4}-\d{2}-\d{2}$/.test(date) ? getDayStart(date, 0) : NaN;
  return !Number.isNaN(time) && getShopDate(time, 0) === date;
}
