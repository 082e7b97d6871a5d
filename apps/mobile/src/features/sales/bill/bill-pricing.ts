import { calculateLineAmount, getBestOffer } from '@books/ledger';
import type { Offer } from '@books/ledger';
import type { PriceList } from '@books/replica/queries/bills';
import type { Product } from '@books/replica/queries/products';
import { sumBy, uniqBy } from 'es-toolkit';
import type { Bill, BillLine, Discount } from './bill';

/** Any bill can be rounded to the yuan, and one of ¥100 or more to ten yuan. */
const ROUND_OFF_RULES = [
  { step: 100, minimumSubtotal: 100 },
  { step: 1000, minimumSubtotal: 10_000 },
];

export interface PricedLine extends BillLine, Offer {
  product: Product;
  amount: number;
}

export interface BillPricing {
  lines: PricedLine[];
  subtotal: number;
  discount: number;
  total: number;
}

/**
 * Prices are looked up on use, so that a bill kept overnight follows the promotions of `date`.
 * A line whose product has been deleted is left out.
 */
export function priceBill(
  bill: Bill,
  { products, promotions }: PriceList,
  date: string,
): BillPricing {
  const lines = bill.lines.flatMap((line) => {
    const product = products[line.productId];
    if (!product) return [];
    const offer = line.fixedOffer ?? getBestOffer(product, line.unit, promotions, date);
    return { ...line, ...offer, product, amount: calculateLineAmount({ ...line, ...offer }) };
  });
  const subtotal = sumBy(lines, (line) => line.amount);
  const discount = calculateDiscount(bill.discount, subtotal);
  // The ledger refuses a discount above the subtotal. Until then the total is shown as 0.
  return { lines, subtotal, discount, total: Math.max(subtotal - discount, 0) };
}

function calculateDiscount(discount: Discount | undefined, subtotal: number): number {
  if (!discount) return 0;
  return discount.kind === 'amount' ? discount.amount : subtotal % discount.step;
}

/** Lists the distinct ways to round `subtotal` down, smallest amount first. */
export function listRoundOffs(subtotal: number): { step: number; amount: number }[] {
  const roundOffs = ROUND_OFF_RULES.filter((rule) => subtotal >= rule.minimumSubtotal)
    .map(({ step }) => ({ step, amount: calculateDiscount({ kind: 'roundOff', step }, subtotal) }))
    .filter(({ amount }) => amount > 0);
  return uniqBy(roundOffs, ({ amount }) => amount);
}
