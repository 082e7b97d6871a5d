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
import { listMembers } from '@books/replica/queries/members';
import { throttle } from 'es-toolkit';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { getApiClient } from '@/account/api';
import { createId } from '@/platform/create-id';
import { openSqlDriver } from '@/platform/sql-driver';
import { createQueryClient, refreshQueries } from './query-client';
import { useSyncStore } from './sync-store';
import { waitUntilUserIsIdle } from './user-activity';

/** While history downloads, pages commit several times a second. */
const DOWNLOAD_REFRESH_INTERVAL_MS = 2000;
const UNQUERIED_TABLES: Table[] = ['settings', 'events'];

export type OpenShop = Awaited<ReturnType<typeof openShop>>;

/** All are absent until the essentials have been downloaded. */
export interface ShopIdentity {
  shop?: Visible<'shops'>;
  member?: Visible<'members'>;
  /** Includes removed members, whom documents still name. */
  members?: Visible<'members'>[];
}

/** Opens the device's copy of a shop, starts syncing it, and keeps the UI's stores up to date. */
export async function openShop(author: Author) {
  const api = getApiClient();
  const database = await ShopDatabase.open(await openSqlDriver(author));
  const device = { getTime: Date.now, createId };
  const events = createEventLog(database, api, device);
  const replica = new Replica({ database, author, device, events });
  const identityStore = createStore<ShopIdentity>(() => ({}));
  const queryClient = createQueryClient();

  /** Reads only what a commit to `tables` can have changed. */
  async function publishStatus(tables: ReadonlySet<Table>): Promise<void> {
    const state = await getSyncState(database);
    const { download, lastSyncAt, clockOffset, latestStamp } = state;
    useSyncStore.setState({ download, lastSyncAt, clockOffset, latestStamp });
    if (tables.has('outbox')) useSyncStore.setState(await countOutbox(database));
    if (identityStore.getState().shop && !tables.has('shops') && !tables.has('members')) return;
    const identity = hasEssentials(state) ? await readIdentity(replica) : {};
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
    publishStatus(tables).catch(() => useSyncStore.setState({ connection: 'storageError' }));
  }

  useSyncStore.setState(useSyncStore.getInitialState(), true);
  await publishStatus(new Set(['outbox']));
  const commits = database.commits.subscribe(handleCommit);
  const sync = startSync(
    replica,
    api,
    (connection) => useSyncStore.setState({ connection }),
    waitUntilUserIsIdle,
  );
  const appState = AppState.addEventListener(
    'change',
    (state) => state === 'active' && sync.syncNow(),
  );

  async function close(): Promise<void> {
    appState.remove();
    commits.unsubscribe();
    refreshQueriesSoon.cancel();
    await sync.stopSync();
    events.flushEvents();
    await database.close();
  }
  return { replica, identityStore, queryClient, syncNow: sync.syncNow, close };
}

async function readIdentity({ database, author }: Replica): Promise<ShopIdentity> {
  return {
    shop: await database.findRecord('shops', author.shopId),
    member: await database.findRecord('members', author.userId),
    members: await listMembers(database),
  };
}
