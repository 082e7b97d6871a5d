import { DAY_MS, listGroups } from '@books/ledger';
import type { PullResponse, RecordSet } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import { advanceVerifiedTime } from './clock/stamps.ts';
import { listOverlaidEntries, putEntries } from './outbox.ts';
import { rebuildOverlay, replaceRecords } from './overlay.ts';
import { hasTillConflict } from './receipt-numbers.ts';
import { findDismissedIds, reconcileOutbox } from './reconcile-outbox.ts';
import type { ReplicaWrite } from './replica-write.ts';
import { deleteRevokedSettings } from './restricted-settings.ts';
import { getSyncState, putSyncState } from './sync-state.ts';
import type { SyncState } from './sync-state.ts';

/** How long applied changes are kept to refill a server that is restored from a backup. */
const APPLIED_RETENTION_MS = 90 * DAY_MS;

/** Consecutive pull responses, stored in one transaction. */
export interface Pull {
  pages: PullResponse[];
  /** True when the pages replace the device's copy. */
  isReset: boolean;
  /** Changes that were accepted before the pull began, and so must be named in it. */
  expectedIds: string[];
}

export async function applyPull(write: ReplicaWrite, pull: Pull): Promise<void> {
  const { database, batch, clockReading } = write;
  const lastPage = pull.pages.at(-1);
  if (!lastPage) return;
  const { cursor, download, serverTime } = lastPage;
  const state = await getSyncState(database);

  const updated = await reconcileOutbox(database, pull, state.cursor, serverTime);
  await putEntries(write, updated);
  const dismissedIds = await findDismissedIds(database, pull);
  for (const id of dismissedIds) batch.deleteRecord('outbox', id);
  if (!pull.isReset) await deleteExpiredEntries(write, serverTime);

  const recordSets = pull.pages.map((page) => page.records).filter(hasRecords);
  await deleteRevokedSettings(write, recordSets);
  const hasUpdates = recordSets.length > 0 || updated.length > 0 || dismissedIds.size > 0;
  if (hasUpdates || pull.isReset || state.isOverlayStale) {
    const overlaid = await listOverlaidEntries(database, updated);
    const storeRecords = pull.isReset ? replaceRecords : rebuildOverlay;
    await storeRecords(
      write,
      recordSets,
      overlaid.filter(({ id }) => !dismissedIds.has(id)),
    );
  }

  advanceVerifiedTime(state, clockReading);
  putSyncState(batch, {
    ...state,
    cursor,
    download,
    lastSyncAt: serverTime,
    latestStamp: getLatestStamp(Math.max(state.latestStamp, serverTime), recordSets),
    isOverlayStale: false,
    tillStatus: getTillStatus(state, pull),
  });
}

export function hasRecords(records: RecordSet): boolean {
  return Object.keys(records).length > 0;
}

async function deleteExpiredEntries(
  { database, batch }: ReplicaWrite,
  serverTime: number,
): Promise<void> {
  const isExpired = Q.where('appliedAt', Q.lt(serverTime - APPLIED_RETENTION_MS));
  for (const { id } of await database.listRecords('outbox', isExpired))
    batch.deleteRecord('outbox', id);
}

function getLatestStamp(previousStamp: number, recordSets: RecordSet[]): number {
  let latestStamp = previousStamp;
  for (const [, group] of recordSets.flatMap(listGroups)) {
    for (const record of group) {
      if ('createdAt' in record) latestStamp = Math.max(latestStamp, Number(record.createdAt));
    }
  }
  return latestStamp;
}

function getTillStatus(state: SyncState, { pages }: Pull): SyncState['tillStatus'] {
  if (pages.some((page) => hasTillConflict(state, page.records))) return 'unallocated';
  return pages.some((page) => page.restored) ? 'unreserved' : state.tillStatus;
}
