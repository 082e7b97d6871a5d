import { getBuyerRequirement, isValidIdNumber, normalizeDigits } from '@books/ledger';
import type { ChangeInput, ProductKind } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { pickBy } from 'es-toolkit';
import { object } from 'yup';
import type { InferType } from 'yup';
import { createRequiredTextInput, createTextInput, phoneInput } from '@/forms';
import { createId } from '@/platform/create-id';

/** Only the name is required: a sale with incomplete details is kept, and listed for later. */
export const buyerSchema = object({
  name: createRequiredTextInput(),
  phone: phoneInput,
  idNumber: createTextInput()
    .transform((text: string) => normalizeDigits(text).replace(/\s/g, '').toUpperCase())
    .test(
      'id-number',
      () => t`This is not a valid ID number. Check all 18 characters against the card.`,
      (idNumber) => idNumber === '' || isValidIdNumber(idNumber),
    ),
  crop: createTextInput(),
  purpose: createTextInput(),
});

/** Plain JSON, so that a bill's draft can hold it. */
export type BuyerDetails = InferType<typeof buyerSchema>;

export function createBuyerDetails({
  name = '',
  phone = '',
  idNumber = '',
  crop = '',
  purpose = '',
}: Partial<BuyerDetails> = {}): BuyerDetails {
  return { name, phone, idNumber, crop, purpose };
}

export function buildBuyerRecord(
  header: { id: string; saleId: string; replaces?: string },
  details: Partial<BuyerDetails> & { name: string },
): ChangeInput {
  return {
    type: 'buyerRecord.post',
    data: { ...header, ...pickBy(details, Boolean), name: details.name },
  };
}

/** Returns the changes to save after a bill's `sale.post`: only what its `products` still require. */
export function buildBuyerChanges(
  saleId: string,
  products: readonly { kind: ProductKind }[],
  details: BuyerDetails | undefined,
): ChangeInput[] {
  const requirement = getBuyerRequirement(products);
  if (!details || requirement === 'none') return [];
  const { name, phone } = details;
  return [
    buildBuyerRecord(
      { id: createId(), saleId },
      requirement === 'identity' ? details : { name, phone },
    ),
  ];
}
