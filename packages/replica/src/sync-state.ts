import type { DownloadProgress } from '@books/ledger';
import type { ShopDatabase } from './storage/shop-database.ts';
import type { WriteBatch } from './storage/write-batch.ts';

/** Committed in the same transaction as the records that it describes. */
export interface SyncState {
  /** Empty until the first pull. */
  cursor: string;
  download?: DownloadProgress;
  lastSyncAt?: number;
  /** Server time minus device time. */
  clockOffset: number;
  /** The latest `createdAt` that this device has made or seen. */
  latestStamp: number;
  /** The `sequence` of the newest outbox entry. */
  sequence: number;
  tillNumber?: number;
  receiptCount: number;
}

const SETTING_KEY = 'syncState';
const INITIAL_STATE: SyncState = {
  cursor: '',
  clockOffset: 0,
  latestStamp: 0,
  sequence: 0,
  receiptCount: 0,
};

export async function getSyncState(database: ShopDatabase): Promise<SyncState> {
  return (await database.getSetting<SyncState>(SETTING_KEY)) ?? { ...INITIAL_STATE };
}

export function putSyncState(batch: WriteBatch, state: SyncState): void {
  batch.putSetting(SETTING_KEY, state);
}

/** True once the device holds the products, people and open batches that selling needs. */
export function hasEssentials({ cursor, download }: SyncState): boolean {
  return cursor !== '' && download?.phase !== 'essentials';
}
