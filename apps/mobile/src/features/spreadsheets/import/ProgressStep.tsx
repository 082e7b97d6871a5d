import type { ImportKind } from '@books/ledger';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '@/forms';
import { Button, Card, confirmAction, EmptyState, goBack, Screen, SPACE } from '@/ui';
import { ShareBar } from '../../charts/ShareBar';
import { KIND_LABELS } from '../import-kinds';
import type { ImportProgress } from './use-import-run';

interface ProgressStepProps {
  kind: ImportKind;
  progress: ImportProgress;
  onStop: () => void;
}

export function ProgressStep({
  kind,
  progress: { savedCount, rowCount },
  onStop,
}: ProgressStepProps) {
  const { t } = useLingui();
  const isFinished = savedCount === rowCount;
  const title = isFinished ? t`Import finished` : t`Importing`;
  useDiscardGuard(!isFinished, () =>
    confirmAction({
      title: t`Pause the import?`,
      message: t`The rows saved so far stay. Import the same file again to add the rest.`,
      confirmLabel: t`Pause the import`,
    }),
  );
  return (
    <Screen
      title={t(KIND_LABELS[kind].importTitle)}
      footer={
        isFinished ? (
          <Button label={t`Done`} onPress={goBack} />
        ) : (
          <Button variant="secondary" label={t`Pause the import`} onPress={onStop} />
        )
      }
    >
      <Card padding="none">
        <EmptyState
          icon={isFinished ? 'check' : 'tray-arrow-up'}
          title={title}
          message={t`${savedCount} of ${plural(rowCount, { one: '# row', other: '# rows' })} saved`}
        >
          <ShareBar
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={rowCount}
            aria-valuenow={savedCount}
            value={savedCount}
            max={rowCount}
            style={styles.bar}
          />
        </EmptyState>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch', height: SPACE.md } });
