import type { StockLineKind } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { formatStock } from '@/i18n/formats';

const MOVEMENT_NAMES: Record<StockLineKind, MessageDescriptor> = {
  purchase: msg`Purchase`,
  purchaseReturn: msg`Supplier return`,
  sale: msg`Sale`,
  saleReturn: msg`Customer return`,
  loss: msg`Stock loss`,
  count: msg`Stock count`,
  opening: msg`Opening stock`,
  transferOut: msg`Moved out`,
  transferIn: msg`Moved in`,
};

export function getMovementName(kind: StockLineKind): string {
  return i18n._(MOVEMENT_NAMES[kind]);
}

/** Formats a change in stock with its sign: `+2袋`. */
export function formatStockChange(delta: number, product: Product | undefined): string {
  return `${delta > 0 ? '+' : ''}${formatStock(delta, product)}`;
}

/** Formats what a pack holds: `25kg/袋`. */
export function formatPackSize({ perPack, looseUnit, packUnit }: Product): string {
  return `${perPack}${looseUnit}/${packUnit}`;
}
