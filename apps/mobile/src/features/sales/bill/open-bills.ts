import { createBill } from './bill';
import type { Bill } from './bill';

/** The device's unsaved bills. They are stored as one value, so that parking is atomic. */
export interface OpenBills {
  current: Bill;
  parked: Bill[];
}

/** Makes `bill` the current one. The previous one is parked unless it has no lines. */
export function switchToBill({ current, parked }: OpenBills, bill: Bill): OpenBills {
  const others = [...parked, current].filter(({ id, lines }) => id !== bill.id && lines.length > 0);
  return { current: bill, parked: others };
}

/** Continues the current bill if it is for `customerId`, and otherwise starts one with `newId`. */
export function switchToCustomer(bills: OpenBills, customerId: string, newId: string): OpenBills {
  if (bills.current.customerId === customerId) return bills;
  return switchToBill(bills, createBill(newId, customerId));
}

export function removeParkedBill(bills: OpenBills, billId: string): OpenBills {
  return { ...bills, parked: bills.parked.filter(({ id }) => id !== billId) };
}
