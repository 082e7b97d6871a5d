import { randomUUID } from 'node:crypto';
import {
  calculateShare,
  createPermissions,
  createShopRecords,
  createStaffMember,
  getStockLineId,
  loadBooks,
  MINUTE_MS,
  parseChange,
  postChanges,
  selectRecords,
  storeRecords,
} from '@books/ledger';
import {
  buildChange,
  buildCustomer,
  buildInput,
  buildProduct,
  buildPurchase,
  buildSale,
  buildSupplier,
} from './change-builders.ts';
import { toQty } from './units.ts';

/** 09:00 on 1 March 2026 in the shop's time zone. */
export const START_TIME = Date.parse('2026-03-01T09:00:00+08:00');

/** A shop whose books are in memory and go through the real ledger, with no server or device. */
export class LedgerShop {
  tables = {};
  now = START_TIME;

  constructor({ shopId = randomUUID(), ownerId = randomUUID() } = {}) {
    Object.assign(this, { shopId, ownerId });
    storeRecords(this.tables, createShopRecords({ id: shopId, name: '店', ownerId, createdAt: 0 }));
  }

  /** Posts complete changes as one push, and returns each one's refusal, if any. */
  async pushChanges(inputs, userId = this.ownerId) {
    const changes = inputs.map((input) => {
      const { change, refusal } = parseChange(input);
      if (refusal) throw Object.assign(new Error(refusal.message), refusal);
      return change;
    });
    const readRecords = async (request) => selectRecords(this.tables, request);
    const books = await loadBooks(readRecords, { shopId: this.shopId, userId }, changes);
    const refusals = postChanges(books, userId, changes);
    storeRecords(this.tables, JSON.parse(JSON.stringify(books.getWrites())));
    return refusals;
  }

  /** Posts one input a minute after the last, and returns its `data`. Rejects on a refusal. */
  async postInput(input, { createdAt = (this.now += MINUTE_MS), userId } = {}) {
    const [refusal] = await this.pushChanges([buildChange(input, createdAt)], userId);
    if (refusal) throw Object.assign(new Error(refusal.message), refusal);
    return input.data;
  }

  postChange = (type, data, options) => this.postInput(buildInput(type, data), options);

  getRecord = (collection, { id }) => this.tables[collection]?.get(id);

  listRecords = (collection) =>
    [...(this.tables[collection]?.values() ?? [])].filter((record) => !record.deleted);

  getBatch = (purchase, line = 0) =>
    this.getRecord('batches', { id: getStockLineId(purchase.id, line) });
  listPacksLeft = (...purchases) =>
    purchases.map((purchase) => this.getBatch(purchase).qtyLeft / toQty(1));

  addStaff(perms = {}) {
    const userId = randomUUID();
    const member = createStaffMember({
      userId,
      name: '',
      perms: createPermissions(perms),
      joinedAt: 0,
    });
    storeRecords(this.tables, { members: [member] });
    return { userId };
  }

  addProduct = (fields) => this.postInput(buildProduct(fields));

  addCustomer = (fields) => this.postInput(buildCustomer(fields));

  async getSupplier() {
    return (this.supplier ??= await this.postInput(buildSupplier()));
  }

  async buyPacks(product, packs, packCost, fields) {
    const supplierId = (await this.getSupplier()).id;
    return this.postInput(buildPurchase(product, packs, packCost, { supplierId, ...fields }));
  }

  async sellPacks(product, packs, price, fields, options) {
    return this.getRecord(
      'sales',
      await this.postInput(buildSale(product, packs, price, fields), options),
    );
  }

  async sellLoose(product, looseUnits, price = product.loosePrice, options) {
    const line = { productId: product.id, qty: toQty(looseUnits), unit: 'loose', price };
    const paid = calculateShare(price, line.qty, 1000);
    const sale = await this.postChange(
      'sale.post',
      { lines: [line], paid, method: 'cash' },
      options,
    );
    return this.getRecord('sales', sale);
  }

  async returnSale(sale, looseUnits, fields, options) {
    const lines = [{ line: 0, qty: toQty(looseUnits) }];
    const data = { saleId: sale.id, lines, refund: 0, method: 'cash', ...fields };
    return this.getRecord('saleReturns', await this.postChange('saleReturn.post', data, options));
  }

  async returnPurchase(purchase, looseUnits, amount) {
    const lines = [{ line: 0, qty: toQty(looseUnits), amount }];
    const data = { purchaseId: purchase.id, lines, refund: 0, method: 'cash' };
    return this.getRecord('purchaseReturns', await this.postChange('purchaseReturn.post', data));
  }

  async adjustStock(kind, product, looseUnits, lineFields) {
    const lines = [{ productId: product.id, qty: toQty(looseUnits), ...lineFields }];
    return this.getRecord(
      'adjustments',
      await this.postChange('adjustment.post', { kind, reason: '', lines }),
    );
  }

  voidDocument = (type, { id }, options) => this.postChange(`${type}.void`, { id }, options);
}
