import { formatMoney, formatMoneyInput } from '@books/ledger';
import type { Customer } from '@books/replica/queries/customers';
import { t } from '@lingui/core/macro';
import { compact } from 'es-toolkit';
import nzh from 'nzh/cn';
import type { Slip } from '../printing/slip';
import { buildCustomerField, buildOptionalField, buildTotalField } from '../printing/slip-parts';
import { listFootnotes } from './slip-context';
import type { SlipContext } from './slip-context';

/** Writes fen in the numerals that cannot be altered with a pen: `壹仟零伍元整`. */
export function formatMoneyInCapitals(fen: number): string {
  return nzh.toMoney(formatMoneyInput(fen), { outSymbol: false });
}

export function buildIouSlip(customer: Customer, context: SlipContext): Slip {
  const { today } = context;
  const shopName = context.shop.name;
  const capitals = formatMoneyInCapitals(customer.balance);
  const amount = formatMoney(customer.balance);
  // Nobody can promise a date that has passed, so that is left blank to agree on anew.
  const dueDate =
    customer.dueDate && customer.dueDate >= today ? customer.dueDate : t`(date) ____________`;
  return {
    shopName,
    title: t`IOU`,
    facts: compact([buildCustomerField(customer), buildOptionalField(t`Phone`, customer.phone)]),
    paragraph: t`As of ${today} I owe ${shopName} RMB ${capitals} (${amount}) for farm supplies. I will repay it in full by ${dueDate}.`,
    items: [],
    totals: [buildTotalField(t`Amount owed`, customer.balance)],
    signatureLabels: [t`Debtor’s signature`, t`Date`],
    footnotes: listFootnotes(context),
  };
}
