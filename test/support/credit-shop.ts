import { getDayStart, HOUR_MS } from '@books/ledger';
import { buildCustomer, buildInput, buildRepayment, buildSale } from './change-builders.ts';
import { TestDevice } from './test-device.ts';
import { toFen } from './units.ts';

/** An owner's device, with shorthands for dated trade on customers' accounts. Amounts are yuan. */
export class CreditShop {
  static async open(server) {
    const owner = await server.createOwner();
    const { product, customer } = await owner.seedStock();
    const device = await TestDevice.openSynced(owner);
    const { database } = device;
    const record = await database.findRecord('shops', owner.shopId);
    return Object.assign(new CreditShop(), { product, customer, device, database, record });
  }

  /** Returns 09:00 on `date` in the shop's time zone. */
  getTime = (date) => getDayStart(date, this.record.utcOffsetMinutes) + 9 * HOUR_MS;

  saveInput = async (input) => (await this.device.saveInputs(input))[0];

  addCustomer = (fields) => this.saveInput(buildCustomer(fields));

  voidDocument = (type, { id }) => this.saveInput({ type: `${type}.void`, data: { id } });

  mergeCustomer = (source, target = this.customer) =>
    this.saveInput(buildInput('customerMerge.post', { sourceId: source.id, targetId: target.id }));

  buildFields = (date, fields) => ({
    customerId: this.customer.id,
    at: this.getTime(date),
    ...fields,
  });

  sellOnCredit = (date, yuan, fields) =>
    this.saveInput(
      buildSale(this.product, 1, toFen(yuan), this.buildFields(date, { paid: 0, ...fields })),
    );

  takeRepayment = (date, yuan, fields) =>
    this.saveInput(buildRepayment(this.customer.id, toFen(yuan), this.buildFields(date, fields)));

  adjustBalance = (date, kind, yuan) =>
    this.saveInput(
      buildInput('customerAdjustment.post', this.buildFields(date, { kind, amount: toFen(yuan) })),
    );

  returnSale(date, sale, refundYuan = 0) {
    const lines = sale.lines.map(({ productId, qty }, line) => ({ productId, qty, line }));
    const fields = { saleId: sale.id, lines, refund: toFen(refundYuan), method: 'cash' };
    return this.saveInput(buildInput('saleReturn.post', this.buildFields(date, fields)));
  }
}
