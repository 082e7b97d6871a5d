import type { AppSchema } from '@nozbe/watermelondb';
import encodeQueryModule from '@nozbe/watermelondb/adapters/sqlite/encodeQuery/index.js';
import {
  encodeMigrationSteps,
  encodeSchema,
} from '@nozbe/watermelondb/adapters/sqlite/encodeSchema/index.js';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type.js';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration.js';
import { fromPromise } from '@nozbe/watermelondb/utils/fp/Result/index.js';
import { Mutex, noop } from 'es-toolkit';
import { encodeOperations } from './batch-statements.ts';
import type { Statement } from './batch-statements.ts';
import type { SqlDriver } from './sql-driver.ts';

// Bundlers unwrap a CommonJS module's default export, and Node does not.
const encodeQuery = 'default' in encodeQueryModule ? encodeQueryModule.default : encodeQueryModule;

/** The stored data is from a release that this one cannot migrate from. It is left untouched. */
export class SchemaVersionError extends Error {}

/**
 * Runs WatermelonDB on a SqlDriver. Its own native adapter does not build on this React Native,
 * and its browser adapter acknowledges writes before they are durable.
 * Only the methods behind raw queries and batches exist, because the replica calls no others.
 */
export async function createSqliteAdapter(
  driver: SqlDriver,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<DatabaseAdapter> {
  await migrateSchema(driver, schema, migrations);

  // There is one connection, so a read during a transaction would see uncommitted rows.
  const mutex = new Mutex();
  async function runExclusively<Result>(action: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    return action().finally(() => mutex.release());
  }
  const readRows = (statement: Statement) =>
    runExclusively(() => driver.executeQuery(...statement));
  const writeStatements = (statements: Statement[]) =>
    runExclusively(() =>
      runTransaction(driver, async () => {
        for (const statement of statements) await driver.executeQuery(...statement);
      }),
    );

  const adapter: Pick<
    DatabaseAdapter,
    'schema' | 'migrations' | 'unsafeQueryRaw' | 'count' | 'batch'
  > = {
    schema,
    migrations,
    unsafeQueryRaw: (query, callback) => fromPromise(readRows(encodeQuery(query)), callback),
    count: (query, callback) =>
      fromPromise(
        readRows(encodeQuery(query, true)).then(([row]) => Number(row?.count)),
        callback,
      ),
    batch: (operations, callback) =>
      fromPromise(writeStatements(encodeOperations(schema, operations)), callback),
  };
  return adapter as DatabaseAdapter;
}

async function migrateSchema(
  driver: SqlDriver,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<void> {
  const [row] = await driver.executeQuery('pragma user_version', []);
  const fromVersion = Number(row?.user_version);
  if (fromVersion === schema.version) return;
  const tables = await driver.executeQuery('select name from sqlite_schema limit 1', []);
  const script =
    tables.length === 0
      ? encodeSchema(schema)
      : encodeUpgrade(migrations, fromVersion, schema.version);
  await runTransaction(driver, () =>
    driver.executeScript(`${script} pragma user_version = ${schema.version};`),
  );
}

function encodeUpgrade(
  migrations: SchemaMigrations,
  fromVersion: number,
  toVersion: number,
): string {
  const steps =
    fromVersion < toVersion && stepsForMigration({ migrations, fromVersion, toVersion });
  if (!steps)
    throw new SchemaVersionError(
      `no migration from version=${fromVersion} to version=${toVersion}`,
    );
  return encodeMigrationSteps(steps);
}

async function runTransaction(driver: SqlDriver, action: () => Promise<void>): Promise<void> {
  await driver.executeScript('begin immediate');
  try {
    await action();
    await driver.executeScript('commit');
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk, and then this one fails.
    await driver.executeScript('rollback').catch(noop);
    throw error;
  }
}
