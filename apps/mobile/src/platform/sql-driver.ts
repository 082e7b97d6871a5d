import type { Author } from '@books/ledger';
import type { SqlDriver } from '@books/replica';
import { openDatabase } from './open-database';

/** Opens the database of one user and one shop, so that users of a shared phone never mix. */
export function openSqlDriver({ userId, shopId }: Author): Promise<SqlDriver> {
  // The browser's SQLite limits a path to 64 characters, which two whole UUIDs would exceed.
  return openDatabase(`${userId.slice(-12)}-${shopId.slice(-12)}.db`);
}
