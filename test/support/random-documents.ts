import { calculateLineAmount, HOUR_MS, priceReturnLines } from '@books/ledger';
import { sumBy } from 'es-toolkit';
import {
  generateLines,
  generateMoney,
  generateQty,
  generateReturnLine,
  generateTender,
  generateTypedReturnLines,
  pickBatchId,
  pickRecord,
  pickSource,
} from './random-values.ts';

/** `generate(context)` returns the `data` of a `.post`, without `id`. `weight` is its frequency. */
export const DOCUMENT_GENERATORS = {
  sale: { weight: 10, generate: generateSale },
  purchase: { weight: 6, generate: generatePurchase },
  saleReturn: { weight: 4, generate: generateSaleReturn },
  adjustment: { weight: 3, generate: generateAdjustment },
  purchaseReturn: { weight: 2, generate: generatePurchaseReturn },
  repayment: { weight: 2, generate: generateRepayment },
  transfer: { weight: 1, generate: generateTransfer },
  supplierPayment: { weight: 1, generate: generateSupplierPayment },
  customerAdjustment: { weight: 1, generate: generateCustomerAdjustment },
  supplierAdjustment: { weight: 1, generate: generateSupplierAdjustment },
  customerMerge: { weight: 1, generate: generateCustomerMerge },
  buyerRecord: { weight: 1, generate: generateBuyerRecord },
  expense: { weight: 1, generate: generateExpense },
};

function generateSale(context) {
  const lines = generateLines(context, (product) => ({
    batchId: pickBatchId(context, product),
    ...(product.looseAllowed && context.nextBoolean()
      ? { unit: 'loose', qty: generateQty(context), price: product.loosePrice }
      : {
          unit: 'pack',
          qty: context.nextInteger(1, 6) * product.perPack * 1000,
          price: product.packPrice,
        }),
  }));
  const discount = context.nextBoolean(0.2) ? context.nextInteger(1, 80) : 0;
  const total = sumBy(lines, calculateLineAmount) - discount;
  const customerId = context.nextBoolean(0.7) ? pickRecord(context, 'customers').id : undefined;
  const paid = customerId ? context.nextInteger(0, total) : total;
  const secondPayment = context.nextBoolean(0.1)
    ? { method: 'bank', amount: context.nextInteger(0, paid) }
    : undefined;
  return { customerId, lines, discount, paid, secondPayment, ...generateTender(context) };
}

function generatePurchase(context) {
  const lines = generateLines(context, () => ({
    packs: context.nextInteger(1, 10),
    packCost: context.nextBoolean(0.1) ? 0 : generateMoney(context),
  }));
  const paid = context.nextInteger(
    0,
    sumBy(lines, (line) => line.packs * line.packCost),
  );
  return {
    supplierId: pickRecord(context, 'suppliers').id,
    lines,
    freight: context.nextBoolean(0.3) ? generateMoney(context) : 0,
    paid,
  };
}

function generateSaleReturn(context) {
  const sale = pickSource(context, 'sales');
  if (!sale)
    return {
      customerId: pickRecord(context, 'customers').id,
      lines: generateTypedReturnLines(context),
      refund: 0,
      ...generateTender(context),
    };
  const lines = [generateReturnLine(context, sale)];
  const earlierReturns = context
    .listRecords('saleReturns')
    .filter(({ id }) => sale.returnIds?.includes(id));
  const [{ amount }] = priceReturnLines(sale, earlierReturns, lines);
  return {
    saleId: sale.id,
    lines,
    refund: sale.customerId ? context.nextInteger(0, amount >> 1) : amount,
    ...generateTender(context),
  };
}

function generatePurchaseReturn(context) {
  const purchase = pickSource(context, 'purchases');
  const fields = purchase
    ? {
        purchaseId: purchase.id,
        lines: [{ ...generateReturnLine(context, purchase), amount: generateMoney(context) }],
      }
    : { supplierId: pickRecord(context, 'suppliers').id, lines: generateTypedReturnLines(context) };
  return {
    ...fields,
    refund: context.nextInteger(0, fields.lines[0].amount),
    ...generateTender(context),
  };
}

function generateAdjustment(context) {
  return {
    kind: context.pickItem(['loss', 'count', 'opening']),
    reason: '',
    lines: generateLines(context, (product) => ({
      qty: generateQty(context),
      packCost: generateMoney(context),
      countedAt: context.nextBoolean(0.3)
        ? context.now - context.nextInteger(0, 2) * HOUR_MS
        : undefined,
      batchId: pickBatchId(context, product),
    })),
  };
}

function generateTransfer(context) {
  return {
    sourceProductId: pickRecord(context, 'products').id,
    sourceQty: generateQty(context),
    targetProductId: pickRecord(context, 'products').id,
    targetQty: generateQty(context),
  };
}

function generateRepayment(context) {
  return {
    customerId: pickRecord(context, 'customers').id,
    amount: generateMoney(context),
    forgiven: context.pickItem([0, 0, 30]),
    ...generateTender(context),
  };
}

function generateSupplierPayment(context) {
  return {
    supplierId: pickRecord(context, 'suppliers').id,
    amount: generateMoney(context),
    ...generateTender(context),
  };
}

function generateCustomerAdjustment(context) {
  return {
    customerId: pickRecord(context, 'customers').id,
    kind: context.pickItem(['opening', 'writeOff', 'surcharge', 'refund']),
    amount: generateMoney(context),
  };
}

function generateSupplierAdjustment(context) {
  return {
    supplierId: pickRecord(context, 'suppliers').id,
    kind: context.pickItem(['opening', 'rebate', 'refund']),
    amount: generateMoney(context),
  };
}

function generateCustomerMerge(context) {
  return {
    sourceId: pickRecord(context, 'customers').id,
    targetId: pickRecord(context, 'customers').id,
  };
}

function generateBuyerRecord(context) {
  return {
    saleId: pickRecord(context, 'sales')?.id ?? context.nextUuid(),
    name: '购买人',
    idNumber: context.nextBoolean() ? '999999197001010009' : undefined,
  };
}

function generateExpense(context) {
  return { category: '房租', amount: generateMoney(context), ...generateTender(context) };
}
