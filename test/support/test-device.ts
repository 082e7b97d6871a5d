import { randomUUID } from 'node:crypto';
import {
  ApiClient,
  countOutbox,
  createHttpTransport,
  Replica,
  ShopDatabase,
  Synchronizer,
} from '@books/replica';
import { noOpEvents } from '../stand-ins/no-op-events.ts';
import { openNodeSqlDriver } from './node-sql-driver.ts';

/** The real replica of one ApiUser, on Node's SQLite. It syncs only when told to. */
export class TestDevice {
  /** Added to the device's clock. */
  clockOffset = 0;
  /** Added to the device's monotonic clock. */
  monotonicOffset = 0;

  /** `options` may set `filePath`, `clockOffset`, `driver`, `transport` and `createEvents`. */
  static async open(user, options = {}) {
    const defaults = {
      session: user.session,
      transport: createHttpTransport(user.url),
      createEvents: () => noOpEvents,
    };
    const device = Object.assign(new TestDevice(), defaults, options);
    device.driver ??= openNodeSqlDriver(options.filePath);
    device.database = await ShopDatabase.open(device.driver);
    device.api = new ApiClient({
      transport: (request) => device.transport(request),
      session: device.session,
      saveSession: async (session) => (device.session = user.session = session),
      getTime: device.getTime,
    });
    device.replica = new Replica({
      database: device.database,
      author: { shopId: user.shopId, userId: user.userId },
      device,
      getMonotonicTime: () => performance.now() + device.monotonicOffset,
      events: device.createEvents(device.database, device.api, device),
    });
    device.synchronizer = new Synchronizer(device.replica, device.api);
    return device;
  }

  static async openSynced(user, options) {
    const device = await TestDevice.open(user, options);
    await device.syncAll();
    return device;
  }

  getTime = () => Date.now() + this.clockOffset;

  createId = () => randomUUID();

  /** Saves `inputs` locally and returns the `data` of each. Rejects on a refusal. */
  async saveInputs(...inputs) {
    const refusal = await this.replica.saveChanges(inputs);
    if (refusal) throw Object.assign(new Error(refusal.message), refusal);
    return inputs.map((input) => input.data);
  }

  async pushAll() {
    while (await this.synchronizer.pushBatch());
  }

  async pullAll() {
    while (await this.synchronizer.pullPage());
  }

  async syncAll() {
    await this.pushAll();
    await this.pullAll();
  }

  async saveAndSync(...inputs) {
    await this.pullAll();
    const saved = await this.saveInputs(...inputs);
    await this.syncAll();
    return saved;
  }

  getRecord = (table, { id }) => this.database.findRecord(table, id);

  countOutbox = () => countOutbox(this.database);
}
