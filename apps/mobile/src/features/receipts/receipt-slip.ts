import { listSalePayments } from '@books/ledger';
import type { Visible } from '@books/ledger';
import type { Receipt } from '@books/replica/queries/receipts';
import { t } from '@lingui/core/macro';
import { clamp, compact } from 'es-toolkit';
import { formatDateTime } from '@/i18n/formats';
import { getTenderName } from '../documents/tenders';
import type { Slip, SlipField } from '../printing/slip';
import {
  buildCustomerField,
  buildMoneyField,
  buildOptionalField,
  buildTotalField,
  listReturnItems,
  listSaleItems,
  listShopContacts,
} from '../printing/slip-parts';

interface ReceiptBody extends Pick<Slip, 'title' | 'items' | 'totals'> {
  needsSignature?: boolean;
}

/** The slip goes to the farmer, so it reads no cost and no buyer record. */
export function buildReceiptSlip(
  receipt: Receipt,
  shop: Visible<'shops'>,
  memberName: string,
): Slip {
  const { document, customer, balanceAfter } = receipt;
  const { title, items, totals, needsSignature } = buildBody(receipt);
  const isVoid = document.status === 'void';
  return {
    shopName: shop.name,
    title,
    stamp: isVoid ? t`Voided` : undefined,
    facts: compact([
      buildOptionalField(t`Receipt no.`, document.receiptNumber),
      { label: t`Time`, value: formatDateTime(document.at, shop) },
      buildCustomerField(customer),
      document.collection === 'sales' && buildOptionalField(t`Collected by`, document.collectedBy),
      buildOptionalField(t`Recorded by`, memberName),
      buildOptionalField(t`Note`, document.note),
    ]),
    items,
    totals:
      isVoid || balanceAfter === undefined ? totals : [...totals, buildBalanceField(balanceAfter)],
    capitalsAmount: document.collection === 'repayments' ? document.amount : document.total,
    signatureLabels: needsSignature && !isVoid ? [t`Customer’s signature`] : [],
    footnotes: listShopContacts(shop),
  };
}

/** Splits the unpaid part of a sale into what store credit covered and what became debt. */
export function splitUnpaidAmount(sale: Visible<'sales'>, balanceAfter: number | undefined) {
  const unpaid = sale.total - sale.paid;
  const newDebt = clamp(balanceAfter ?? unpaid, 0, unpaid);
  return { newDebt, usedCredit: unpaid - newDebt };
}

function buildBody({ document, products, balanceAfter }: Receipt): ReceiptBody {
  switch (document.collection) {
    case 'sales':
      return {
        title: t`Sale`,
        items: listSaleItems(document, products),
        totals: listSaleTotals(document, balanceAfter),
        needsSignature: document.paid < document.total,
      };
    case 'saleReturns':
      return {
        title: t`Return slip`,
        items: listReturnItems(document, products),
        totals: listReturnTotals(document),
      };
    case 'repayments':
      return {
        title: document.prepayment ? t`Prepayment receipt` : t`Repayment receipt`,
        items: [],
        totals: compact([
          buildTotalField(t`Amount received`, document.amount),
          { label: t`Payment method`, value: getTenderName(document) },
          document.forgiven > 0 && buildMoneyField(t`Forgiven`, document.forgiven),
        ]),
      };
  }
}

function listSaleTotals(sale: Visible<'sales'>, balanceAfter: number | undefined): SlipField[] {
  const { newDebt, usedCredit } = splitUnpaidAmount(sale, balanceAfter);
  return compact([
    sale.discount > 0 && buildMoneyField(t`Discount`, -sale.discount),
    buildTotalField(t`Total`, sale.total),
    buildMoneyField(t`Amount paid`, sale.paid),
    ...listPaymentFields(sale),
    usedCredit > 0 && buildMoneyField(t`Taken from prepayment`, usedCredit),
    newDebt > 0 && buildMoneyField(t`Owed on this bill`, newDebt),
  ]);
}

function listPaymentFields(sale: Visible<'sales'>): SlipField[] {
  if (sale.paid === 0) return [];
  if (!sale.secondPayment) return [{ label: t`Payment method`, value: getTenderName(sale) }];
  return listSalePayments(sale).map((payment) => {
    const method = getTenderName(payment);
    return buildMoneyField(t`${method} part`, payment.amount);
  });
}

function listReturnTotals(saleReturn: Visible<'saleReturns'>): SlipField[] {
  const { total, refund } = saleReturn;
  return compact([
    buildTotalField(t`Total`, total),
    refund > 0 && buildMoneyField(t`Refund`, refund),
    refund > 0 && { label: t`Refund method`, value: getTenderName(saleReturn) },
    refund < total && buildMoneyField(t`To their account`, total - refund),
  ]);
}

function buildBalanceField(balance: number): SlipField {
  return buildMoneyField(balance < 0 ? t`Prepayment left` : t`Owed in all`, Math.abs(balance));
}
