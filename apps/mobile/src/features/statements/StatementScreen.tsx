import { getTimeRange } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import type { ShopDatabase } from '@books/replica';
import { getStatement } from '@books/replica/queries/statements';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { joinDetails } from '@/i18n/formats';
import { useShopQueryResult, useSyncStore } from '@/shop';
import { Card, Screen } from '@/ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { PeriodPicker } from '../periods/PeriodPicker';
import { SlipScreen } from '../printing/SlipScreen';
import { HeroFigure } from '../reports/HeroFigure';
import { exportWorkbook } from '../spreadsheets/export-workbook';
import { HistoryDownloading } from './HistoryDownloading';
import { buildStatementSheet } from './statement-sheet';
import { buildStatementSlip, getClosingLabel } from './statement-slip';
import { useSlipContext } from './use-slip-context';
import { useStatementPeriod } from './use-statement-period';

export function StatementScreen() {
  const { t } = useLingui();
  const isDownloading = useSyncStore((state) => state.download !== undefined);
  if (!isDownloading) return <StatementPreview />;
  return (
    <Screen title={t`Statement`}>
      <HistoryDownloading />
    </Screen>
  );
}

function StatementPreview() {
  const { t } = useLingui();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const [selectedPeriod, setSelectedPeriod] = useStatementPeriod();
  const context = useSlipContext();
  const { utcOffsetMinutes } = context.shop;
  const result = useShopQueryResult(loadStatement, customerId, selectedPeriod, utcOffsetMinutes);
  if (!result?.value) return result && <NotFoundScreen />;

  const { statement, period } = result.value;
  const { customer, closingBalance } = statement;
  const slip = buildStatementSlip(statement, period, context);
  const fileName = `${slip.title} ${customer.name} ${period.end}`;
  return (
    <SlipScreen
      toolbar={<PeriodPicker value={selectedPeriod} onChange={setSelectedPeriod} />}
      slip={slip}
      fileName={fileName}
      paperPreference="statementPaper"
      extraShareOption={{
        icon: 'file-excel-outline',
        label: t`Export to Excel`,
        onShare: () => exportWorkbook(fileName, [buildStatementSheet(slip, statement, period)]),
      }}
    >
      <Card color="hero">
        <HeroFigure
          label={joinDetails(customer.name, getClosingLabel(closingBalance))}
          fen={Math.abs(closingBalance)}
        />
      </Card>
    </SlipScreen>
  );
}

/** Returns `period` too, because the previous result stays on screen while the next one loads. */
async function loadStatement(
  database: ShopDatabase,
  customerId: string | undefined,
  period: DateRange,
  utcOffsetMinutes: number,
) {
  const statement = await getStatement(
    database,
    customerId,
    getTimeRange(period, utcOffsetMinutes),
  );
  return statement && { statement, period };
}
