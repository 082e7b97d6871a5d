import type { StockMoveKind } from '../records/derived-collections.ts';
import { getStockMoveId } from '../records/ids.ts';
import { adjustBatch } from './inventory.ts';
import type { Batch, Inventory, StockLine, StockMove } from './inventory.ts';
import { MOVE_KINDS } from './line-kinds.ts';

/** One stock line being applied, and the moves that it has caused so far. */
export interface Booking {
  inventory: Inventory;
  line: StockLine;
  moves: StockMove[];
}

/**
 * Adds `delta` and `cost` (both signed) to `batch`, and charges them to `chargedLine`.
 * That is the line being applied, except when its goods settle an earlier line's shortfall.
 */
export function recordMove(
  { inventory, line, moves }: Booking,
  chargedLine: StockLine,
  batch: Batch,
  delta: number,
  cost: number,
): StockMove {
  const kind: StockMoveKind = chargedLine === line ? MOVE_KINDS[line.kind] : 'settlement';
  const move = {
    id: getStockMoveId(line.id, moves.length),
    productId: line.productId,
    batchId: batch.id,
    kind,
    at: line.at,
    refId: chargedLine.documentId,
    lineId: chargedLine.id,
    delta,
    cost,
  };
  moves.push(move);
  adjustBatch(inventory, batch, delta, cost);
  chargedLine.delta += delta;
  chargedLine.cost -= cost;
  return move;
}
