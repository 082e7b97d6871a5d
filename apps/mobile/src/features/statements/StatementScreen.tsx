import { getTimeRange } from '@books/ledger';
import type { DateRange } from '@books/ledger';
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
        <StatementPreview period={period} />
      </HistoryGate>
    </Screen>
  );
}

function StatementPreview({ period }: { period: DateRange }) {
  const { t } = useLingui();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const context = useSlipContext();
  const range = getTimeRange(period, context.shop.utcOffsetMinutes);
  const result = useShopQueryResult(getStatement, customerId, range);
  const statement = result?.value;
  if (!statement) return result && <NoCustomers isFiltered />;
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
