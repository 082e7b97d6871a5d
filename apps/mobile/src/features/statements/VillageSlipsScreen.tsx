import { listDebtors, listVillageDebts } from '@books/replica/queries/debtors';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useShopQuery, useSyncStore } from '@/shop';
import { Column, RecordList, Screen, SegmentedChoice, usePageLimit } from '@/ui';
import { DebtTotal } from '../collections/DebtTotal';
import { VillageChoice } from '../collections/VillageChoice';
import { CustomerLink } from '../customers/CustomerLink';
import { NoCustomers } from '../customers/NoCustomers';
import { PeriodPicker } from '../periods/PeriodPicker';
import { HistoryDownloading } from './HistoryDownloading';
import { useStatementPeriod } from './use-statement-period';
import { VillagePrintActions } from './VillagePrintActions';
import type { VillageSlipKind } from './VillagePrintActions';

const NO_DEBTORS = <NoCustomers isFiltered={false} group="owing" />;

/** Prints a statement or an IOU for everyone in one village who owes money. */
export function VillageSlipsScreen() {
  const { t } = useLingui();
  const [kind, setKind] = useState<VillageSlipKind>('statement');
  const [period, setPeriod] = useStatementPeriod();
  const [village, setVillage] = useState(useLocalSearchParams<{ village?: string }>().village);
  const villageDebts = useShopQuery(listVillageDebts);
  const selected = villageDebts?.find((debt) => debt.village === village) ?? villageDebts?.[0];
  const isDownloading = useSyncStore((state) => state.download !== undefined);
  const title = t`Village slips`;
  if (!selected) return <Screen title={title}>{villageDebts && NO_DEBTORS}</Screen>;

  const canPrint = kind === 'iou' || !isDownloading;
  const header = (
    <Column gap="sm">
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
      {kind === 'statement' &&
        (canPrint ? <PeriodPicker value={period} onChange={setPeriod} /> : <HistoryDownloading />)}
    </Column>
  );
  return (
    <Screen
      isList
      title={title}
      toolbar={
        <VillageChoice debts={villageDebts} value={selected.village} onChange={setVillage} />
      }
      footer={canPrint && <VillagePrintActions debt={selected} kind={kind} period={period} />}
    >
      <DebtorList village={selected.village} header={header} />
    </Screen>
  );
}

function DebtorList({ village, header }: { village: string; header: ReactElement }) {
  const { limit, onEndReached } = usePageLimit();
  return (
    <RecordList
      items={useShopQuery(listDebtors, { village, limit })}
      getKey={({ customer }) => customer.id}
      renderItem={({ customer }) => <CustomerLink customer={customer} />}
      header={header}
      empty={NO_DEBTORS}
      onEndReached={onEndReached}
    />
  );
}
