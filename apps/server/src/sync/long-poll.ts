import type { PullResponse } from '@books/ledger';
import type { Services } from '../services.ts';
import { createCommitSnapshot } from './commit-snapshot.ts';
import { readPull } from './pull.ts';
import type { PullRequest } from './pull.ts';
import type { Commit } from './shop-store.ts';

/** Pulls, and holds an empty response until the shop changes or `signal` aborts. */
export async function waitForChanges(
  services: Services,
  request: PullRequest,
  signal: AbortSignal,
): Promise<PullResponse> {
  let response = await pullOrWaitOnce(services, request, signal);
  while (isEmpty(response) && !signal.aborted) {
    response = await pullOrWaitOnce(services, { ...request, since: response.cursor }, signal);
  }
  // Devices set their clock by `serverTime`, so it must not date from before the wait.
  return { ...response, serverTime: services.getTime() };
}

async function pullOrWaitOnce(
  { shopStore, getTime }: Services,
  request: PullRequest,
  signal: AbortSignal,
): Promise<PullResponse> {
  const notification = Promise.withResolvers<Commit | undefined>();
  const stopWaiting = () => notification.resolve(undefined);
  // Subscribing before the read leaves no gap in which a commit goes unnoticed.
  const unsubscribe = shopStore.subscribe(request.shopId, notification.resolve);
  signal.addEventListener('abort', stopWaiting);
  try {
    const { snapshot, response } = await shopStore.readSnapshot(
      request.shopId,
      request.userId,
      async (snapshot) => ({
        snapshot,
        response: await readPull(snapshot, request, getTime),
      }),
    );
    if (!isEmpty(response) || signal.aborted) return response;

    // A commit of this process is answered from memory. Otherwise the caller reads again.
    const commit = await notification.promise;
    const nextSnapshot = snapshot && commit && createCommitSnapshot(snapshot, commit);
    return nextSnapshot
      ? await readPull(nextSnapshot, { ...request, since: response.cursor }, getTime)
      : response;
  } finally {
    unsubscribe();
    signal.removeEventListener('abort', stopWaiting);
  }
}

function isEmpty({ records, applied, dismissed, more, reset }: PullResponse): boolean {
  return Object.keys(records).length === 0 && applied.length === 0 && !dismissed && !more && !reset;
}
