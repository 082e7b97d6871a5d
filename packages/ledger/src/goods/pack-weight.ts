import { parseDecimal } from '../numbers/decimal.ts';
import { calculateShare } from '../numbers/share.ts';

const GRAMS_PER_TONNE = 1_000_000;
const GRAMS_PER_UNIT = new Map([
  ['kg', 1000],
  ['公斤', 1000],
  ['千克', 1000],
  ['斤', 500],
  ['g', 1],
  ['克', 1],
]);
/** A weight that is the last word of a spec, as in `46% 40kg` or `50公斤/袋`. */
const SPEC_WEIGHT_PATTERN = /(?:^|\s)(\d+(?:\.\d+)?)\s*([^\d\s/]+)(?:\/[袋包])?$/;

/** Returns the weight of one pack in grams, from the loose unit or else from the spec. */
export function findPackGrams(product: {
  looseUnit: string;
  perPack: number;
  spec: string;
}): number | undefined {
  // With perPack=1 the loose unit is only a default, and says nothing about the pack.
  if (product.perPack > 1) return convertToGrams(String(product.perPack), product.looseUnit);
  const [, amount = '', unit = ''] =
    SPEC_WEIGHT_PATTERN.exec(product.spec.normalize('NFKC').trim()) ?? [];
  return convertToGrams(amount, unit);
}

/** Returns the weight in `spec` as a whole number of `looseUnit`, or undefined if it is not one. */
export function parsePackSize(spec: string, looseUnit: string): number | undefined {
  const packGrams = findPackGrams({ spec, looseUnit, perPack: 1 });
  const unitGrams = convertToGrams('1', looseUnit);
  return packGrams && unitGrams && packGrams % unitGrams === 0 ? packGrams / unitGrams : undefined;
}

/** Returns the cost of one pack in fen, rounded half up. */
export function convertTonnePrice(tonnePrice: number, packGrams: number): number {
  return calculateShare(tonnePrice, packGrams, GRAMS_PER_TONNE);
}

function convertToGrams(amount: string, unit: string): number | undefined {
  const unitGrams = GRAMS_PER_UNIT.get(unit.normalize('NFKC').trim().toLowerCase());
  const thousandths = parseDecimal(amount, 3);
  return unitGrams && thousandths ? calculateShare(unitGrams, thousandths, 1000) : undefined;
}
