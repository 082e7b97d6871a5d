import { sumBy } from 'es-toolkit';
import { calculateShare, negateInteger } from '../numbers/share.ts';
import { calculateCostAtRate, createBatch } from './incoming.ts';
import type { Batch, StockLine } from './inventory.ts';
import { recordMove } from './moves.ts';
import type { Booking } from './moves.ts';

/** Takes `qty` from the named batch, then the oldest. What none covers becomes a shortfall. */
export function takeStock(booking: Booking, qty: number): void {
  const { inventory, line } = booking;
  const remaining = takeFromBatches(booking, line, qty, findNamedBatch(booking));
  if (remaining > 0) {
    const estimate = calculateCostAtRate(inventory.lastCost, remaining);
    createBatch(booking, -remaining, negateInteger(estimate));
  }
}

/** Covers shortfalls from real batches, oldest first, replacing estimates with real costs. */
export function settleShortfalls(booking: Booking): void {
  const { findLine, openBatches, shortfalls } = booking.inventory;
  while (shortfalls[0] && openBatches[0]) {
    const shortfall = shortfalls[0];
    const shortLine = findLine(shortfall.id);
    // A device that is still downloading history can lack the line. The server settles it.
    if (!shortLine) return;
    const qty = Math.min(
      -shortfall.qtyLeft,
      sumBy(openBatches, (batch) => batch.qtyLeft),
    );
    reduceShortfall(booking, shortLine, shortfall, qty);
    takeFromBatches(booking, shortLine, qty);
  }
}

/** Removes `qty` from `shortfall`, with its share of the estimate. */
export function reduceShortfall(
  booking: Booking,
  chargedLine: StockLine,
  shortfall: Batch,
  qty: number,
): void {
  const estimate = calculateShare(Math.abs(shortfall.costLeft), qty, -shortfall.qtyLeft);
  recordMove(booking, chargedLine, shortfall, qty, estimate);
}

/** Returns the part of `qty` that the open batches could not cover. */
function takeFromBatches(
  booking: Booking,
  chargedLine: StockLine,
  qty: number,
  firstBatch?: Batch,
): number {
  const { openBatches } = booking.inventory;
  let remaining = qty;
  for (let batch = firstBatch ?? openBatches[0]; batch && remaining > 0; batch = openBatches[0]) {
    const taken = Math.min(remaining, batch.qtyLeft);
    takeFromBatch(booking, chargedLine, batch, taken);
    remaining -= taken;
  }
  return remaining;
}

function takeFromBatch(booking: Booking, chargedLine: StockLine, batch: Batch, qty: number): void {
  // Valuing what stays, instead of what leaves, makes an empty batch hold exactly 0 fen.
  const remainingValue = calculateShare(batch.costIn, batch.qtyLeft - qty, batch.qtyIn);
  const cost = Math.max(0, batch.costLeft - remainingValue);
  recordMove(booking, chargedLine, batch, -qty, negateInteger(cost));
  if (chargedLine.kind !== 'sale') return;
  const taking = { batchId: batch.id, qty, cost };
  // Most lines have one taking, and pushing to an empty array would reserve space for 17.
  if (chargedLine.takings.length === 0) chargedLine.takings = [taking];
  else chargedLine.takings.push(taking);
}

function findNamedBatch({ inventory, line }: Booking): Batch | undefined {
  if (line.batchId === undefined) return undefined;
  return inventory.openBatches.find((batch) => (batch.originalId ?? batch.id) === line.batchId);
}
