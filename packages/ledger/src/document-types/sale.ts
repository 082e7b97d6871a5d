import { sum } from 'es-toolkit';
import * as v from 'valibot';
import { canWaiveAmount } from '../changes/handler.ts';
import type { PostContext } from '../changes/handler.ts';
import {
  batchIdSchema,
  createLinesSchema,
  documentShape,
  idSchema,
  labelSchema,
  makeOptional,
  moneySchema,
  perPackSchema,
  quantitySchema,
  tenderShape,
} from '../changes/value-schemas.ts';
import { assertPaidWithinTotal, assertTotalWithinLimit } from '../documents/amount-checks.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { createCredit, createDebit, normalizeTender } from '../documents/entries.ts';
import { getVerifiedPerPack, setLineFigures } from '../documents/goods.ts';
import { SALE_UNITS } from '../numbers/quantity.ts';
import { spreadAmount } from '../numbers/share.ts';
import { calculateLineAmount, getUnitPrice } from '../goods/pricing.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';
import { assertSaleLineAllowed } from './sale-line-checks.ts';
import { listSalePayments } from './sale-payments.ts';

const schema = v.object({
  ...documentShape,
  ...tenderShape,
  customerId: makeOptional(idSchema),
  collectedBy: makeOptional(labelSchema),
  lines: createLinesSchema(
    v.object({
      productId: idSchema,
      qty: quantitySchema,
      unit: v.picklist(SALE_UNITS),
      price: moneySchema,
      perPack: makeOptional(perPackSchema),
      promotionId: makeOptional(idSchema),
      batchId: makeOptional(batchIdSchema),
    }),
  ),
  discount: makeOptional(moneySchema),
  paid: moneySchema,
  secondPayment: makeOptional(v.object({ ...tenderShape, amount: moneySchema })),
});

type SaleData = v.InferOutput<typeof schema>;

export const saleType: DocumentType<'sales', SaleData> = {
  collection: 'sales',
  schema,
  requirement: 'member',
  voidRequirement: 'voidSale',

  planLoad(plan, data, at) {
    plan.requestRecord('customers', data.customerId);
    for (const line of data.lines) {
      plan.requestStock(line.productId, at);
      plan.requestNamedBatch(line.batchId);
      const product = plan.requestRecord('products', line.productId);
      if (product && line.price !== getUnitPrice(product, line.unit)) plan.requestPromotions();
    }
  },

  createDocument(context, data, header) {
    const { customerId, collectedBy, discount = 0, paid, secondPayment } = data;
    const lines = createSaleLines(context, data, header.at);
    const total = sum(lines.map((line) => line.netAmount));
    assertPayment(data, total);
    return {
      ...header,
      ...normalizeTender(data),
      customerId,
      collectedBy,
      lines,
      discount,
      total,
      cost: 0,
      profit: total,
      estimated: false,
      paid,
      secondPayment: secondPayment && { ...secondPayment, ...normalizeTender(secondPayment) },
    };
  },

  listGoods: (sale) =>
    sale.lines.map(({ productId, qty, netAmount, batchId }) => ({
      kind: 'sale',
      productId,
      qty,
      amount: netAmount,
      batchId,
    })),

  listEntries: (sale) => [
    createCredit('sales', sale.total),
    ...listSalePayments(sale).map((payment) => createDebit('money', payment.amount, payment)),
    createDebit('receivable', sale.total - sale.paid),
  ],

  applyLineCost(sale, { line, cost, shortQty }) {
    const costed = setLineFigures(sale, line, { cost, estimated: shortQty > 0 });
    costed.profit = costed.total - costed.cost;
    costed.estimated = costed.lines.some(({ estimated }) => estimated);
    return costed;
  },

  getActivity: ({ discount }) =>
    discount > 0 ? { kind: 'discount', amount: discount } : undefined,
};

function createSaleLines(
  context: PostContext,
  data: SaleData,
  at: number,
): Stored<'sales'>['lines'] {
  const lines = data.lines.map((input) => {
    const line = { ...input, perPack: getVerifiedPerPack(context.books, input) };
    assertSaleLineAllowed(context, line, at);
    return line;
  });
  const amounts = lines.map(calculateLineAmount);
  assertTotalWithinLimit(sum(amounts));
  assertDiscount(context, data.discount ?? 0, sum(amounts));

  const discounts = spreadAmount(data.discount ?? 0, amounts);
  return lines.map((line, index) => {
    const amount = amounts[index] ?? 0;
    const netAmount = amount - (discounts[index] ?? 0);
    return { ...line, amount, netAmount, cost: 0, estimated: false };
  });
}

function assertDiscount({ member, books }: PostContext, discount: number, subtotal: number): void {
  if (discount > subtotal) {
    throw new RefusalError(
      'discount_exceeds_total',
      `discount=${discount} exceeds subtotal=${subtotal}`,
    );
  }
  if (!canWaiveAmount(member, books.getShop(), discount, 'editPrice')) {
    throw new RefusalError(
      'discount_not_allowed',
      `discount=${discount} requires permission=editPrice`,
    );
  }
}

function assertPayment({ customerId, paid, secondPayment }: SaleData, total: number): void {
  assertPaidWithinTotal(paid, total);
  if (customerId === undefined && paid < total) {
    throw new RefusalError(
      'walk_in_unpaid',
      `a sale without customerId must be paid in full: paid=${paid}, total=${total}`,
    );
  }
  if (secondPayment && secondPayment.amount > paid) {
    throw new RefusalError(
      'paid_exceeds_total',
      `secondPayment.amount=${secondPayment.amount} exceeds paid=${paid}`,
    );
  }
}
