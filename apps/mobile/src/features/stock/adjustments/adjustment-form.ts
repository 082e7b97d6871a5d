import { ADJUSTMENT_KINDS, formatMoneyInput, LIMITS } from '@books/ledger';
import type { ChangeData, Visible } from '@books/ledger';
import type { Control } from 'react-hook-form';
import { array, number, object, string } from 'yup';
import type { InferType } from 'yup';
import {
  createRequiredTextInput,
  createTextInput,
  moneyInput,
  noteInput,
  optionalMoneyInput,
} from '@/forms';
import { calculateStockQty, getStockInputs, positiveStockInput, stockInput } from '../stock-input';

export type Adjustment = Visible<'adjustments'>;
type AdjustmentLine = Adjustment['lines'][number];

const lineSchema = object({
  productId: string().required(),
  perPack: number().required(),
  quantity: stockInput,
  countedAt: number(),
  packCost: optionalMoneyInput,
  batchId: string().default(''),
  lot: createTextInput(),
  producedOn: string().default(''),
  expiresOn: string().default(''),
});

export const adjustmentSchema = object({
  kind: string().oneOf(ADJUSTMENT_KINDS).required(),
  replaces: string(),
  date: string().required(),
  reason: noteInput.when('kind', {
    is: 'opening',
    otherwise: () => createRequiredTextInput(LIMITS.noteLength),
  }),
  lines: array(lineSchema)
    .required()
    .when(['kind', 'replaces'], ([kind, replaces], lines) => {
      if (kind === 'loss') return lines.of(lineSchema.shape({ quantity: positiveStockInput }));
      // Imported opening stock can lack a cost, and its correction must not demand one.
      if (kind === 'opening' && !replaces)
        return lines.of(lineSchema.shape({ packCost: moneyInput }));
      return lines;
    }),
});

type AdjustmentValues = InferType<typeof adjustmentSchema>;

export interface AdjustmentInputs extends Omit<AdjustmentValues, 'lines'> {
  lines: ReturnType<typeof getLineInputs>[];
}

export type AdjustmentControl = Control<AdjustmentInputs, unknown, AdjustmentValues>;

export function getLineInputs(
  line: Pick<AdjustmentLine, 'productId' | 'perPack'> & Partial<AdjustmentLine>,
) {
  return {
    productId: line.productId,
    perPack: line.perPack,
    quantity: getStockInputs(line.qty, line.perPack),
    countedAt: line.countedAt,
    packCost: line.packCost === undefined ? '' : formatMoneyInput(line.packCost),
    batchId: line.batchId ?? '',
    lot: line.lot ?? '',
    producedOn: line.producedOn ?? '',
    expiresOn: line.expiresOn ?? '',
  };
}

export function buildAdjustmentLines(
  lines: AdjustmentValues['lines'],
): ChangeData<'adjustment.post'>['lines'] {
  return lines.map(({ quantity, ...line }) => ({
    ...line,
    qty: calculateStockQty(quantity, line.perPack),
    batchId: line.batchId || undefined,
    lot: line.lot || undefined,
    producedOn: line.producedOn || undefined,
    expiresOn: line.expiresOn || undefined,
  }));
}
