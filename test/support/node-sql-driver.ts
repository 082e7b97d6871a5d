import { DatabaseSync } from 'node:sqlite';

/** A `SqlDriver` on Node's built-in SQLite. */
export function openNodeSqlDriver(filePath = ':memory:') {
  const connection = new DatabaseSync(filePath);
  return {
    executeScript: async (sql) => connection.exec(sql),
    executeQuery: async (sql, parameters) => connection.prepare(sql).all(...parameters),
    close: async () => connection.close(),
  };
}
