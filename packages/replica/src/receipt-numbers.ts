import type { ChangeInput, ChangeType, RecordSet } from '@books/ledger';
import type { SyncState } from './sync-state.ts';

const RECEIPT_TYPES: ChangeType[] = ['sale.post', 'saleReturn.post', 'repayment.post'];

/**
 * Returns the data of `input`, numbered if it gets a receipt, and advances `state`.
 * The till number is unique to the device, so the receipt number is unique in the shop.
 */
export function addReceiptNumber(state: SyncState, { type, data }: ChangeInput): object {
  if (!RECEIPT_TYPES.includes(type)) return data;
  const serialNumber = String(++state.receiptCount).padStart(4, '0');
  return { ...data, receiptNumber: `${state.tillNumber}-${serialNumber}` };
}

/** True when `records` hold a receipt of this device's till that this device has not issued. */
export function hasTillConflict(
  { tillNumber, receiptCount }: SyncState,
  records: RecordSet,
): boolean {
  return Object.values(records)
    .flat()
    .some((record) => {
      if (!('receiptNumber' in record)) return false;
      const [till, serialNumber] = String(record.receiptNumber).split('-');
      return Number(till) === tillNumber && Number(serialNumber) > receiptCount;
    });
}
