import { createPermissions, createStaffMember, DAY_MS } from '@books/ledger';
import { ApiError } from '@books/replica';
import { HttpError } from '../../apps/server/src/http/errors.ts';
import { createShop } from '../../apps/server/src/shops/create-shop.ts';
import { authorizeMember } from '../../apps/server/src/shops/membership.ts';
import { createCommit } from '../../apps/server/src/sync/commit.ts';
import { pullChanges } from '../../apps/server/src/sync/pull.ts';
import { pushChanges } from '../../apps/server/src/sync/push.ts';
import { MemoryShopStore } from '../stand-ins/memory-shop-store.ts';

/** The real push and pull of one shop, without HTTP. Sessions and till numbers are stand-ins. */
export class SimulatedServer {
  shopStore = new MemoryShopStore();
  userIdsByToken = new Map();
  tillCount = 0;
  backups = [];
  /** The ids of held changes that a restore has dropped. */
  droppedHeldIds = new Set();

  constructor(random, getTime) {
    Object.assign(this, { random, getTime, shopId: random.nextUuid() });
    this.maxPageSize = random.pickItem([15, 60, 2000, 2000]);
  }

  getShop = () => this.shopStore.shops.get(this.shopId);

  /** Includes deleted records. */
  listRecords = (collection) => [...(this.getShop().tables[collection]?.values() ?? [])];

  findRecord = (collection, id) => this.getShop().tables[collection]?.get(id);

  createShop(ownerId) {
    const shop = { id: this.shopId, name: '丰收农资', ownerId, createdAt: this.getTime() };
    return createShop(this.shopStore, shop);
  }

  addMember(userId, perms) {
    const joinedAt = this.getTime();
    const members = [
      createStaffMember({ userId, name: '店员', perms: createPermissions(perms), joinedAt }),
    ];
    return this.shopStore.runTransaction(this.shopId, async (transaction) =>
      transaction.writeCommit(
        createCommit(await transaction.lockShop(), { members }, [], joinedAt),
      ),
    );
  }

  createSession(userId) {
    const token = this.random.nextUuid();
    this.userIdsByToken.set(token, userId);
    return { userId, sessionToken: token, refreshToken: token, expiresAt: this.getTime() + DAY_MS };
  }

  revokeSessions(userId) {
    for (const [token, tokenUserId] of this.userIdsByToken) {
      if (tokenUserId === userId) this.userIdsByToken.delete(token);
    }
  }

  takeBackup() {
    const { userIdsByToken, tillCount } = this;
    this.backups.push(structuredClone({ shops: this.shopStore.shops, userIdsByToken, tillCount }));
  }

  restoreBackup(backup) {
    const heldChanges = this.listRecords('heldChanges');
    const { shops, ...accounts } = structuredClone(backup);
    this.shopStore.shops = shops;
    Object.assign(this, accounts);
    for (const { id } of heldChanges) {
      if (!this.findRecord('heldChanges', id)) this.droppedHeldIds.add(id);
    }
  }

  /** Resolves to the response body, or to the ApiError that the phone would get. */
  async handleRequest(request) {
    try {
      return JSON.parse(JSON.stringify(await this.routeRequest(request)));
    } catch (error) {
      if (error instanceof HttpError) return new ApiError(error.statusCode, error);
      throw error;
    }
  }

  async routeRequest({ path, body, token = body.refreshToken }) {
    const userId = this.userIdsByToken.get(token);
    if (!userId) throw new HttpError(401, 'unauthorized', 'the token is unknown');
    if (path === '/auth/refresh') return this.createSession(userId);

    const author = { shopId: this.shopId, userId };
    if (path.includes('/tills')) {
      await authorizeMember(this.shopStore, author, 'member');
      this.tillCount = Math.max(this.tillCount, body.tillNumber ?? 0) + 1;
      return { tillNumber: this.tillCount };
    }
    if (body) {
      return { results: await pushChanges(this, author, body.changes), serverTime: this.getTime() };
    }
    const query = new URLSearchParams(path.split('?')[1]);
    return pullChanges(this, {
      ...author,
      since: query.get('since'),
      pageSize: Math.min(Number(query.get('limit')), this.maxPageSize),
      skipApplied: query.get('skipApplied') === 'true',
    });
  }
}
