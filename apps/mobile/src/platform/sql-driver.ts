import type { Author } from '@books/ledger';
import type { SqlDriver } from '@books/replica';
import { openDatabase } from './open-database';

/** Opens the database of one user and one shop, so that users of a shared phone never mix. */
export async function openSqlDriver({ userId, shopId }: Author): Promise<SqlDriver> {
  // The browser's SQLite limits a path to 64 characters, which two whole UUIDs would exceed.
  const connection = await openDatabase(`${userId.slice(-12)}-${shopId.slice(-12)}.db`);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeQuery: (sql, parameters) => connection.getAllAsync(sql, parameters),
    close: () => connection.closeAsync(),
  };
}
