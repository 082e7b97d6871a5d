import { isValidDate } from '../calendar.ts';
import type { ProductKind } from '../records/catalog-collections.ts';

/** What a sale must record of its buyer: nothing, a name, or also ID number, crop and purpose. */
export type BuyerRequirement = 'none' | 'name' | 'identity';

export const KINDS_REQUIRING_BUYER: readonly ProductKind[] = [
  'pesticide',
  'restrictedPesticide',
  'seed',
];

export function getBuyerRequirement(products: readonly { kind: ProductKind }[]): BuyerRequirement {
  if (products.some(({ kind }) => kind === 'restrictedPesticide')) return 'identity';
  return products.some(({ kind }) => KINDS_REQUIRING_BUYER.includes(kind)) ? 'name' : 'none';
}

export function isBuyerComplete(
  buyer: { name?: string; hasIdNumber: boolean; crop?: string; purpose?: string },
  requirement: BuyerRequirement,
): boolean {
  if (requirement === 'identity') return Boolean(buyer.hasIdNumber && buyer.crop && buyer.purpose);
  return requirement === 'none' || Boolean(buyer.name);
}

const ID_NUMBER_PATTERN = /^[1-9]\d{5}(\d{4})(\d{2})(\d{2})\d{3}[\dX]$/;

/** Checks the form, birth date and ISO 7064 MOD 11-2 check character of a resident ID number. */
export function isValidIdNumber(idNumber: string): boolean {
  const birthDate = ID_NUMBER_PATTERN.exec(idNumber)?.slice(1).join('-');
  if (!birthDate || !isValidDate(birthDate)) return false;
  const digits = [...idNumber].map((character) => (character === 'X' ? 10 : Number(character)));
  return digits.reduce((remainder, digit) => (remainder * 2 + digit) % 11) === 1;
}
