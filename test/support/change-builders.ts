import { randomUUID } from 'node:crypto';
import { toFen } from './units.ts';

/** Builds a change input whose `data` has a fresh record id. */
export const buildInput = (type, data) => ({ type, data: { id: randomUUID(), ...data } });

export const buildChange = (input, createdAt = Date.now()) => ({
  id: randomUUID(),
  createdAt,
  ...input,
});

/** A pack-only product by default, so that one pack is a quantity of 1000. */
export const buildProduct = (fields = {}) =>
  buildInput('product.save', {
    name: '复合肥',
    category: '肥料',
    spec: '',
    packUnit: '袋',
    looseUnit: 'kg',
    perPack: 1,
    looseAllowed: (fields.perPack ?? 1) > 1,
    packPrice: toFen(80),
    loosePrice: toFen(4),
    lowStock: 0,
    ...fields,
  });

export const buildCustomer = (fields = {}) =>
  buildInput('customer.save', { name: '客户甲', ...fields });

export const buildSupplier = (fields = {}) =>
  buildInput('supplier.save', { name: '供应商甲', ...fields });

/** `product` is a product record or the `data` of its `product.save`. */
export const buildPurchase = (product, packs, packCost, fields) =>
  buildInput('purchase.post', {
    lines: [{ productId: product.id, packs, packCost }],
    paid: 0,
    ...fields,
  });

/** A sale of whole packs, paid in full unless `fields` says otherwise. */
export const buildSale = (product, packs, price = product.packPrice, fields = {}) =>
  buildInput('sale.post', {
    lines: [{ productId: product.id, qty: packs * product.perPack * 1000, unit: 'pack', price }],
    paid: packs * price - (fields.discount ?? 0),
    method: 'cash',
    ...fields,
  });

export const buildRepayment = (customerId, amount, fields = {}) =>
  buildInput('repayment.post', { customerId, amount, method: 'cash', ...fields });
