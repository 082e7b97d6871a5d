import type { Connection, SyncState } from '@books/replica';
import { create } from 'zustand';

interface SyncStatus extends Pick<SyncState, 'download' | 'lastSyncAt' | 'clockOffset'> {
  connection: Connection;
  waitingCount: number;
  failedCount: number;
}

export const useSyncStore = create<SyncStatus>(() => ({
  connection: 'connecting',
  waitingCount: 0,
  failedCount: 0,
  clockOffset: 0,
}));

/** Returns the device's time, corrected by the server's. */
export function getCurrentTime(): number {
  return Date.now() + useSyncStore.getState().clockOffset;
}
