// In the browser, expo-sqlite has a fixed pool of 6 files, and a database and its journal take 2.
// To make room, the least recently opened database moves whole into IndexedDB, and back when it is
// opened again. While an archive exists it is the valid copy, so a crash at any step loses nothing.

import type { SqlDriver } from '@books/replica';
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import { openDB } from 'idb';
import type { IDBPDatabase } from 'idb';
import { createReconnectingDriver } from './reconnecting-driver.web';
import { acquireStorageAccess } from './storage-access.web';

const POOL_CAPACITY = 3;
const STORE_NAME = 'values';
/** The key of the pooled databases' names, most recently opened first. Other keys name archives. */
const POOLED_NAMES_KEY = 'pooledNames';

/** No other database may be open. */
export async function openDatabase(name: string): Promise<SqlDriver> {
  await acquireStorageAccess();
  const archives = await openDB('database-archives', 1, {
    upgrade: (created) => created.createObjectStore(STORE_NAME),
  });
  try {
    await reservePoolSlot(archives, name);
    await restoreDatabase(archives, name);
  } finally {
    archives.close();
  }
  return createReconnectingDriver(name);
}

async function reservePoolSlot(archives: IDBPDatabase, name: string): Promise<void> {
  const pooledNames: string[] = (await archives.get(STORE_NAME, POOLED_NAMES_KEY)) ?? [];
  // Skipping the write lets the usual database open on a full disk.
  if (pooledNames[0] === name) return;
  const names = [...new Set([name, ...pooledNames])];
  for (const evictedName of names.slice(POOL_CAPACITY))
    await archiveDatabase(archives, evictedName);
  await writeDurably(archives, POOLED_NAMES_KEY, names.slice(0, POOL_CAPACITY));
}

async function archiveDatabase(archives: IDBPDatabase, name: string): Promise<void> {
  if (!(await archives.get(STORE_NAME, name))) {
    const database = await openDatabaseAsync(name);
    const bytes = await database.serializeAsync().finally(() => database.closeAsync());
    await writeDurably(archives, name, bytes);
  }
  await deleteDatabaseAsync(`${name}-journal`);
  await deleteDatabaseAsync(name);
}

async function restoreDatabase(archives: IDBPDatabase, name: string): Promise<void> {
  const bytes: Uint8Array | undefined = await archives.get(STORE_NAME, name);
  if (!bytes) return;
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await openDatabaseAsync(name);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
  }
  await writeDurably(archives, name, undefined);
}

/** By default, IndexedDB reports a commit before it has reached the disk. */
async function writeDurably(archives: IDBPDatabase, key: string, value: unknown): Promise<void> {
  const transaction = archives.transaction(STORE_NAME, 'readwrite', { durability: 'strict' });
  await Promise.all([transaction.store.put(value, key), transaction.done]);
}
