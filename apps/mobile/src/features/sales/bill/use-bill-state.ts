import { useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { Bill } from './bill';

/** Holds the bill on screen. `onChange` is called synchronously with every new version. */
export function useBillState(initialBill: Bill, onChange: (bill: Bill) => void) {
  const [store] = useState(() => createStore(() => ({ bill: initialBill, isLocked: false })));
  const pendingEdits = useRef<Promise<unknown>>(undefined);

  function updateBill(update: (bill: Bill) => Bill): void {
    const { bill, isLocked } = store.getState();
    if (isLocked) return;
    store.setState({ bill: update(bill) });
    onChange(store.getState().bill);
  }

  /** Makes `lockBill` wait for an edit that has to read the database first. */
  function trackEdit(edit: Promise<unknown>): void {
    pendingEdits.current = Promise.allSettled([pendingEdits.current, edit]);
  }

  /**
   * Returns the bill with every edit made so far, rendered or not, and ignores later edits.
   * Returns undefined if it is locked already, as a saved bill is until its screen closes.
   */
  async function lockBill(): Promise<Bill | undefined> {
    await pendingEdits.current;
    const { bill, isLocked } = store.getState();
    store.setState({ isLocked: true });
    return isLocked ? undefined : bill;
  }

  return {
    // Locking must not render the whole till again, so only the parts that need it read the store.
    store,
    bill: useStore(store, (state) => state.bill),
    updateBill,
    setBillFields: (fields: Partial<Bill>) => updateBill((bill) => ({ ...bill, ...fields })),
    trackEdit,
    lockBill,
    unlockBill: () => store.setState({ isLocked: false }),
  };
}
