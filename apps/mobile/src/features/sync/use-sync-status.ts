import { useLingui } from '@lingui/react/macro';
import { formatDateTime } from '@/i18n/formats';
import { useShop, useSyncStore } from '@/shop';
import { useSyncSummary } from './use-sync-summary';

/** Returns the state of syncing in words, whether or not all is well. */
export function useSyncStatus() {
  const { t } = useLingui();
  const { shop } = useShop();
  const { connection, waitingCount, lastSyncAt } = useSyncStore();
  const summary = useSyncSummary();
  const isSyncing = connection === 'connecting' || waitingCount > 0;
  const time = lastSyncAt && formatDateTime(lastSyncAt, shop);
  return {
    icon: summary?.icon ?? (isSyncing ? 'cloud-sync-outline' : 'cloud-check-outline'),
    tone: summary?.tone,
    title: summary?.message ?? (isSyncing ? t`Syncing…` : t`Everything is synced`),
    subtitle: time ? t`Last synced ${time}` : '',
  };
}
