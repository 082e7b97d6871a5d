import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Button, EmptyState, Screen } from '@/ui';

export function NotFoundScreen() {
  const { t } = useLingui();
  return (
    <Screen
      title={t`Not found`}
      footer={<Button label={t`Back to Home`} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState
        icon="file-search-outline"
        title={t`Nothing here`}
        message={t`It may have been deleted, or not have synced to this device yet.`}
      />
    </Screen>
  );
}
