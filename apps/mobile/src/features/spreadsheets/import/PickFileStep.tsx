import type { ImportKind } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { Button, ListRow, Notice, RowCard, Screen, StepList } from '@/ui';
import { exportWorkbook } from '../export-workbook';
import { createTemplateSheet } from '../export/catalog-sheets';
import { useSheetOptions } from '../export/use-sheet-options';
import { KIND_LABELS } from '../import-kinds';
import { useExport } from '../use-export';
import type { ImportSource } from './use-import-preview';

export function PickFileStep({ kind, source }: { kind: ImportKind; source: ImportSource }) {
  const { t } = useLingui();
  const template = createTemplateSheet(kind, useSheetOptions());
  const sheetName = template.name;
  const { runExport, error } = useExport();
  const steps = [
    {
      title: t`Choose your spreadsheet`,
      subtitle: t`Your own list or another program's export: xlsx, xls or CSV. This step needs a connection.`,
    },
    {
      title: t`Check it against your book`,
      subtitle: t`You see the totals and any problems before anything is saved.`,
    },
    {
      title: t`Confirm the import`,
      subtitle: t`What the shop already has is skipped, never added twice.`,
    },
  ];
  const footer = (
    <>
      <Notice message={source.error ?? error} />
      <Button
        icon="folder-open-outline"
        label={t`Choose a file`}
        isBusy={source.isBusy}
        onPress={source.pickFile}
      />
    </>
  );
  return (
    <Screen title={t(KIND_LABELS[kind].importTitle)} footer={footer}>
      <StepList steps={steps} />
      <RowCard>
        <ListRow
          icon="file-download-outline"
          title={t`Download the template`}
          subtitle={t`No spreadsheet yet? Fill in only the columns that you need.`}
          onPress={() => runExport(() => exportWorkbook(t`${sheetName} template`, [template]))}
        />
      </RowCard>
    </Screen>
  );
}
