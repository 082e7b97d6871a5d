export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection: expo-sqlite on phones and in the browser, node:sqlite in tests. */
export interface SqlDriver {
  /** Runs statements that take no parameters and return no rows. */
  executeScript(sql: string): Promise<void>;
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
