import type { StockLineKind, StockMoveKind } from '../records/derived-collections.ts';

export const MOVE_KINDS: Record<StockLineKind, StockMoveKind> = {
  purchase: 'purchase',
  purchaseReturn: 'purchaseReturn',
  sale: 'sale',
  saleReturn: 'saleReturn',
  loss: 'adjust',
  count: 'adjust',
  opening: 'adjust',
  transferOut: 'adjust',
  transferIn: 'adjust',
};

/** True for kinds whose cost is a fact, as opposed to an estimate at last cost. */
export function canSetLastCost(kind: StockLineKind): boolean {
  return kind === 'purchase' || kind === 'opening' || kind === 'transferIn';
}

export function canAddStock(kind: StockLineKind): boolean {
  return canSetLastCost(kind) || kind === 'saleReturn' || kind === 'count';
}
