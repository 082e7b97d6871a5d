import * as v from 'valibot';
import type { ChangeHandler } from '../changes/handler.ts';
import {
  createIntegerSchema,
  createNameSchema,
  createTextSchema,
  idSchema,
  labelSchema,
  makeOptional,
  moneySchema,
  perPackSchema,
  stockLevelSchema,
} from '../changes/value-schemas.ts';
import { LIMITS } from '../limits.ts';
import { PRODUCT_KINDS } from '../records/catalog-collections.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';
import { mergeFields } from './merge-fields.ts';
import { applyRestore, NEW_ARCHIVABLE } from './removal.ts';
import { addRevision } from './revisions.ts';

const PRICE_FIELDS = ['packPrice', 'loosePrice', 'looseAllowed'] as const;

const schema = v.object({
  id: idSchema,
  name: makeOptional(createNameSchema()),
  category: makeOptional(labelSchema),
  spec: makeOptional(labelSchema),
  packUnit: makeOptional(createNameSchema(LIMITS.unitLength)),
  looseUnit: makeOptional(createTextSchema(LIMITS.unitLength)),
  perPack: makeOptional(perPackSchema),
  looseAllowed: makeOptional(v.boolean()),
  packPrice: makeOptional(moneySchema),
  loosePrice: makeOptional(moneySchema),
  barcode: v.nullish(createTextSchema(LIMITS.codeLength)),
  lowStock: makeOptional(stockLevelSchema),
  archived: makeOptional(v.boolean()),
  kind: makeOptional(v.picklist(PRODUCT_KINDS)),
  manufacturer: v.nullish(labelSchema),
  manufacturerContact: v.nullish(labelSchema),
  registrationNumber: v.nullish(labelSchema),
  origin: v.nullish(labelSchema),
  seedQuality: v.nullish(labelSchema),
  shelfLifeMonths: v.nullish(createIntegerSchema(1, LIMITS.shelfLifeMonths)),
  traceKey: v.nullish(createTextSchema(LIMITS.codeLength)),
});

type ProductData = v.InferOutput<typeof schema>;

export const saveProductHandler: ChangeHandler<ProductData> = {
  schema,
  requirement: 'manageProducts',
  planLoad: (plan, { data }) => plan.requestRecord('products', data.id),
  apply({ books, createdAt }, data) {
    const { id, ...edits } = data;
    const existing = books.find('products', id);
    const product = applyRestore(mergeFields(existing ?? createProduct(data), edits, createdAt));
    if (existing?.hasDocuments && product.perPack !== existing.perPack) {
      throw new RefusalError(
        'pack_size_locked',
        `perPack=${existing.perPack} cannot change, because product id=${id} has stock moves`,
      );
    }
    books.put(
      'products',
      addRevision(product, existing ? edits : product, PRICE_FIELDS, createdAt),
    );
  },
};

function createProduct({
  id,
  name,
  packUnit,
  perPack,
  packPrice,
}: ProductData): Stored<'products'> {
  if (!name || !packUnit || !perPack || packPrice === undefined) {
    throw new RefusalError(
      'unknown_reference',
      `products has no id=${id}, and a new product requires name, packUnit, perPack and packPrice`,
    );
  }
  return {
    ...NEW_ARCHIVABLE,
    id,
    name,
    category: '',
    spec: '',
    packUnit,
    looseUnit: packUnit,
    perPack,
    looseAllowed: false,
    packPrice,
    loosePrice: 0,
    lowStock: 0,
    kind: 'other',
    stock: 0,
    stockValue: 0,
    revisions: [],
  };
}

/** A threshold of 0 switches the warning off, except for stock that has gone negative. */
export function isLowStock({ stock, lowStock }: { stock: number; lowStock: number }): boolean {
  return stock < 0 || (lowStock > 0 && stock <= lowStock);
}
