import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { countOutbox, SchemaVersionError, ShopDatabase } from '@books/replica';
import { addColumns, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { openNodeSqlDriver } from '../../../test/support/node-sql-driver.ts';
import { toFen } from '../../../test/support/units.ts';
import { SCHEMA } from '../src/storage/schema.ts';
import { createSqliteAdapter } from '../src/storage/sqlite-adapter.ts';
import { test } from './fixtures.ts';
import { getFixturePath, openFixturePhone } from './stored-formats/fixture-shop.ts';

const SCHEMA_SQL = `
  select object.name || '.' || field.name as name
  from sqlite_schema object, pragma_table_info(object.name) field
  union select name from sqlite_schema`;
const NEXT_SCHEMA = { ...SCHEMA, version: SCHEMA.version + 1 };

function unpackFixture(filePath, version = SCHEMA.version) {
  writeFileSync(filePath, gunzipSync(readFileSync(getFixturePath(version))));
  return filePath;
}

/** Each step adds a column to one of `tables`. */
function buildMigrations(...tables) {
  const steps = tables.map((table) =>
    addColumns({ table, columns: [{ name: 'priority', type: 'number' }] }),
  );
  return schemaMigrations({ migrations: [{ toVersion: NEXT_SCHEMA.version, steps }] });
}

const listWaitingRows = (driver) =>
  driver.executeQuery(`select * from outbox where status = 'waiting'`, []);

describe.each(range(1, SCHEMA.version + 1))('a database stored by schema version %d', (version) => {
  const openPhone = (filePath) => openFixturePhone(unpackFixture(filePath, version), 2);

  test('migrates to the current tables, columns and indexes', async ({ filePath }) => {
    const { database } = await openPhone(filePath);
    const newDatabase = await ShopDatabase.open(openNodeSqlDriver());

    const hint = 'raise SCHEMA.version, add a step to MIGRATIONS, and run `npm run fixture:device`';
    expect(await database.selectRows(SCHEMA_SQL), hint).toEqual(
      await newDatabase.selectRows(SCHEMA_SQL),
    );
  });

  test('opens with its books and its waiting changes', async ({ filePath }) => {
    const { database } = await openPhone(filePath);

    expect(await database.listRecords('customers')).toMatchObject([{ balance: toFen(140) }]);
    expect(await countOutbox(database)).toEqual({ waitingCount: 2, failedCount: 0 });
  });

  test('can send every change that it holds', async ({ filePath }) => {
    const phone = await openPhone(filePath);
    await phone.syncAll();
    await phone.syncAll();

    expect(phone.server.listRecords('customers')).toMatchObject([{ balance: toFen(140) }]);
  });
});

test('a migration step runs and keeps the waiting changes', async ({ filePath }) => {
  const driver = openNodeSqlDriver(unpackFixture(filePath));
  await createSqliteAdapter(driver, NEXT_SCHEMA, buildMigrations('outbox'));

  expect(await listWaitingRows(driver)).toMatchObject([{ priority: 0 }, { priority: 0 }]);
});

test('a migration that fails halfway changes nothing', async ({ filePath }) => {
  const driver = openNodeSqlDriver(unpackFixture(filePath));
  const rows = await listWaitingRows(driver);

  await expect(
    createSqliteAdapter(driver, NEXT_SCHEMA, buildMigrations('outbox', 'missing')),
  ).rejects.toThrow('no such table');
  expect(await listWaitingRows(driver)).toEqual(rows);
});

test('an upgrade without a migration refuses and keeps the data', async ({ filePath }) => {
  const driver = openNodeSqlDriver(unpackFixture(filePath));

  await expect(
    createSqliteAdapter(driver, NEXT_SCHEMA, schemaMigrations({ migrations: [] })),
  ).rejects.toThrow(SchemaVersionError);
  expect(await listWaitingRows(driver)).toHaveLength(2);
});

test.for([
  ['a newer', NEXT_SCHEMA.version],
  ['no', 0],
])('a database with %s schema version is refused and kept', async ([, version], { filePath }) => {
  const driver = openNodeSqlDriver(unpackFixture(filePath));
  await driver.executeScript(`pragma user_version = ${version}`);

  await expect(ShopDatabase.open(driver)).rejects.toThrow(SchemaVersionError);
  expect(await listWaitingRows(openNodeSqlDriver(filePath))).toHaveLength(2);
});
