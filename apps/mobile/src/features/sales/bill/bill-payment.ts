import type { Customer } from '@books/replica/queries/customers';
import type { SaleView } from '@books/replica/queries/sales';
import { t } from '@lingui/core/macro';
import { optionalMoneyInput } from '@/forms/field-schemas';
import { parseInput } from '@/forms/parse-input';
import type { ParsedInput } from '@/forms/parse-input';
import { describeRefusal } from '@/i18n/refusal-messages';
import type { Bill } from './bill';

/** Which save button was pressed. `credit` leaves the total owed, less a typed part payment. */
export type Settlement = 'payment' | 'credit';

export interface BillPayment {
  paid: number;
  /** The part of `paid` that comes by the second method. */
  secondAmount: number;
  paidError?: string;
  secondAmountError?: string;
}

/** Parses the typed payment fields of a bill whose lines come to `total`. */
export function parsePayment(
  bill: Bill,
  total: number,
  settlement: Settlement = 'payment',
): BillPayment {
  const { value: amount = total, error } = parseInput(optionalMoneyInput, bill.paidText);
  const paid = settlement === 'credit' && amount === total ? 0 : amount;
  const second = parseSecondAmount(bill, paid);
  return {
    paid,
    secondAmount: second.value ?? 0,
    paidError: error ?? getPaidError(bill, paid, total),
    secondAmountError: second.error,
  };
}

function getPaidError({ customerId }: Bill, paid: number, total: number): string | undefined {
  if (paid > total) return describeRefusal({ code: 'paid_exceeds_total' });
  return paid < total && !customerId ? describeRefusal({ code: 'walk_in_unpaid' }) : undefined;
}

function parseSecondAmount({ secondPayment }: Bill, paid: number): ParsedInput<number | undefined> {
  if (!secondPayment) return {};
  const schema = optionalMoneyInput.max(paid, () => t`This is more than the amount paid`);
  return parseInput(schema, secondPayment.amountText);
}

/** Returns the part of the payment that is made in cash. */
export function getCashAmount(bill: Bill, { paid, secondAmount }: BillPayment): number {
  const firstCash = bill.tender === 'cash' ? paid - secondAmount : 0;
  return firstCash + (bill.secondPayment?.tender === 'cash' ? secondAmount : 0);
}

/**
 * Returns the balance that a bill adds to. It excludes the debt of a sale that the bill corrects,
 * which a merge may have moved to another customer than the sale's `customerId`.
 */
export function getPriorBalance(
  customer: Customer | undefined,
  replaced: Pick<SaleView, 'sale' | 'customer'> | undefined,
): number {
  if (!customer) return 0;
  const replacedDebt =
    replaced?.customer?.id === customer.id ? replaced.sale.total - replaced.sale.paid : 0;
  return customer.balance - replacedDebt;
}
