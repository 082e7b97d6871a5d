import type { ImportKind, ImportPreview } from '@books/ledger';
import { listAllRecords } from '@books/replica/queries/pages';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState } from 'react';
import { useShopQuery } from '@/shop';
import { Button, confirmAction, Notice, Screen, SegmentedChoice } from '@/ui';
import { KIND_LABELS } from '../import-kinds';
import { ColumnList } from './ColumnList';
import { ImportSummary } from './ImportSummary';
import { isRowPending, planImport } from './plan-import';
import type { ImportScope, PlannedRow } from './plan-import';
import { PlannedRowList, ProblemList } from './PreviewLists';
import type { ImportSource } from './use-import-preview';

interface PreviewStepProps {
  scope: ImportScope;
  source: ImportSource;
  preview: ImportPreview;
  saveError: string | undefined;
  onImport: (rows: PlannedRow[]) => Promise<void>;
}

export function PreviewStep({ scope, source, preview, saveError, onImport }: PreviewStepProps) {
  const { t } = useLingui();
  const [tab, setTab] = useState<'summary' | 'rows' | 'problems'>('summary');
  const records = useShopQuery(listAllRecords<ImportKind>, scope.kind);
  const plan = useMemo(
    () => records && planImport(preview.rows, records, scope),
    [preview, records, scope],
  );
  const pendingRows = plan?.filter(isRowPending) ?? [];
  const pendingCount = pendingRows.length;
  const problemCount = new Set(preview.problems.map(({ row }) => row)).size;

  async function confirmImport() {
    const confirmation = {
      title: t`Leave out the rows with problems?`,
      message: t`You can fix them in the file and import it again. Nothing will be doubled.`,
      confirmLabel: t`Import the rest`,
    };
    if (problemCount === 0 || (await confirmAction(confirmation))) await onImport(pendingRows);
  }

  const tabs = [
    { value: 'summary', label: t({ message: 'Totals', context: 'import' }) },
    { value: 'rows', label: t({ message: 'Rows', context: 'import' }) },
    { value: 'problems', label: t`Problems (${problemCount})` },
  ] as const;
  const footer = (
    <>
      <Notice message={source.error ?? saveError} />
      <Button
        label={
          plan && pendingCount === 0
            ? t`Nothing to import`
            : t`Import ${plural(pendingCount, { one: '# row', other: '# rows' })}`
        }
        isDisabled={pendingCount === 0}
        isBusy={source.isBusy}
        onPress={confirmImport}
      />
    </>
  );
  return (
    <Screen
      title={t(KIND_LABELS[scope.kind].importTitle)}
      isList={tab !== 'summary'}
      toolbar={
        <SegmentedChoice label={t`Import preview`} options={tabs} value={tab} onChange={setTab} />
      }
      footer={footer}
    >
      {tab === 'summary' && plan && (
        <>
          <ImportSummary scope={scope} plan={plan} problemCount={problemCount} />
          <ColumnList kind={scope.kind} source={source} preview={preview} />
        </>
      )}
      {tab === 'rows' && <PlannedRowList plan={plan} />}
      {tab === 'problems' && <ProblemList problems={preview.problems} />}
    </Screen>
  );
}
