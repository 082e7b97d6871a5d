import type { OutboxEntry } from '@books/replica';
import { listFailedChanges } from '@books/replica/queries/changes';
import { useLingui } from '@lingui/react/macro';
import { useShop, useShopQuery } from '@/shop';
import {
  Button,
  Card,
  confirmAction,
  Monogram,
  Notice,
  RecordList,
  Screen,
  ScreenBannerContext,
  Text,
  usePageLimit,
} from '@/ui';
import { RefusedChangeCard } from './RefusedChangeCard';
import { useSyncStatus } from './use-sync-status';

export function SyncScreen() {
  const { t } = useLingui();
  const { syncNow } = useShop();
  const { limit, onEndReached } = usePageLimit();
  const failedChanges = useShopQuery(listFailedChanges, limit);
  // The banner would repeat this screen's status, and link to this screen.
  return (
    <ScreenBannerContext value={null}>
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
          header={<SyncStatusCard />}
          empty={
            <Notice
              tone="muted"
              message={t`Everything is saved on this device first, and syncs by itself whenever there is a connection.`}
            />
          }
          onEndReached={onEndReached}
        />
      </Screen>
    </ScreenBannerContext>
  );
}

function SyncStatusCard() {
  const { icon, tone, title, subtitle } = useSyncStatus();
  return (
    <Card role="status" align="center" gap="xs">
      <Monogram icon={icon} tone={tone} size={64} isRound />
      <Text variant="heading" tone={tone} align="center">
        {title}
      </Text>
      <Text variant="detail" tone="muted" align="center">
        {subtitle}
      </Text>
    </Card>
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
