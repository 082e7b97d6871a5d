import { LIMITS } from '../limits.ts';
import { LOOSE_UNIT_SIZE } from '../numbers/quantity.ts';
import { calculateShare } from '../numbers/share.ts';
import type { CostRate } from '../records/catalog-collections.ts';
import type { Batch } from './inventory.ts';
import { canSetLastCost } from './line-kinds.ts';
import { recordMove } from './moves.ts';
import type { Booking } from './moves.ts';

/** A valid rate times a valid quantity can overflow, so an estimate stops at the money limit. */
export function calculateCostAtRate(rate: CostRate | undefined, qty: number): number {
  return rate ? Math.min(calculateShare(rate.cost, qty, rate.qty), LIMITS.money) : 0;
}

/** Creates the line's batch. Negative `qty` and `cost` create a shortfall placeholder. */
export function createBatch(booking: Booking, qty: number, cost: number): void {
  const { inventory, line } = booking;
  const isPurchase = line.kind === 'purchase';
  const batch: Batch = {
    id: line.id,
    productId: line.productId,
    purchaseId: isPurchase ? line.documentId : undefined,
    supplierId: isPurchase ? line.partyId : undefined,
    receivedAt: line.at,
    createdAt: line.createdAt,
    originalId: line.originalId,
    placeholder: qty < 0,
    qtyIn: qty,
    qtyLeft: 0,
    costIn: cost,
    costLeft: 0,
    unitCost: calculateShare(Math.abs(cost), LOOSE_UNIT_SIZE, Math.abs(qty)),
    lot: line.lot,
    producedOn: line.producedOn,
    expiresOn: line.expiresOn,
  };
  inventory.batches.set(batch.id, batch);
  recordMove(booking, line, batch, qty, cost);

  if (canSetLastCost(line.kind)) {
    line.previousLastCost = inventory.lastCost;
    // Free goods say nothing about what the product costs.
    if (cost > 0) inventory.lastCost = { cost, qty };
  }
}

/** Receives goods without a purchase: at the line's stated cost, or else at last cost. */
export function receiveAtRate(booking: Booking, qty: number): void {
  const rate = booking.line.statedCost ?? booking.inventory.lastCost;
  createBatch(booking, qty, calculateCostAtRate(rate, qty));
}
