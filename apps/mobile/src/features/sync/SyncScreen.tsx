import type { OutboxEntry } from '@books/replica';
import { listFailedChanges } from '@books/replica/queries/changes';
import { useLingui } from '@lingui/react/macro';
import { useShop, useShopQuery } from '@/shop';
import { Button, confirmAction, EmptyState, RecordList, RowCard, Screen, usePageLimit } from '@/ui';
import { RefusedChangeCard } from './RefusedChangeCard';
import { SyncStatusRow } from './SyncStatusRow';

export function SyncScreen() {
  const { t } = useLingui();
  const { syncNow } = useShop();
  const { limit, onEndReached } = usePageLimit();
  const failedChanges = useShopQuery(listFailedChanges, limit);
  return (
    <Screen
      isList
      title={t`Sync`}
      footer={<Button icon="sync" label={t`Sync now`} onPress={syncNow} />}
    >
      <RecordList
        items={failedChanges}
        getKey={(entry) => entry.id}
        getGroup={(entry) => entry.id}
        renderItem={(entry) => <FailedChange entry={entry} />}
        header={
          <RowCard>
            <SyncStatusRow />
          </RowCard>
        }
        empty={
          <EmptyState
            icon="shield-check-outline"
            title={t`No failed changes`}
            message={t`Everything is saved on this device first, and syncs by itself whenever there is a connection.`}
          />
        }
        onEndReached={onEndReached}
      />
    </Screen>
  );
}

function FailedChange({ entry }: { entry: OutboxEntry }) {
  const { t } = useLingui();
  const { replica } = useShop();

  async function discardChange() {
    const isConfirmed = await confirmAction({
      title: t`Discard this change?`,
      message: t`It is removed from this device and will not be sent again.`,
      confirmLabel: t`Discard it`,
      isDestructive: true,
    });
    if (isConfirmed) await replica.discardFailedChange(entry.id);
  }

  return (
    <RefusedChangeCard change={entry} code={entry.refusal?.code ?? 'invalid_change'}>
      <Button fill variant="danger" label={t`Discard it`} onPress={discardChange} />
      <Button
        fill
        variant="secondary"
        label={t`Try again`}
        onPress={() => replica.retryFailedChange(entry.id)}
      />
    </RefusedChangeCard>
  );
}
