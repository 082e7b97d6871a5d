import { addDays, formatMoneyInput } from '@books/ledger';
import type { ChangeInput } from '@books/ledger';
import type { Promotion } from '@books/replica/queries/promotions';
import { t } from '@lingui/core/macro';
import { array, boolean, object, string } from 'yup';
import type { InferType } from 'yup';
import { pickChangedFields } from '@/forms/changed-fields';
import {
  createRequiredTextInput,
  optionalMoneyInput,
  positiveMoneyInput,
} from '@/forms/field-schemas';

const DEFAULT_DAY_COUNT = 7;

const itemSchema = object({
  productId: string().required(),
  loosePrice: optionalMoneyInput,
  packPrice: optionalMoneyInput.when('loosePrice', {
    is: Boolean,
    otherwise: () => positiveMoneyInput,
  }),
});

export const promotionSchema = object({
  name: createRequiredTextInput(),
  start: string().required(),
  end: string()
    .required()
    .test(
      'order',
      () => t`The end date is before the start date.`,
      (end, { parent }) => end >= parent.start,
    ),
  active: boolean().required(),
  items: array(itemSchema)
    .required()
    .min(1, () => t`Add at least one product`),
});

export type PromotionValues = InferType<typeof promotionSchema>;
export type PromotionInputs = ReturnType<typeof getPromotionInputs>;

/** A price of 0 means that the promotion does not cover the unit, and shows as an empty field. */
function formatPriceInput(price: number): string {
  return price === 0 ? '' : formatMoneyInput(price);
}

export function getPromotionInputs(promotion: Promotion | undefined, today: string) {
  return {
    name: promotion?.name ?? '',
    start: promotion?.start ?? today,
    end: promotion?.end ?? addDays(today, DEFAULT_DAY_COUNT - 1),
    active: promotion?.active ?? true,
    items: (promotion?.items ?? []).map(({ productId, packPrice, loosePrice }) => ({
      productId,
      packPrice: formatPriceInput(packPrice),
      loosePrice: formatPriceInput(loosePrice),
    })),
  };
}

export function buildPromotionChange(
  id: string,
  values: PromotionValues,
  original: Promotion | undefined,
): ChangeInput {
  const items = values.items.map(({ productId, packPrice = 0, loosePrice = 0 }) => ({
    productId,
    packPrice,
    loosePrice,
  }));
  const edits = pickChangedFields({ ...values, items }, original);
  // The dates are sent together, or two devices' edits could merge into a range that neither chose.
  const dates = edits.start || edits.end ? { start: values.start, end: values.end } : {};
  return { type: 'promotion.save', data: { id, ...edits, ...dates } };
}
