import { getUnitSize, priceReturnLines } from '@books/ledger';
import { clamp, sumBy } from 'es-toolkit';
import type { InferType } from 'yup';
import { calculateTypedAmount } from '../documents/typed-amount';
import { convertToQty } from '../sales/line-inputs';
import type { returnLineSchema, ReturnSource } from './return-form';

/** Prices the lines that have a quantity: at what `source` charged, or else at their typed price. */
export function priceReturn(
  values: InferType<typeof returnLineSchema>[],
  source: ReturnSource | undefined,
) {
  const typedLines = values.flatMap(
    ({ productId, perPack, line, unit, quantity, price = 0, replacedLine }) => {
      if (!quantity) return [];
      const qty = convertToQty(quantity, unit, perPack);
      return {
        productId,
        perPack,
        line,
        qty,
        amount: calculateTypedAmount(price, qty, getUnitSize(unit, perPack), replacedLine),
      };
    },
  );
  const lines = source ? priceReturnLines(source.sale, source.returns, typedLines) : typedLines;
  return { lines, total: sumBy(lines, (line) => line.amount) };
}

/**
 * A return clears the customer's debt first. The rest is handed back, up to what was paid on the
 * sale, so that goods bought with store credit go back to store credit. A walk-in gets it all.
 */
export function suggestRefund(
  total: number,
  balance: number | undefined,
  source: ReturnSource | undefined,
): number {
  if (balance === undefined) return total;
  const refundable = source
    ? source.sale.paid - sumBy(source.returns, ({ refund }) => refund)
    : total;
  return clamp(total - Math.max(balance, 0), 0, Math.max(refundable, 0));
}
