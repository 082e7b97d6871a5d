import type { DownloadProgress } from '@books/ledger';
import type { TimeReference } from './clock/readings.ts';
import type { ShopDatabase } from './storage/shop-database.ts';
import type { WriteBatch } from './storage/write-batch.ts';

/** Describes the newest outbox entries, which were stamped by a clock that may have jumped. */
export interface ProvisionalStamps {
  /** The `sequence`, `latestStamp` and `verifiedTime` from before the first such entry. */
  afterSequence: number;
  afterStamp: number;
  start: TimeReference;
  /** The estimated time of the newest entry. */
  latest: TimeReference;
}

/** Committed in the same transaction as the records that it describes. */
export interface SyncState {
  /** Empty until the first pull. */
  cursor: string;
  download?: DownloadProgress;
  lastSyncAt?: number;
  /** Server time minus device time. */
  clockOffset: number;
  /** The last moment at which `clockOffset` was known to be right. */
  verifiedTime?: TimeReference;
  provisionalStamps?: ProvisionalStamps;
  /** The latest `createdAt` that this device has made or seen. */
  latestStamp: number;
  /** The `sequence` of the newest outbox entry. */
  sequence: number;
  /** True while the overlay still shows a change that the server has refused. */
  isOverlayStale: boolean;
  tillNumber?: number;
  /** `unreserved` means that a restored server may have forgotten allocating `tillNumber`. */
  tillStatus: 'unallocated' | 'allocated' | 'unreserved';
  receiptCount: number;
}

const SETTING_KEY = 'syncState';
const INITIAL_STATE: SyncState = {
  cursor: '',
  clockOffset: 0,
  latestStamp: 0,
  sequence: 0,
  isOverlayStale: false,
  tillStatus: 'unallocated',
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
