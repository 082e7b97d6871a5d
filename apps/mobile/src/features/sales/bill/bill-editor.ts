import { canWaiveAmount, getBestOffer, getShopDate } from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import { getPriceList, listLastPrices } from '@books/replica/queries/bills';
import type { PriceList } from '@books/replica/queries/bills';
import { getCustomer } from '@books/replica/queries/customers';
import type { Product } from '@books/replica/queries/products';
import { getSaleView } from '@books/replica/queries/sales';
import type { Sale } from '@books/replica/queries/sales';
import { sumBy } from 'es-toolkit';
import { createContext, use, useState } from 'react';
import { useSaveChanges, useShop, useShopQuery, useToday } from '@/shop';
import { getBillDate, listProductIds } from './bill';
import type { Bill, NewBillLine } from './bill';
import { getPriorBalance, parsePayment } from './bill-payment';
import { listRoundOffs, priceBill } from './bill-pricing';
import { useBillState } from './use-bill-state';

const EMPTY_PRICE_LIST: PriceList = { products: {}, promotions: [] };

type BillSheet =
  | { name: 'customer' | 'discount' | 'gift' | 'notes' }
  | { name: 'line'; product: Product; line: NewBillLine };

export interface BillEditorOptions {
  initialBill: Bill;
  /** The sale that the bill corrects. */
  replaced?: Sale;
  onChange: (bill: Bill) => void;
}

/** The state that the parts of the till share: the bill, its figures and the open sheet. */
export function useCreateBillEditor({ initialBill, replaced, onChange }: BillEditorOptions) {
  const { member, shop } = useShop();
  const [sheet, setSheet] = useState<BillSheet>();
  const { saveChanges, error: saveError, setError: setSaveError } = useSaveChanges();
  const state = useBillState(initialBill, (bill) => {
    setSaveError(undefined);
    onChange(bill);
  });
  const { bill } = state;
  const today = useToday();
  const defaultDate = replaced ? getShopDate(replaced.at, shop.utcOffsetMinutes) : today;
  const date = getBillDate(bill, defaultDate);
  const priceList = useShopQuery(getPriceList, listProductIds(bill)) ?? EMPTY_PRICE_LIST;
  const customer = useShopQuery(getCustomer, bill.customerId);
  const replacedView = useShopQuery(getSaleView, replaced?.id);
  const lastPrices = useShopQuery(listLastPrices, customer?.id);
  const pricing = priceBill(bill, priceList, date);

  /** The goods of a corrected sale go back into stock before the bill takes its own. */
  function getShortQty({ id, stock }: Product): number {
    const sumQty = (lines: { productId: string; qty: number }[] = []) =>
      sumBy(lines, (line) => (line.productId === id ? line.qty : 0));
    const availableQty = Math.max(stock + sumQty(replaced?.lines), 0);
    return Math.max(sumQty(bill.lines) - availableQty, 0);
  }

  return {
    ...state,
    replaced,
    customer,
    priorBalance: getPriorBalance(customer, replacedView),
    defaultDate,
    date,
    pricing,
    payment: parsePayment(bill, pricing.total),
    roundOffs: listRoundOffs(pricing.subtotal).filter(({ amount }) =>
      canWaiveAmount(member, shop, amount, 'editPrice'),
    ),
    getShortQty,
    getDayOffer: (product: Product, unit: SaleUnit) =>
      getBestOffer(product, unit, priceList.promotions, date),
    findLastPrice: (productId: string, unit: SaleUnit) =>
      lastPrices?.find((last) => last.productId === productId && last.unit === unit)?.price,
    sheet,
    openSheet: (next: BillSheet) => setSheet(next),
    closeSheet: () => setSheet(undefined),
    saveChanges,
    saveError,
    setSaveError,
  };
}

export type BillEditor = ReturnType<typeof useCreateBillEditor>;

export const BillEditorContext = createContext<BillEditor | undefined>(undefined);

export function useBillEditor(): BillEditor {
  const editor = use(BillEditorContext);
  if (!editor) throw new Error('useBillEditor requires a BillEditorContext');
  return editor;
}
