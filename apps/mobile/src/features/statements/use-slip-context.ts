import { useShop, useSyncStore, useToday } from '@/shop';
import type { SlipContext } from './slip-context';

export function useSlipContext(): SlipContext {
  const staleSince = useSyncStore(({ connection, lastSyncAt }) =>
    connection === 'online' ? undefined : lastSyncAt,
  );
  return { shop: useShop().shop, today: useToday(), staleSince };
}
