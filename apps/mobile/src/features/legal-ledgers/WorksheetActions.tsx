import { useLingui } from '@lingui/react/macro';
import { Button, Notice, Row, Text } from '@/ui';
import { exportWorkbook } from '../spreadsheets/export-workbook';
import { useExport } from '../spreadsheets/use-export';
import type { PagedWorksheet, Worksheet } from '../spreadsheets/worksheet';
import { useIsHistoryComplete } from '../sync/DownloadNotice';
import { printWorksheet } from './print-worksheet';

/** About 200 pages. The print service lays all of them out in memory. */
const MAX_PRINTED_ROWS = 5000;

interface WorksheetActionsProps {
  fileName: string;
  rowCount: number;
  createSheet: () => Worksheet | PagedWorksheet;
}

/** The footer that prints a table or exports it. */
export function WorksheetActions({ fileName, rowCount, createSheet }: WorksheetActionsProps) {
  const { t } = useLingui();
  const exporting = useExport();
  const printing = useExport();
  const isIncomplete = !useIsHistoryComplete();
  const isTooLong = rowCount > MAX_PRINTED_ROWS;
  return (
    <>
      <Notice message={exporting.error ?? printing.error} />
      {isTooLong && (
        <Text
          variant="detail"
          tone="muted"
        >{t`Too long to print at once. Export it, or choose a shorter period.`}</Text>
      )}
      <Row>
        <Button
          fill
          variant="secondary"
          label={t`Export to Excel`}
          isBusy={exporting.isBusy}
          isDisabled={isIncomplete}
          onPress={() => exporting.runExport(() => exportWorkbook(fileName, [createSheet()]))}
        />
        <Button
          fill
          icon="printer-outline"
          label={t`Print`}
          isBusy={printing.isBusy}
          isDisabled={isIncomplete || isTooLong}
          onPress={() => printing.runExport(() => printWorksheet(createSheet()))}
        />
      </Row>
    </>
  );
}
