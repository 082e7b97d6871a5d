import { DAY_MS, listGroups, MAX_CLOCK_SKEW_MS } from '@books/ledger';
import type { PullResponse } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import { isOverlaid, listOutbox } from './outbox.ts';
import { rebuildOverlay, replaceRecords } from './overlay.ts';
import type { ReplicaWrite } from './overlay.ts';
import type { OutboxEntry, OutboxStatus } from './storage/schema.ts';
import { getSyncState, putSyncState } from './sync-state.ts';

/** How long applied changes are kept to refill a server that is restored from a backup. */
const APPLIED_RETENTION_MS = 90 * DAY_MS;

/** Consecutive pull responses, stored in one transaction. */
export interface Pull {
  pages: PullResponse[];
  /** True when the pages replace the device's copy. */
  isReset: boolean;
  /** Changes that were accepted before the pull began, and so must be named in it. */
  expectedIds: string[];
  clockOffset: number;
}

export async function applyPull(write: ReplicaWrite, pull: Pull): Promise<void> {
  const lastPage = pull.pages.at(-1);
  if (!lastPage) return;
  const { cursor, download, serverTime } = lastPage;
  const entries = await updateOutbox(write, pull, serverTime);
  const storeRecords = pull.isReset ? replaceRecords : rebuildOverlay;
  await storeRecords(
    write,
    pull.pages.map((page) => page.records),
    entries.filter(isOverlaid),
  );
  if (!pull.isReset) await deleteExpiredEntries(write, serverTime);

  const state = await getSyncState(write.database);
  putSyncState(write.batch, {
    ...state,
    cursor,
    download,
    lastSyncAt: serverTime,
    clockOffset: pull.clockOffset,
    latestStamp: getLatestStamp(state.latestStamp, pull.pages, serverTime),
  });
}

/** Marks the named changes as applied, and queues again those that the server has lost. */
async function updateOutbox(
  { database, batch }: ReplicaWrite,
  pull: Pull,
  serverTime: number,
): Promise<OutboxEntry[]> {
  const appliedIds = new Set(pull.pages.flatMap((page) => page.applied));
  const expectedIds = new Set(pull.expectedIds);
  // A reset names every change of this user that the server holds.
  const isLost = ({ id, status }: OutboxEntry) =>
    (status === 'accepted' || status === 'applied') && (pull.isReset || expectedIds.has(id));

  const statuses: OutboxStatus[] = ['waiting', 'accepted', 'failed'];
  if (pull.isReset) statuses.push('applied');
  return (await listOutbox(database, ...statuses)).map((previous) => {
    let entry = previous;
    if (appliedIds.has(entry.id))
      entry = { ...entry, status: 'applied', appliedAt: serverTime, refusal: undefined };
    else if (isLost(entry)) entry = { ...entry, status: 'waiting', appliedAt: undefined };
    if (entry.status !== previous.status) batch.put('outbox', entry);
    return entry;
  });
}

async function deleteExpiredEntries(
  { database, batch }: ReplicaWrite,
  serverTime: number,
): Promise<void> {
  const isExpired = Q.where('appliedAt', Q.lt(serverTime - APPLIED_RETENTION_MS));
  for (const { id } of await database.list('outbox', Q.where('status', 'applied'), isExpired)) {
    batch.delete('outbox', id);
  }
}

function getLatestStamp(previousStamp: number, pages: PullResponse[], serverTime: number): number {
  // A stamp from a clock that ran far ahead is dropped, as the server will move it back too.
  let latestStamp =
    previousStamp > serverTime + MAX_CLOCK_SKEW_MS
      ? serverTime
      : Math.max(previousStamp, serverTime);
  for (const [, group] of pages.flatMap((page) => listGroups(page.records))) {
    for (const record of group) {
      if ('createdAt' in record) latestStamp = Math.max(latestStamp, Number(record.createdAt));
    }
  }
  return latestStamp;
}
