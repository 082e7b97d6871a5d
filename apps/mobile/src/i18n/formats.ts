import {
  formatQuantity,
  getDayStart,
  getShopDate,
  getShopTimeOfDay,
  splitIntoPacks,
} from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import { i18n } from '@lingui/core';

interface ProductUnits {
  perPack: number;
  packUnit: string;
  looseUnit: string;
}

/** Formats a quantity as whole packs plus loose units: `1袋 20kg`. */
export function formatStock(qty: number, product: ProductUnits | undefined): string {
  if (!product) return formatQuantity(qty);
  const { perPack, packUnit, looseUnit } = product;
  if (perPack === 1) return `${formatQuantity(qty)}${packUnit}`;
  const { packs, looseQty } = splitIntoPacks(qty, perPack);
  const parts = [
    (packs > 0 || looseQty === 0) && `${packs}${packUnit}`,
    looseQty > 0 && `${formatQuantity(looseQty)}${looseUnit}`,
  ];
  return `${qty < 0 ? '-' : ''}${parts.filter(Boolean).join(' ')}`;
}

export function getUnitName(unit: SaleUnit, product: ProductUnits | undefined): string {
  return (unit === 'pack' ? product?.packUnit : product?.looseUnit) ?? '';
}

/** Formats a quantity in the unit that it was sold in: `12袋`, `30kg`. */
export function formatLineQuantity(
  { qty, unit }: { qty: number; unit: SaleUnit },
  product: ProductUnits | undefined,
): string {
  return unit === 'pack'
    ? formatStock(qty, product)
    : `${formatQuantity(qty)}${getUnitName(unit, product)}`;
}

/** Formats an instant in the shop's time zone: `2026-03-01 09:05`. */
export function formatDateTime(
  time: number,
  { utcOffsetMinutes }: { utcOffsetMinutes: number },
): string {
  return `${getShopDate(time, utcOffsetMinutes)} ${getShopTimeOfDay(time, utcOffsetMinutes)}`;
}

/** Formats the chosen parts of a date in the app's language. */
export function formatDate(date: string, parts: Intl.DateTimeFormatOptions): string {
  return i18n.date(new Date(getDayStart(date, 0)), { ...parts, timeZone: 'UTC' });
}

function getDayParts(date: string, today: string): Intl.DateTimeFormatOptions {
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return { year, month: 'short', day: 'numeric' };
}

/** Formats a date with the year only if it is not that of `today`: `3月1日`. */
export function formatShortDate(date: string, today: string): string {
  return formatDate(date, getDayParts(date, today));
}

/** Like formatShortDate, with the weekday: `3月1日周日`. */
export function formatDayHeading(date: string, today: string): string {
  return formatDate(date, { ...getDayParts(date, today), weekday: 'short' });
}

/** Joins the details that are present: `东村 · 8000`. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
