import type { Requirement } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import type { ComponentType } from 'react';
import { useShop } from '@/shop';
import { EmptyState, Screen } from '@/ui';

/** Guards a route, which a member can reach by its address or still have open after a revoke. */
export function requirePermission(requirement: Requirement, GuardedScreen: ComponentType) {
  return function PermissionGuard() {
    return useShop().hasPermission(requirement) ? <GuardedScreen /> : <NoPermissionScreen />;
  };
}

export function NoPermissionScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`No permission`}>
      <EmptyState
        icon="lock-outline"
        title={t`This page is not open to you`}
        message={t`Ask the owner to give you the permission.`}
      />
    </Screen>
  );
}
