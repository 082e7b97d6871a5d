import { addRecord, listGroups } from '../records/collections.ts';
import type { AnyRecord, Collection, RecordSet, Stored } from '../records/collections.ts';

/** One round of reads from a shop's storage. */
export interface ReadRequest {
  /** Records by id, soft-deleted ones included. */
  ids: Partial<Record<Collection, string[]>>;
  /** For each product: its batches with qtyLeft > 0, and its stock lines with at >= since. */
  stock: { productId: string; since: number }[];
  /** For each product: its batches with qtyLeft < 0. */
  shortfallProductIds: string[];
  includesPromotions: boolean;
}

/** Storage as the ledger sees it. The result may list a record more than once. */
export type RecordReader = (request: ReadRequest) => Promise<RecordSet>;

export type RecordTables = Partial<Record<Collection, Map<string, AnyRecord>>>;

/** Answers `request` from in-memory tables. It is the reference for the SQL readers. */
export function selectRecords(tables: RecordTables, request: ReadRequest): RecordSet {
  const selected: RecordSet = {};
  function selectWhere<Name extends Collection>(
    collection: Name,
    predicate: (record: Stored<Name>) => boolean,
  ) {
    for (const record of tables[collection]?.values() ?? []) {
      if (!record.deleted && predicate(record as Stored<Name>)) {
        addRecord(selected, collection, record);
      }
    }
  }

  for (const [collection, ids] of listGroups(request.ids)) {
    selected[collection] = ids.flatMap((id) => tables[collection]?.get(id) ?? []);
  }
  const sinceByProduct = new Map(request.stock.map(({ productId, since }) => [productId, since]));
  const shortProductIds = new Set(request.shortfallProductIds);
  selectWhere('batches', (batch) => batch.qtyLeft > 0 && sinceByProduct.has(batch.productId));
  selectWhere('batches', (batch) => batch.qtyLeft < 0 && shortProductIds.has(batch.productId));
  selectWhere('stockLines', (line) => line.at >= (sinceByProduct.get(line.productId) ?? Infinity));
  selectWhere('promotions', () => request.includesPromotions);
  return selected;
}

export function storeRecords(tables: RecordTables, records: RecordSet): void {
  for (const [collection, group] of listGroups(records)) {
    const table = (tables[collection] ??= new Map());
    for (const record of group) table.set(record.id, record);
  }
}
