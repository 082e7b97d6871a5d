import { calculateShare } from '../numbers/share.ts';
import { receiveAtRate } from './incoming.ts';
import type { StockLine } from './inventory.ts';
import { recordMove } from './moves.ts';
import type { Booking } from './moves.ts';
import { reduceShortfall } from './outgoing.ts';

/** Reverses the sale line's takings, last first. Goods with no sale come in at last cost. */
export function returnStock(booking: Booking): void {
  const { inventory, line } = booking;
  const saleLine = line.linkedLineId ? inventory.findLine(line.linkedLineId) : undefined;
  let remaining = line.qty;
  if (saleLine) {
    remaining -= returnToShortfall(booking, saleLine, remaining);
    for (let index = saleLine.takings.length - 1; index >= 0 && remaining > 0; index--) {
      remaining -= returnToBatch(booking, saleLine, index, remaining);
    }
  }
  if (remaining > 0) receiveAtRate(booking, remaining);
}

/** Returns the quantity absorbed, at most `maxQty`. */
function returnToShortfall(booking: Booking, saleLine: StockLine, maxQty: number): number {
  const shortfall = booking.inventory.batches.get(saleLine.id);
  if (!shortfall || shortfall.qtyLeft >= 0) return 0;
  const qty = Math.min(maxQty, -shortfall.qtyLeft);
  reduceShortfall(booking, booking.line, shortfall, qty);
  return qty;
}

/** Returns the quantity absorbed, at most `maxQty`. */
function returnToBatch(
  booking: Booking,
  saleLine: StockLine,
  takingIndex: number,
  maxQty: number,
): number {
  const taking = saleLine.takings[takingIndex];
  const batch = taking && booking.inventory.batches.get(taking.batchId);
  if (!batch || taking.qty === 0) return 0;
  const qty = Math.min(maxQty, taking.qty);
  const cost = calculateShare(taking.cost, qty, taking.qty);
  taking.qty -= qty;
  taking.cost -= cost;
  recordMove(booking, booking.line, batch, qty, cost).takingIndex = takingIndex;
  return qty;
}
