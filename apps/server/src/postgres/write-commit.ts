import type { Collection } from '@books/ledger';
import { memoize } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { Commit, VersionedRows } from '../sync/shop-store.ts';
import { getTableName, listColumns } from './columns.ts';
import { COMMIT_CHANNEL } from './commit-listener.ts';
import { Parameters, runStatement } from './statement.ts';

/** Takes the placeholders of the rows' JSON and of their shop id, time and base version. */
type InsertBuilder = (rows: string, shopId: string, time: string, baseVersion: string) => string;

const buildChangeInsert = createInsertBuilder('changes', 'arrived_at', [
  { column: 'id', property: 'id', type: 'text' },
  { column: 'user_id', property: '"userId"', type: 'uuid' },
  { column: 'created_at', property: '"createdAt"', type: 'bigint' },
  { column: 'type', property: 'type', type: 'text' },
  { column: 'data', property: 'data', type: 'json' },
]);

const getUpsertBuilder = memoize((collection: Collection): InsertBuilder => {
  const columns = listColumns(collection);
  const buildInsert = createInsertBuilder(getTableName(collection), 'updated_at', columns);
  const assignments = ['version', 'updated_at', ...columns.map(({ column }) => column)]
    .map((name) => `${name} = excluded.${name}`)
    .join(', ');
  return (...placeholders) =>
    `${buildInsert(...placeholders)} on conflict (shop_id, id) do update set ${assignments}`;
});

/** Writes the whole commit with one statement, which has one step for each table. */
export async function writeCommit(
  client: PoolClient,
  shopId: string,
  commit: Commit,
  notifyPayload: string,
): Promise<void> {
  const parameters = new Parameters();
  const shop = parameters.bind(shopId, 'uuid');
  const time = parameters.bind(commit.time, 'bigint');
  const version = parameters.bind(commit.head.version, 'bigint');
  const token = parameters.bind(commit.head.token, 'text');
  const lastAdjustedAt = parameters.bind(commit.head.lastAdjustedAt, 'bigint');
  const collectionVersions = parameters.bind(
    Object.fromEntries(commit.records.map(({ collection }) => [collection, commit.head.version])),
    'jsonb',
  );
  const bindInsert = (buildInsert: InsertBuilder, { rows, baseVersion }: VersionedRows<object>) =>
    buildInsert(
      parameters.bind(JSON.stringify(rows), 'json'),
      shop,
      time,
      parameters.bind(baseVersion, 'bigint'),
    );

  const steps = [
    `update shop_heads set version = ${version}, token = ${token}, last_adjusted_at = ${lastAdjustedAt},
      collection_versions = collection_versions || ${collectionVersions}
      where shop_id = ${shop}`,
    `insert into shop_commits (shop_id, version, token) values (${shop}, ${version}, ${token})`,
    bindInsert(buildChangeInsert, commit.changes),
    ...commit.records.map((group) => bindInsert(getUpsertBuilder(group.collection), group)),
  ];
  const withClause = steps.map((step, index) => `step_${index} as (${step})`).join(', ');
  await runStatement(
    client,
    `with ${withClause} select pg_notify('${COMMIT_CHANNEL}', ${parameters.bind(notifyPayload, 'text')})`,
    parameters.values,
  );
}

function createInsertBuilder(
  table: string,
  timeColumn: string,
  columns: ReturnType<typeof listColumns>,
): InsertBuilder {
  const names = columns.map(({ column }) => column).join(', ');
  const properties = columns.map(({ property }) => property).join(', ');
  const definitions = columns.map(({ property, type }) => `${property} ${type}`).join(', ');
  return (rows, shopId, time, baseVersion) => `
    insert into ${table} (shop_id, ${timeColumn}, version, ${names})
    select ${shopId}, ${time}, ${baseVersion} + ordinality, ${properties}
    from rows from (json_to_recordset(${rows}) as (${definitions})) with ordinality`;
}
