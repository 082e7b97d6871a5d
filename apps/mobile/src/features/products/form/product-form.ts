import { formatMoneyInput, LIMITS, parseLabel, PRODUCT_KINDS } from '@books/ledger';
import type { ChangeInput } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { t } from '@lingui/core/macro';
import { useFormContext } from 'react-hook-form';
import { boolean, object, string } from 'yup';
import type { InferType } from 'yup';
import {
  createRequiredTextInput,
  createTextInput,
  moneyInput,
  optionalCountInput,
  optionalMoneyInput,
  pickChangedFields,
  positiveCountInput,
} from '@/forms';
import { createId } from '@/platform/create-id';
import {
  calculateStockQty,
  getStockInputs,
  isPositiveStock,
  optionalStockInput,
} from '../../stock/stock-input';

export const productSchema = object({
  name: createRequiredTextInput(),
  spec: createTextInput(),
  category: createTextInput(),
  packUnit: createRequiredTextInput(LIMITS.unitLength),
  packPrice: moneyInput,
  perPack: positiveCountInput,
  looseUnit: createRequiredTextInput(LIMITS.unitLength),
  looseAllowed: boolean().required(),
  loosePrice: optionalMoneyInput.when('looseAllowed', {
    is: true,
    then: () => moneyInput,
    otherwise: (schema) => schema.transform(() => undefined),
  }),
  barcode: createTextInput(LIMITS.codeLength),
  traceKey: createTextInput(LIMITS.codeLength),
  lowStock: optionalStockInput,
  kind: string().oneOf(PRODUCT_KINDS).required(),
  manufacturer: createTextInput(),
  manufacturerContact: createTextInput(),
  registrationNumber: createTextInput(),
  origin: createTextInput(),
  seedQuality: createTextInput(),
  shelfLifeMonths: optionalCountInput.max(
    LIMITS.shelfLifeMonths,
    () => t`This number is too large`,
  ),
  openingStock: optionalStockInput,
  openingCost: optionalMoneyInput.when('openingStock', {
    is: isPositiveStock,
    then: () => moneyInput,
  }),
});

type ProductValues = InferType<typeof productSchema>;
type ProductInputs = ReturnType<typeof getProductInputs>;

/** Gives the field groups of this directory the form of their FormProvider. */
export const useProductForm = useFormContext<ProductInputs, unknown, ProductValues>;

/** Makes `setValue` count as the user's own input. */
export const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function getProductInputs(product: Partial<Product> = {}) {
  return {
    name: product.name ?? '',
    spec: product.spec ?? '',
    category: product.category ?? '',
    packUnit: product.packUnit ?? t`bag`,
    packPrice: product.packPrice === undefined ? '' : formatMoneyInput(product.packPrice),
    perPack: String(product.perPack ?? 1),
    looseUnit: product.looseUnit || 'kg',
    looseAllowed: product.looseAllowed ?? false,
    loosePrice: product.loosePrice ? formatMoneyInput(product.loosePrice) : '',
    barcode: product.barcode ?? '',
    traceKey: product.traceKey ?? '',
    lowStock: getStockInputs(product.lowStock || undefined, product.perPack),
    kind: product.kind ?? 'other',
    manufacturer: product.manufacturer ?? '',
    manufacturerContact: product.manufacturerContact ?? '',
    registrationNumber: product.registrationNumber ?? '',
    origin: product.origin ?? '',
    seedQuality: product.seedQuality ?? '',
    shelfLifeMonths: String(product.shelfLifeMonths ?? ''),
    openingStock: getStockInputs(),
    openingCost: '',
  };
}

/** Builds the product's change, followed by its opening stock if any was entered. */
export function buildProductChanges(
  productId: string,
  { openingStock, openingCost, ...values }: ProductValues,
  original?: Product,
): ChangeInput[] {
  const { perPack } = values;
  // A trace code pasted into the barcode field differs on every pack, so only its key is kept.
  const { barcode, traceKey = values.traceKey } = parseLabel(values.barcode);
  // Null clears an optional field.
  const fields = {
    ...values,
    loosePrice: values.loosePrice ?? original?.loosePrice,
    lowStock: calculateStockQty(values.lowStock, perPack),
    barcode: barcode || null,
    traceKey: traceKey || null,
    manufacturer: values.manufacturer || null,
    manufacturerContact: values.manufacturerContact || null,
    registrationNumber: values.registrationNumber || null,
    origin: values.origin || null,
    seedQuality: values.seedQuality || null,
    shelfLifeMonths: values.shelfLifeMonths || null,
  };
  const changes: ChangeInput[] = [
    { type: 'product.save', data: { id: productId, ...pickChangedFields(fields, original) } },
  ];
  const qty = calculateStockQty(openingStock, perPack);
  if (qty > 0) {
    const lines = [{ productId, qty, perPack, packCost: openingCost }];
    changes.push({
      type: 'adjustment.post',
      data: { id: createId(), kind: 'opening', reason: '', lines },
    });
  }
  return changes;
}
