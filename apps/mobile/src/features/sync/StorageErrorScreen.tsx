import { SchemaVersionError } from '@books/replica';
import { t } from '@lingui/core/macro';
import { StorageUnavailableError } from '@/platform/types';
import { Button, CenteredScreen, EmptyState } from '@/ui';

export function StorageErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <CenteredScreen>
      <EmptyState
        icon="database-alert-outline"
        title={t`The books cannot be opened`}
        message={describeStorageError(error)}
      />
      <Button label={t`Try again`} onPress={onRetry} />
    </CenteredScreen>
  );
}

function describeStorageError(error: unknown): string {
  if (error instanceof SchemaVersionError)
    return t`These books were saved by a newer version. Update the app; nothing has been lost.`;
  if (!(error instanceof StorageUnavailableError))
    return t`This device could not store the books. Free some space.`;
  return error.reason === 'open_in_another_tab'
    ? t`The books are open in another tab. Close it, then try again.`
    : t`The browser can keep the books only on an https:// address or on localhost.`;
}
