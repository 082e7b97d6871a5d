import { formatMoneyInput, LIMITS } from '@books/ledger';
import type { ChangeInput } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { t } from '@lingui/core/macro';
import { boolean, object } from 'yup';
import type { InferType } from 'yup';
import {
  createRequiredTextInput,
  createTextInput,
  moneyInput,
  optionalMoneyInput,
  pickChangedFields,
  positiveCountInput,
} from '@/forms';

export const productSchema = object({
  name: createRequiredTextInput(),
  spec: createTextInput(),
  category: createTextInput(),
  packUnit: createRequiredTextInput(LIMITS.unitLength),
  packPrice: moneyInput,
  perPack: positiveCountInput,
  looseUnit: createRequiredTextInput(LIMITS.unitLength),
  looseAllowed: boolean().required(),
  loosePrice: optionalMoneyInput.when('looseAllowed', { is: true, then: () => moneyInput }),
});

export function getProductInputs(product: Product | undefined) {
  return {
    name: product?.name ?? '',
    spec: product?.spec ?? '',
    category: product?.category ?? '',
    packUnit: product?.packUnit ?? t`bag`,
    packPrice: product ? formatMoneyInput(product.packPrice) : '',
    perPack: String(product?.perPack ?? 1),
    looseUnit: product?.looseUnit ?? 'kg',
    looseAllowed: product?.looseAllowed ?? false,
    loosePrice: product ? formatMoneyInput(product.loosePrice) : '',
  };
}

export function buildProductChange(
  id: string,
  values: InferType<typeof productSchema>,
  original: Product | undefined,
): ChangeInput {
  return { type: 'product.save', data: { id, ...pickChangedFields(values, original) } };
}
