import { calculateLineAmount, HOUR_MS, priceReturnLines } from '@books/ledger';
import { sumBy } from 'es-toolkit';
import { buildCustomer, buildProduct, buildSupplier } from './change-builders.ts';

/** Few products and awkward pack sizes, so that documents collide and shares need rounding. */
export function generateCatalog(random) {
  return [
    ...[1, 3, 40].map((perPack) =>
      buildProduct({
        id: random.nextUuid(),
        perPack,
        loosePrice: 333,
        category: `类${perPack % 2}`,
      }),
    ),
    ...['东村', '西村', '东村'].map((village) => buildCustomer({ id: random.nextUuid(), village })),
    ...['甲', '乙'].map((name) => buildSupplier({ id: random.nextUuid(), name })),
  ];
}

const DOCUMENT_WEIGHTS = {
  sale: 10,
  purchase: 6,
  saleReturn: 4,
  adjustment: 3,
  purchaseReturn: 2,
  repayment: 2,
  transfer: 1,
  supplierPayment: 1,
  customerAdjustment: 1,
  supplierAdjustment: 1,
  customerMerge: 1,
  buyerRecord: 1,
  expense: 1,
};
const WEIGHTED_DOCUMENTS = Object.entries(DOCUMENT_WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

/**
 * Returns a random post, correction or void against the records that `listRecords(collection)`
 * returns, which must include a catalog. Most results are valid; some get refused.
 */
export function generateInput(random, listRecords, now) {
  const name = random.pickItem(WEIGHTED_DOCUMENTS);
  const existing = random.pickItem(listRecords(`${name}s`));
  if (existing && random.nextBoolean(0.12))
    return { type: `${name}.void`, data: { id: existing.id } };

  const data = { id: random.nextUuid(), ...createGenerators(random, listRecords, now)[name]() };
  if (existing && random.nextBoolean(0.1)) data.replaces = existing.id;
  if (random.nextBoolean(0.12)) data.at = now - random.nextInteger(0, 3) * HOUR_MS;
  return { type: `${name}.post`, data };
}

function createGenerators({ nextInteger, nextBoolean, pickItem, nextUuid }, listRecords, now) {
  const pickRecord = (collection) => pickItem(listRecords(collection));
  const pickSource = (collection) => (nextBoolean(0.85) ? pickRecord(collection) : undefined);
  const generateMoney = () => nextInteger(1, 20_000);
  const generateQty = () => nextInteger(1, 40) * pickItem([250, 1000]);
  const generateTender = () =>
    pickItem([{ method: 'cash' }, { method: 'mobile', channel: 'wechat' }]);
  const generateLines = (generateLine) =>
    Array.from({ length: nextInteger(1, 3) }, () => {
      const product = pickRecord('products');
      return { productId: product.id, perPack: product.perPack, ...generateLine(product) };
    });
  const pickBatchId = (product) =>
    nextBoolean(0.2)
      ? pickItem(listRecords('batches').filter((batch) => batch.productId === product.id))?.id
      : undefined;
  function generateReturnLine(source) {
    const line = nextInteger(0, source.lines.length - 1);
    return { line, qty: Math.ceil(source.lines[line].qty / nextInteger(1, 4)) };
  }
  const generateTypedReturnLines = () =>
    generateLines(() => ({ qty: generateQty(), amount: generateMoney() }));

  return {
    sale() {
      const lines = generateLines((product) => ({
        batchId: pickBatchId(product),
        ...(product.looseAllowed && nextBoolean()
          ? { unit: 'loose', qty: generateQty(), price: product.loosePrice }
          : {
              unit: 'pack',
              qty: nextInteger(1, 6) * product.perPack * 1000,
              price: product.packPrice,
            }),
      }));
      const discount = nextBoolean(0.2) ? nextInteger(1, 80) : 0;
      const total = sumBy(lines, calculateLineAmount) - discount;
      const customerId = nextBoolean(0.7) ? pickRecord('customers').id : undefined;
      const paid = customerId ? nextInteger(0, total) : total;
      const secondPayment = nextBoolean(0.1)
        ? { method: 'bank', amount: nextInteger(0, paid) }
        : undefined;
      return { customerId, lines, discount, paid, secondPayment, ...generateTender() };
    },
    purchase() {
      const lines = generateLines(() => ({
        packs: nextInteger(1, 10),
        packCost: nextBoolean(0.1) ? 0 : generateMoney(),
      }));
      const paid = nextInteger(
        0,
        sumBy(lines, (line) => line.packs * line.packCost),
      );
      return {
        supplierId: pickRecord('suppliers').id,
        lines,
        freight: nextBoolean(0.3) ? generateMoney() : 0,
        paid,
      };
    },
    saleReturn() {
      const sale = pickSource('sales');
      if (!sale)
        return {
          customerId: pickRecord('customers').id,
          lines: generateTypedReturnLines(),
          refund: 0,
          ...generateTender(),
        };
      const lines = [generateReturnLine(sale)];
      const earlierReturns = listRecords('saleReturns').filter(({ id }) =>
        sale.returnIds?.includes(id),
      );
      const [{ amount }] = priceReturnLines(sale, earlierReturns, lines);
      return {
        saleId: sale.id,
        lines,
        refund: sale.customerId ? nextInteger(0, amount >> 1) : amount,
        ...generateTender(),
      };
    },
    purchaseReturn() {
      const purchase = pickSource('purchases');
      const source = purchase
        ? {
            purchaseId: purchase.id,
            lines: [{ ...generateReturnLine(purchase), amount: generateMoney() }],
          }
        : { supplierId: pickRecord('suppliers').id, lines: generateTypedReturnLines() };
      return { ...source, refund: nextInteger(0, source.lines[0].amount), ...generateTender() };
    },
    adjustment: () => ({
      kind: pickItem(['loss', 'count', 'opening']),
      reason: '',
      lines: generateLines((product) => ({
        qty: generateQty(),
        packCost: generateMoney(),
        countedAt: nextBoolean(0.3) ? now - nextInteger(0, 2) * HOUR_MS : undefined,
        batchId: pickBatchId(product),
      })),
    }),
    transfer: () => ({
      sourceProductId: pickRecord('products').id,
      sourceQty: generateQty(),
      targetProductId: pickRecord('products').id,
      targetQty: generateQty(),
    }),
    repayment: () => ({
      customerId: pickRecord('customers').id,
      amount: generateMoney(),
      forgiven: pickItem([0, 0, 30]),
      ...generateTender(),
    }),
    supplierPayment: () => ({
      supplierId: pickRecord('suppliers').id,
      amount: generateMoney(),
      ...generateTender(),
    }),
    customerAdjustment: () => ({
      customerId: pickRecord('customers').id,
      kind: pickItem(['opening', 'writeOff', 'surcharge', 'refund']),
      amount: generateMoney(),
    }),
    supplierAdjustment: () => ({
      supplierId: pickRecord('suppliers').id,
      kind: pickItem(['opening', 'rebate', 'refund']),
      amount: generateMoney(),
    }),
    customerMerge: () => ({
      sourceId: pickRecord('customers').id,
      targetId: pickRecord('customers').id,
    }),
    buyerRecord: () => ({
      saleId: pickRecord('sales')?.id ?? nextUuid(),
      name: '购买人',
      idNumber: nextBoolean() ? '999999197001010009' : undefined,
    }),
    expense: () => ({ category: '房租', amount: generateMoney(), ...generateTender() }),
  };
}
