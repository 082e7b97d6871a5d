import type { ProductKind } from '../records/catalog-collections.ts';

const SEALED_KINDS: ProductKind[] = ['pesticide', 'restrictedPesticide', 'seed'];
const MEASURE_UNIT_PATTERN = /^(m?g|kg|m?l|jin|[千毫]?克|[公市]?斤|两|[毫公]?升)$/i;

/**
 * Tells whether a loose sale would open a pack of pesticide or seed, which must be sold sealed.
 * Splitting a case into bottles is not repacking. Selling by weight or volume is.
 */
export function isRepackingSealedGoods(product: {
  kind: ProductKind;
  looseAllowed: boolean;
  looseUnit: string;
}): boolean {
  return (
    product.looseAllowed &&
    SEALED_KINDS.includes(product.kind) &&
    MEASURE_UNIT_PATTERN.test(product.looseUnit.normalize('NFKC').trim())
  );
}
