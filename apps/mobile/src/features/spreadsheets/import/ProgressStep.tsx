import type { ImportKind } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Button, Card, EmptyState, goBack, RADIUS, Screen, SPACE, useTheme } from '@/ui';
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
  const { colors } = useTheme();
  const isFinished = savedCount === rowCount;
  const title = isFinished ? t`Import finished` : t`Importing`;
  const bar = { height: SPACE.md, borderRadius: RADIUS.full };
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
          message={t`Rows saved: ${savedCount} of ${rowCount}`}
        >
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={rowCount}
            aria-valuenow={savedCount}
            style={[bar, { alignSelf: 'stretch', backgroundColor: colors.mutedSoft }]}
          >
            <View
              style={[
                bar,
                { width: `${(100 * savedCount) / rowCount}%`, backgroundColor: colors.accent },
              ]}
            />
          </View>
        </EmptyState>
      </Card>
    </Screen>
  );
}
