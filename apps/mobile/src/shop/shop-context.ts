import {
  getAdjustmentRequirement,
  getBackdatingRequirement,
  getRequirement,
  getShopDate,
  hasPermission,
} from '@books/ledger';
import type {
  BalanceAdjustmentKind,
  ChangeType,
  DocumentCollection,
  Requirement,
} from '@books/ledger';
import { createContext, use } from 'react';
import type { OpenShop, ShopIdentity } from './open-shop';
import { getCurrentTime } from './sync-store';

export function createShopContextValue(
  { replica, syncNow }: OpenShop,
  { shop, member, members }: Required<ShopIdentity>,
) {
  return {
    shop,
    member,
    members,
    replica,
    syncNow,
    hasPermission: (requirement: Requirement) => hasPermission(member, requirement),
    canMakeChange: (type: ChangeType) => hasPermission(member, getRequirement(type)),
    /** A refund needs only the permission of its change type: use `canMakeChange`. */
    canAdjustBalance: (kind: Exclude<BalanceAdjustmentKind, 'refund'>) =>
      hasPermission(member, getAdjustmentRequirement(kind)),
    canBackdate: (collection: DocumentCollection) =>
      hasPermission(member, getBackdatingRequirement(collection)),
    getToday: () => getShopDate(getCurrentTime(), shop.utcOffsetMinutes),
  };
}

export const ShopContext = createContext<ReturnType<typeof createShopContextValue> | undefined>(
  undefined,
);

export function useShop() {
  const value = use(ShopContext);
  if (!value) throw new Error('useShop requires a ShopProvider');
  return value;
}
