import { notifyManager, QueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { recordUserActivity } from './user-activity';

/** A form closes as soon as it has saved, and its queries would only delay the next screen's. */
const REFETCH_DELAY_MS = 50;

// Results that arrive together then cause one render. The default takes a timer for each.
notifyManager.setScheduler(queueMicrotask);

/** Queries read the local database, so they run offline and go stale only when it commits. */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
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
  // A new query means that the user has opened a screen or typed, possibly without a touch.
  queryClient.getQueryCache().subscribe(({ type }) => type === 'added' && recordUserActivity());
  return queryClient;
}

/** Marks every query as stale, and runs those of the visible screen again. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // A fetch that began before the commit would count as fresh if it ended after the invalidation.
  // It is awaited, not cancelled, or the commits that sync a sale would each restart its receipt.
  const running = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  await Promise.allSettled(running.map((query) => query.promise));
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await delay(REFETCH_DELAY_MS);
  await refetchStaleQueries(queryClient);
}

export function refetchStaleQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}
