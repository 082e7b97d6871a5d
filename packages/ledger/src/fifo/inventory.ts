import { once } from 'es-toolkit';
import type { CostRate } from '../records/catalog-collections.ts';
import type { Stored } from '../records/collections.ts';
import { compareBatchOrder } from './book-order.ts';

export type Batch = Stored<'batches'>;
export type StockLine = Stored<'stockLines'>;
export type StockMove = Stored<'stockMoves'>;

/** One product's stock at one point in history. FIFO mutates it and the records in it. */
export interface Inventory {
  stock: number;
  stockValue: number;
  lastCost?: CostRate;
  findLine: (id: string) => StockLine | undefined;
  batches: Map<string, Batch>;
  /** Real batches with stock left, oldest first. */
  openBatches: Batch[];
  /** Unsettled placeholder batches, oldest first. */
  shortfalls: Batch[];
}

export function createInventory(
  { stock, stockValue, lastCost }: Pick<Inventory, 'stock' | 'stockValue' | 'lastCost'>,
  batches: Batch[],
  lines: StockLine[],
): Inventory {
  // Only shortfalls and returns look up a line, so most replays never build this index.
  const getLineIndex = once(() => indexById(lines));
  return {
    stock,
    stockValue,
    lastCost,
    findLine: (id) => getLineIndex().get(id),
    batches: indexById(batches),
    openBatches: batches.filter((batch) => batch.qtyLeft > 0).sort(compareBatchOrder),
    shortfalls: batches.filter((batch) => batch.qtyLeft < 0).sort(compareBatchOrder),
  };
}

/** Adds `qty` and `cost` (both signed) to `batch`, and keeps the totals and queues in step. */
export function adjustBatch(inventory: Inventory, batch: Batch, qty: number, cost: number): void {
  const wasOpen = isOpen(batch);
  batch.qtyLeft += qty;
  batch.costLeft += cost;
  inventory.stock += qty;
  inventory.stockValue += cost;

  if (wasOpen && !isOpen(batch)) dequeueBatch(inventory, batch);
  if (!wasOpen && isOpen(batch)) enqueueBatch(inventory, batch);
  const shortLine = batch.placeholder ? inventory.findLine(batch.id) : undefined;
  if (shortLine) shortLine.shortQty = Math.abs(batch.qtyLeft);
}

export function removeBatch(inventory: Inventory, batch: Batch): void {
  dequeueBatch(inventory, batch);
  inventory.batches.delete(batch.id);
}

function isOpen(batch: Batch): boolean {
  return batch.placeholder ? batch.qtyLeft < 0 : batch.qtyLeft > 0;
}

function getQueue(inventory: Inventory, batch: Batch): Batch[] {
  return batch.placeholder ? inventory.shortfalls : inventory.openBatches;
}

function enqueueBatch(inventory: Inventory, batch: Batch): void {
  const queue = getQueue(inventory, batch);
  const newest = queue.at(-1);
  queue.push(batch);
  if (newest && compareBatchOrder(newest, batch) > 0) queue.sort(compareBatchOrder);
}

function dequeueBatch(inventory: Inventory, batch: Batch): void {
  const queue = getQueue(inventory, batch);
  const index = queue.indexOf(batch);
  if (index >= 0) queue.splice(index, 1);
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  const index = new Map<string, Item>();
  for (const item of items) index.set(item.id, item);
  return index;
}
