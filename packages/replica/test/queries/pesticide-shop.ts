import {
  buildCustomer,
  buildInput,
  buildProduct,
  buildPurchase,
  buildSale,
  buildSupplier,
} from '../../../../test/support/change-builders.ts';
import { TestDevice } from '../../../../test/support/test-device.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';
import { test as base } from '../fixtures.ts';

const PACK_PRICE = toFen(80);

/** The owner's device in a shop with a pesticide and a restricted pesticide, and no stock. */
class PesticideShop {
  static async create(server) {
    const owner = await server.createOwner();
    const device = await TestDevice.openSynced(owner);
    const [pesticide, restricted, customer, supplier] = await device.saveInputs(
      buildProduct({ name: '草甘膦', kind: 'pesticide' }),
      buildProduct({ name: '毒死蜱', kind: 'restrictedPesticide' }),
      buildCustomer({ phone: '13800000001' }),
      buildSupplier(),
    );
    const records = { pesticide, restricted, customer, supplier };
    return Object.assign(
      new PesticideShop(),
      { owner, device, database: device.database },
      records,
    );
  }

  saveInput = async (input) => (await this.device.saveInputs(input))[0];
  saveChange = (type, data) => this.saveInput(buildInput(type, data));
  sellPacks = (product, packs, fields) =>
    this.saveInput(buildSale(product, packs, PACK_PRICE, fields));
  sellToCustomer = (product, packs) =>
    this.sellPacks(product, packs, { customerId: this.customer.id });
  recordBuyer = (sale, fields) =>
    this.saveChange('buyerRecord.post', { saleId: sale.id, name: '客户乙', ...fields });
  voidDocument = (type, { id }) => this.saveChange(`${type}.void`, { id });

  returnPacks(sale, packs) {
    const lines = [{ line: 0, qty: toQty(packs) }];
    const refund = packs * PACK_PRICE;
    return this.saveChange('saleReturn.post', { saleId: sale.id, lines, refund, method: 'cash' });
  }

  buyLot(lot, packs) {
    const { pesticide, supplier } = this;
    const lines = [{ productId: pesticide.id, packs, packCost: toFen(50), lot }];
    return this.saveInput(buildPurchase(pesticide, packs, 0, { supplierId: supplier.id, lines }));
  }
}

export const test = base.extend({
  shop: async ({ server }, use) => use(await PesticideShop.create(server)),
});
