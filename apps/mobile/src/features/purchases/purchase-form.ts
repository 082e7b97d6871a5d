import {
  formatMoneyInput,
  isExpiryBeforeProduction,
  parseDecimal,
  parseMoney,
} from '@books/ledger';
import type { ChangeData, Visible } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import type { PurchaseView } from '@books/replica/queries/purchases';
import { t } from '@lingui/core/macro';
import { sumBy } from 'es-toolkit';
import type { Control } from 'react-hook-form';
import { array, mixed, object, string } from 'yup';
import type { InferType, StringSchema } from 'yup';
import {
  createTextInput,
  moneyInput,
  noteInput,
  optionalMoneyInput,
  positiveCountInput,
} from '@/forms';
import { createSettlementInputs } from '../documents/settlement';
import type { SettlementInputs } from '../documents/settlement';
import { supplierInput } from '../suppliers/SupplierField';
import { createLineProduct } from './line-product';
import type { LineProduct } from './line-product';

export type PurchaseLine = Visible<'purchases'>['lines'][number];
export type LineInputs = ReturnType<typeof createLineInputs>;

export interface PurchaseInputs {
  supplierId: string;
  lines: LineInputs[];
  freight: string;
  date: string;
  note: string;
  settlement: SettlementInputs;
}

export type PurchaseValues = InferType<ReturnType<typeof createPurchaseSchema>>;
export type PurchaseControl = Control<PurchaseInputs, unknown, PurchaseValues>;

const lineSchema = object({
  product: mixed<LineProduct>().required(),
  packs: positiveCountInput,
  packCost: moneyInput,
  lot: createTextInput(),
  producedOn: string(),
  expiresOn: string().test(
    'order',
    () => t`The expiry date is before the production date`,
    (_expiresOn, { parent }) => !isExpiryBeforeProduction(parent as LineInputs),
  ),
});

export function createPurchaseSchema(dateInput: StringSchema<string>) {
  return object({
    supplierId: supplierInput,
    lines: array(lineSchema)
      .min(1, () => t`Add at least one product`)
      .required(),
    freight: optionalMoneyInput,
    date: dateInput,
    note: noteInput,
  });
}

export function createLineInputs(
  product: Product,
  line: Partial<PurchaseLine>,
  lastPackCost?: number,
) {
  const { packs, packCost = lastPackCost, lot = '', producedOn = '', expiresOn = '' } = line;
  return {
    product: createLineProduct(product),
    packs: packs?.toString() ?? '',
    packCost: packCost === undefined ? '' : formatMoneyInput(packCost),
    lastPackCost,
    lot,
    producedOn,
    expiresOn,
  };
}

/** Returns an empty form, or one filled in from the purchase that is being corrected. */
export function createPurchaseInputs(
  replaced: PurchaseView | undefined,
  date: string,
): PurchaseInputs {
  const purchase = replaced?.document;
  return {
    supplierId: purchase?.supplierId ?? '',
    lines: (purchase?.lines ?? []).flatMap((line) => {
      const product = replaced?.products[line.productId];
      return product ? [createLineInputs(product, line)] : [];
    }),
    freight: purchase?.freight ? formatMoneyInput(purchase.freight) : '',
    date,
    note: purchase?.note ?? '',
    settlement: createSettlementInputs(purchase?.paid, purchase),
  };
}

/** A field that is empty or not yet valid counts as 0. */
export function calculateLineAmount({ packs, packCost }: LineInputs): number {
  return Math.max(0, parseDecimal(packs, 0) ?? 0) * Math.max(0, parseMoney(packCost) ?? 0);
}

export function calculateTypedTotal({ lines, freight }: PurchaseInputs): number {
  return sumBy(lines, calculateLineAmount) + Math.max(0, parseMoney(freight) ?? 0);
}

export function buildPurchaseLines({
  lines,
}: PurchaseValues): ChangeData<'purchase.post'>['lines'] {
  return lines.map(({ product, packs, packCost, lot, producedOn, expiresOn }) => ({
    productId: product.id,
    perPack: product.perPack,
    packs,
    packCost,
    lot: lot || undefined,
    producedOn: producedOn || undefined,
    expiresOn: expiresOn || undefined,
  }));
}
