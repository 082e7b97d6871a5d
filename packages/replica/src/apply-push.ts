import type { PushResult } from '@books/ledger';
import { hasBacklog, isOverlaid, listOverlaidEntries, putEntries } from './outbox.ts';
import { rebuildOverlay } from './overlay.ts';
import type { ReplicaWrite } from './replica-write.ts';
import type { OutboxEntry } from './storage/schema.ts';
import { getSyncState, putSyncState } from './sync-state.ts';

/** Records the results of a push. An entry that a pull has already marked `applied` stays so. */
export async function applyPushResults(write: ReplicaWrite, results: PushResult[]): Promise<void> {
  const { database, batch } = write;
  const state = await getSyncState(database);
  const stored = await database.indexByIds(
    'outbox',
    results.map((result) => result.id),
  );

  let { isOverlayStale } = state;
  const updated: OutboxEntry[] = [];
  for (const result of results) {
    const entry = stored[result.id];
    if (!entry || entry.status === 'applied') continue;
    updated.push(applyResult(entry, result, state.cursor));
    if (isOverlaid(entry) && result.status === 'refused') isOverlayStale = true;
  }
  await putEntries(write, updated);

  if (isOverlayStale && !(await hasBacklog(database))) {
    await rebuildOverlay(write, [], await listOverlaidEntries(database, updated));
    isOverlayStale = false;
  }
  putSyncState(batch, { ...state, isOverlayStale });
}

function applyResult(entry: OutboxEntry, result: PushResult, cursor: string): OutboxEntry {
  if (result.status === 'accepted') return { ...entry, status: 'accepted', refusal: undefined };
  const refusal = { code: result.code, message: result.message };
  return { ...entry, status: 'failed', refusal, refusedAtCursor: cursor };
}
