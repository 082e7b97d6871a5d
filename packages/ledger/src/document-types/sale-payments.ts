import type { Visible } from '../records/collections.ts';
import type { Tender } from '../records/document-fields.ts';

/** Splits a sale's `paid` by tender. The first amount is 0 on a sale that is wholly on credit. */
export function listSalePayments(sale: Visible<'sales'>): (Tender & { amount: number })[] {
  const { method, channel, paid, secondPayment } = sale;
  const firstPayment = { method, channel, amount: paid - (secondPayment?.amount ?? 0) };
  return secondPayment ? [firstPayment, secondPayment] : [firstPayment];
}
