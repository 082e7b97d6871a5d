import { randomBytes } from 'node:crypto';
import { listGroups } from '@books/ledger';
import type { RecordSet } from '@books/ledger';
import type { Commit, LoggedChange, ShopHead } from './shop-store.ts';

/** Gives every written row the next value of the shop's counter, so that pulls can page by it. */
export function createCommit(
  head: ShopHead,
  writes: RecordSet,
  loggedChanges: LoggedChange[],
  now: number,
): Commit {
  let { version } = head;
  const records: Commit['records'] = {};
  for (const [collection, group] of listGroups(writes)) {
    records[collection] = group.map((record) => ({
      ...record,
      version: ++version,
      updatedAt: now,
    }));
  }
  const changes = loggedChanges.map((change) => ({
    ...change,
    version: ++version,
    arrivedAt: now,
  }));
  return {
    head: { ...head, version, token: randomBytes(9).toString('base64url') },
    records,
    changes,
  };
}
