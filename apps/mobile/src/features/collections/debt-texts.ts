import { countDays, formatMoney, getShopDate } from '@books/ledger';
import type { Visible } from '@books/ledger';
import type { Debtor } from '@books/replica/queries/debtors';
import { plural, t } from '@lingui/core/macro';
import { compact } from 'es-toolkit';

export function getVillageLabel(village: string | undefined): string {
  return village || t`No village`;
}

export function getDebtTotalLabel(debtorCount: number): string {
  return plural(debtorCount, { one: '# customer owes', other: '# customers owe' });
}

export function countDaysOwing(
  owingSince: number,
  today: string,
  utcOffsetMinutes: number,
): number {
  return countDays({ start: getShopDate(owingSince, utcOffsetMinutes), end: today }) - 1;
}

export function buildReminderText(
  { customer, dueDate }: Debtor,
  shop: Visible<'shops'>,
  today: string,
): string {
  const { name } = customer;
  const { name: shopName, phone } = shop;
  const amount = formatMoney(customer.balance);
  return compact([
    t`Hello ${name}. As of ${today}, your account at ${shopName} has ${amount} outstanding.`,
    dueDate && t`We agreed on repayment by ${dueDate}.`,
    t`Please settle it when you can, and tell us if anything looks wrong. Thank you!`,
    phone && t`Tel. ${phone}`,
  ]).join('\n');
}
