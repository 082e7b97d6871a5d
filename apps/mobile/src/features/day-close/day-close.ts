import { negateInteger } from '@books/ledger';
import type { DayCloseAccount, DayCloseRow } from '@books/replica/queries/day-close';
import { groupBy, orderBy, sumBy } from 'es-toolkit';

/** `received` and `paid` are both positive. */
export interface MoneyTotals {
  received: number;
  paid: number;
  net: number;
}

export type GroupField = 'tender' | 'collection' | 'createdBy';
export type GroupKey<Field extends GroupField> = NonNullable<DayCloseRow[Field]>;

export interface MoneyGroup<Key> extends MoneyTotals {
  key: Key;
  rows: DayCloseRow[];
}

const isMoney = (row: DayCloseRow) => row.account === 'money';

export function sumMoney(rows: DayCloseRow[]): MoneyTotals {
  const moneyRows = rows.filter(isMoney);
  const received = sumBy(moneyRows, (row) => Math.max(row.amount, 0));
  const net = sumBy(moneyRows, (row) => row.amount);
  return { received, paid: received - net, net };
}

/** Groups the money in `rows` by `field`, the group that received most first. */
export function groupMoney<Field extends GroupField>(
  rows: DayCloseRow[],
  field: Field,
): MoneyGroup<GroupKey<Field>>[] {
  const rowsByKey = groupBy(rows.filter(isMoney), (row) => String(row[field]));
  const groups = Object.entries(rowsByKey).map(([key, groupRows]) => ({
    key: key as GroupKey<Field>,
    rows: groupRows,
    ...sumMoney(groupRows),
  }));
  return orderBy(groups, ['received', 'paid'], ['desc', 'desc']);
}

/** Returns what was billed, before returns, and the part of it that was put on account. */
export function sumBills(rows: DayCloseRow[]): { billed: number; onAccount: number } {
  const sumAccount = (account: DayCloseAccount) =>
    sumBy(rows, (row) => (row.collection === 'sales' && row.account === account ? row.amount : 0));
  return { billed: negateInteger(sumAccount('sales')), onAccount: sumAccount('receivable') };
}

/** Write-offs and opening balances yield rows too, but none that the day close shows. */
export function hasTrade(rows: DayCloseRow[]): boolean {
  return rows.some(isMoney) || sumBills(rows).billed > 0;
}
