import { getTimeRange } from '@books/ledger';
import type { Customer } from '@books/replica/queries/customers';
import { listDebtors, listVillageDebts } from '@books/replica/queries/debtors';
import type { VillageDebt } from '@books/replica/queries/debtors';
import { getStatement } from '@books/replica/queries/statements';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { usePreferences } from '@/preferences';
import { useShop, useShopQuery, useSyncStore } from '@/shop';
import { Button, Notice, Screen, SegmentedChoice, Text } from '@/ui';
import { DebtTotal } from '../collections/DebtTotal';
import { VillageChoice } from '../collections/VillageChoice';
import { NoCustomers } from '../customers/NoCustomers';
import { PeriodPicker } from '../periods/PeriodPicker';
import { printPage } from '../printing';
import { PaperChoice } from '../printing/PaperChoice';
import type { Slip } from '../printing/slip';
import { buildSlipPage } from '../printing/slip-page';
import { useExport } from '../spreadsheets/use-export';
import { HistoryGate } from './HistoryGate';
import { buildIouSlip } from './iou-slip';
import { buildStatementSlip } from './statement-slip';
import { useSlipContext } from './use-slip-context';
import { useStatementPeriod } from './use-statement-period';

/** Prints a statement or an IOU for everyone in one village who owes money. */
export function VillageSlipsScreen() {
  const { t } = useLingui();
  const { replica, shop } = useShop();
  const context = useSlipContext();
  const [kind, setKind] = useState<'statement' | 'iou'>('statement');
  const [period, setPeriod] = useStatementPeriod();
  const [village, setVillage] = useState(useLocalSearchParams<{ village?: string }>().village);
  const villageDebts = useShopQuery(listVillageDebts);
  const selected = villageDebts?.find((debt) => debt.village === village) ?? villageDebts?.[0];
  const paper = usePreferences((preferences) => preferences.statementPaper);
  const isDownloading = useSyncStore((state) => state.download !== undefined);
  const { runExport, isBusy, error } = useExport();
  const title = t`Village slips`;

  async function loadSlip(customer: Customer): Promise<Slip | undefined> {
    if (kind === 'iou') return buildIouSlip(customer, context);
    const range = getTimeRange(period, shop.utcOffsetMinutes);
    const statement = await getStatement(replica.database, customer.id, range);
    return statement && buildStatementSlip(statement, period, context);
  }

  async function printSlips(debt: VillageDebt): Promise<void> {
    const debtors = await listDebtors(replica.database, { village: debt.village });
    const slips = compact(await Promise.all(debtors.map(({ customer }) => loadSlip(customer))));
    await printPage(buildSlipPage(`${debt.village} ${context.today}`, slips, paper));
  }

  if (!selected) {
    return (
      <Screen title={title}>
        {villageDebts && <NoCustomers isFiltered={false} group="owing" />}
      </Screen>
    );
  }
  const { debtorCount } = selected;
  return (
    <Screen
      title={title}
      toolbar={
        <VillageChoice debts={villageDebts} value={selected.village} onChange={setVillage} />
      }
      footer={
        <>
          <Notice message={error} />
          <Button
            icon="printer-outline"
            label={t`Print all ${debtorCount}`}
            isBusy={isBusy}
            isDisabled={kind === 'statement' && isDownloading}
            onPress={() => runExport(() => printSlips(selected))}
          />
        </>
      }
    >
      <DebtTotal debts={[selected]} />
      <SegmentedChoice
        label={t`What to print`}
        options={[
          { value: 'statement', label: t`Statement` },
          { value: 'iou', label: t`IOU` },
        ]}
        value={kind}
        onChange={setKind}
      />
      {kind === 'statement' && (
        <HistoryGate>
          <PeriodPicker value={period} onChange={setPeriod} />
        </HistoryGate>
      )}
      <PaperChoice preference="statementPaper" />
      <Text
        variant="detail"
        tone="muted"
      >{t`Each customer who owes money starts on a new page.`}</Text>
    </Screen>
  );
}
