// How the quantity and price of a sold or returned line are typed and shown.

import { formatMoney, formatQuantity, getPackSize } from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { string } from 'yup';
import { formatLineQuantity, getUnitName } from '@/i18n/formats';
import type { Option } from '@/ui';

export const unitInput = string<SaleUnit>().required();

export function listUnitOptions({ packUnit, looseUnit }: Product): Option<SaleUnit>[] {
  return [
    { value: 'pack', label: packUnit },
    { value: 'loose', label: looseUnit },
  ];
}

/** Converts a parsed quantity field, which holds whole packs or thousandths, to thousandths. */
export function convertToQty(quantity: number, unit: SaleUnit, perPack: number): number {
  return unit === 'pack' ? quantity * getPackSize(perPack) : quantity;
}

export function formatQuantityInput(qty: number, unit: SaleUnit, perPack: number): string {
  return formatQuantity(unit === 'pack' ? qty / perPack : qty);
}

/** Formats a price with its unit: `¥80.00/袋`. */
export function formatUnitPrice(
  { price, unit }: { price: number; unit: SaleUnit },
  product: Product,
): string {
  return `${formatMoney(price)}/${getUnitName(unit, product)}`;
}

/** Formats how a line's amount comes about: `12袋 × ¥80.00`. */
export function formatLineTerms(
  line: { qty: number; unit: SaleUnit; price: number },
  product: Product | undefined,
): string {
  return `${formatLineQuantity(line, product)} × ${formatMoney(line.price)}`;
}
