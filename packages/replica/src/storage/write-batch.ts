import { listGroups } from '@books/ledger';
import type { RecordSet } from '@books/ledger';
import type { RawRecord } from '@nozbe/watermelondb';
import { partition } from 'es-toolkit';
import type { Operation } from './batch-statements.ts';
import { encodeRow } from './rows.ts';
import type { Table, TableRecords } from './schema.ts';

/** The writes of one transaction, in order. */
export class WriteBatch {
  readonly operations: Operation[] = [];

  put<Name extends Table>(table: Name, record: TableRecords[Name]): void {
    this.putRow(table, record);
  }

  delete(table: Table, id: string): void {
    this.operations.push(['destroyPermanently', table, id]);
  }

  clear(table: Table): void {
    this.operations.push(['clear', table, null]);
  }

  /** A `value` of undefined removes the setting. */
  putSetting(key: string, value: unknown): void {
    if (value === undefined) this.delete('settings', key);
    else this.put('settings', { id: key, value });
  }

  /** Stores `records`, which lists each id once, and deletes those that are tombstones. */
  putRecords(records: RecordSet): void {
    for (const [collection, group] of listGroups(records)) {
      const [tombstones, live] = partition(group, (record) => record.deleted === true);
      for (const { id } of tombstones) this.delete(collection, id);
      for (const record of live) this.putRow(collection, record);
    }
  }

  private putRow(table: Table, record: { id: string }): void {
    this.operations.push(['create', table, encodeRow(table, record) as unknown as RawRecord]);
  }
}
