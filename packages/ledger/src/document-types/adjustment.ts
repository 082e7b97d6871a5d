import * as v from 'valibot';
import {
  batchIdSchema,
  createLinesSchema,
  documentShape,
  idSchema,
  lotShape,
  makeOptional,
  moneySchema,
  noteSchema,
  perPackSchema,
  stockLevelSchema,
  timestampSchema,
} from '../changes/value-schemas.ts';
import { assertTotalWithinLimit } from '../documents/amount-checks.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { assertLotDates, getVerifiedPerPack, setLineFigures } from '../documents/goods.ts';
import { isSameOpeningStock } from '../documents/openings.ts';
import { getPackSize } from '../numbers/quantity.ts';
import { calculateShare } from '../numbers/share.ts';
import { ADJUSTMENT_KINDS } from '../records/document-collections.ts';
import { RefusalError } from '../refusal.ts';

const schema = v.object({
  ...documentShape,
  kind: v.picklist(ADJUSTMENT_KINDS),
  reason: noteSchema,
  lines: createLinesSchema(
    v.object({
      ...lotShape,
      productId: idSchema,
      qty: stockLevelSchema,
      perPack: makeOptional(perPackSchema),
      packCost: makeOptional(moneySchema),
      batchId: makeOptional(batchIdSchema),
      countedAt: makeOptional(timestampSchema),
    }),
  ),
});

export const adjustmentType: DocumentType<'adjustments', v.InferOutput<typeof schema>> = {
  collection: 'adjustments',
  schema,
  requirement: 'manageProducts',
  // A correction by a member who cannot read `packCost` would drop it.
  getExtraCorrectionRequirement: ({ kind }) => (kind === 'opening' ? 'viewCost' : 'member'),

  planLoad(plan, data, at) {
    for (const line of data.lines) {
      plan.requestIncomingStock(line.productId, getLineTime(line.countedAt, at));
      plan.requestNamedBatch(line.batchId);
    }
  },

  createDocument({ books }, { kind, reason, lines: inputLines }, header) {
    const lines = inputLines.map((line) => {
      if (kind === 'loss' && line.qty === 0) {
        throw new RefusalError('invalid_change', 'qty must be positive for kind=loss');
      }
      assertLotDates(line);
      const perPack = getVerifiedPerPack(books, line);
      const packCost = kind === 'opening' ? line.packCost : undefined;
      assertTotalWithinLimit(calculateShare(packCost ?? 0, line.qty, getPackSize(perPack)));
      const countedAt = kind === 'count' ? line.countedAt : undefined;
      return { ...line, perPack, packCost, countedAt, delta: 0, cost: 0 };
    });
    return { ...header, kind, reason, lines, cost: 0 };
  },

  isRepetition: isSameOpeningStock,

  listGoods: ({ kind, lines, at }) =>
    lines.map(
      ({ productId, qty, perPack, packCost, batchId, countedAt, lot, producedOn, expiresOn }) => ({
        kind,
        at: getLineTime(countedAt, at),
        productId,
        qty,
        batchId,
        statedCost:
          packCost === undefined ? undefined : { cost: packCost, qty: getPackSize(perPack) },
        lot,
        producedOn,
        expiresOn,
      }),
    ),

  applyLineCost: (adjustment, { line, cost, delta }) =>
    setLineFigures(adjustment, line, { cost, delta }),

  getActivity: () => ({ kind: 'adjustment' }),
};

/** Sales continue during a stock-take, so each line is ordered by its own `countedAt`. */
function getLineTime(countedAt: number | undefined, documentTime: number): number {
  return Math.min(countedAt ?? documentTime, documentTime);
}
