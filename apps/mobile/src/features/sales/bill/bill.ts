import { getUnitSize, splitDateTime } from '@books/ledger';
import type { Offer, SaleUnit } from '@books/ledger';
import { uniq } from 'es-toolkit';
import type { BuyerDetails } from '../../buyer-records/buyer-form';
import type { TenderChoice } from '../../documents/tenders';

export interface BillLine {
  /** Unique within the bill. */
  key: number;
  productId: string;
  perPack: number;
  unit: SaleUnit;
  qty: number;
  /** A typed price, or that of a corrected sale. Without it the line follows the day's best offer. */
  fixedOffer?: Offer;
  batchId?: string;
}

export type NewBillLine = Omit<BillLine, 'key'> & { key?: number };

/** A fixed amount, or whatever rounds the total down to a multiple of `step`. Both are in fen. */
export type Discount = { kind: 'amount'; amount: number } | { kind: 'roundOff'; step: number };

/** A sale that is being entered. Fields named `…Text` hold input as it was typed. */
export interface Bill {
  /** Becomes the sale's id, so that the bill cannot be saved twice. */
  id: string;
  customerId?: string;
  lines: BillLine[];
  discount?: Discount;
  tender: TenderChoice;
  /** Absent or empty means the total. */
  paidText?: string;
  secondPayment?: { tender: TenderChoice; amountText: string };
  /** The cash handed over, from which the change is calculated. It is not saved with the sale. */
  cashText?: string;
  note?: string;
  collectedBy?: string;
  buyer?: BuyerDetails;
  /** Absent unless the user picked a time, or a date other than the default. */
  date?: string;
}

export const GIFT_OFFER: Offer = { price: 0 };

export function createBill(id: string, customerId?: string): Bill {
  return { id, customerId, lines: [], tender: 'cash' };
}

export function getBillDate(bill: Bill, defaultDate: string): string {
  return splitDateTime(bill.date ?? defaultDate).date;
}

export function listProductIds(bill: Bill): string[] {
  return uniq(bill.lines.map((line) => line.productId));
}

export function isGift(line: Pick<BillLine, 'fixedOffer'>): boolean {
  return line.fixedOffer?.price === GIFT_OFFER.price;
}

/** Once a product has a line in loose units, that line is edited instead. */
export function canAddLooseLine(
  bill: Bill,
  { id, looseAllowed }: { id: string; looseAllowed: boolean },
): boolean {
  return looseAllowed && !bill.lines.some((line) => line.productId === id && line.unit === 'loose');
}

/** Returns a line of one `unit` of `product`. */
export function createLine(
  { id, perPack }: { id: string; perPack: number },
  unit: SaleUnit = 'pack',
): NewBillLine {
  return { productId: id, perPack, unit, qty: getUnitSize(unit, perPack) };
}

/**
 * Replaces the line that has the same `key`, or appends one without. A `qty` of 0 removes it.
 * A lot is chosen for a product, so an appended line takes that of the product's other lines.
 */
export function putLine(bill: Bill, line: NewBillLine): Bill {
  const key = line.key ?? Math.max(0, ...bill.lines.map((other) => other.key)) + 1;
  const { batchId } = bill.lines.find((other) => other.productId === line.productId) ?? line;
  const lines =
    line.key === undefined
      ? [...bill.lines, { ...line, key, batchId }]
      : bill.lines.map((other) => (other.key === key ? { ...line, key } : other));
  return { ...bill, lines: lines.filter(({ qty }) => qty > 0) };
}

/** Adds `line`, merging it into a line of the same product and unit. Gifts stay separate. */
export function addLine(bill: Bill, line: NewBillLine): Bill {
  const existing = bill.lines.find(
    (other) =>
      other.productId === line.productId &&
      other.unit === line.unit &&
      isGift(other) === isGift(line),
  );
  return putLine(bill, existing ? { ...existing, qty: existing.qty + line.qty } : line);
}

/** Adds or subtracts one unit. The line is removed when nothing is left. */
export function stepLine(bill: Bill, key: number, direction: 1 | -1): Bill {
  const line = bill.lines.find((other) => other.key === key);
  if (!line) return bill;
  return putLine(bill, {
    ...line,
    qty: line.qty + direction * getUnitSize(line.unit, line.perPack),
  });
}

/** Choosing the method of the second payment swaps the two, so that they always differ. */
export function selectTender(bill: Bill, tender: TenderChoice): Bill {
  const { secondPayment } = bill;
  return secondPayment?.tender === tender
    ? { ...bill, tender, secondPayment: { ...secondPayment, tender: bill.tender } }
    : { ...bill, tender };
}
