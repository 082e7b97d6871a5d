// A slip is described once. SlipView draws it on screen, and buildSlipPage draws it on paper.

import { formatMoney } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { compact } from 'es-toolkit';
import type { Paper } from './page';

export type SlipPaper = Extract<Paper, '58mm' | '80mm' | 'A5'>;

export interface SlipField {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export interface SlipItem {
  date?: string;
  name: string;
  quantity?: string;
  price?: number;
  amount: number;
  balance?: number;
}

/** The parts, from top to bottom. */
export interface Slip {
  shopName: string;
  title: string;
  /** A framed warning, such as "void". */
  stamp?: string;
  facts: SlipField[];
  paragraph?: string;
  items: SlipItem[];
  totals: SlipField[];
  /** In fen. A sheet repeats it in capital numerals, as a handwritten bill does. */
  capitalsAmount?: number;
  signatureLabels: string[];
  footnotes: string[];
}

/** Lists the columns in which any of `items` has a value. */
export function listItemColumns(items: SlipItem[]): { key: keyof SlipItem; heading: string }[] {
  const columns = [
    { key: 'date', heading: t`Date` },
    { key: 'name', heading: t`Particulars` },
    { key: 'quantity', heading: t({ message: 'Qty', context: 'slip column' }) },
    { key: 'price', heading: t({ message: 'Price', context: 'slip column' }) },
    { key: 'amount', heading: t`Amount` },
    { key: 'balance', heading: t({ message: 'Balance', context: 'slip column' }) },
  ] as const;
  return columns.filter(({ key }) => items.some((item) => item[key] !== undefined));
}

/** Lays an item out as lines with a left and a right part, where a table would be too wide. */
export function listItemLines({ name, quantity, price, amount, balance }: SlipItem): SlipField[] {
  const calculation = compact([quantity, price !== undefined && formatMoney(price)]).join(' × ');
  return compact([
    calculation !== '' && { label: name, value: '' },
    { label: calculation || name, value: formatMoney(amount) },
    balance !== undefined && { label: '', value: `${t`Balance due`} ${formatMoney(balance)}` },
  ]);
}
