import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base } from 'vitest';
import { MemoryShopStore } from '../../../test/stand-ins/memory-shop-store.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { TestServer } from '../../../test/support/test-server.ts';

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
export const test = base.extend({
  /** The real routes on the in-memory store, which a test can back up and restore. */
  server: [
    async ({}, use) => {
      const server = await TestServer.start({ shopStore: new MemoryShopStore() });
      await use(server);
      await server.dispose();
    },
    { scope: 'file' },
  ],
  async owner({ server }, use) {
    const owner = await server.createOwner();
    owner.seeded = await owner.seedStock();
    await use(owner);
    server.clockOffset = 0;
  },
  /** 20 bags are in stock. */
  product: ({ owner }, use) => use(owner.seeded.product),
  /** The owner's device, synced. */
  device: async ({ owner }, use) => use(await TestDevice.openSynced(owner)),
  takeBackup: ({ server }, use) => use(() => takeServerBackup(server)),
  /** A path for a database file, in a directory of its own. */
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
