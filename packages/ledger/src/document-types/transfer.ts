import * as v from 'valibot';
import { documentShape, idSchema, quantitySchema } from '../changes/value-schemas.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { getStockLineId } from '../records/ids.ts';
import { RefusalError } from '../refusal.ts';

const schema = v.object({
  ...documentShape,
  sourceProductId: idSchema,
  sourceQty: quantitySchema,
  targetProductId: idSchema,
  targetQty: quantitySchema,
});

/** Moves stock, at its FIFO cost, to another product. This is how a wrong `perPack` is fixed. */
export const transferType: DocumentType<'transfers', v.InferOutput<typeof schema>> = {
  collection: 'transfers',
  schema,
  requirement: 'manageProducts',

  planLoad(plan, data, at) {
    plan.requestStock(data.sourceProductId, at);
    plan.requestIncomingStock(data.targetProductId, at);
  },

  createDocument(_context, { sourceProductId, sourceQty, targetProductId, targetQty }, header) {
    if (sourceProductId === targetProductId) {
      throw new RefusalError('invalid_change', 'sourceProductId and targetProductId must differ');
    }
    return { ...header, sourceProductId, sourceQty, targetProductId, targetQty };
  },

  listGoods: ({ id, sourceProductId, sourceQty, targetProductId, targetQty }) => [
    {
      kind: 'transferOut',
      productId: sourceProductId,
      qty: sourceQty,
      targetProductId,
      linkedLineId: getStockLineId(id, 1),
    },
    { kind: 'transferIn', productId: targetProductId, qty: targetQty },
  ],

  getActivity: () => ({ kind: 'adjustment' }),
};
