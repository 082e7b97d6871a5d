import { getHandler } from '../changes/handlers.ts';
import type { Change } from '../changes/handlers.ts';
import { isHoldable } from '../changes/held-changes.ts';
import { canAddStock } from '../fifo/line-kinds.ts';
import { getRecords } from '../records/collections.ts';
import type { RecordSet, Stored } from '../records/collections.ts';
import { listStockMoveIds } from '../records/ids.ts';
import { Books } from './books.ts';
import { LoadPlan } from './load-plan.ts';
import type { ReadRequest, RecordReader } from './read-request.ts';

export interface Author {
  shopId: string;
  userId: string;
}

/**
 * Loads everything that posting `changes` can touch. Each round follows the references of what the
 * previous round found. A sale that is later than all history takes one round.
 */
export async function loadBooks(
  readRecords: RecordReader,
  { shopId, userId }: Author,
  changes: readonly Change[],
): Promise<Books> {
  const books = new Books(shopId);
  const plan = new LoadPlan(books);
  plan.requestRecord('shops', shopId);
  plan.requestRecord('members', userId);
  for (const change of changes) {
    if (isHoldable(change.type)) plan.requestRecord('heldChanges', change.id);
  }
  // An earlier change can create or reprice the product that a later sale's price is checked against.
  if (changes.length > 1) plan.requestPromotions();

  // Terminates because the plan never repeats a request and storage is finite.
  for (;;) {
    for (const change of changes) getHandler(change.type).planLoad(plan, change);
    const request = plan.takeRequest() ?? takeRemainingReplayInputs(plan, books);
    if (!request) return books;
    const records = await readRecords(request);
    books.addLoadedRecords(records);
    requestDependencies(plan, books, records);
  }
}

function requestDependencies(plan: LoadPlan, books: Books, records: RecordSet): void {
  for (const customer of getRecords(records, 'customers')) {
    plan.requestRecord('customers', customer.mergedIntoId);
  }
  for (const batch of getRecords(records, 'batches')) {
    if (batch.placeholder) plan.requestRecord('stockLines', batch.id);
  }
  for (const move of getRecords(records, 'stockMoves')) {
    plan.requestRecord('batches', move.batchId);
    plan.requestRecord('stockLines', move.lineId);
  }
  for (const line of getRecords(records, 'stockLines')) {
    plan.requestRecord(line.collection, line.documentId);
    plan.requestRecord('stockLines', line.linkedLineId);
    for (const taking of line.takings) plan.requestRecord('batches', taking.batchId);
    if (books.hasHistory(line.productId, line.at)) requestReplayInputs(plan, line);
  }
}

/** A device truncates long histories, so a line loaded by id may not be returned with its history. */
function takeRemainingReplayInputs(plan: LoadPlan, books: Books): ReadRequest | undefined {
  for (const line of books.list('stockLines')) {
    if (books.hasHistory(line.productId, line.at)) requestReplayInputs(plan, line);
  }
  return plan.takeRequest();
}

function requestReplayInputs(plan: LoadPlan, line: Stored<'stockLines'>): void {
  for (const moveId of listStockMoveIds(line)) plan.requestRecord('stockMoves', moveId);
  if (canAddStock(line.kind)) plan.requestShortfalls(line.productId);
  if (line.targetProductId) plan.requestIncomingStock(line.targetProductId, line.at);
}
