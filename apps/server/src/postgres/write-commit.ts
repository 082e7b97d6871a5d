import { listGroups } from '@books/ledger';
import type { Collection } from '@books/ledger';
import { memoize } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { Commit } from '../sync/shop-store.ts';
import { getTableName, listColumns } from './columns.ts';
import { COMMIT_CHANNEL } from './commit-listener.ts';
import { runStatement } from './statement.ts';

const BOOKKEEPING_STEPS = `
  head as (
    update shop_heads set version = $2, token = $3, last_adjusted_at = $4 where shop_id = $1
  ),
  commit_id as (insert into shop_commits (shop_id, version, token) values ($1, $2, $3)),
  change_log as (
    insert into changes (shop_id, version, created_at, arrived_at, user_id, id, type, data)
    select $1, c.* from json_to_recordset($5) c(
      version bigint, "createdAt" bigint, "arrivedAt" bigint, "userId" uuid, id text, type text, data json
    )
  )`;

const METADATA_COLUMNS = [
  { column: 'version', property: 'version', type: 'bigint' },
  { column: 'updated_at', property: '"updatedAt"', type: 'bigint' },
];

/** Writes the whole commit with one statement, which has one upsert for each table. */
export async function writeCommit(
  client: PoolClient,
  shopId: string,
  commit: Commit,
): Promise<void> {
  const { version, token, lastAdjustedAt } = commit.head;
  const values = [shopId, version, token, lastAdjustedAt, JSON.stringify(commit.changes)];
  const steps = [BOOKKEEPING_STEPS];
  for (const [collection, records] of listGroups(commit.records)) {
    steps.push(
      buildUpsertStep(collection).replace(
        ':records',
        () => `$${values.push(JSON.stringify(records))}`,
      ),
    );
  }
  await runStatement(
    client,
    `with ${steps.join(',')} select pg_notify('${COMMIT_CHANNEL}', $1::uuid::text)`,
    values,
  );
}

const buildUpsertStep = memoize((collection: Collection) => {
  const table = getTableName(collection);
  const columns = [...METADATA_COLUMNS, ...listColumns(collection)];
  const names = columns.map(({ column }) => column);
  const properties = columns.map(({ property, type }) => `${property} ${type}`);
  return `
    write_${table} as (
      insert into ${table} (shop_id, ${names.join(', ')})
      select $1, r.* from json_to_recordset(:records) r(${properties.join(', ')})
      on conflict (shop_id, id) do update set ${names.map((name) => `${name} = excluded.${name}`).join(', ')}
    )`;
});
