import { sumBy } from 'es-toolkit';
import * as v from 'valibot';
import type { Books } from '../books/books.ts';
import {
  createIntegerSchema,
  createLinesSchema,
  documentShape,
  idSchema,
  lotShape,
  makeOptional,
  moneySchema,
  optionalTenderShape,
  perPackSchema,
} from '../changes/value-schemas.ts';
import { assertPaidWithinTotal, assertTotalWithinLimit } from '../documents/amount-checks.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit, normalizeTender } from '../documents/entries.ts';
import { assertLotDates, getVerifiedPerPack } from '../documents/goods.ts';
import { LIMITS } from '../limits.ts';
import { getPackSize } from '../numbers/quantity.ts';
import { calculateLandedCosts } from '../goods/pricing.ts';
import { getStockLineId } from '../records/ids.ts';
import { RefusalError } from '../refusal.ts';

const schema = v.object({
  ...documentShape,
  ...optionalTenderShape,
  supplierId: idSchema,
  lines: createLinesSchema(
    v.object({
      ...lotShape,
      productId: idSchema,
      packs: createIntegerSchema(1, LIMITS.packs),
      packCost: moneySchema,
      perPack: makeOptional(perPackSchema),
    }),
  ),
  freight: makeOptional(moneySchema),
  paid: moneySchema,
});

type PurchaseData = v.InferOutput<typeof schema>;

export const purchaseType: DocumentType<'purchases', PurchaseData> = {
  collection: 'purchases',
  schema,
  requirement: 'purchase',
  backdatingRequirement: 'purchase',

  planLoad(plan, data, at) {
    plan.requestRecord('suppliers', data.supplierId);
    for (const line of data.lines) plan.requestIncomingStock(line.productId, at);
  },

  createDocument({ books }, data, header) {
    const { supplierId, freight = 0, paid } = data;
    const total = sumBy(data.lines, (line) => line.packs * line.packCost) + freight;
    assertTotalWithinLimit(total);
    assertPaidWithinTotal(paid, total);
    const amounts = calculateLandedCosts(data.lines, freight);
    const lines = data.lines.map((line, index) => createLine(books, line, amounts[index] ?? 0));
    return { ...header, ...normalizeTender(data), supplierId, lines, freight, total, paid };
  },

  listGoods: (purchase) =>
    purchase.lines.map(({ productId, qty, amount, lot, producedOn, expiresOn }) => ({
      kind: 'purchase',
      productId,
      qty,
      amount,
      lot,
      producedOn,
      expiresOn,
    })),

  listEntries: (purchase) => [
    createDebit('purchases', purchase.total),
    createCredit('money', purchase.paid, purchase),
    createCredit('payable', purchase.total - purchase.paid),
  ],

  assertVoidable: assertBatchesUnconsumed,
};

function createLine(books: Books, line: PurchaseData['lines'][number], amount: number) {
  assertLotDates(line);
  const perPack = getVerifiedPerPack(books, line);
  const qty = line.packs * getPackSize(perPack);
  if (qty > LIMITS.quantity) {
    throw new RefusalError(
      'amount_too_large',
      `qty=${qty} exceeds the limit of ${LIMITS.quantity}`,
    );
  }
  return { ...line, perPack, qty, amount };
}

function assertBatchesUnconsumed(books: Books, purchaseId: string): void {
  const purchase = books.get('purchases', purchaseId);
  const batches = new Map(books.list('batches').map((batch) => [batch.id, batch]));
  for (const [index, { qty }] of purchase.lines.entries()) {
    const batchId = getStockLineId(purchase.id, index);
    if (batches.get(batchId)?.qtyLeft !== qty) {
      throw new RefusalError('batch_consumed', `stock has been taken from batch id=${batchId}`);
    }
  }
}
