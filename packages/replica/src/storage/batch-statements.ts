import type { AppSchema } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type.js';
import type { SqlRow, SqlValue } from './sql-driver.ts';

export type Statement = [sql: string, parameters: SqlValue[]];

/** WatermelonDB's operations, and one that empties a table inside the same transaction. */
export type Operation = BatchOperation | ['clear', string, null];

/**
 * Encodes each run of like operations as one statement whose rows are a single JSON parameter.
 * WatermelonDB's own encoder makes a call for each row, and each call crosses a thread boundary.
 */
export function encodeOperations(schema: AppSchema, operations: Operation[]): Statement[] {
  const runs: { type: Operation[0]; table: string; items: unknown[] }[] = [];
  for (const [type, table, item] of operations) {
    const run = runs.at(-1);
    if (run?.type === type && run.table === table) run.items.push(item);
    else runs.push({ type, table, items: [item] });
  }
  return runs.map(({ type, table, items }) => {
    const whereIds = 'where id in (select value from json_each(?))';
    switch (type) {
      case 'create':
      case 'update':
        return encodeUpsert(schema, table, items as SqlRow[]);
      case 'markAsDeleted':
        return [`update "${table}" set _status = 'deleted' ${whereIds}`, [JSON.stringify(items)]];
      case 'destroyPermanently':
        return [`delete from "${table}" ${whereIds}`, [JSON.stringify(items)]];
      case 'clear':
        return [`delete from "${table}"`, []];
    }
  });
}

/** An unchanged row is skipped, because a pull repeats many rows that the overlay has written. */
function encodeUpsert(schema: AppSchema, table: string, rows: SqlRow[]): Statement {
  const fields = Object.keys(schema.tables[table]?.columns ?? {});
  const columns = ['id', ...fields];
  const names = fields.map((field) => `"${field}"`).join(', ');
  const newValues = fields.map((field) => `excluded."${field}"`).join(', ');
  const values = columns.map((_, index) => `value ->> ${index}`).join(', ');
  // Unless each row is materialized as JSONB, SQLite converts it to text again for every column.
  // Its parser needs `where true` to tell `on conflict` from the `on` of a join.
  return [
    `insert into "${table}" (id, ${names})
     with source as materialized (select jsonb(value) as value from json_each(?))
     select ${values} from source where true
     on conflict (id) do update set (${names}) = (${newValues})
     where (${names}) is not (${newValues})`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  ];
}
