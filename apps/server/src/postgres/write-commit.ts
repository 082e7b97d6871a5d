import type { Collection } from '@books/ledger';
import { chunk, memoize, sumBy } from 'es-toolkit';
import type { PoolClient } from 'pg';
import type { Commit, VersionedRows } from '../sync/shop-store.ts';
import { createColumn, getTableName, listColumns } from './columns.ts';
import type { Column } from './columns.ts';
import { COMMIT_CHANNEL } from './commit-listener.ts';
import { Parameters, runStatement } from './statement.ts';

/** Takes the placeholders of the rows' JSON and of their shop id, time and base version. */
type InsertBuilder = (rows: string, shopId: string, time: string, baseVersion: string) => string;

interface Insert extends VersionedRows<object> {
  buildSql: InsertBuilder;
  shopId: string;
  time: number;
}

/** Small enough for a statement to fit a socket's buffer, and for other requests to get a turn. */
const MAX_STATEMENT_ROWS = 250;

const buildChangeInsert = createInsertBuilder('changes', 'arrived_at', [
  createColumn('id', 'text'),
  createColumn('userId', 'uuid'),
  createColumn('createdAt', 'bigint'),
  createColumn('type', 'text'),
  createColumn('data', 'json'),
]);

const getUpsertBuilder = memoize((collection: Collection): InsertBuilder => {
  const columns = listColumns(collection);
  const buildInsert = createInsertBuilder(getTableName(collection), 'updated_at', columns);
  const assignments = ['version', 'updated_at', ...columns.map(({ name }) => name)]
    .map((name) => `${name} = excluded.${name}`)
    .join(', ');
  return (...placeholders) =>
    `${buildInsert(...placeholders)} on conflict (shop_id, id) do update set ${assignments}`;
});

/** Writes a small commit with one statement, and a large one in chunks. */
export async function writeCommit(
  client: PoolClient,
  shopId: string,
  commit: Commit,
  notifyPayload: string,
): Promise<void> {
  const inserts = listInserts(shopId, commit);
  const isLarge = sumBy(inserts, ({ rows }) => rows.length) > MAX_STATEMENT_ROWS;
  if (isLarge) await runInChunks(client, inserts);

  const parameters = new Parameters();
  const steps = [
    ...buildHeadSteps(parameters, shopId, commit),
    ...(isLarge ? [] : inserts.map((insert) => bindInsert(parameters, insert))),
  ];
  const withClause = steps.map((step, index) => `step_${index} as (${step})`).join(', ');
  const payload = parameters.bind(notifyPayload, 'text');
  const text = `with ${withClause} select pg_notify('${COMMIT_CHANNEL}', ${payload})`;
  await runStatement(client, text, parameters.values);
}

function listInserts(shopId: string, { time, changes, records }: Commit): Insert[] {
  return [
    { buildSql: buildChangeInsert, shopId, time, ...changes },
    ...records.map((group) => ({
      buildSql: getUpsertBuilder(group.collection),
      shopId,
      time,
      ...group,
    })),
  ];
}

function buildHeadSteps(
  parameters: Parameters,
  shopId: string,
  { head, records }: Commit,
): string[] {
  const shop = parameters.bind(shopId, 'uuid');
  const version = parameters.bind(head.version, 'bigint');
  const token = parameters.bind(head.token, 'text');
  const lastAdjustedAt = parameters.bind(head.lastAdjustedAt, 'bigint');
  const collectionVersions = parameters.bind(
    Object.fromEntries(records.map(({ collection }) => [collection, head.version])),
    'jsonb',
  );
  return [
    `update shop_heads set version = ${version}, token = ${token}, last_adjusted_at = ${lastAdjustedAt},
      collection_versions = collection_versions || ${collectionVersions}
      where shop_id = ${shop}`,
    `insert into shop_commits (shop_id, version, token) values (${shop}, ${version}, ${token})`,
  ];
}

/** Keeps two statements in flight, so that one is serialized while PostgreSQL runs the other. */
async function runInChunks(client: PoolClient, inserts: Insert[]): Promise<void> {
  let previous: Promise<unknown> = Promise.resolve();
  for (const insert of inserts.flatMap(splitInsert)) {
    const parameters = new Parameters();
    const current = runStatement(client, bindInsert(parameters, insert), parameters.values);
    // `previous` finishes first. Racing it keeps a failure of `current` from going unhandled.
    await Promise.race([previous, current]);
    previous = current;
  }
  await previous;
}

function splitInsert(insert: Insert): Insert[] {
  return chunk(insert.rows, MAX_STATEMENT_ROWS).map((rows, index) => ({
    ...insert,
    rows,
    baseVersion: insert.baseVersion + index * MAX_STATEMENT_ROWS,
  }));
}

function bindInsert(parameters: Parameters, insert: Insert): string {
  return insert.buildSql(
    parameters.bind(JSON.stringify(insert.rows), 'json'),
    parameters.bind(insert.shopId, 'uuid'),
    parameters.bind(insert.time, 'bigint'),
    parameters.bind(insert.baseVersion, 'bigint'),
  );
}

function createInsertBuilder(table: string, timeColumn: string, columns: Column[]): InsertBuilder {
  const names = columns.map(({ name }) => name).join(', ');
  const fields = columns.map(({ field }) => `"${field}"`).join(', ');
  const definitions = columns.map(({ field, type }) => `"${field}" ${type}`).join(', ');
  return (rows, shopId, time, baseVersion) => `
    insert into ${table} (shop_id, ${timeColumn}, version, ${names})
    select ${shopId}, ${time}, ${baseVersion} + ordinality, ${fields}
    from rows from (json_to_recordset(${rows}) as (${definitions})) with ordinality`;
}
