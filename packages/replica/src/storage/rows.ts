import { isLowStock } from '@books/ledger';
import { memoize } from 'es-toolkit';
import { getColumnKinds } from './schema.ts';
import type { Table, TableRecords } from './schema.ts';
import { createSearchKey, isSearchable } from './search-keys.ts';
import type { SqlRow, SqlValue } from './sql-driver.ts';

const listColumns = memoize((table: Table) =>
  Object.entries({ id: 'text', ...getColumnKinds(table) }),
);

export function encodeRow(table: Table, record: { id: string }): SqlRow {
  const values: Record<string, unknown> = record;
  const row: SqlRow = {};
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
  return decodeValues(
    table,
    listColumns(table).map(([name]) => row[name] ?? null),
  );
}

/**
 * Returns an SQL expression that serializes a row of `table` as one JSON array. The driver converts
 * each value on its own, which takes several times as long as parsing the array.
 */
export const getRowJsonSql = memoize((table: Table): string => {
  const names = listColumns(table).map(([name]) => `"${name}"`);
  return `json_array(${names.join(', ')})`;
});

/** `rowJson` is a value of the expression from `getRowJsonSql`. */
export function decodeRowJson<Name extends Table>(
  table: Name,
  rowJson: string,
): TableRecords[Name] {
  return decodeValues(table, JSON.parse(rowJson));
}

function decodeValues<Name extends Table>(table: Name, values: SqlValue[]): TableRecords[Name] {
  const record: Record<string, unknown> = {};
  listColumns(table).forEach(([name, kind], index) => {
    const value = values[index];
    if (value === null) return;
    if (kind === 'list' || kind === 'json') record[name] = JSON.parse(String(value));
    else record[name] = kind === 'boolean' ? value === 1 : value;
  });
  return record as unknown as TableRecords[Name];
}
