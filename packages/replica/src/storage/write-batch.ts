import { listGroups } from '@books/ledger';
import type { RecordSet } from '@books/ledger';
import type { RawRecord } from '@nozbe/watermelondb';
import type { Operation } from './batch-statements.ts';
import { encodeRow } from './rows.ts';
import type { Table, TableRecords } from './schema.ts';

interface TableWrites {
  /** True if the table is emptied before `records` are written. */
  isCleared: boolean;
  /** By id. A value of undefined deletes the row. */
  records: Map<string, { id: string } | undefined>;
}

/** The writes of one transaction. Only the last write to each record reaches SQLite. */
export class WriteBatch {
  readonly writesByTable = new Map<Table, TableWrites>();

  putRecord<Name extends Table>(table: Name, record: TableRecords[Name]): void {
    this.getWrites(table).records.set(record.id, record);
  }

  deleteRecord(table: Table, id: string): void {
    this.getWrites(table).records.set(id, undefined);
  }

  clearTable(table: Table): void {
    this.writesByTable.set(table, { isCleared: true, records: new Map() });
  }

  /** A `value` of undefined removes the setting. */
  putSetting(key: string, value: unknown): void {
    if (value === undefined) this.deleteRecord('settings', key);
    else this.putRecord('settings', { id: key, value });
  }

  /** Stores `records`, and deletes those that are tombstones. */
  putRecords(records: RecordSet): void {
    for (const [collection, group] of listGroups(records)) {
      const writes = this.getWrites(collection);
      for (const record of group)
        writes.records.set(record.id, record.deleted ? undefined : record);
    }
  }

  /** Like operations are adjacent, so that each table takes at most one statement of each type. */
  listOperations(): Operation[] {
    return [...this.writesByTable].flatMap(([table, { isCleared, records }]) => {
      const deletions: Operation[] = isCleared ? [['clear', table, null]] : [];
      const upserts: Operation[] = [];
      // History downloads newest first, and descending inserts leave index pages half empty.
      for (const id of [...records.keys()].sort()) {
        const record = records.get(id);
        if (record)
          upserts.push(['create', table, encodeRow(table, record) as unknown as RawRecord]);
        else deletions.push(['destroyPermanently', table, id]);
      }
      return [...deletions, ...upserts];
    });
  }

  private getWrites(table: Table): TableWrites {
    const writes = this.writesByTable.get(table) ?? { isCleared: false, records: new Map() };
    this.writesByTable.set(table, writes);
    return writes;
  }
}
