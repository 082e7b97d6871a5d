import { randomBytes } from 'node:crypto';
import { listGroups } from '@books/ledger';
import type { RecordSet } from '@books/ledger';
import type { Commit, LoggedChange, ShopHead, VersionedRows } from './shop-store.ts';

/** Gives every written row the next value of the shop's counter, so that pulls can page by it. */
export function createCommit(
  head: ShopHead,
  writes: RecordSet,
  loggedChanges: LoggedChange[],
  now: number,
): Commit {
  let { version } = head;
  function assignVersions<Row>(rows: Row[]): VersionedRows<Row> {
    const baseVersion = version;
    version += rows.length;
    return { baseVersion, rows };
  }

  const records = listGroups(writes).map(([collection, rows]) => ({
    collection,
    ...assignVersions(rows),
  }));
  const changes = assignVersions(loggedChanges);
  return {
    time: now,
    previousToken: head.token,
    head: { ...head, version, token: randomBytes(9).toString('base64url') },
    records,
    changes,
  };
}
