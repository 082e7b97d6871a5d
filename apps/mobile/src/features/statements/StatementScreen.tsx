import { getTimeRange } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import type { ShopDatabase } from '@books/replica';
import { getStatement } from '@books/replica/queries/statements';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useShopQueryResult } from '@/shop';
import { Screen } from '@/ui';
import { NoCustomers } from '../customers/NoCustomers';
import { PeriodPicker } from '../periods/PeriodPicker';
import { SlipPreview } from '../printing/SlipPreview';
import { exportWorkbook } from '../spreadsheets/export-workbook';
import { HistoryGate } from './HistoryGate';
import { buildStatementSheet } from './statement-sheet';
import { buildStatementSlip } from './statement-slip';
import { useSlipContext } from './use-slip-context';
import { useStatementPeriod } from './use-statement-period';

export function StatementScreen() {
  const { t } = useLingui();
  const [period, setPeriod] = useStatementPeriod();
  return (
    <Screen title={t`Statement`} toolbar={<PeriodPicker value={period} onChange={setPeriod} />}>
      <HistoryGate>
        <StatementPreview selectedPeriod={period} />
      </HistoryGate>
    </Screen>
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

function StatementPreview({ selectedPeriod }: { selectedPeriod: DateRange }) {
  const { t } = useLingui();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const context = useSlipContext();
  const { utcOffsetMinutes } = context.shop;
  const result = useShopQueryResult(loadStatement, customerId, selectedPeriod, utcOffsetMinutes);
  if (!result?.value) return result && <NoCustomers isFiltered />;
  const { statement, period } = result.value;
  const slip = buildStatementSlip(statement, period, context);
  const fileName = `${slip.title} ${statement.customer.name} ${period.end}`;
  return (
    <SlipPreview
      slip={slip}
      fileName={fileName}
      paperPreference="statementPaper"
      extraShareOption={{
        icon: 'file-excel-outline',
        label: t`Export to Excel`,
        onShare: () => exportWorkbook(fileName, [buildStatementSheet(slip, statement, period)]),
      }}
    />
  );
}
