import { listDebtors, listVillageDebts } from '@books/replica/queries/debtors';
import type { Debtor, DebtorFilter, DebtorOrder } from '@books/replica/queries/debtors';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShop, useShopQuery } from '@/shop';
import {
  Button,
  Column,
  Money,
  Notice,
  RecordList,
  Row,
  Screen,
  Section,
  SegmentedChoice,
  usePageLimit,
} from '@/ui';
import { NoCustomers } from '../customers/NoCustomers';
import { printPage } from '../printing';
import { useExport } from '../spreadsheets/use-export';
import { useSlipContext } from '../statements/use-slip-context';
import { buildCollectionPage } from './collection-page';
import { getVillageLabel } from './debt-texts';
import { DebtorRow } from './DebtorRow';
import { DebtTotal } from './DebtTotal';
import { ReminderSheet } from './ReminderSheet';
import { VillageChoice } from './VillageChoice';

export function CollectionsScreen() {
  const { t } = useLingui();
  const [pickedVillage, setPickedVillage] = useState<string>();
  const [order, setOrder] = useState<DebtorOrder>('amount');
  const [remindedDebtor, setRemindedDebtor] = useState<Debtor>();
  const { limit, onEndReached } = usePageLimit();
  const villageDebts = useShopQuery(listVillageDebts) ?? [];
  const findVillageDebt = (name?: string) => villageDebts.find((debt) => debt.village === name);
  // Once the picked village has repaid everything, the list shows all villages again.
  const selected = findVillageDebt(pickedVillage);
  const village = selected?.village;
  const debtors = useShopQuery(listDebtors, { village, order, limit });
  const hasDebts = villageDebts.length > 0;

  const grouping = order === 'village' && {
    getGroup: ({ customer }: Debtor) => customer.village ?? '',
    renderGroupHeader: (name: string) => (
      <Section
        title={getVillageLabel(name)}
        action={<Money fen={findVillageDebt(name)?.debt ?? 0} tone="muted" />}
      />
    ),
  };
  const header = (
    <Column>
      <DebtTotal debts={selected ? [selected] : villageDebts} />
      <OrderChoice value={order} onChange={setOrder} />
    </Column>
  );

  return (
    <Screen
      isList
      title={t`Collect debts`}
      toolbar={
        hasDebts && (
          <VillageChoice
            hasAllOption
            debts={villageDebts}
            value={village}
            onChange={setPickedVillage}
          />
        )
      }
      footer={hasDebts && <PrintActions filter={{ village, order }} />}
    >
      <RecordList
        {...grouping}
        items={debtors}
        getKey={({ customer }) => customer.id}
        renderItem={(debtor) => (
          <DebtorRow debtor={debtor} onRemind={() => setRemindedDebtor(debtor)} />
        )}
        header={hasDebts ? header : undefined}
        empty={<NoCustomers isFiltered={false} group="owing" />}
        onEndReached={onEndReached}
      />
      {remindedDebtor && (
        <ReminderSheet debtor={remindedDebtor} onClose={() => setRemindedDebtor(undefined)} />
      )}
    </Screen>
  );
}

function OrderChoice(props: { value: DebtorOrder; onChange: (order: DebtorOrder) => void }) {
  const { t } = useLingui();
  return (
    <SegmentedChoice
      {...props}
      label={t`Sort by`}
      options={[
        { value: 'amount', label: t({ context: 'sort order', message: 'Largest' }) },
        { value: 'age', label: t({ context: 'sort order', message: 'Oldest' }) },
        { value: 'dueDate', label: t({ context: 'sort order', message: 'Due first' }) },
        { value: 'village', label: t({ context: 'sort order', message: 'Village' }) },
      ]}
    />
  );
}

function PrintActions({ filter }: { filter: DebtorFilter }) {
  const { t } = useLingui();
  const { database } = useShop().replica;
  const context = useSlipContext();
  const { runExport, isBusy, error } = useExport();

  async function printList(): Promise<void> {
    await printPage(buildCollectionPage(await listDebtors(database, filter), context));
  }

  return (
    <>
      <Notice message={error} />
      <Row>
        <Button
          fill
          variant="secondary"
          label={t`Print list`}
          isBusy={isBusy}
          onPress={() => runExport(printList)}
        />
        <Button
          fill
          label={t`Village slips`}
          onPress={() =>
            router.push({ pathname: '/village-slips', params: { village: filter.village } })
          }
        />
      </Row>
    </>
  );
}
