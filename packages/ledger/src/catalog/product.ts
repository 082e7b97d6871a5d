import { boolean, number, object, string } from 'yup';
import type { InferType } from 'yup';
import type { ChangeHandler } from '../changes/handler.ts';
import {
  createNameSchema,
  createTextSchema,
  idSchema,
  labelSchema,
  moneySchema,
  perPackSchema,
  quantitySchema,
} from '../changes/value-schemas.ts';
import { LIMITS } from '../limits.ts';
import { PRODUCT_KINDS } from '../records/catalog-collections.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';
import { mergeFields } from './merge-fields.ts';
import { applyRestore, NEW_ARCHIVABLE } from './removal.ts';
import { addRevision } from './revisions.ts';

const PRICE_FIELDS = ['packPrice', 'loosePrice', 'looseAllowed'] as const;

const schema = object({
  id: idSchema.required(),
  name: createNameSchema(),
  category: labelSchema,
  spec: labelSchema,
  packUnit: createNameSchema(LIMITS.unitLength),
  looseUnit: createTextSchema(LIMITS.unitLength),
  perPack: perPackSchema,
  looseAllowed: boolean(),
  packPrice: moneySchema,
  loosePrice: moneySchema,
  barcode: createTextSchema(LIMITS.codeLength).nullable(),
  lowStock: quantitySchema.min(0),
  archived: boolean(),
  kind: string().oneOf(PRODUCT_KINDS),
  manufacturer: labelSchema.nullable(),
  manufacturerContact: labelSchema.nullable(),
  registrationNumber: labelSchema.nullable(),
  origin: labelSchema.nullable(),
  shelfLifeMonths: number().integer().min(1).max(LIMITS.shelfLifeMonths).nullable(),
  traceKey: createTextSchema(LIMITS.codeLength).nullable(),
});

type ProductData = InferType<typeof schema>;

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
