import type { Collection } from '@books/ledger';
import type { ShopDatabase } from '@books/replica';
import { findRecord } from '@books/replica/queries/records';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { resolveInBatch } from './query-batch';
import { refetchStaleQueries } from './query-client';
import { useShop } from './shop-context';

/** How long a prefetched result is kept for the screen that is about to open. */
const PREFETCH_LIFETIME_MS = 5000;

const queryIds = new Map<unknown, number>();

/** Minification makes function names ambiguous, so a query is identified by the function itself. */
function getQueryId(query: unknown): number | undefined {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return queryIds.get(query);
}

type ShopQuery<Args extends unknown[], Result> = (
  database: ShopDatabase,
  ...args: Args
) => Promise<Result>;

function createQueryOptions<Args extends unknown[], Result>(
  database: ShopDatabase,
  query: ShopQuery<Args, Result>,
  args: Args,
) {
  return {
    queryKey: [getQueryId(query), ...args],
    queryFn: async () => ({ value: await resolveInBatch(query(database, ...args)) }),
  };
}

/**
 * Tracks the screen's focus, and refetches stale queries when it returns. It is a ref, because
 * useIsFocused would render a whole screen again just as another one opens over it.
 */
function useIsFocusedRef(): RefObject<boolean> {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isFocusedRef = useRef(true);
  useEffect(() => {
    isFocusedRef.current = navigation.isFocused();
    const removeBlurListener = navigation.addListener('blur', () => (isFocusedRef.current = false));
    const removeFocusListener = navigation.addListener('focus', () => {
      isFocusedRef.current = true;
      void refetchStaleQueries(queryClient);
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation, queryClient]);
  return isFocusedRef;
}

function useFocusedQuery<Args extends unknown[], Result>(
  query: ShopQuery<Args, Result>,
  args: Args,
) {
  const { database } = useShop().replica;
  const isFocusedRef = useIsFocusedRef();
  return useQuery({
    ...createQueryOptions(database, query, args),
    placeholderData: keepPreviousData,
    // A covered screen does not refetch, and so never slows the visible one.
    enabled: ({ state }) => !state.isInvalidated || isFocusedRef.current,
  });
}

/** Like useShopQuery, but tells "not loaded" (undefined) from a loaded `value` of undefined. */
export function useShopQueryResult<Args extends unknown[], Result>(
  query: ShopQuery<Args, Result>,
  ...args: Args
): { value: Result } | undefined {
  return useFocusedQuery(query, args).data;
}

/** Like useShopQuery, for a RecordList whose `args` change with every keystroke. */
export function useShopSearch<Args extends unknown[], Item>(
  query: ShopQuery<Args, Item[]>,
  ...args: Args
): { items: Item[] | undefined; isSearching: boolean } {
  const { data, isPlaceholderData } = useFocusedQuery(query, args);
  return { items: data?.value, isSearching: isPlaceholderData };
}

/**
 * Runs `query` on the device's database, and again whenever the books change. Returns undefined
 * until the first result. `query` must be a module-level function, and `args` plain JSON.
 */
export function useShopQuery<Args extends unknown[], Result>(
  query: ShopQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useShopQueryResult(query, ...args)?.value;
}

/** Reads one record. The result is undefined while loading, and its `value` if there is none. */
export function useRecord<Name extends Collection>(collection: Name, id: string | undefined) {
  return useShopQueryResult(findRecord<Name>, collection, id);
}

/** Returns a function that runs a query ahead of its screen, which then opens in a single render. */
export function usePrefetchShopQuery() {
  const { database } = useShop().replica;
  const queryClient = useQueryClient();
  return <Args extends unknown[]>(query: ShopQuery<Args, unknown>, ...args: Args) =>
    queryClient.prefetchQuery({
      ...createQueryOptions(database, query, args),
      gcTime: PREFETCH_LIFETIME_MS,
    });
}
