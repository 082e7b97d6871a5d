import type { SqlRow, SqlValue } from '@books/replica';
import { noop } from 'es-toolkit';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** WatermelonDB writes values into its SQL, so the number of distinct statements has no limit. */
const MAX_STATEMENT_COUNT = 200;

/** Least recently used first. Closing a connection finalizes its statements. */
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
  const statement = await getStatement(connection, sql);
  return (await statement.executeAsync<SqlRow>(parameters)).getAllAsync();
}

async function getStatement(connection: SQLiteDatabase, sql: string): Promise<SQLiteStatement> {
  const statements = statementsByConnection.get(connection) ?? new Map<string, SQLiteStatement>();
  statementsByConnection.set(connection, statements);
  const statement = statements.get(sql) ?? (await connection.prepareAsync(sql));
  statements.delete(sql);
  statements.set(sql, statement);

  for (const [oldestSql, oldestStatement] of statements) {
    if (statements.size <= MAX_STATEMENT_COUNT) break;
    statements.delete(oldestSql);
    // Finalizing reports the error of the statement's last run again, and frees it regardless.
    await oldestStatement.finalizeAsync().catch(noop);
  }
  return statement;
}
