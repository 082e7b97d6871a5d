// The parts that receipts, statements and IOUs have in common.

import { formatMoney } from '@books/ledger';
import type { Visible } from '@books/ledger';
import type { ProductsById } from '@books/replica/queries/documents';
import { t } from '@lingui/core/macro';
import { compact } from 'es-toolkit';
import { formatLineQuantity, formatStock, joinDetails } from '@/i18n/formats';
import type { SlipField, SlipItem } from './slip';

export function buildMoneyField(label: string, fen: number): SlipField {
  return { label, value: formatMoney(fen) };
}

export function buildTotalField(label: string, fen: number): SlipField {
  return { ...buildMoneyField(label, fen), isEmphasized: true };
}

export function buildOptionalField(label: string, value?: string): SlipField | undefined {
  return value ? { label, value } : undefined;
}

export function buildCustomerField(customer: Visible<'customers'> | undefined): SlipField {
  return {
    label: t`Customer`,
    value: customer ? joinDetails(customer.name, customer.village) : t`Walk-in`,
  };
}

export function listShopContacts({ address, phone }: Visible<'shops'>): string[] {
  return compact([address, phone && t`Tel. ${phone}`]);
}

export function listSaleItems(sale: Visible<'sales'>, products: ProductsById): SlipItem[] {
  return sale.lines.map((line) => ({
    name: joinDetails(formatProductName(products[line.productId]), line.price === 0 && t`Gift`),
    quantity: formatLineQuantity(line, products[line.productId]),
    price: line.price,
    amount: line.amount,
  }));
}

export function listReturnItems(
  saleReturn: Visible<'saleReturns'>,
  products: ProductsById,
): SlipItem[] {
  return saleReturn.lines.map(({ productId, qty, amount }) => ({
    name: formatProductName(products[productId]),
    quantity: formatStock(qty, products[productId]),
    amount,
  }));
}

function formatProductName(product: Visible<'products'> | undefined): string {
  return compact([product?.name, product?.spec]).join(' ');
}
