/** A batch counts as expiring soon for this many days before its `expiresOn`. */
export const EXPIRY_WARNING_DAYS = 90;

/** Goods are good through the whole of their `expiresOn` date. */
export function isBatchExpired({ expiresOn }: { expiresOn?: string }, date: string): boolean {
  return expiresOn !== undefined && expiresOn < date;
}

/** An absent or empty date conflicts with nothing. */
export function isExpiryBeforeProduction(lot: {
  producedOn?: string;
  expiresOn?: string;
}): boolean {
  return Boolean(lot.producedOn && lot.expiresOn && lot.expiresOn < lot.producedOn);
}

/**
 * Previews the batches that a sale of `qty` would draw on: the one with `batchId`, then the oldest.
 * `openBatches` must be in book order and hold no shortfall.
 */
export function listDrawnBatches<Batch extends { id: string; qtyLeft: number }>(
  openBatches: readonly Batch[],
  qty: number,
  batchId?: string,
): Batch[] {
  const namedBatches = openBatches.filter((batch) => batch.id === batchId);
  const otherBatches = openBatches.filter((batch) => batch.id !== batchId);
  const drawnBatches: Batch[] = [];
  let remainingQty = qty;
  for (const batch of [...namedBatches, ...otherBatches]) {
    if (remainingQty <= 0) break;
    drawnBatches.push(batch);
    remainingQty -= batch.qtyLeft;
  }
  return drawnBatches;
}
