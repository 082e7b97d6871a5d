import type { Product } from '@books/replica/queries/products';
import { pick } from 'es-toolkit';

export type LineProduct = ReturnType<typeof createLineProduct>;

/** What a form's line keeps of its product. It leaves out stock value and cost. */
export function createLineProduct(product: Product) {
  return pick(product, [
    'id',
    'name',
    'spec',
    'kind',
    'packUnit',
    'looseUnit',
    'perPack',
    'shelfLifeMonths',
  ]);
}
