import { formatMoneyInput } from '@books/ledger';
import type { ChangeData } from '@books/ledger';
import type { Sale } from '@books/replica/queries/sales';
import { pick } from 'es-toolkit';
import { createTender, getTenderChoice } from '../../documents/tenders';
import type { Bill } from './bill';
import type { BillPayment } from './bill-payment';
import type { BillPricing } from './bill-pricing';

const GOODS_FIELDS = ['productId', 'perPack', 'unit', 'qty', 'batchId'] as const;
const OFFER_FIELDS = ['price', 'promotionId'] as const;
const HEADER_FIELDS = ['customerId', 'note', 'collectedBy'] as const;

export function convertBillToSale(
  bill: Bill,
  { lines, discount }: BillPricing,
  { paid, secondAmount }: BillPayment,
): ChangeData<'sale.post'> {
  const { id, tender, secondPayment } = bill;
  return {
    id,
    ...pick(bill, HEADER_FIELDS),
    ...createTender(tender),
    lines: lines.map((line) => pick(line, [...GOODS_FIELDS, ...OFFER_FIELDS])),
    discount,
    paid,
    secondPayment:
      secondPayment && secondAmount > 0
        ? { ...createTender(secondPayment.tender), amount: secondAmount }
        : undefined,
  };
}

/** Returns the bill that a correction of `sale` starts from. Its lines keep the sale's prices. */
export function convertSaleToBill(sale: Sale, id: string): Bill {
  const { discount, paid, total, secondPayment } = sale;
  return {
    id,
    ...pick(sale, HEADER_FIELDS),
    lines: sale.lines.map((line, key) => ({
      ...pick(line, GOODS_FIELDS),
      key,
      fixedOffer: pick(line, OFFER_FIELDS),
    })),
    discount: discount > 0 ? { kind: 'amount', amount: discount } : undefined,
    tender: getTenderChoice(sale),
    paidText: paid < total ? formatMoneyInput(paid) : undefined,
    secondPayment: secondPayment && {
      tender: getTenderChoice(secondPayment),
      amountText: formatMoneyInput(secondPayment.amount),
    },
  };
}
