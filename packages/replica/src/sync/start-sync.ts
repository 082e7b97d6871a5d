import { debounce } from 'es-toolkit';
import type { ApiClient } from '../api/api-client.ts';
import { ApiError } from '../api/transport.ts';
import type { Replica } from '../replica.ts';
import type { DownloadOptions } from './puller.ts';
import { startRetryLoop } from './retry-loop.ts';
import { Synchronizer } from './synchronizer.ts';

const LONG_POLL_SECONDS = 25;
/** A push and the two commits that follow it would delay the screen that shows the saved change. */
const PUSH_DELAY_MS = 100;

/** `offline` means that this device's own requests fail. No reachability service is consulted. */
export type Connection =
  'connecting' | 'online' | 'offline' | 'signedOut' | 'removed' | 'forbidden' | 'storageError';

type LoopConnections = Record<'push' | 'pull', Connection>;

export interface SyncHandle {
  /** Retries at once. Called when the app returns to the foreground. */
  syncNow(): void;
  stopSync(): Promise<void>;
}

/** Keeps pushing the outbox and long-polling the server until stopped. */
export function startSync(
  replica: Replica,
  api: ApiClient,
  onConnectionChange: (connection: Connection) => void,
  waitUntilIdle?: DownloadOptions['waitUntilIdle'],
): SyncHandle {
  const synchronizer = new Synchronizer(replica, api, { isPrefetchEnabled: true, waitUntilIdle });
  const connections: LoopConnections = { push: 'online', pull: 'connecting' };

  function setConnection(loop: keyof LoopConnections, connection: Connection): void {
    const previous = combineConnections(connections);
    connections[loop] = connection;
    const current = combineConnections(connections);
    if (current === previous) return;
    if (current !== 'online') void replica.events.recordEvent('sync_failed');
    onConnectionChange(current);
  }

  async function runPushStep(signal: AbortSignal): Promise<boolean> {
    const hasPushed = await synchronizer.pushBatch(signal);
    setConnection('push', 'online');
    if (hasPushed && connections.pull === 'offline') pullLoop.skipDelay();
    return hasPushed;
  }

  function handlePushError(error: unknown): void {
    // The long poll cannot notice a dead network by itself until it times out.
    if (combineConnections(connections) === 'online') pullLoop.restartStep();
    setConnection('push', classifyError(error));
  }

  async function runPullStep(signal: AbortSignal): Promise<boolean> {
    const wasOnline = connections.pull === 'online';
    await synchronizer.pullPage(wasOnline ? LONG_POLL_SECONDS : 0, signal);
    setConnection('pull', 'online');
    // A push that fails while pulls succeed must keep its backoff.
    if (!wasOnline || connections.push === 'online') pushLoop.skipDelay();
    void replica.events.sendEvents();
    return true;
  }

  const pushLoop = startRetryLoop(runPushStep, handlePushError);
  const pullLoop = startRetryLoop(runPullStep, (error) =>
    setConnection('pull', classifyError(error)),
  );
  const schedulePush = debounce(pushLoop.skipDelay, PUSH_DELAY_MS);
  const subscription = replica.database.commits.subscribe((tables) => {
    if (tables.has('outbox')) schedulePush();
  });

  return {
    syncNow() {
      pushLoop.skipDelay();
      pullLoop.restartStep();
    },
    async stopSync() {
      subscription.unsubscribe();
      schedulePush.cancel();
      await Promise.all([pushLoop.stopLoop(), pullLoop.stopLoop()]);
    },
  };
}

function combineConnections({ push, pull }: LoopConnections): Connection {
  return pull === 'online' ? push : pull;
}

function classifyError(error: unknown): Connection {
  if (!(error instanceof ApiError)) return 'storageError';
  if (error.code === 'unauthorized') return 'signedOut';
  if (error.code === 'member_removed') return 'removed';
  return error.code === 'not_a_member' ? 'forbidden' : 'offline';
}
