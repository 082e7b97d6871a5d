import { sumBy } from 'es-toolkit';
import * as v from 'valibot';
import {
  createLinesSchema,
  documentShape,
  idSchema,
  makeOptional,
  moneySchema,
  tenderShape,
} from '../changes/value-schemas.ts';
import { assertRefundWithinTotal, assertTotalWithinLimit } from '../documents/amount-checks.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit, normalizeTender } from '../documents/entries.ts';
import { setLineFigures } from '../documents/goods.ts';
import { RefusalError } from '../refusal.ts';
import {
  assertWithinSource,
  findReturnedProductId,
  getPostedSource,
  getReturnTime,
  getSourceLineId,
  planSource,
  resolveReturnLine,
  returnLineShape,
  setReturnLink,
} from './returns.ts';

const schema = v.object({
  ...documentShape,
  ...tenderShape,
  purchaseId: makeOptional(idSchema),
  supplierId: makeOptional(idSchema),
  lines: createLinesSchema(v.object({ ...returnLineShape, amount: moneySchema })),
  refund: moneySchema,
});

export const purchaseReturnType: DocumentType<'purchaseReturns', v.InferOutput<typeof schema>> = {
  collection: 'purchaseReturns',
  schema,
  requirement: 'purchase',

  planLoad(plan, data, at) {
    const purchase = planSource(plan, 'purchases', data.purchaseId);
    plan.requestRecord('suppliers', (purchase ?? data).supplierId);
    for (const line of data.lines) {
      const productId = findReturnedProductId(line, purchase);
      if (productId) plan.requestStock(productId, at);
      plan.requestNamedBatch(getSourceLineId(data.purchaseId, line.line));
    }
  },

  createDocument({ books }, data, header) {
    const { purchaseId, refund } = data;
    const purchase = getPostedSource(books, 'purchases', purchaseId);
    const { supplierId } = purchase ?? data;
    if (supplierId === undefined) {
      throw new RefusalError('invalid_change', 'a return without purchaseId requires supplierId');
    }
    const lines = data.lines.map((line) => ({
      ...resolveReturnLine(books, line, purchase),
      amount: line.amount,
      cost: 0,
    }));
    if (purchase) {
      const earlierReturns = (purchase.returnIds ?? []).map((id) =>
        books.get('purchaseReturns', id),
      );
      assertWithinSource(purchase, [...earlierReturns, { lines }]);
    }
    const total = sumBy(lines, (line) => line.amount);
    assertTotalWithinLimit(total);
    assertRefundWithinTotal(refund, total);
    const at = getReturnTime(header.at, purchase);
    return {
      ...header,
      ...normalizeTender(data),
      at,
      purchaseId,
      supplierId,
      lines,
      total,
      cost: 0,
      refund,
    };
  },

  listGoods: ({ lines, purchaseId }) =>
    lines.map(({ productId, qty, amount, line }) => ({
      kind: 'purchaseReturn',
      productId,
      qty,
      amount,
      batchId: getSourceLineId(purchaseId, line),
    })),

  listEntries: (purchaseReturn) => [
    createCredit('purchaseReturns', purchaseReturn.total),
    createDebit('money', purchaseReturn.refund, purchaseReturn),
    createDebit('payable', purchaseReturn.total - purchaseReturn.refund),
  ],

  applyLineCost: (purchaseReturn, { line, cost }) => setLineFigures(purchaseReturn, line, { cost }),

  planVoid: (plan, { purchaseId }) => plan.requestRecord('purchases', purchaseId),

  afterPost: (books, { id, purchaseId }) => setReturnLink(books, 'purchases', purchaseId, id, true),
  afterVoid: (books, { id, purchaseId }) =>
    setReturnLink(books, 'purchases', purchaseId, id, false),
};
