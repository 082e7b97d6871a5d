import { formatMoney } from '@books/ledger';
import type { DocumentCollection } from '@books/ledger';
import type { DayCloseAccount, DayCloseRow } from '@books/replica/queries/day-close';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { getDocumentName } from '../documents/document-links';
import { createTender, getTenderName } from '../documents/tenders';
import type { TenderChoice } from '../documents/tenders';
import type { MoneyLine } from '../reports/money-sheet';
import { groupMoney, sumBills } from './day-close';
import type { MoneyGroup } from './day-close';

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

export function listBillLines(rows: DayCloseRow[]): (MoneyLine & { account: DayCloseAccount })[] {
  const { billed, onAccount } = sumBills(rows);
  return [
    { label: t`Billed`, account: 'sales', fen: billed },
    { label: t`Of that, put on account`, account: 'receivable', fen: onAccount },
  ];
}

/** Returns an empty string when the money went one way only, because the net amount then says it all. */
export function describeInAndOut(group: MoneyGroup<string>): string {
  if (group.received === 0 || group.paid === 0) return '';
  const received = formatMoney(group.received);
  const paid = formatMoney(group.paid);
  return [t`In ${received}`, t`Out ${paid}`].join('\n');
}

/** Names a negative sum in words, because a line can break between a minus sign and its amount. */
export function describeTenders({ rows }: MoneyGroup<string>): string {
  const lines = groupMoney(rows, 'tender').map(({ key, net }) => {
    const tender = getTenderLabel(key);
    const amount = formatMoney(Math.abs(net));
    return net < 0 ? t`${tender} paid out ${amount}` : `${tender} ${amount}`;
  });
  return lines.join('\n');
}
