import type { Connection, SyncState } from '@books/replica';
import { create } from 'zustand';

interface SyncStatus extends Pick<
  SyncState,
  'download' | 'lastSyncAt' | 'clockOffset' | 'latestStamp'
> {
  connection: Connection;
  waitingCount: number;
  failedCount: number;
}

export const useSyncStore = create<SyncStatus>(() => ({
  connection: 'connecting',
  waitingCount: 0,
  failedCount: 0,
  clockOffset: 0,
  latestStamp: 0,
}));

/** Returns the device's time, corrected by the server's. A clock that is set back is ignored. */
export function getCurrentTime(): number {
  const { clockOffset, latestStamp } = useSyncStore.getState();
  return Math.max(Date.now() + clockOffset, latestStamp);
}
