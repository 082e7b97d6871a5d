import { getTimeRange } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import type { Customer } from '@books/replica/queries/customers';
import { listDebtors } from '@books/replica/queries/debtors';
import type { VillageDebt } from '@books/replica/queries/debtors';
import { getStatement } from '@books/replica/queries/statements';
import { plural } from '@lingui/core/macro';
import { compact } from 'es-toolkit';
import { usePreferences } from '@/preferences';
import { useShop } from '@/shop';
import { Button, Notice, Row } from '@/ui';
import { printPage } from '../printing';
import { PaperButton } from '../printing/PaperButton';
import type { Slip } from '../printing/slip';
import { buildSlipPage } from '../printing/slip-page';
import { useExport } from '../spreadsheets/use-export';
import { buildIouSlip } from './iou-slip';
import { buildStatementSlip } from './statement-slip';
import { useSlipContext } from './use-slip-context';

export type VillageSlipKind = 'statement' | 'iou';

interface VillagePrintActionsProps {
  debt: VillageDebt;
  kind: VillageSlipKind;
  /** The period of a statement. */
  period: DateRange;
}

export function VillagePrintActions({
  debt: { village, debtorCount },
  kind,
  period,
}: VillagePrintActionsProps) {
  const { replica, shop } = useShop();
  const context = useSlipContext();
  const paper = usePreferences((preferences) => preferences.statementPaper);
  const { runExport, isBusy, error } = useExport();

  async function loadSlip(customer: Customer): Promise<Slip | undefined> {
    if (kind === 'iou') return buildIouSlip(customer, context);
    const range = getTimeRange(period, shop.utcOffsetMinutes);
    const statement = await getStatement(replica.database, customer.id, range);
    return statement && buildStatementSlip(statement, period, context);
  }

  async function printSlips(): Promise<void> {
    const debtors = await listDebtors(replica.database, { village });
    const slips = compact(await Promise.all(debtors.map(({ customer }) => loadSlip(customer))));
    await printPage(buildSlipPage(`${village} ${context.today}`, slips, paper));
  }

  return (
    <>
      <Notice message={error} />
      <Row gap="sm">
        <PaperButton preference="statementPaper" />
        <Button
          fill
          icon="printer-outline"
          label={plural(debtorCount, { one: 'Print # slip', other: 'Print # slips' })}
          isBusy={isBusy}
          onPress={() => runExport(printSlips)}
        />
      </Row>
    </>
  );
}
