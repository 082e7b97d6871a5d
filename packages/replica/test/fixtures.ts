import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MemoryShopStore } from '../../../test/stand-ins/memory-shop-store.ts';
import { createShopTest } from '../../../test/support/shop-fixtures.ts';
import { TestDevice } from '../../../test/support/test-device.ts';

/** The server runs on the in-memory store, which a test can back up and restore. */
export const test = createShopTest(new MemoryShopStore()).extend({
  /** The owner's device, synced. */
  device: async ({ owner }, use) => use(await TestDevice.openSynced(owner)),
  database: ({ device }, use) => use(device.database),
  takeBackup: ({ server }, use) => use(() => takeServerBackup(server)),
  /** A path for a database file, in a directory of its own. */
  // eslint-disable-next-line no-empty-pattern -- Vitest reads the dependencies from this pattern.
  async filePath({}, use) {
    const directory = mkdtempSync(path.join(tmpdir(), 'replica-'));
    await use(path.join(directory, 'shop.db'));
    rmSync(directory, { recursive: true });
  },
});

/** Backs up the books and till counters of `server`, and returns a function that restores them. */
async function takeServerBackup({ options: { shopStore }, database }) {
  const shops = structuredClone(shopStore.shops);
  await database.query('drop table if exists backup; create table backup as table till_counters');
  return async () => {
    shopStore.shops = shops;
    await database.query('truncate till_counters; insert into till_counters table backup');
  };
}

export const buildGrant = ({ userId }, perms) => ({ type: 'member.save', data: { userId, perms } });

export const buildRemoval = ({ userId }) => ({ type: 'member.remove', data: { userId } });

export const EMPTY_OUTBOX = { waitingCount: 0, failedCount: 0 };
