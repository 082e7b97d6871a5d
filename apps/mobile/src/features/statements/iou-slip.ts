import { formatMoney } from '@books/ledger';
import type { Customer } from '@books/replica/queries/customers';
import { t } from '@lingui/core/macro';
import { compact } from 'es-toolkit';
import { formatMoneyInCapitals } from '../printing/capital-numerals';
import type { Slip } from '../printing/slip';
import { buildCustomerField, buildOptionalField, buildTotalField } from '../printing/slip-parts';
import { listFootnotes } from './slip-context';
import type { SlipContext } from './slip-context';

export function buildIouSlip(customer: Customer, context: SlipContext): Slip {
  const { today } = context;
  const shopName = context.shop.name;
  const capitals = formatMoneyInCapitals(customer.balance);
  const amount = formatMoney(customer.balance);
  // Nobody can promise a date that has passed, so the slip has a blank line for a new one.
  const dueDate = customer.dueDate && customer.dueDate >= today ? customer.dueDate : undefined;
  return {
    shopName,
    title: t`IOU`,
    facts: compact([
      { ...buildCustomerField(customer), label: t`Debtor` },
      buildOptionalField(t`Phone`, customer.phone),
    ]),
    paragraph: t`As of ${today} I owe ${shopName} RMB ${capitals} (${amount}) for goods, which I will repay in full by the due date.`,
    items: [],
    totals: compact([
      buildTotalField(t`Amount owed`, customer.balance),
      buildOptionalField(t`Due date`, dueDate),
    ]),
    signatureLabels: compact([!dueDate && t`Due date`, t`Debtor’s signature`, t`Date signed`]),
    footnotes: listFootnotes(context),
  };
}
