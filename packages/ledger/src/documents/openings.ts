// Two devices that import one file derive the same ids for its opening documents. The second
// device's document is a repetition if it states the same figures, and a conflict if it does not.

import { isJsonEqual } from '../records/equality.ts';

interface BalanceChange {
  kind: string;
  amount: number;
  customerId?: string;
  supplierId?: string;
}

interface StockChange {
  kind: string;
  lines: { productId: string; qty: number; packCost?: number }[];
}

export function isSameOpeningBalance(document: BalanceChange, data: BalanceChange): boolean {
  return (
    areBothOpenings(document, data) &&
    document.amount === data.amount &&
    document.customerId === data.customerId &&
    document.supplierId === data.supplierId
  );
}

export function isSameOpeningStock(document: StockChange, data: StockChange): boolean {
  const listFigures = ({ lines }: StockChange) =>
    lines.map(({ productId, qty, packCost }) => ({ productId, qty, packCost }));
  return areBothOpenings(document, data) && isJsonEqual(listFigures(document), listFigures(data));
}

function areBothOpenings(document: { kind: string }, data: { kind: string }): boolean {
  return document.kind === 'opening' && data.kind === 'opening';
}
