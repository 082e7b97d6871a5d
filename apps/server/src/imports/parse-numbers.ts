import { FEN_SCALE, LIMITS, normalizeDigits, parseDecimal, QUANTITY_SCALE } from '@books/ledger';
import type { ImportRow, SaleUnit } from '@books/ledger';
import { normalizeWord } from './headings.ts';
import type { HeadingParts } from './headings.ts';
import { CellProblem } from './import-error.ts';

type Parsed = number | CellProblem;
export type ProductUnits = Pick<ImportRow, 'packUnit' | 'looseUnit' | 'perPack'>;

/** The decimals that one fen has in each unit. */
const MONEY_SCALES = new Map([
  ['万元', 6],
  ['万', 6],
  ['千元', 5],
  ['分', 0],
]);
const MEASURE_UNITS = new Set(['kg', 'g', 'ml', 'l', 't', '斤']);
const UNIT_SYMBOLS = new Map([
  ['公斤', 'kg'],
  ['千克', 'kg'],
  ['克', 'g'],
  ['毫升', 'ml'],
  ['升', 'l'],
  ['吨', 't'],
]);

function parseNumber(text: string, scale: number): Parsed {
  // A grouped number never starts with 0, so the comma of `0,125` is a decimal mark.
  const value = /^[+-]?0,/.test(text) ? undefined : parseDecimal(text, scale);
  if (value !== undefined) return value;
  if (/^[+-]?\d+$/.test(text)) return new CellProblem('out_of_range');
  if (/^[+-]?\d*(,\d{3})*\.\d+$/.test(text)) return new CellProblem('too_many_decimals');
  return new CellProblem(
    /^[+-]?[\d.]+,[\d,.]+$/.test(text) ? 'ambiguous_number' : 'invalid_number',
  );
}

export function checkRange(value: Parsed, min: number, max: number): Parsed {
  if (value instanceof CellProblem) return value;
  return value >= min && value <= max ? value : new CellProblem('out_of_range');
}

/** Splits `2.5 kg` into its digits and its unit. */
function splitUnit(text: string): { digits: string; unit: string } {
  const normalized = normalizeDigits(text);
  const unit = /\p{L}*$/u.exec(normalized)?.[0] ?? '';
  return {
    digits: normalized.slice(0, normalized.length - unit.length).trim(),
    unit: unit.toLowerCase(),
  };
}

/** Parses `¥1,200.50`, `80元` or an accountant's negative `(80)` into fen. */
export function parseAmount(text: string, headingRemark: string): Parsed {
  const bareText = normalizeDigits(text)
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^([+-]?)\s*(¥|rmb|cny)\s*/i, '$1');
  const { digits, unit } = splitUnit(bareText);
  if (!MONEY_SCALES.has(unit) && !/^(|元|块|yuan|rmb|cny)$/.test(unit))
    return new CellProblem('invalid_number');
  return parseNumber(digits, MONEY_SCALES.get(unit || headingRemark) ?? FEN_SCALE);
}

/** Parses the price of one `expectedUnit`. A price per another unit, such as `元/吨`, is a problem. */
export function parsePrice(
  text: string,
  heading: HeadingParts,
  expectedUnit: string | undefined,
): Parsed {
  const [, amountText = text, unit = heading.priceUnit] =
    /^(.+)[/／]\s*(\p{L}+)$/u.exec(text) ?? [];
  const amount = checkRange(parseAmount(amountText.trim(), heading.remark), 0, LIMITS.money);
  if (amount instanceof CellProblem || !unit) return amount;
  const isExpected = expectedUnit
    ? isSameUnit(unit, expectedUnit)
    : !MEASURE_UNITS.has(getUnitSymbol(unit));
  return isExpected ? amount : new CellProblem('unknown_unit');
}

export function parsePerPack(text: string, { looseUnit }: ProductUnits): Parsed {
  const { digits, unit } = splitUnit(text);
  if (digits && unit && !isSameUnit(unit, looseUnit)) return new CellProblem('unknown_unit');
  return checkRange(parseNumber(digits, 0), 1, LIMITS.perPack);
}

/** Parses a shelf life in months, years or days into whole months. */
export function parseMonths(text: string, headingRemark: string): Parsed {
  const { digits, unit } = splitUnit(text);
  const count = parseNumber(digits, 0);
  if (count instanceof CellProblem) return count;
  if (/^(年|years?)$/.test(unit || headingRemark)) return count * 12;
  if (/^(天|日|days?)$/.test(unit || headingRemark)) return convertDaysToMonths(count);
  return /^(|个?月|months?)$/.test(unit) ? count : new CellProblem('unknown_unit');
}

function convertDaysToMonths(dayCount: number): Parsed {
  if (dayCount % 365 === 0) return (dayCount / 365) * 12;
  return dayCount % 30 === 0 ? dayCount / 30 : new CellProblem('unknown_unit');
}

/** Parses `10`, `10袋`, `20kg` or `1袋20kg` into thousandths of a loose unit. */
export function parseStock(
  text: string,
  headingRemark: string,
  product: ProductUnits,
  defaultUnit: SaleUnit,
): Parsed {
  const normalized = normalizeDigits(text);
  const isRemarkUnit =
    findSaleUnit(headingRemark, product) || MEASURE_UNITS.has(getUnitSymbol(headingRemark));
  const parts = normalized
    .replace(/^-/, '')
    .split(/(?<=\p{L})\s*(?=\d)/u)
    .map(splitUnit);
  if (parts.length > 1 && !(product.packUnit && parts.every(({ unit }) => unit)))
    return new CellProblem('invalid_number');

  let total = 0;
  for (const { digits, unit } of parts) {
    const qty = parseStockPart(
      digits,
      unit || (isRemarkUnit ? headingRemark : ''),
      product,
      defaultUnit,
    );
    if (qty instanceof CellProblem) return qty;
    total += qty;
  }
  return normalized.startsWith('-') ? 0 - total : total;
}

function parseStockPart(
  digits: string,
  unit: string,
  product: ProductUnits,
  defaultUnit: SaleUnit,
): Parsed {
  const thousandths = parseNumber(digits, QUANTITY_SCALE);
  if (thousandths instanceof CellProblem) return thousandths;
  const saleUnit = unit ? findSaleUnit(unit, product) : defaultUnit;
  if (!saleUnit && product.packUnit) return new CellProblem('unknown_unit');
  return saleUnit === 'loose' ? thousandths : thousandths * (product.perPack ?? 1);
}

function findSaleUnit(
  unit: string,
  { packUnit, looseUnit, perPack }: ProductUnits,
): SaleUnit | undefined {
  if (isSameUnit(unit, packUnit)) return 'pack';
  return perPack && isSameUnit(unit, looseUnit) ? 'loose' : undefined;
}

function isSameUnit(unit: string, otherUnit: string | undefined): boolean {
  return otherUnit !== undefined && getUnitSymbol(unit) === getUnitSymbol(otherUnit);
}

function getUnitSymbol(unit: string): string {
  return UNIT_SYMBOLS.get(unit) ?? normalizeWord(unit);
}
