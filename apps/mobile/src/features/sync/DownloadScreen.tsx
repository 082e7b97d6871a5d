import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { deselectShop, signOut } from '@/account/actions';
import { useSyncStore } from '@/shop';
import { Button, CenteredScreen, EmptyState, Notice } from '@/ui';

/** Shown while the device holds no usable copy of the shop. */
export function DownloadScreen() {
  const { t } = useLingui();
  const { connection, waitingCount } = useSyncStore();
  if (connection === 'connecting' || connection === 'online') {
    return (
      <CenteredScreen>
        <EmptyState
          icon="cloud-download-outline"
          title={t`Opening the books…`}
          message={t`Products and customers are downloading to this device.`}
        />
      </CenteredScreen>
    );
  }
  const messages = {
    offline: t`The first download needs a connection. It continues by itself when there is one.`,
    signedOut: t`Your sign-in has expired. Sign in again.`,
    removed: t`You are no longer a member of this shop.`,
    forbidden: t`You are no longer a member of this shop.`,
    storageError: t`This device could not store the books. Free some space.`,
  };
  return (
    <CenteredScreen>
      <EmptyState
        icon="cloud-off-outline"
        title={t`The books cannot be opened`}
        message={messages[connection]}
      />
      <Notice
        tone="debt"
        message={
          waitingCount > 0 &&
          plural(waitingCount, {
            one: '# change has not synced yet. It is kept on this device.',
            other: '# changes have not synced yet. They are kept on this device.',
          })
        }
      />
      <Button variant="secondary" label={t`Switch or add a shop`} onPress={deselectShop} />
      <Button variant="plain" label={t`Sign out`} onPress={signOut} />
    </CenteredScreen>
  );
}
