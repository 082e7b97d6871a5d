import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { createId } from '@/platform/create-id';
import { useDraft } from '@/shop';
import { Button, IconButton, showToast } from '@/ui';
import { createBill } from './bill';
import type { Bill } from './bill';
import { BillScreen } from './BillScreen';
import { removeParkedBill, switchToBill, switchToCustomer } from './open-bills';
import type { OpenBills } from './open-bills';
import { confirmBillDeletion, ParkedBillsSheet } from './ParkedBillsSheet';

const DRAFT_KEY = 'openBills';

function createOpenBills(parked: Bill[] = []): OpenBills {
  return { current: createBill(createId()), parked };
}

/** The current bill and the parked ones, all of which survive a restart. */
export function Till({ customerId }: { customerId?: string }) {
  const { t } = useLingui();
  const { draft, updateDraft } = useDraft(DRAFT_KEY, createOpenBills);
  const [isParkedListOpen, setIsParkedListOpen] = useState(false);
  const isLoaded = draft !== undefined;

  const startCustomerBill = useEffectEvent((id: string) => {
    updateDraft((bills) => switchToCustomer(bills, id, createId()));
    // Otherwise a reload of the page would apply the parameter again.
    router.setParams({ customerId: undefined });
  });
  useEffect(() => {
    if (isLoaded && customerId) startCustomerBill(customerId);
  }, [isLoaded, customerId]);

  if (!draft || customerId) return null;
  const { current, parked } = draft;
  const parkedCount = parked.length;

  function parkBill(): void {
    updateDraft((bills) => switchToBill(bills, createBill(createId())));
    showToast(t`Bill parked`);
  }

  async function discardBill(): Promise<void> {
    if (await confirmBillDeletion()) updateDraft((bills) => createOpenBills(bills.parked));
  }

  function resumeBill(bill: Bill): void {
    updateDraft((bills) => switchToBill(bills, bill));
    setIsParkedListOpen(false);
  }

  function deleteParkedBill({ id }: Bill): void {
    updateDraft((bills) => removeParkedBill(bills, id));
    setIsParkedListOpen(parkedCount > 1);
  }

  const headerActions = (
    <>
      {parkedCount > 0 && (
        <Button
          variant="plain"
          label={t`Parked (${parkedCount})`}
          onPress={() => setIsParkedListOpen(true)}
        />
      )}
      {current.lines.length > 0 && <Button variant="plain" label={t`Park`} onPress={parkBill} />}
      {current.lines.length > 0 && (
        <IconButton
          label={t`Discard the bill`}
          icon="trash-can-outline"
          tone="muted"
          onPress={discardBill}
        />
      )}
    </>
  );
  return (
    <>
      <BillScreen
        key={current.id}
        title={t`New sale`}
        headerActions={headerActions}
        initialBill={current}
        onChange={(bill) => updateDraft((bills) => ({ ...bills, current: bill }))}
        getSavedSettings={() => ({ [DRAFT_KEY]: createOpenBills(parked) })}
      />
      {isParkedListOpen && (
        <ParkedBillsSheet
          bills={parked}
          onResume={resumeBill}
          onDelete={deleteParkedBill}
          onClose={() => setIsParkedListOpen(false)}
        />
      )}
    </>
  );
}
