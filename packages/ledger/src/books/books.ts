import { addRecord, listGroups } from '../records/collections.ts';
import type { AnyRecord, Collection, RecordSet, Stored } from '../records/collections.ts';
import { isJsonEqual } from '../records/equality.ts';
import { RefusalError } from '../refusal.ts';

/** `loaded` and `current` are undefined for an id that was requested and does not exist. */
interface Slot {
  loaded?: AnyRecord;
  current?: AnyRecord;
}

/**
 * The part of one shop's books that a set of changes touches: an in-memory unit of work.
 * Records are immutable values; `put` replaces them.
 */
export class Books {
  readonly shopId: string;
  /** For each product whose costs are outdated, the earliest `at` that must be replayed. */
  readonly staleProducts = new Map<string, number>();
  /** For each product, the `at` from which its stock lines are loaded. */
  readonly historySince = new Map<string, number>();
  private readonly tables = new Map<Collection, Map<string, Slot>>();
  private undoLog: [Slot, AnyRecord | undefined][] | undefined;

  constructor(shopId: string) {
    this.shopId = shopId;
  }

  /** Registers `id` as requested from storage. Returns false if it was already known. */
  reserveId(collection: Collection, id: string): boolean {
    const table = this.getTable(collection);
    if (table.has(id)) return false;
    table.set(id, {});
    return true;
  }

  addLoadedRecords(records: RecordSet): void {
    for (const [collection, group] of listGroups(records)) {
      const table = this.getTable(collection);
      for (const record of group) table.set(record.id, { loaded: record, current: record });
    }
  }

  /** Throws on an id that was never requested, which would otherwise read as "does not exist". */
  find<Name extends Collection>(collection: Name, id: string): Stored<Name> | undefined {
    const slot = this.getTable(collection).get(id);
    if (!slot) throw new Error(`${collection} id=${id} was read without being loaded`);
    return slot.current as Stored<Name> | undefined;
  }

  /** Like `find`, but refuses the current change when the record does not exist. */
  get<Name extends Collection>(collection: Name, id: string): Stored<Name> {
    const record = this.find(collection, id);
    if (!record) throw new RefusalError('unknown_reference', `${collection} has no id=${id}`);
    return record;
  }

  hasHistory(productId: string, at: number): boolean {
    return at >= (this.historySince.get(productId) ?? Infinity);
  }

  getShop(): Stored<'shops'> {
    return this.get('shops', this.shopId);
  }

  list<Name extends Collection>(collection: Name): Stored<Name>[] {
    const records: AnyRecord[] = [];
    for (const { current } of this.getTable(collection).values()) {
      if (current && !current.deleted) records.push(current);
    }
    return records as Stored<Name>[];
  }

  put<Name extends Collection>(collection: Name, record: Stored<Name>): void {
    const table = this.getTable(collection);
    let slot = table.get(record.id);
    if (!slot) table.set(record.id, (slot = {}));
    this.undoLog?.push([slot, slot.current]);
    slot.current = record;
  }

  /** Soft-deletes the record, so that devices receive a tombstone. */
  delete(collection: Collection, id: string): void {
    const record = this.find(collection, id);
    if (record) this.put(collection, { ...record, deleted: true });
  }

  /** Runs `action`, and rolls back its writes if it throws. */
  runAtomically(action: () => void): void {
    const undoLog: [Slot, AnyRecord | undefined][] = (this.undoLog = []);
    try {
      action();
    } catch (error) {
      for (const [slot, previous] of undoLog.reverse()) slot.current = previous;
      throw error;
    } finally {
      this.undoLog = undefined;
    }
  }

  /** Returns the records that differ from what was loaded. */
  getWrites(): RecordSet {
    const writes: RecordSet = {};
    for (const [collection, table] of this.tables) {
      for (const { loaded, current } of table.values()) {
        if (current && !isJsonEqual(loaded, current)) addRecord(writes, collection, current);
      }
    }
    return writes;
  }

  private getTable(collection: Collection): Map<string, Slot> {
    let table = this.tables.get(collection);
    if (!table) this.tables.set(collection, (table = new Map()));
    return table;
  }
}
