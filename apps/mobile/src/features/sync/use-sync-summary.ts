import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useShallow } from 'zustand/shallow';
import { useSyncStore } from '@/shop';
import type { IconName, Tone } from '@/ui';

interface SyncSummary {
  message: string;
  icon: IconName;
  tone: Tone;
}

/** Returns what the user should know about syncing, or undefined when all is well. */
export function useSyncSummary(): SyncSummary | undefined {
  const { t } = useLingui();
  return useSyncStore(
    useShallow(({ connection, waitingCount, failedCount, download }): SyncSummary | undefined => {
      const percent = download?.percent;
      if (connection === 'offline') {
        const message =
          waitingCount === 0
            ? t`Offline – you can keep working`
            : t`Offline – ${plural(waitingCount, { one: '# change', other: '# changes' })} waiting`;
        return { message, icon: 'cloud-off-outline', tone: 'debt' };
      }
      if (connection === 'forbidden')
        return createAlert(
          t`The server does not list you in this shop. Ask the owner for a new invite.`,
        );
      if (connection === 'storageError')
        return createAlert(t`This device could not store the books. Free some space.`);
      if (failedCount > 0)
        return createAlert(
          t`${plural(failedCount, { one: '# change', other: '# changes' })} not entered in the books`,
        );
      if (download)
        return {
          message: t`Downloading older records… ${percent}%`,
          icon: 'cloud-download-outline',
          tone: 'muted',
        };
      return undefined;
    }),
  );
}

function createAlert(message: string): SyncSummary {
  return { message, icon: 'alert-circle-outline', tone: 'danger' };
}
