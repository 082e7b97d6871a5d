import { parseChange } from '@books/ledger';
import type { Change, ChangeInput, Refusal } from '@books/ledger';
import { takeStamp } from './clock/stamps.ts';
import { extendOverlay } from './overlay.ts';
import { addReceiptNumber } from './receipt-numbers.ts';
import type { ReplicaWrite } from './replica-write.ts';
import { getSyncState, putSyncState } from './sync-state.ts';

export interface Device {
  getTime: () => number;
  createId: () => string;
}

/** Stamps `inputs`, posts them and adds them to the outbox. If any is refused, none is saved. */
export async function saveChanges(
  write: ReplicaWrite,
  device: Device,
  inputs: readonly ChangeInput[],
): Promise<Refusal | undefined> {
  const { database, batch, clockReading } = write;
  const state = await getSyncState(database);
  const changes: Change[] = [];
  for (const input of inputs) {
    const { change, refusal } = parseChange({
      id: device.createId(),
      type: input.type,
      createdAt: takeStamp(state, clockReading),
      data: addReceiptNumber(state, input),
    });
    if (refusal) return refusal;
    changes.push(change);
  }

  const refusal = await extendOverlay(write, changes);
  if (refusal) return refusal;
  for (const change of changes) {
    batch.putRecord('outbox', {
      ...change,
      sequence: ++state.sequence,
      status: 'waiting',
      clockReading,
    });
  }
  putSyncState(batch, state);
  return undefined;
}
