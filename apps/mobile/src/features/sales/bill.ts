import { calculateLineAmount, getBestOffer } from '@books/ledger';
import type { SaleUnit, Visible } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';

export interface BillLine {
  productId: string;
  perPack: number;
  unit: SaleUnit;
  qty: number;
}

/** A sale that is being entered. `id` becomes the sale's, so that it cannot be saved twice. */
export interface Bill {
  id: string;
  customerId?: string;
  lines: BillLine[];
}

/** Replaces the line of the same product and unit. A `qty` of 0 removes it. */
export function putBillLine(bill: Bill, line: BillLine): Bill {
  const isSameLine = (other: BillLine) =>
    other.productId === line.productId && other.unit === line.unit;
  const lines = bill.lines.some(isSameLine)
    ? bill.lines.map((other) => (isSameLine(other) ? line : other))
    : [...bill.lines, line];
  return { ...bill, lines: lines.filter(({ qty }) => qty > 0) };
}

/** Prices are looked up on use, so that a bill kept overnight follows the day's promotions. */
export function priceBillLines(
  lines: BillLine[],
  products: Record<string, Product>,
  promotions: Visible<'promotions'>[],
  date: string,
) {
  return lines.flatMap((line) => {
    const product = products[line.productId];
    if (!product) return [];
    const pricedLine = { ...line, ...getBestOffer(product, line.unit, promotions, date) };
    return { ...pricedLine, product, amount: calculateLineAmount(pricedLine) };
  });
}
