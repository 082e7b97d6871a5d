import type { SqlDriver } from '@books/replica';
import { openDatabaseAsync } from 'expo-sqlite';
import { executePrepared } from './prepared-statements';

export async function openDatabase(name: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(name);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeQuery: (sql, parameters) => executePrepared(connection, sql, parameters),
    close: () => connection.closeAsync(),
  };
}
