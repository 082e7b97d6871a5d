import type { DateRange } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Button, Notice, Screen } from '@/ui';
import type { ScreenProps } from '@/ui';
import { formatDateRange } from '../periods/format-period';
import { PeriodPicker } from '../periods/PeriodPicker';
import { ProfitToggle } from '../settings/ProfitToggle';
import { exportWorkbook } from '../spreadsheets/export-workbook';
import { useExport } from '../spreadsheets/use-export';
import type { Worksheet } from '../spreadsheets/worksheet';
import { IncompleteNotice, useIncompleteMessage } from './IncompleteNotice';

interface ReportFrameProps extends Pick<ScreenProps, 'title' | 'isList' | 'toolbar' | 'children'> {
  period: DateRange;
  onPeriodChange: (period: DateRange) => void;
  /** Builds the export: all rows of the report, with only what the screen may show. */
  createSheets?: () => Promise<Worksheet[]>;
}

/** The frame of every report: its period, its export, and the warning of incomplete totals. */
export function ReportFrame({
  period,
  onPeriodChange,
  createSheets,
  toolbar,
  ...props
}: ReportFrameProps) {
  const { t } = useLingui();
  const { shop } = useShop();
  const { runExport, isBusy, error } = useExport();
  const incompleteMessage = useIncompleteMessage();

  async function exportReport(reportSheets: Worksheet[]): Promise<void> {
    const dates = formatDateRange(period);
    const sheets = reportSheets.map(({ titleLines = [], ...sheet }) => {
      const heading = joinDetails(shop.name, sheet.name, dates);
      return { ...sheet, titleLines: compact([heading, incompleteMessage, ...titleLines]) };
    });
    await exportWorkbook(`${props.title} ${dates}`, sheets);
  }

  return (
    <Screen
      {...props}
      headerActions={
        <>
          <ProfitToggle />
          {createSheets && (
            <Button
              variant="plain"
              label={t`Export`}
              isBusy={isBusy}
              onPress={() => runExport(async () => exportReport(await createSheets()))}
            />
          )}
        </>
      }
      toolbar={
        <>
          <PeriodPicker value={period} onChange={onPeriodChange} />
          {toolbar}
          <IncompleteNotice />
          <Notice message={error} />
        </>
      }
    />
  );
}
