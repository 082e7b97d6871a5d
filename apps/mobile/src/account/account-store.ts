import type { Session, ShopSummary } from '@books/ledger';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { plainStorage, secureStorage } from '@/platform/key-value-storage';

/** The cached sign-in, which lets the app open offline. */
export const useSessionStore = create<{ session?: Session }>()(
  persist(() => ({}), { name: 'session', storage: createJSONStorage(() => secureStorage) }),
);

interface ShopsState {
  /** The user's shops, as last fetched. */
  shops: ShopSummary[];
  currentShopId?: string;
  /** The shop to which the list of shops goes back. */
  previousShopId?: string;
}

export const useShopsStore = create<ShopsState>()(
  persist((): ShopsState => ({ shops: [] }), {
    name: 'shops',
    storage: createJSONStorage(() => plainStorage),
  }),
);
