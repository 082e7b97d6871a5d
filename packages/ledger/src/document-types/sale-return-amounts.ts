import { calculateShare } from '../numbers/share.ts';
import { getReturnedQty } from './returns.ts';

interface ReturnLine {
  line?: number;
  qty: number;
}

/**
 * Prices `lines` at their share of what the customer was charged. The share is cumulative over
 * `earlierReturns`, so that returning a line in parts credits exactly what it cost.
 */
export function priceReturnLines<Line extends ReturnLine>(
  sale: { lines: readonly { qty: number; netAmount: number }[] },
  earlierReturns: readonly { lines: readonly ReturnLine[] }[],
  lines: readonly Line[],
): (Line & { amount: number })[] {
  return lines.map((line, index) => {
    const saleLine = line.line === undefined ? undefined : sale.lines[line.line];
    if (line.line === undefined || !saleLine) throw new Error(`the sale has no line=${line.line}`);
    const before = getReturnedQty([...earlierReturns, { lines: lines.slice(0, index) }], line.line);
    const amount =
      calculateShare(saleLine.netAmount, before + line.qty, saleLine.qty) -
      calculateShare(saleLine.netAmount, before, saleLine.qty);
    return { ...line, amount };
  });
}
