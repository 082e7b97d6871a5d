import { createHttpTransport } from '@books/replica';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { buildSale } from '../../../../test/support/change-builders.ts';
import { runAudit } from '../../../../test/support/server-process.ts';
import { TestDevice } from '../../../../test/support/test-device.ts';
import { holdLock } from './database-locks.ts';

const listIds = (records) => records.map(({ id }) => id).sort();

/** A shop whose devices sell on credit. It remembers every sale that a device has confirmed. */
export class TradingShop {
  devices = [];
  confirmedSales = [];

  static async create(deployment, server) {
    const owner = await deployment.createOwner(server);
    return Object.assign(new TradingShop(), { deployment, owner }, await owner.seedStock());
  }

  async addStaff(server) {
    return (await this.deployment.signIn(server)).joinShop(await this.owner.createInvite());
  }

  /** The device follows `user.url`, which a test changes when it starts another server. */
  async addDevice(user = this.owner) {
    const transport = (request) => createHttpTransport(user.url)(request);
    const device = await TestDevice.openSynced(user, { transport });
    this.devices.push(device);
    return device;
  }

  async saveSales(device, saleCount) {
    const fields = { customerId: this.customer.id, paid: 0 };
    const inputs = range(saleCount).map(() => buildSale(this.product, 1, undefined, fields));
    const sales = await device.saveInputs(...inputs);
    this.confirmedSales.push(...sales);
  }

  /** Checks that a sale on `seller` ends a pull that `observer` is holding. */
  async expectLiveUpdate(seller, observer) {
    await observer.syncAll();
    await this.saveSales(seller, 1);
    // A blocked pull has taken its snapshot, so only a notification can tell it of the sale.
    const blocker = await holdLock(this.deployment.database, 'lock table shop_heads');
    const heldPull = observer.synchronizer.pullPage(40);
    await blocker.waitForBlocked();
    await blocker.release();
    await seller.pushAll();
    await heldPull;

    expect(await observer.getRecord('sales', this.confirmedSales.at(-1))).toBeDefined();
  }

  /** Syncs all devices, and checks that they and the server hold each confirmed sale once. */
  async expectCompleteBooks() {
    for (const device of this.devices) await device.syncAll();
    const expectedIds = listIds(this.confirmedSales);
    const expectedCustomers = [{ balance: expectedIds.length * this.product.packPrice }];

    const books = await this.owner.pullBooks();
    expect(listIds(books.sales)).toEqual(expectedIds);
    expect(books.customers).toMatchObject(expectedCustomers);
    for (const device of this.devices) {
      await device.syncAll();
      expect(listIds(await device.database.listRecords('sales'))).toEqual(expectedIds);
      expect(await device.database.listRecords('customers')).toMatchObject(expectedCustomers);
    }
    expect(await runAudit(this.deployment.database)).toMatchObject({ exitCode: 0 });
  }
}
