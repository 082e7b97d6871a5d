import { plural, t } from '@lingui/core/macro';
import { signOut } from '@/account/actions';
import { useSyncStore } from '@/shop';
import { confirmAction } from '@/ui';

export async function confirmSignOut(): Promise<void> {
  const { waitingCount } = useSyncStore.getState();
  const isConfirmed = await confirmAction({
    title: t`Sign out?`,
    message:
      waitingCount > 0
        ? plural(waitingCount, {
            one: '# change has not synced yet. It stays on this device, and syncs when you sign in here again.',
            other:
              '# changes have not synced yet. They stay on this device, and sync when you sign in here again.',
          })
        : t`Signing in again needs a connection and a new code.`,
    confirmLabel: t`Sign out`,
    isDestructive: true,
  });
  if (isConfirmed) signOut();
}
