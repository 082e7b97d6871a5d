import { sumBy } from 'es-toolkit';
import * as v from 'valibot';
import type { Books } from '../books/books.ts';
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
import { createCredit, createDebit, normalizeTender, putDocument } from '../documents/entries.ts';
import { setLineFigures } from '../documents/goods.ts';
import { compareBookOrder } from '../fifo/book-order.ts';
import { negateInteger } from '../numbers/share.ts';
import type { Stored } from '../records/collections.ts';
import { getStockLineId } from '../records/ids.ts';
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
import { priceReturnLines } from './sale-return-amounts.ts';
import type { LoadPlan } from '../books/load-plan.ts';

const schema = v.object({
  ...documentShape,
  ...tenderShape,
  saleId: makeOptional(idSchema),
  customerId: makeOptional(idSchema),
  lines: createLinesSchema(v.object({ ...returnLineShape, amount: makeOptional(moneySchema) })),
  refund: moneySchema,
});

type SaleReturnData = v.InferOutput<typeof schema>;
type Sale = Stored<'sales'>;

export const saleReturnType: DocumentType<'saleReturns', SaleReturnData> = {
  collection: 'saleReturns',
  schema,
  requirement: 'voidSale',

  planLoad(plan, data, at) {
    const sale = planSale(plan, data.saleId);
    plan.requestRecord('customers', (sale ?? data).customerId);
    // A sale that is not stored yet may come earlier in the same push, which requests its stock.
    if (data.saleId && !sale) plan.requestAllShortfalls();
    for (const line of data.lines) {
      const productId = findReturnedProductId(line, sale);
      if (productId) plan.requestIncomingStock(productId, at);
      plan.requestRecord('stockLines', getSourceLineId(data.saleId, line.line));
    }
  },

  createDocument({ books }, data, header) {
    const sale = getPostedSource(books, 'sales', data.saleId);
    const lines = sale ? createLinesFromSale(books, data, sale) : createTypedLines(books, data);
    const total = sumBy(lines, (line) => line.amount);
    const { customerId } = sale ?? data;
    assertTotalWithinLimit(total);
    if (customerId === undefined) assertFullRefund(data, total, sale);
    else assertRefundWithinTotal(data.refund, total);
    return {
      ...header,
      ...normalizeTender(data),
      at: getReturnTime(header.at, sale),
      saleId: data.saleId,
      customerId,
      lines: lines.map((line) => ({ ...line, cost: 0 })),
      total,
      cost: 0,
      refund: data.refund,
    };
  },

  listGoods: ({ lines, saleId }) =>
    lines.map(({ productId, qty, amount, line }) => ({
      kind: 'saleReturn',
      productId,
      qty,
      amount,
      linkedLineId: getSourceLineId(saleId, line),
    })),

  listEntries: (saleReturn) => [
    createDebit('saleReturns', saleReturn.total),
    createCredit('money', saleReturn.refund, saleReturn),
    createCredit('receivable', saleReturn.total - saleReturn.refund),
  ],

  applyLineCost: (saleReturn, { line, cost }) =>
    setLineFigures(saleReturn, line, { cost: negateInteger(cost) }),

  planVoid: (plan, { saleId }) => planSale(plan, saleId),
  afterPost: (books, { id, saleId }) => updateSale(books, saleId, id, true),
  afterVoid: (books, { id, saleId }) => updateSale(books, saleId, id, false),
};

function planSale(plan: LoadPlan, saleId: string | undefined): Sale | undefined {
  const sale = planSource(plan, 'sales', saleId);
  for (const id of sale?.returnIds ?? []) {
    for (const index of plan.requestRecord('saleReturns', id)?.lines.keys() ?? []) {
      plan.requestRecord('stockLines', getStockLineId(id, index));
    }
  }
  return sale;
}

function listReturns(books: Books, sale: Sale): Stored<'saleReturns'>[] {
  return (sale.returnIds ?? []).map((id) => books.get('saleReturns', id)).sort(compareBookOrder);
}

function createLinesFromSale(books: Books, data: SaleReturnData, sale: Sale) {
  const lines = data.lines.map((line) => resolveReturnLine(books, line, sale));
  const earlierReturns = listReturns(books, sale);
  assertWithinSource(sale, [...earlierReturns, { lines }]);
  return priceReturnLines(sale, earlierReturns, lines);
}

function createTypedLines(books: Books, data: SaleReturnData) {
  return data.lines.map((line) => {
    if (line.amount === undefined) {
      throw new RefusalError(
        'invalid_change',
        'a return without saleId requires amount on each line',
      );
    }
    return { ...resolveReturnLine(books, line, undefined), amount: line.amount };
  });
}

function assertFullRefund({ refund, lines }: SaleReturnData, total: number, sale?: Sale): void {
  // A device that has not seen another return of the same sale can round each line differently.
  const tolerance = sale?.returnIds ? lines.length : 0;
  if (Math.abs(refund - total) > tolerance) {
    throw new RefusalError(
      'walk_in_refund_mismatch',
      `a return without a customer must be refunded in full: refund=${refund}, total=${total}`,
    );
  }
}

/** Prices the sale's returns again in book order, so that rounding is independent of arrival. */
function updateSale(
  books: Books,
  saleId: string | undefined,
  returnId: string,
  isPosted: boolean,
): void {
  if (saleId === undefined) return;
  setReturnLink(books, 'sales', saleId, returnId, isPosted);
  const sale = books.get('sales', saleId);
  const returns = listReturns(books, sale);
  for (const [index, previous] of returns.entries()) {
    const lines = priceReturnLines(sale, returns.slice(0, index), previous.lines);
    const total = sumBy(lines, (line) => line.amount);
    const refund = sale.customerId === undefined ? total : previous.refund;
    putDocument(books, saleReturnType, { ...previous, lines, total, refund }, previous);
    for (const [lineIndex, { amount }] of lines.entries()) {
      const stockLine = books.get('stockLines', getStockLineId(previous.id, lineIndex));
      books.put('stockLines', { ...stockLine, amount });
    }
  }
}
