// In the browser, a failed file write throws straight through SQLite's WebAssembly. That connection
// can then neither roll back nor close, and its next statement would commit the failed transaction.
// So it is abandoned as if it had crashed, and a new connection rolls back from the journal.

import { CONNECTION_SETTINGS } from '@books/replica';
import type { SqlDriver } from '@books/replica';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteDatabase } from 'expo-sqlite';
import { executePrepared } from './prepared-statements';

/** Each abandoned connection leaks WebAssembly memory and stack until the page is reloaded. */
const MAX_FAILURE_COUNT = 200;

export function createReconnectingDriver(name: string): SqlDriver {
  let connection: SQLiteDatabase | undefined;
  let failureCount = 0;

  async function runStatement<Result>(
    action: (database: SQLiteDatabase) => Promise<Result>,
  ): Promise<Result> {
    if (failureCount >= MAX_FAILURE_COUNT) {
      throw new Error(`database name=${name} needs a reload after failureCount=${failureCount}`);
    }
    try {
      if (!connection) {
        connection = await openDatabaseAsync(name, { useNewConnection: true });
        await connection.execAsync(CONNECTION_SETTINGS);
      }
      return await action(connection);
    } catch (error) {
      connection = undefined;
      failureCount++;
      throw error;
    }
  }

  return {
    executeScript: (sql) =>
      runStatement(async (database) => {
        // `execAsync` finalizes a statement that has thrown, and finalizing a commit tries it again.
        if (sql === 'commit') await executePrepared(database, sql, []);
        else await database.execAsync(sql);
      }),
    executeQuery: (sql, parameters) =>
      runStatement((database) => executePrepared(database, sql, parameters)),
    close: async () => connection?.closeAsync(),
  };
}
