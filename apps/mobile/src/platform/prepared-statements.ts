import type { SqlRow, SqlValue } from '@books/replica';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** Closing a connection finalizes its statements. */
const statementsByConnection = new WeakMap<SQLiteDatabase, Map<string, SQLiteStatement>>();

/**
 * Runs a query on a statement that is prepared once, which saves two calls to SQLite's thread.
 * No other query may be running on `connection`.
 */
export async function executePrepared(
  connection: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlRow[]> {
  // WatermelonDB writes values into its SQL, so there is no limit to the number of such statements.
  if (parameters.length === 0) return connection.getAllAsync(sql);
  const statements = statementsByConnection.get(connection) ?? new Map<string, SQLiteStatement>();
  const statement = statements.get(sql) ?? (await connection.prepareAsync(sql));
  statementsByConnection.set(connection, statements.set(sql, statement));
  return (await statement.executeAsync<SqlRow>(parameters)).getAllAsync();
}
