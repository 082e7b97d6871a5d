import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import { Button, CenteredScreen, EmptyState } from '@/ui';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useLingui();
  return (
    <CenteredScreen>
      <EmptyState
        icon="alert-circle-outline"
        title={t`This page could not be shown`}
        message={t`Everything that you saved is still there.`}
      />
      <Button label={t`Try again`} onPress={retry} />
    </CenteredScreen>
  );
}
