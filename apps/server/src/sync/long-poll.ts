import type { PullResponse } from '@books/ledger';
import type { Services } from '../services.ts';
import { pullChanges } from './pull.ts';
import type { PullRequest } from './pull.ts';

/** Pulls, and holds an empty response until the shop changes or `signal` aborts. */
export async function waitForChanges(
  services: Services,
  request: PullRequest,
  signal: AbortSignal,
): Promise<PullResponse> {
  let notification = Promise.withResolvers<undefined>();
  const resolveNotification = () => notification.resolve(undefined);
  // Subscribing before the first read leaves no gap in which a commit goes unnoticed.
  const unsubscribe = services.shopStore.subscribe(request.shopId, resolveNotification);
  signal.addEventListener('abort', resolveNotification);
  try {
    let response = await pullChanges(services, request);
    while (isEmpty(response)) {
      if (!signal.aborted) await notification.promise;
      // Devices set their clock by `serverTime`, so it must not date from before the wait.
      if (signal.aborted) return { ...response, serverTime: services.getTime() };
      notification = Promise.withResolvers();
      response = await pullChanges(services, { ...request, since: response.cursor });
    }
    return response;
  } finally {
    unsubscribe();
    signal.removeEventListener('abort', resolveNotification);
  }
}

function isEmpty({ records, applied, dismissed, more, reset }: PullResponse): boolean {
  return Object.keys(records).length === 0 && applied.length === 0 && !dismissed && !more && !reset;
}
