import { negateInteger } from '@books/ledger';
import type { DocumentCollection } from '@books/ledger';
import type { DayCloseAccount, DayCloseRow } from '@books/replica/queries/day-close';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { getDocumentName } from '../documents/document-links';
import { createTender, getTenderName } from '../documents/tenders';
import type { TenderChoice } from '../documents/tenders';

/** `received` and `paid` are both positive. */
export interface MoneyTotals {
  received: number;
  paid: number;
  net: number;
}

export type GroupField = 'tender' | 'collection' | 'createdBy';

export interface MoneyGroup<Key> extends MoneyTotals {
  key: Key;
  rows: DayCloseRow[];
}

const SOURCE_NAMES: Partial<Record<DocumentCollection, MessageDescriptor>> = {
  sales: msg`Received on sales`,
  repayments: msg`Repayments and prepayments`,
  saleReturns: msg`Refunds to customers`,
  customerAdjustments: msg`Prepayments paid back`,
  purchases: msg`Paid on purchases`,
  supplierPayments: msg`Payments to suppliers`,
  purchaseReturns: msg`Refunds on supplier returns`,
  supplierAdjustments: msg`Money back from suppliers`,
  expenses: msg`Expenses`,
};

/** Names the money that changed hands on the documents of `collection`. */
export function getSourceName(collection: DocumentCollection): string {
  const name = SOURCE_NAMES[collection];
  return name ? i18n._(name) : getDocumentName(collection);
}

export function getTenderLabel(tender: TenderChoice): string {
  return getTenderName(createTender(tender));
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
): MoneyGroup<NonNullable<DayCloseRow[Field]>>[] {
  const rowsByKey = groupBy(rows.filter(isMoney), (row) => String(row[field]));
  const groups = Object.entries(rowsByKey).map(([key, groupRows]) => ({
    key: key as NonNullable<DayCloseRow[Field]>,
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
