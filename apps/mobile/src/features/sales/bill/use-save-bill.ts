import { formatMoney, getTimeOnDate } from '@books/ledger';
import { getPriceList } from '@books/replica/queries/bills';
import { getCustomer } from '@books/replica/queries/customers';
import type { Customer } from '@books/replica/queries/customers';
import { getReceipt } from '@books/replica/queries/receipts';
import { getSaleView } from '@books/replica/queries/sales';
import { t } from '@lingui/core/macro';
import { parseInput, useSingleFlight } from '@/forms';
import { getCurrentTime, usePrefetchShopQuery, useShop } from '@/shop';
import { confirmAction } from '@/ui';
import { buildBuyerChanges } from '../../buyer-records/buyer-form';
import { showSavedReceipt } from '../../documents/show-saved-document';
import { useDocumentDate } from '../../documents/use-document-date';
import { confirmExpiredGoods } from '../../expiry/confirm-expired-goods';
import { getBillDate, listProductIds } from './bill';
import type { Bill } from './bill';
import { convertBillToSale } from './bill-conversion';
import type { BillEditor } from './bill-editor';
import { getPriorBalance, parsePayment } from './bill-payment';
import type { Settlement } from './bill-payment';
import { priceBill } from './bill-pricing';

export interface SaveBillOptions {
  /** Returns the settings to write in the transaction that saves the sale. */
  getSavedSettings?: () => Record<string, unknown>;
  onSaved?: () => void;
}

/** Returns a function that saves the bill once and opens its receipt, or shows why it cannot. */
export function useSaveBill(editor: BillEditor, { getSavedSettings, onSaved }: SaveBillOptions) {
  const { shop, replica } = useShop();
  const { database } = replica;
  const prefetchQuery = usePrefetchShopQuery();
  const { dateInput } = useDocumentDate();
  const { replaced, defaultDate, saveChanges, setSaveError } = editor;

  // The rendered figures can lag behind the last tap, so the bill is priced again here.
  async function postBill(bill: Bill, settlement: Settlement): Promise<boolean> {
    const priceList = await getPriceList(database, listProductIds(bill));
    const date = getBillDate(bill, defaultDate);
    const pricing = priceBill(bill, priceList, date);
    const payment = parsePayment(bill, pricing.total, settlement);
    const dateError = bill.date && parseInput(dateInput, bill.date).error;
    const customer = await getCustomer(database, bill.customerId);
    const customerError =
      bill.customerId && !customer
        ? t`This bill’s customer has been deleted. Choose the customer again.`
        : undefined;
    const error =
      pricing.lines.length === 0
        ? t`Add a product first.`
        : (customerError ?? payment.paidError ?? payment.secondAmountError ?? dateError);
    setSaveError(error);
    if (error) return false;
    if (pricing.lines.length < bill.lines.length && !(await confirmDeletedGoods())) return false;
    if (!replaced && !(await confirmExpiredGoods(database, bill.lines, date))) return false;

    const unpaid = pricing.total - payment.paid;
    const replacedView = await getSaleView(database, replaced?.id);
    const newBalance = getPriorBalance(customer, replacedView) + unpaid;
    if (customer && unpaid > 0 && !(await confirmNewBalance(customer, newBalance))) return false;

    const data = {
      ...convertBillToSale(bill, pricing, payment),
      replaces: replaced?.id,
      at: bill.date ? getTimeOnDate(bill.date, getCurrentTime(), shop.utcOffsetMinutes) : undefined,
    };
    const buyerChanges = buildBuyerChanges(bill.id, Object.values(priceList.products), bill.buyer);
    return saveChanges([{ type: 'sale.post', data }, ...buyerChanges], getSavedSettings?.());
  }

  return useSingleFlight(async (settlement: Settlement) => {
    const bill = await editor.lockBill();
    if (!bill) return;
    const isSaved = await postBill(bill, settlement).catch(() =>
      setSaveError(t`Not saved: this device could not store it. Free some space and try again.`),
    );
    if (!isSaved) return editor.unlockBill();
    await prefetchQuery(getReceipt, 'sales', bill.id);
    onSaved?.();
    showSavedReceipt('sales', bill.id, editor.replaced !== undefined);
  });
}

function confirmDeletedGoods(): Promise<boolean> {
  return confirmAction({
    title: t`A product on this bill has been deleted`,
    message: t`It is not in the total. If the customer takes it, cancel and add it again.`,
    confirmLabel: t`Save without it`,
  });
}

/** Asks only if `newBalance` exceeds the customer's credit limit. */
async function confirmNewBalance(
  { name, creditLimit }: Customer,
  newBalance: number,
): Promise<boolean> {
  if (creditLimit === undefined || newBalance <= creditLimit) return true;
  const debt = formatMoney(newBalance);
  const limit = formatMoney(creditLimit);
  return confirmAction({
    title: t`Over the credit limit`,
    message: t`${name} would owe ${debt}, and the limit is ${limit}.`,
    confirmLabel: t`Give credit anyway`,
  });
}
