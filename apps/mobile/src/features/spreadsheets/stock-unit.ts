import type { Visible } from '@books/ledger';

/** Returns the unit that a product's quantities are stored and exported in. */
export function getStockUnit(
  product: Pick<Visible<'products'>, 'perPack' | 'packUnit' | 'looseUnit'> | undefined,
): string | undefined {
  return product?.perPack === 1 ? product.packUnit : product?.looseUnit;
}
