import { calculateShare } from '@books/ledger';

/**
 * Returns the amount of `qty` at `price` per `unitSize`. A correction form shows the price of
 * `replacedLine` rounded, so a line that the user left as it was keeps its exact amount.
 */
export function calculateTypedAmount(
  price: number,
  qty: number,
  unitSize: number,
  replacedLine: { qty: number; amount?: number } | undefined,
): number {
  const amount = replacedLine?.qty === qty ? replacedLine.amount : undefined;
  const isUnchanged = amount !== undefined && calculateShare(amount, unitSize, qty) === price;
  return isUnchanged ? amount : calculateShare(price, qty, unitSize);
}
