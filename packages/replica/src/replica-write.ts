import type { Author } from '@books/ledger';
import type { ClockReading } from './clock/readings.ts';
import type { ShopDatabase } from './storage/shop-database.ts';
import type { WriteBatch } from './storage/write-batch.ts';

/** A write transaction on one user's copy of a shop. Reads do not see what `batch` holds. */
export interface ReplicaWrite {
  database: ShopDatabase;
  batch: WriteBatch;
  author: Author;
  /** Taken when the transaction began. */
  clockReading: ClockReading;
}
