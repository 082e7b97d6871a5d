// FIFO costing. A product's history is its stock lines in book order. Applying a line changes the
// batches and yields moves, and those moves hold enough to revert it (revert-line.ts). So a late,
// voided or corrected document needs no special case: revert to its position, then apply again.

import { negateInteger } from '../numbers/share.ts';
import { getStockMoveId } from '../records/ids.ts';
import { returnStock } from './customer-return.ts';
import { createBatch, receiveAtRate } from './incoming.ts';
import type { Inventory, StockLine, StockMove } from './inventory.ts';
import type { Booking } from './moves.ts';
import { settleShortfalls, takeStock } from './outgoing.ts';
import { revertLine } from './revert-line.ts';

/** Applies `line`, which must be new or reverted, fills in its costs, and returns its moves. */
export function applyLine(inventory: Inventory, line: StockLine): StockMove[] {
  const booking: Booking = { inventory, line, moves: [] };
  moveGoods(booking);
  if (line.status === 'void') cancelBooking(booking);
  else settleShortfalls(booking);
  line.moveCount = booking.moves.length;
  return booking.moves;
}

function moveGoods(booking: Booking): void {
  const { line } = booking;
  switch (line.kind) {
    case 'sale':
    case 'loss':
    case 'purchaseReturn':
      return takeStock(booking, line.qty);
    case 'purchase':
    case 'transferIn':
      return createBatch(booking, line.qty, line.amount);
    case 'saleReturn':
      return returnStock(booking);
    case 'count':
    case 'opening':
      return applyCount(booking);
    case 'transferOut':
      takeStock(booking, line.qty);
      line.amount = line.cost;
  }
}

/** The difference is derived here, so an earlier sale that syncs later is not deducted twice. */
function applyCount(booking: Booking): void {
  const difference = booking.line.qty - booking.inventory.stock;
  if (difference > 0) receiveAtRate(booking, difference);
  if (difference < 0) takeStock(booking, -difference);
}

/** A void line stays visible with the figures it would have had, each move mirrored. */
function cancelBooking({ inventory, line, moves }: Booking): void {
  const { delta, cost } = line;
  revertLine(inventory, line, moves);
  Object.assign(line, { delta, cost });
  for (const move of [...moves]) {
    moves.push({
      ...move,
      id: getStockMoveId(line.id, moves.length),
      kind: 'void',
      delta: negateInteger(move.delta),
      cost: negateInteger(move.cost),
    });
  }
}
