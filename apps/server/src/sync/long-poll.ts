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
  let wakeUp = Promise.withResolvers<undefined>();
  const wake = () => wakeUp.resolve(undefined);
  // Subscribing before the first read leaves no gap in which a commit goes unnoticed.
  const unsubscribe = services.shopStore.subscribe(request.shopId, wake);
  signal.addEventListener('abort', wake);
  try {
    let response = await pullChanges(services, request);
    while (isEmpty(response)) {
      if (!signal.aborted) await wakeUp.promise;
      // Devices set their clock by `serverTime`, so it must not date from before the wait.
      if (signal.aborted) return { ...response, serverTime: services.getTime() };
      wakeUp = Promise.withResolvers();
      response = await pullChanges(services, { ...request, since: response.cursor });
    }
    return response;
  } finally {
    unsubscribe();
    signal.removeEventListener('abort', wake);
  }
}

function isEmpty({ records, applied, dismissed, more, reset }: PullResponse): boolean {
  return Object.keys(records).length === 0 && applied.length === 0 && !dismissed && !more && !reset;
}
