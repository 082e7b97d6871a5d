import type { ApiClient } from '../api/api-client.ts';
import { ApiError } from '../api/transport.ts';
import type { Replica } from '../replica.ts';
import { startRetryLoop } from './retry-loop.ts';
import { Synchronizer } from './synchronizer.ts';

const LONG_POLL_SECONDS = 25;

/** `offline` means that this device's own requests fail. No reachability service is consulted. */
export type Connection =
  'connecting' | 'online' | 'offline' | 'signedOut' | 'removed' | 'forbidden' | 'storageError';

export interface SyncHandle {
  /** Retries at once. Called when the app returns to the foreground. */
  syncNow(): void;
  stop(): Promise<void>;
}

/** Keeps pushing the outbox and long-polling the server until stopped. */
export function startSync(
  replica: Replica,
  api: ApiClient,
  onConnectionChange: (connection: Connection) => void,
): SyncHandle {
  const synchronizer = new Synchronizer(replica, api);
  let connection: Connection = 'connecting';

  function setConnection(next: Connection): void {
    if (next === connection) return;
    if (next !== 'online') void replica.events.recordEvent('sync_failed');
    connection = next;
    onConnectionChange(next);
  }

  const pushLoop = startRetryLoop(
    (signal) => synchronizer.pushBatch(signal),
    (error) => {
      const wasOnline = connection === 'online';
      setConnection(classifyError(error));
      // The long poll cannot notice a dead network by itself until it times out.
      if (wasOnline) pullLoop.restart();
    },
  );

  async function pullNextPage(signal: AbortSignal): Promise<boolean> {
    const wasOnline = connection === 'online';
    try {
      await synchronizer.pullPage(wasOnline ? LONG_POLL_SECONDS : 0, signal);
    } catch (error) {
      hasPullFailed = !signal.aborted;
      if (classifyError(error) === 'removed') await replica.eraseRecords();
      throw error;
    }
    setConnection('online');
    // A push that fails while pulls succeed must keep its backoff.
    if (wasOnline || hasPullFailed) pushLoop.wake();
    hasPullFailed = false;
    void replica.events.sendEvents();
    return true;
  }

  let hasPullFailed = false;
  const pullLoop = startRetryLoop(pullNextPage, (error) => setConnection(classifyError(error)));
  const subscription = replica.database.commits.subscribe((tables) => {
    if (tables.has('outbox')) pushLoop.wake();
  });

  return {
    syncNow() {
      pushLoop.wake();
      pullLoop.restart();
    },
    async stop() {
      subscription.unsubscribe();
      await Promise.all([pushLoop.stop(), pullLoop.stop()]);
    },
  };
}

function classifyError(error: unknown): Connection {
  if (!(error instanceof ApiError)) return 'storageError';
  if (error.code === 'unauthorized') return 'signedOut';
  if (error.code === 'member_removed') return 'removed';
  return error.code === 'not_a_member' ? 'forbidden' : 'offline';
}
