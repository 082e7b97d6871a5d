// SQL fragments generated from the ledger's collection declarations. No user input reaches them.

import { getFields } from '@books/ledger';
import type { Collection, Field } from '@books/ledger';
import { memoize, snakeCase } from 'es-toolkit';

export const SQL_TYPES: Record<Field['kind'], string> = {
  text: 'text',
  integer: 'bigint',
  boolean: 'boolean',
  list: 'jsonb',
  json: 'jsonb',
};

export const getTableName = memoize((collection: Collection) => snakeCase(collection));

export function listColumns(collection: Collection) {
  return Object.entries(getFields(collection)).map(([name, { kind }]) => ({
    column: `"${snakeCase(name)}"`,
    property: `"${name}"`,
    type: SQL_TYPES[kind],
  }));
}

/** Builds an expression that turns the row aliased `t` into its record, as JSON. */
export const buildRecordJson = memoize((collection: Collection) => {
  const selections = listColumns(collection).map(
    ({ column, property }) => `t.${column} as ${property}`,
  );
  return `(select json_strip_nulls(to_json(r)) from (select ${selections.join(', ')}) r)`;
});
