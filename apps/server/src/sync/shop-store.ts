import type { AnyRecord, Collection, RecordReader, ShopSummary, Stored } from '@books/ledger';

/** One commit of a shop. The random `token` tells it from an equal version in a restored backup. */
export interface CommitId {
  version: number;
  token: string;
}

export interface ShopHead extends CommitId {
  /** The last `createdAt` that the server assigned in place of one in the future. */
  lastAdjustedAt: number;
}

/** Rows whose versions count up from `baseVersion + 1`. */
export interface VersionedRows<Row> {
  baseVersion: number;
  rows: Row[];
}

export interface LoggedChange {
  id: string;
  userId: string;
  type: string;
  createdAt: number;
  data: object;
}

export interface Commit {
  head: ShopHead;
  previousToken: string;
  time: number;
  records: (VersionedRows<AnyRecord> & { collection: Collection })[];
  changes: VersionedRows<LoggedChange>;
}

/** Versions in (after, upTo]. */
export interface VersionRange {
  after: number;
  upTo: number;
}

/**
 * `updates` is every row, tombstones included, oldest first. `essentials` is the catalog and the
 * batches with qtyLeft ≠ 0, oldest first. `history` is the remaining live rows, newest first.
 */
export type PageScope = 'updates' | 'essentials' | 'history';

export interface PageRow {
  collection: Collection;
  version: number;
  updatedAt: number;
  record: AnyRecord;
}

/** Calls take effect in the order in which they are made, so several can be awaited together. */
export interface ShopTransaction {
  /** Waits for the shop's other writers, and must be called first. Undefined means an unknown shop. */
  lockShop(): Promise<ShopHead | undefined>;
  readRecords: RecordReader;
  findAcceptedIds(changeIds: string[]): Promise<string[]>;
  writeCommit(commit: Commit): Promise<void>;
}

export interface ShopSnapshot {
  head: ShopHead;
  /** The requesting user's membership, whether active or removed. */
  member: Stored<'members'> | undefined;
  hasCommit(commit: CommitId): Promise<boolean>;
  readPage(scope: PageScope, range: VersionRange, limit: number): Promise<PageRow[]>;
  listChangeIds(userId: string, range: VersionRange): Promise<string[]>;
}

/** Loading and writing of shops' books. It holds no rule. */
export interface ShopStore {
  /** Creates the head of a shop that has no records yet, unless the shop exists. */
  createShop(shopId: string): Promise<void>;
  listShops(userId: string): Promise<ShopSummary[]>;
  runTransaction<Result>(
    shopId: string,
    action: (transaction: ShopTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Runs `action` on one consistent view. It gets undefined for an unknown shop. */
  readSnapshot<Result>(
    shopId: string,
    userId: string,
    action: (snapshot: ShopSnapshot | undefined) => Promise<Result>,
  ): Promise<Result>;
  /**
   * Calls `listener` when the shop may have a new commit, with the commit if this process made it.
   * Returns a function that unsubscribes.
   */
  subscribe(shopId: string, listener: (commit?: Commit) => void): () => void;
  close(): Promise<void>;
}
