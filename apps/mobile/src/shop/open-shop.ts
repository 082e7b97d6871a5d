import { isJsonEqual } from '@books/ledger';
import type { Author, Visible } from '@books/ledger';
import {
  countOutbox,
  createEventLog,
  getSyncState,
  hasEssentials,
  Replica,
  ShopDatabase,
  startSync,
} from '@books/replica';
import type { Table } from '@books/replica';
import { QueryClient } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { getApiClient } from '@/account/api';
import { openSqlDriver } from '@/platform/sql-driver';
import { useSyncStore } from './sync-store';

/** While history downloads, pages commit several times a second. */
const DOWNLOAD_REFRESH_INTERVAL_MS = 2000;
const UNQUERIED_TABLES: Table[] = ['settings', 'events'];

export type OpenShop = Awaited<ReturnType<typeof openShop>>;

/** Both are absent until the essentials have been downloaded. */
export interface ShopIdentity {
  shop?: Visible<'shops'>;
  member?: Visible<'members'>;
}

/** Opens the device's copy of a shop, starts syncing it, and keeps the UI's stores up to date. */
export async function openShop(author: Author) {
  const api = getApiClient();
  const database = await ShopDatabase.open(await openSqlDriver(author));
  const device = { getTime: Date.now, createId: randomUUID };
  const replica = new Replica({
    database,
    author,
    device,
    events: createEventLog(database, api, device),
  });
  const identityStore = createStore<ShopIdentity>(() => ({}));
  const queryClient = createQueryClient();

  async function publishStatus(): Promise<void> {
    const state = await getSyncState(database);
    const identity = hasEssentials(state) ? await readIdentity(replica) : {};
    const { download, lastSyncAt, clockOffset, latestStamp } = state;
    useSyncStore.setState({
      download,
      lastSyncAt,
      clockOffset,
      latestStamp,
      ...(await countOutbox(database)),
    });
    if (!isJsonEqual(identity, identityStore.getState())) identityStore.setState(identity, true);
  }

  const refreshQueriesSoon = throttle(
    () => void refreshQueries(queryClient),
    DOWNLOAD_REFRESH_INTERVAL_MS,
  );
  function handleCommit(tables: ReadonlySet<Table>): void {
    if (useSyncStore.getState().download && !tables.has('outbox')) refreshQueriesSoon();
    else if ([...tables].some((table) => !UNQUERIED_TABLES.includes(table)))
      void refreshQueries(queryClient);
    publishStatus().catch(() => useSyncStore.setState({ connection: 'storageError' }));
  }

  useSyncStore.setState(useSyncStore.getInitialState(), true);
  await publishStatus();
  const commits = database.commits.subscribe(handleCommit);
  const sync = startSync(replica, api, (connection) => useSyncStore.setState({ connection }));
  const appState = AppState.addEventListener(
    'change',
    (state) => state === 'active' && sync.syncNow(),
  );

  async function close(): Promise<void> {
    appState.remove();
    commits.unsubscribe();
    refreshQueriesSoon.cancel();
    await sync.stop();
    await database.close();
  }
  return { replica, identityStore, queryClient, syncNow: sync.syncNow, close };
}

/** Queries read the local database, so they run offline and go stale only when it commits. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        throwOnError: true,
      },
    },
  });
}

async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would keep the result of a first fetch that began before the commit.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

async function readIdentity({ database, author }: Replica): Promise<ShopIdentity> {
  return {
    shop: await database.find('shops', author.shopId),
    member: await database.find('members', author.userId),
  };
}
