import { useLingui } from '@lingui/react/macro';
import { formatDateTime } from '@/i18n/formats';
import { useShop, useSyncStore } from '@/shop';
import { ListRow } from '@/ui';
import { useSyncSummary } from './use-sync-summary';

export function SyncStatusRow({ onPress }: { onPress?: () => void }) {
  const { t } = useLingui();
  const { connection, waitingCount, lastSyncAt = 0 } = useSyncStore();
  const summary = useSyncSummary();
  const lastSyncTime = formatDateTime(lastSyncAt, useShop().shop);
  const isSyncing = connection === 'connecting' || waitingCount > 0;
  return (
    <ListRow
      icon={summary?.icon ?? 'cloud-check-outline'}
      tone={summary?.tone}
      title={summary?.message ?? (isSyncing ? t`Syncing…` : t`Everything is synced`)}
      subtitle={t`Last sync: ${lastSyncTime}`}
      onPress={onPress}
    />
  );
}
