import type { ChangeInput } from '@books/ledger';
import type { Supplier } from '@books/replica/queries/suppliers';
import { object } from 'yup';
import type { InferType } from 'yup';
import {
  createRequiredTextInput,
  noteInput,
  optionalMoneyInput,
  phoneInput,
  pickChangedFields,
} from '@/forms';
import { createId } from '@/platform/create-id';
import { openingSideInput, signOpeningAmount } from '../documents/opening-balance';

export const supplierSchema = object({
  name: createRequiredTextInput(),
  phone: phoneInput,
  note: noteInput,
  openingAmount: optionalMoneyInput,
  side: openingSideInput,
});

type SupplierValues = InferType<typeof supplierSchema> & { openingAt: number | undefined };

/** Builds the supplier's change, followed by their opening balance if one was entered. */
export function buildSupplierChanges(
  supplierId: string,
  { name, phone, note, openingAmount, side, openingAt }: SupplierValues,
  original: Supplier | undefined,
): ChangeInput[] {
  const fields = pickChangedFields({ name, phone: phone || null, note }, original);
  const changes: ChangeInput[] = [{ type: 'supplier.save', data: { id: supplierId, ...fields } }];
  if (openingAmount) {
    const amount = signOpeningAmount(openingAmount, side);
    changes.push({
      type: 'supplierAdjustment.post',
      data: { id: createId(), kind: 'opening', supplierId, amount, at: openingAt },
    });
  }
  return changes;
}
