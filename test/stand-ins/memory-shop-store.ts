import { EventEmitter } from 'node:events';
import { CATALOG_COLLECTIONS, selectRecords, storeRecords } from '@books/ledger';
import { noop } from 'es-toolkit';

const PAGE_FILTERS = {
  updates: () => true,
  essentials: (row) => !row.record.deleted && isEssential(row),
  history: (row) => !row.record.deleted && !isEssential(row),
};

function isEssential({ collection, record }) {
  return collection in CATALOG_COLLECTIONS || (collection === 'batches' && record.qtyLeft !== 0);
}

const isInRange = ({ version }, { after, upTo }) => version > after && version <= upTo;

/** A `ShopStore` in memory. `structuredClone(store.shops)` is a backup, and assigning it restores. */
export class MemoryShopStore {
  shops = new Map();
  commits = new EventEmitter();
  queue = Promise.resolve();

  async createShop(shopId) {
    if (this.shops.has(shopId)) return;
    const head = { version: 0, token: '', lastAdjustedAt: 0 };
    this.shops.set(shopId, {
      head,
      tables: {},
      rows: new Map(),
      changes: new Map(),
      tokens: new Map(),
    });
  }

  async listShops(userId) {
    return [...this.shops].flatMap(([id, { tables }]) => {
      const member = tables.members?.get(userId);
      return member?.status === 'active'
        ? { id, name: tables.shops.get(id).name, role: member.role }
        : [];
    });
  }

  runTransaction(shopId, action) {
    return this.runExclusively(async () => {
      const shop = this.shops.get(shopId);
      const commits = [];
      const result = await action({
        lockShop: async () => shop?.head,
        readRecords: async (request) => selectRecords(shop?.tables ?? {}, request),
        findAcceptedIds: async (ids) => ids.filter((id) => shop?.changes.has(id)),
        writeCommit: async (commit) => commits.push(JSON.parse(JSON.stringify(commit))),
      });
      for (const commit of commits) {
        this.applyCommit(shopId, commit);
        this.commits.emit(shopId, commit);
      }
      return result;
    });
  }

  readSnapshot(shopId, userId, action) {
    return this.runExclusively(() => {
      const shop = this.shops.get(shopId);
      return action(
        shop && {
          head: shop.head,
          member: shop.tables.members?.get(userId),
          hasCommit: async ({ version, token }) => shop.tokens.get(version) === token,
          listChangeIds: async (authorId, range) =>
            [...shop.changes.values()]
              .filter((change) => change.userId === authorId && isInRange(change, range))
              .map(({ id }) => id),
          readPage: async (scope, range, limit) =>
            [...shop.rows.values()]
              .filter((row) => isInRange(row, range) && PAGE_FILTERS[scope](row))
              .sort((a, b) => (scope === 'history' ? b.version - a.version : a.version - b.version))
              .slice(0, limit),
        },
      );
    });
  }

  subscribe(shopId, listener) {
    this.commits.on(shopId, listener);
    return () => this.commits.off(shopId, listener);
  }

  async close() {
    this.commits.removeAllListeners();
  }

  applyCommit(shopId, { head, time, records, changes }) {
    const shop = this.shops.get(shopId);
    shop.head = head;
    shop.tokens.set(head.version, head.token);
    for (const [index, change] of changes.rows.entries()) {
      shop.changes.set(change.id, { ...change, version: changes.baseVersion + index + 1 });
    }
    for (const { collection, baseVersion, rows } of records) {
      storeRecords(shop.tables, { [collection]: rows });
      for (const [index, record] of rows.entries()) {
        const row = { collection, version: baseVersion + index + 1, updatedAt: time, record };
        shop.rows.set(`${collection}/${record.id}`, row);
      }
    }
  }

  runExclusively(action) {
    const result = this.queue.then(action);
    this.queue = result.catch(noop);
    return result;
  }
}
