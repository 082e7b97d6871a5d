import { COLLECTION_NAMES, storeRecords } from '@books/ledger';
import { createHttpTransport } from '@books/replica';
import {
  buildChange,
  buildCustomer,
  buildProduct,
  buildPurchase,
  buildSupplier,
} from './change-builders.ts';
import { toFen } from './units.ts';

/** A signed-in user who talks to a server over HTTP, without a replica. */
export class ApiUser {
  latestStamp = 0;

  static async signIn(url, contact, readCode) {
    const transport = createHttpTransport(url);
    await transport({ path: '/auth/request-code', body: { contact } });
    const session = await transport({
      path: '/auth/verify-code',
      body: { contact, code: await readCode() },
    });
    return Object.assign(new ApiUser(), { url, contact, session, userId: session.userId });
  }

  /** Returns the response body, or rejects with an ApiError that has `status` and `code`. */
  request(path, body, method) {
    return createHttpTransport(this.url)({
      path,
      body,
      method,
      token: this.session.sessionToken,
      timeoutMs: 60_000,
    });
  }

  async createShop(name = '丰收农资') {
    this.shopId = (await this.request('/shops', { name })).id;
    return this;
  }

  async createInvite(perms) {
    return (await this.request(`/shops/${this.shopId}/invites`, { perms })).code;
  }

  async joinShop(code, name = '店员') {
    this.shopId = (await this.request('/shops/join', { code, name })).id;
    return this;
  }

  async pushChanges(changes) {
    return (await this.request(`/shops/${this.shopId}/changes`, { changes })).results;
  }

  /** Stamps `inputs` in order, pushes them, and returns the results. */
  pushInputs(...inputs) {
    const takeStamp = () =>
      (this.latestStamp = Math.max(Date.now() - inputs.length, this.latestStamp + 1));
    return this.pushChanges(inputs.map((input) => buildChange(input, takeStamp())));
  }

  /** Like `pushInputs`, but rejects on a refusal and returns the `data` of each input. */
  async saveInputs(...inputs) {
    const refused = (await this.pushInputs(...inputs)).find(
      (result) => result.status === 'refused',
    );
    if (refused) throw Object.assign(new Error(refused.message), refused);
    return inputs.map((input) => input.data);
  }

  /** Adds 复合肥 in 25 kg bags (10 at ¥50, then 10 at ¥60), a customer and a supplier. */
  async seedStock(productFields) {
    const [product, customer, supplier] = await this.saveInputs(
      buildProduct({ perPack: 25, ...productFields }),
      buildCustomer(),
      buildSupplier(),
    );
    const purchases = await this.saveInputs(
      ...[50, 60].map((yuan) =>
        buildPurchase(product, 10, toFen(yuan), { supplierId: supplier.id }),
      ),
    );
    return { product, customer, supplier, purchases };
  }

  pullPage(query = {}) {
    return this.request(`/shops/${this.shopId}/changes?${new URLSearchParams(query)}`);
  }

  /** Pulls to the end. Returns the final `cursor` and an array of live records for each collection. */
  async pullBooks(query = {}) {
    const tables = {};
    let page = { cursor: query.since ?? '', more: true };
    while (page.more) {
      page = await this.pullPage({ ...query, since: page.cursor });
      storeRecords(tables, page.records);
    }
    const listLive = (name) =>
      [...(tables[name]?.values() ?? [])].filter((record) => !record.deleted);
    return {
      cursor: page.cursor,
      ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, listLive(name)])),
    };
  }
}
