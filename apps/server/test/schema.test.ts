import { COLLECTION_NAMES, getFields } from '@books/ledger';
import { snakeCase } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestServer } from '../../../test/support/test-server.ts';
import { getTableName, SQL_TYPES } from '../src/postgres/columns.ts';

let server;

beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.dispose());

test.each(COLLECTION_NAMES)(
  'the migrated table of %s matches its declaration',
  async (collection) => {
    const rows = await server.database.query(
      `select concat_ws(' ', column_name, data_type, is_nullable) as column from information_schema.columns
     where table_schema = 'public' and table_name = $1 and column_name not in ('shop_id', 'version', 'updated_at')`,
      [getTableName(collection)],
    );
    const expected = Object.entries(getFields(collection)).map(
      ([name, field]) =>
        `${snakeCase(name)} ${SQL_TYPES[field.kind]} ${field.isOptional ? 'YES' : 'NO'}`,
    );

    expect(rows.map((row) => row.column).sort()).toEqual(expected.sort());
  },
);
