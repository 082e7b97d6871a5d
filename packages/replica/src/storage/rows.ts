import { isLowStock } from '@books/ledger';
import { memoize } from 'es-toolkit';
import { getColumnKinds } from './schema.ts';
import type { Table, TableRecords } from './schema.ts';
import { createSearchKey, isSearchable } from './search-keys.ts';
import type { SqlRow, SqlValue } from './sql-driver.ts';

const listColumns = memoize((table: Table) => Object.entries(getColumnKinds(table)));

export function encodeRow(table: Table, record: { id: string }): SqlRow {
  const values: Record<string, unknown> = record;
  const row: SqlRow = { id: record.id };
  for (const [name, kind] of listColumns(table)) {
    const value = values[name];
    if (value === undefined) row[name] = null;
    else if (kind === 'list' || kind === 'json') row[name] = JSON.stringify(value);
    else row[name] = kind === 'boolean' ? Number(value) : (value as SqlValue);
  }
  if (isSearchable(table)) row.searchKey = createSearchKey(table, values);
  if (table === 'products') row.isLowStock = Number(isLowStock(record as TableRecords['products']));
  return row;
}

export function decodeRow<Name extends Table>(table: Name, row: SqlRow): TableRecords[Name] {
  const record: Record<string, unknown> = { id: row.id };
  for (const [name, kind] of listColumns(table)) {
    const value = row[name];
    if (value === null || value === undefined) continue;
    if (kind === 'list' || kind === 'json') record[name] = JSON.parse(String(value));
    else record[name] = kind === 'boolean' ? value === 1 : value;
  }
  return record as unknown as TableRecords[Name];
}
