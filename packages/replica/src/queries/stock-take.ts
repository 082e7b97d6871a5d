// A stock-take can last for days while the shop trades. Each count is a fact about the moment when
// it was made, and is posted at that time. What has moved since is added for display.

import { LIMITS } from '@books/ledger';
import type { ChangeInput } from '@books/ledger';
import { chunk } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import type { Product } from './products.ts';

export interface StockCount {
  productId: string;
  qty: number;
  perPack: number;
  countedAt: number;
}

export interface ReconciledCount {
  product: Product;
  countedQty: number;
  countedAt: number;
  /** The change in stock since the count. */
  movedQty: number;
  /** What is on the shelf now. */
  presentQty: number;
  /** `presentQty` less the stock in the books. */
  difference: number;
}

/**
 * Brings `counts` up to the present. It leaves out a count that no longer holds, because the product
 * has since been counted again on another document or has had its `perPack` changed.
 */
export async function reconcileCounts(
  database: ShopDatabase,
  counts: StockCount[],
): Promise<ReconciledCount[]> {
  const movements = await database.selectRows<{
    productId: string;
    movedQty: number;
    isRecounted: number;
  }>(
    `select productId, sum(delta) as movedQty, max(kind in ('count', 'opening')) as isRecounted
     from json_each(?) as counts cross join stockLines
     where productId = counts.value ->> 'productId' and at > counts.value ->> 'countedAt' and status = 'posted'
     group by productId`,
    [JSON.stringify(counts)],
  );
  const movementsByProduct = new Map(movements.map((movement) => [movement.productId, movement]));
  const products = await database.indexByIds(
    'products',
    counts.map((count) => count.productId),
  );
  return counts.flatMap(({ productId, qty, perPack, countedAt }) => {
    const product = products[productId];
    const { movedQty = 0, isRecounted } = movementsByProduct.get(productId) ?? {};
    if (product?.perPack !== perPack || isRecounted) return [];
    const presentQty = Math.max(0, qty + movedQty);
    return {
      product,
      countedQty: qty,
      countedAt,
      movedQty,
      presentQty,
      difference: presentQty - product.stock,
    };
  });
}

/** Builds as many count documents as the limit on lines requires. */
export function buildStockTakeChanges(
  counts: ReconciledCount[],
  reason: string,
  createId: () => string,
): Extract<ChangeInput, { type: 'adjustment.post' }>[] {
  const allLines = counts.map(({ product, countedQty, countedAt }) => ({
    productId: product.id,
    perPack: product.perPack,
    qty: countedQty,
    countedAt,
  }));
  return chunk(allLines, LIMITS.linesPerDocument).map((lines) => ({
    type: 'adjustment.post',
    data: { id: createId(), kind: 'count', reason, lines },
  }));
}
