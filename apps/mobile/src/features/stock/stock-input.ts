// A quantity of stock as people count it: packs, plus loose units from an opened pack.

import { formatQuantity, splitIntoPacks } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { object } from 'yup';
import type { InferType } from 'yup';
import { optionalQuantityInput, parseInput } from '@/forms';

export interface StockInputs {
  packs: string;
  loose: string;
}

export const optionalStockInput = object({
  packs: optionalQuantityInput,
  loose: optionalQuantityInput,
});

/** Both parts are in thousandths. */
type StockValues = InferType<typeof optionalStockInput>;

export const stockInput = optionalStockInput.test(
  'required',
  () => t`Fill this in`,
  ({ packs, loose }) => packs !== undefined || loose !== undefined,
);

export const positiveStockInput = optionalStockInput.test(
  'positive',
  () => t`Must be more than 0`,
  isPositiveStock,
);

export function isPositiveStock({ packs = 0, loose = 0 }: StockValues): boolean {
  return packs > 0 || loose > 0;
}

export function calculateStockQty({ packs = 0, loose = 0 }: StockValues, perPack: number): number {
  // StockField hides the loose part when perPack is 1, so text left in it does not count.
  return perPack === 1 ? packs : packs * perPack + loose;
}

/** An undefined `qty` gives empty inputs. */
export function getStockInputs(qty?: number, perPack = 1): StockInputs {
  if (qty === undefined) return { packs: '', loose: '' };
  if (perPack === 1) return { packs: formatQuantity(qty), loose: '' };
  const { packs, looseQty } = splitIntoPacks(qty, perPack);
  return { packs: String(packs), loose: looseQty > 0 ? formatQuantity(looseQty) : '' };
}

/** Reads inputs that are still being typed. Returns undefined while they are empty or invalid. */
export function parseStockInputs(inputs: StockInputs, perPack: number): number | undefined {
  const { value } = parseInput(stockInput, inputs);
  return value && calculateStockQty(value, perPack);
}
