import { formatShortDecimal, parseDecimal } from './decimal.ts';

export const QUANTITY_SCALE = 3;

/** Quantities are integer thousandths of a loose unit, so that 2.5 kg is exact. */
export const LOOSE_UNIT_SIZE = 1000;

export const SALE_UNITS = ['pack', 'loose'] as const;
export type SaleUnit = (typeof SALE_UNITS)[number];

export function getPackSize(perPack: number): number {
  return perPack * LOOSE_UNIT_SIZE;
}

export function getUnitSize(unit: SaleUnit, perPack: number): number {
  return unit === 'pack' ? getPackSize(perPack) : LOOSE_UNIT_SIZE;
}

/** Splits the magnitude of `qty` into whole packs and the remaining thousandths. */
export function splitIntoPacks(qty: number, perPack: number): { packs: number; looseQty: number } {
  const packSize = getPackSize(perPack);
  const looseQty = Math.abs(qty) % packSize;
  return { packs: (Math.abs(qty) - looseQty) / packSize, looseQty };
}

/** Parses a number of loose units (`2.5`) into thousandths. */
export function parseQuantity(text: string): number | undefined {
  return parseDecimal(text, QUANTITY_SCALE);
}

/** Formats thousandths as a number of loose units: `2.5`. */
export function formatQuantity(qty: number): string {
  return formatShortDecimal(qty, QUANTITY_SCALE);
}
