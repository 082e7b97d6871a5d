import type { PushResult } from '@books/ledger';
import { keyBy } from 'es-toolkit';
import { isOverlaid, listOutbox } from './outbox.ts';
import { rebuildOverlay } from './overlay.ts';
import type { ReplicaWrite } from './overlay.ts';
import type { OutboxEntry } from './storage/schema.ts';

/** Records the server's verdicts. An entry that a pull has already marked `applied` stays so. */
export async function applyPushResults(write: ReplicaWrite, results: PushResult[]): Promise<void> {
  const resultsById = keyBy(results, (result) => result.id);
  const entries: OutboxEntry[] = [];
  let isOverlayStale = false;
  for (const previous of await listOutbox(write.database, 'waiting', 'accepted', 'failed')) {
    const result = resultsById[previous.id];
    const entry = result ? applyResult(previous, result) : previous;
    if (result) write.batch.put('outbox', entry);
    if (isOverlaid(entry) !== isOverlaid(previous)) isOverlayStale = true;
    entries.push(entry);
  }
  if (isOverlayStale) await rebuildOverlay(write, [], entries.filter(isOverlaid));
}

function applyResult(entry: OutboxEntry, result: PushResult): OutboxEntry {
  if (result.status === 'accepted') return { ...entry, status: 'accepted', refusal: undefined };
  return { ...entry, status: 'failed', refusal: { code: result.code, message: result.message } };
}
