import { adjustBatch, removeBatch } from './inventory.ts';
import type { Inventory, StockLine, StockMove } from './inventory.ts';
import { canSetLastCost } from './line-kinds.ts';

/** The derived fields of a line that has not been applied. */
export function createUnappliedFigures() {
  return { delta: 0, cost: 0, shortQty: 0, takings: [], moveCount: 0, previousLastCost: undefined };
}

/**
 * Undoes `line`, which must be the last one applied, given the `moves` that it caused.
 * Missing records are skipped, because a device may not have downloaded all history yet.
 */
export function revertLine(inventory: Inventory, line: StockLine, moves: StockMove[]): void {
  // Mirrored moves cancel out, so a line that was applied as void has left nothing to undo.
  if (moves.at(-1)?.kind !== 'void') {
    for (const move of [...moves].reverse()) revertMove(inventory, line, move);
    const batch = inventory.batches.get(line.id);
    if (batch) removeBatch(inventory, batch);
    if (batch && canSetLastCost(line.kind)) inventory.lastCost = line.previousLastCost;
  }
  Object.assign(line, createUnappliedFigures());
}

function revertMove(inventory: Inventory, line: StockLine, move: StockMove): void {
  const batch = inventory.batches.get(move.batchId);
  if (batch) adjustBatch(inventory, batch, -move.delta, -move.cost);

  const settledLine = move.kind === 'settlement' ? inventory.findLine(move.lineId) : undefined;
  if (settledLine) {
    settledLine.cost += move.cost;
    if (move.delta < 0) settledLine.takings.pop();
  }

  if (move.takingIndex !== undefined && line.linkedLineId !== undefined) {
    const taking = inventory.findLine(line.linkedLineId)?.takings[move.takingIndex];
    if (!taking) return;
    taking.qty += move.delta;
    taking.cost += move.cost;
  }
}
