import { randomUUID } from 'node:crypto';
import {
  buildCustomer,
  buildInput,
  buildProduct,
  buildPurchase,
  buildRepayment,
  buildSale,
  buildSupplier,
} from '../../../test/support/change-builders.ts';

/** No sale, price or quantity of the sample shop has this value. */
export const PACK_COST = 5731;

const CASH = { method: 'cash' };

/**
 * For each document type, a function that returns a list of inputs. The last posts a document with
 * `fields`, and those before it create what that document refers to.
 */
export const DOCUMENT_BUILDERS = {
  purchase: ({ product, supplier }, fields) => [
    buildPurchase(product, 10, PACK_COST, { supplierId: supplier.id, ...fields }),
  ],
  sale: ({ product, customer }, { price, ...fields } = {}) => [
    buildSale(product, 3, price, { customerId: customer.id, paid: 0, ...fields }),
  ],
  saleReturn(shop) {
    const [sale] = DOCUMENT_BUILDERS.sale(shop);
    const lines = [{ line: 0, qty: 2000 }];
    return [
      sale,
      buildInput('saleReturn.post', { saleId: sale.data.id, lines, refund: 0, ...CASH }),
    ];
  },
  purchaseReturn(shop) {
    const [purchase] = DOCUMENT_BUILDERS.purchase(shop);
    const lines = [{ line: 0, qty: 1000, amount: PACK_COST }];
    return [
      purchase,
      buildInput('purchaseReturn.post', {
        purchaseId: purchase.data.id,
        lines,
        refund: 0,
        ...CASH,
      }),
    ];
  },
  buyerRecord(shop, fields) {
    const [sale] = DOCUMENT_BUILDERS.sale(shop);
    const buyer = { name: '客户甲', idNumber: '11010519491231002X', ...fields };
    return [sale, buildInput('buyerRecord.post', { saleId: sale.data.id, ...buyer })];
  },
  repayment: ({ customer }, fields) => [buildRepayment(customer.id, 500, fields)],
  supplierPayment: ({ supplier }) => [
    buildInput('supplierPayment.post', { supplierId: supplier.id, amount: PACK_COST, ...CASH }),
  ],
  customerAdjustment: ({ customer }, fields) => [
    buildInput('customerAdjustment.post', {
      customerId: customer.id,
      kind: 'refund',
      amount: 500,
      ...fields,
    }),
  ],
  supplierAdjustment: ({ supplier }, fields) => [
    buildInput('supplierAdjustment.post', {
      supplierId: supplier.id,
      kind: 'refund',
      amount: PACK_COST,
      ...fields,
    }),
  ],
  customerMerge({ customer }) {
    const source = buildCustomer({ name: '客户乙' });
    return [
      source,
      buildInput('customerMerge.post', { sourceId: source.data.id, targetId: customer.id }),
    ];
  },
  adjustment: ({ product }, fields) => [
    buildInput('adjustment.post', {
      kind: 'loss',
      reason: '受潮',
      lines: [{ productId: product.id, qty: 2000 }],
      ...fields,
    }),
  ],
  transfer({ product }) {
    const target = buildProduct({ name: '尿素' });
    const source = { sourceProductId: product.id, sourceQty: 1000 };
    return [
      target,
      buildInput('transfer.post', { ...source, targetProductId: target.data.id, targetQty: 1000 }),
    ];
  },
  expense: () => [buildInput('expense.post', { category: '房租', amount: 700, ...CASH })],
};

export const buildPromotion = ({ product }) =>
  buildInput('promotion.save', {
    name: '春耕',
    start: '2020-03-01',
    end: '2020-03-31',
    items: [{ productId: product.id, packPrice: 7500, loosePrice: 0 }],
  });

/** A loose sale of a pack-only product, which the server refuses and holds for the owner. */
export function buildHeldSale(shop) {
  const lines = [{ productId: shop.product.id, qty: 500, unit: 'loose', price: 400 }];
  return { ...DOCUMENT_BUILDERS.sale(shop, { lines })[0], id: randomUUID() };
}

/** Saves the records that DOCUMENT_BUILDERS refer to, and returns them. */
export async function seedCatalog(owner) {
  const [product, customer, supplier] = await owner.saveInputs(
    buildProduct(),
    buildCustomer(),
    buildSupplier(),
  );
  const lines = [{ productId: product.id, qty: 5_000_000, packCost: PACK_COST }];
  await owner.saveInputs(...DOCUMENT_BUILDERS.adjustment({ product }, { kind: 'opening', lines }));
  return { product, customer, supplier };
}

/** Gives the shop of `owner` at least one record in every collection. */
export async function seedEveryCollection(owner) {
  const shop = await seedCatalog(owner);
  const inputs = Object.values(DOCUMENT_BUILDERS).flatMap((buildInputs) => buildInputs(shop));
  await owner.saveInputs(...inputs, buildPromotion(shop));
  await owner.pushInputs(buildHeldSale(shop));
  return shop;
}
