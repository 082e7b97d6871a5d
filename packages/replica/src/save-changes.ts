import { parseChange } from '@books/ledger';
import type { Change, ChangeInput, ChangeType, Refusal } from '@books/ledger';
import { extendOverlay } from './overlay.ts';
import type { ReplicaWrite } from './overlay.ts';
import { getSyncState, putSyncState } from './sync-state.ts';
import type { SyncState } from './sync-state.ts';

export interface Device {
  getTime: () => number;
  createId: () => string;
}

const RECEIPT_TYPES: ChangeType[] = ['sale.post', 'saleReturn.post', 'repayment.post'];

/** Stamps `inputs`, posts them and adds them to the outbox. If any is refused, none is saved. */
export async function saveChanges(
  write: ReplicaWrite,
  device: Device,
  inputs: readonly ChangeInput[],
): Promise<Refusal | undefined> {
  const state = await getSyncState(write.database);
  const changes: Change[] = [];
  for (const input of inputs) {
    const { change, refusal } = parseChange({
      id: device.createId(),
      type: input.type,
      createdAt: takeStamp(state, device.getTime()),
      data: RECEIPT_TYPES.includes(input.type)
        ? { ...input.data, receiptNumber: takeReceiptNumber(state) }
        : input.data,
    });
    if (refusal) return refusal;
    changes.push(change);
  }

  const refusal = await extendOverlay(write, changes);
  if (refusal) return refusal;
  for (const change of changes) {
    write.batch.put('outbox', { ...change, sequence: ++state.sequence, status: 'waiting' });
  }
  putSyncState(write.batch, state);
  return undefined;
}

function takeStamp(state: SyncState, deviceTime: number): number {
  state.latestStamp = Math.max(deviceTime + state.clockOffset, state.latestStamp + 1);
  return state.latestStamp;
}

/** The till number is unique to the device, so the result is unique in the shop. */
function takeReceiptNumber(state: SyncState): string {
  return `${state.tillNumber}-${String(++state.receiptCount).padStart(4, '0')}`;
}
