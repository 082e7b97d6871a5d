import { groupBy } from 'es-toolkit';
import type { Books } from '../books/books.ts';
import { isJsonEqual } from '../records/equality.ts';
import { listStockMoveIds } from '../records/ids.ts';
import { applyLine } from './apply-line.ts';
import { compareBookOrder } from './book-order.ts';
import { createInventory } from './inventory.ts';
import type { Batch, Inventory, StockLine } from './inventory.ts';
import { revertLine } from './revert-line.ts';

/** Stores a new or changed stock line, and schedules its product for replay from that line on. */
export function putStockLine(books: Books, line: StockLine): void {
  if (!books.hasHistory(line.productId, line.at)) {
    throw new Error(`history of product id=${line.productId} is not loaded back to at=${line.at}`);
  }
  books.put('stockLines', line);
  const since = books.staleProducts.get(line.productId) ?? Infinity;
  books.staleProducts.set(line.productId, Math.min(since, line.at));
}

/** Replays every stale product, and returns the stock lines whose figures changed, in order. */
export function recostStaleProducts(books: Books): StockLine[] {
  let changedLines: StockLine[] = [];
  // A transfer carries cost only forwards in history, so each further round starts later.
  while (books.staleProducts.size > 0) {
    const stale = [...books.staleProducts];
    books.staleProducts.clear();
    const lines = groupBy(books.list('stockLines'), (line) => line.productId);
    const batches = groupBy(books.list('batches'), (batch) => batch.productId);
    const changed = stale.flatMap(([productId, since]) =>
      recostProduct(books, productId, since, batches[productId], lines[productId]),
    );
    for (const line of changed) {
      if (line.kind === 'transferOut') carryTransferCost(books, line);
    }
    changedLines = changedLines.concat(changed);
  }
  return changedLines;
}

function recostProduct(
  books: Books,
  productId: string,
  since: number,
  batches: Batch[] = [],
  lines: StockLine[] = [],
): StockLine[] {
  const product = books.get('products', productId);
  const mutableLines = lines.map(cloneLine);
  const mutableBatches = batches.map((batch) => ({ ...batch }));
  const inventory = createInventory(product, mutableBatches, mutableLines);

  replayLines(
    books,
    inventory,
    mutableLines.filter((line) => line.at >= since).sort(compareBookOrder),
  );

  const { stock, stockValue, lastCost } = inventory;
  books.put('products', { ...product, stock, stockValue, lastCost });
  for (const batch of batches) {
    if (!inventory.batches.has(batch.id)) books.delete('batches', batch.id);
  }
  for (const batch of inventory.batches.values()) books.put('batches', batch);
  const changedLines = mutableLines.filter((line, index) => !isJsonEqual(line, lines[index]));
  for (const line of changedLines) books.put('stockLines', line);
  return changedLines;
}

function replayLines(books: Books, inventory: Inventory, lines: StockLine[]): void {
  const history = lines.map((line) => ({
    line,
    previousMoves: listStockMoveIds(line).flatMap((id) => books.find('stockMoves', id) ?? []),
  }));
  for (const { line, previousMoves } of [...history].reverse()) {
    revertLine(inventory, line, previousMoves);
  }
  for (const { line, previousMoves } of history) {
    const moves = applyLine(inventory, line);
    for (const move of moves) books.put('stockMoves', move);
    for (const move of previousMoves.slice(moves.length)) books.delete('stockMoves', move.id);
  }
}

function cloneLine(line: StockLine): StockLine {
  return { ...line, takings: line.takings.map((taking) => ({ ...taking })) };
}

function carryTransferCost(books: Books, outgoing: StockLine): void {
  const incoming = outgoing.linkedLineId && books.find('stockLines', outgoing.linkedLineId);
  if (incoming && incoming.amount !== outgoing.amount) {
    putStockLine(books, { ...incoming, amount: outgoing.amount });
  }
}
