import type { DateRange } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Button, Notice, Screen, SPACE, useIsWide } from '@/ui';
import type { ScreenProps } from '@/ui';
import { formatDateRange } from '../periods/format-period';
import { PeriodPicker } from '../periods/PeriodPicker';
import { ProfitToggle } from '../settings/ProfitToggle';
import { exportWorkbook } from '../spreadsheets/export-workbook';
import { useExport } from '../spreadsheets/use-export';
import type { Worksheet } from '../spreadsheets/worksheet';
import { IncompleteNotice, useIncompleteMessage } from './IncompleteNotice';

interface ReportFrameProps extends Pick<
  ScreenProps,
  'title' | 'isList' | 'isFullWidth' | 'children'
> {
  period: DateRange;
  onPeriodChange: (period: DateRange) => void;
  /** Builds the export: all rows of the report, with only what the screen may show. */
  createSheets?: () => Promise<Worksheet[]>;
  /** False for a report that hiding the profit does not change. */
  hasProfitToggle?: boolean;
}

/** The frame of every report: its period, its export, and the warning of incomplete totals. */
export function ReportFrame({
  period,
  onPeriodChange,
  createSheets,
  hasProfitToggle = true,
  ...props
}: ReportFrameProps) {
  const { t } = useLingui();
  const { shop } = useShop();
  const { runExport, isBusy, error } = useExport();
  const isWide = useIsWide();
  const incompleteMessage = useIncompleteMessage();

  async function exportReport(reportSheets: Worksheet[]): Promise<void> {
    const dates = formatDateRange(period);
    const sheets = reportSheets.map(({ titleLines = [], ...sheet }) => {
      const heading = joinDetails(shop.name, sheet.name, dates);
      return { ...sheet, titleLines: compact([heading, incompleteMessage, ...titleLines]) };
    });
    await exportWorkbook(`${props.title} ${dates}`, sheets);
  }

  const periodPicker = <PeriodPicker value={period} onChange={onPeriodChange} />;
  return (
    <Screen
      {...props}
      headerActions={
        <>
          {isWide && <View style={styles.headerPicker}>{periodPicker}</View>}
          {hasProfitToggle && <ProfitToggle />}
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
          {!isWide && periodPicker}
          <IncompleteNotice />
          <Notice message={error} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  headerPicker: { width: 360, margin: SPACE.sm },
});
