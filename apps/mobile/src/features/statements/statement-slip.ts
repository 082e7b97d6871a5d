import { getShopDate } from '@books/ledger';
import type { DateRange, LedgerAccount } from '@books/ledger';
import type { ProductsById, TaggedDocument } from '@books/replica/queries/documents';
import type { Statement } from '@books/replica/queries/statements';
import { t } from '@lingui/core/macro';
import { compact } from 'es-toolkit';
import { joinDetails } from '@/i18n/formats';
import { describeDocumentContents, getDocumentKindName } from '../documents/ledger-descriptions';
import { formatDateRange } from '../periods/format-period';
import type { Slip, SlipField, SlipItem } from '../printing/slip';
import {
  buildCustomerField,
  buildMoneyField,
  buildTotalField,
  listReturnItems,
  listSaleItems,
} from '../printing/slip-parts';
import { listFootnotes } from './slip-context';
import type { SlipContext } from './slip-context';

/** The items' amounts are signed, so that they sum to the closing less the opening balance. */
export function buildStatementSlip(
  statement: Statement,
  period: DateRange,
  context: SlipContext,
): Slip {
  const { customer, openingBalance, closingBalance, rows } = statement;
  const openingLabel = openingBalance < 0 ? t`Prepaid at the start` : t`Owed at the start`;
  return {
    shopName: context.shop.name,
    title: t`Statement`,
    facts: [
      buildCustomerField(customer),
      { label: t`Dates`, value: formatDateRange(period) },
      buildMoneyField(openingLabel, Math.abs(openingBalance)),
    ],
    items: listItems(statement, context.shop.utcOffsetMinutes),
    totals: [
      ...listPeriodTotals(statement),
      buildTotalField(getClosingLabel(closingBalance), Math.abs(closingBalance)),
    ],
    signatureLabels: [t`Customer’s signature`],
    footnotes: compact([
      rows.some((row) => row.balance < 0) && t`A negative balance is a prepayment.`,
      ...listFootnotes(context),
    ]),
  };
}

export function getClosingLabel(closingBalance: number): string {
  return closingBalance < 0 ? t`Prepaid at the end` : t`Owed at the end`;
}

/** A document's first item has its date, and its last has the balance after it. */
function listItems({ rows, products }: Statement, utcOffsetMinutes: number): SlipItem[] {
  return rows.flatMap(({ document, change, balance }) =>
    listDocumentItems(document, change, products).map((item, index, items) => ({
      ...item,
      date: index === 0 ? getShopDate(document.at, utcOffsetMinutes) : undefined,
      balance: index === items.length - 1 ? balance : undefined,
    })),
  );
}

function listDocumentItems(
  document: TaggedDocument,
  change: number,
  products: ProductsById,
): SlipItem[] {
  switch (document.collection) {
    case 'sales': {
      const { collectedBy, discount, paid } = document;
      return compact([
        ...listSaleItems(document, products).map((item) => ({
          ...item,
          name: joinDetails(item.name, collectedBy && t`collected by ${collectedBy}`),
        })),
        discount > 0 && { name: t`Discount`, amount: -discount },
        paid > 0 && { name: t`Paid at the counter`, amount: -paid },
      ]);
    }
    case 'saleReturns':
      return compact([
        ...listReturnItems(document, products).map(({ name, quantity, amount }) => ({
          name: t`Returned: ${name}`,
          quantity,
          amount: -amount,
        })),
        document.refund > 0 && { name: t`Refund`, amount: document.refund },
      ]);
    case 'repayments':
      return compact([
        { name: describeMoneyDocument(document), amount: -document.amount },
        document.forgiven > 0 && { name: t`Forgiven`, amount: -document.forgiven },
      ]);
    default:
      return [{ name: describeMoneyDocument(document), amount: change }];
  }
}

function describeMoneyDocument(document: TaggedDocument): string {
  return joinDetails(getDocumentKindName(document), describeDocumentContents(document, {}));
}

/** Each account's total has the opposite sign of its effect on the customer's balance. */
function listPeriodTotals({ accountTotals }: Statement): SlipField[] {
  const labels: [LedgerAccount, string][] = [
    ['opening', t`Opening entry`],
    ['sales', t`Goods in the period`],
    ['saleReturns', t`Returns in the period`],
    ['money', t`Payments in the period`],
    ['writeOffs', t`Forgiven`],
    ['surcharges', t`Surcharge`],
  ];
  return labels.flatMap(([account, label]) => {
    const total = accountTotals[account];
    return total ? buildMoneyField(label, -total) : [];
  });
}
