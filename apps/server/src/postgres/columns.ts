// SQL fragments generated from the ledger's collection declarations. No user input reaches them.

import { getFields } from '@books/ledger';
import type { Collection, Field, Stored } from '@books/ledger';
import { memoize, snakeCase } from 'es-toolkit';

export const SQL_TYPES: Record<Field['kind'], string> = {
  text: 'text',
  integer: 'bigint',
  boolean: 'boolean',
  list: 'jsonb',
  json: 'jsonb',
};

export interface Column {
  field: string;
  /** The quoted name of the column. */
  name: string;
  type: string;
}

export const getTableName = memoize((collection: Collection) => snakeCase(collection));

export function createColumn(field: string, type: string): Column {
  return { field, name: `"${snakeCase(field)}"`, type };
}

export const listColumns = memoize((collection: Collection) =>
  Object.entries(getFields(collection)).map(([field, { kind }]) =>
    createColumn(field, SQL_TYPES[kind]),
  ),
);

/** Builds a JSON array of the row aliased `t`, so that one result can hold rows of many tables. */
export const buildValuesJson = memoize((collection: Collection) => {
  const names = listColumns(collection).map(({ name }) => `t.${name}`);
  return `json_build_array(${names.join(', ')})`;
});

/** Turns the result of `buildValuesJson` into a record, in which a null column is absent. */
export function decodeRecord<Name extends Collection>(
  collection: Name,
  values: unknown[],
): Stored<Name> {
  const record: Record<string, unknown> = {};
  listColumns(collection).forEach(({ field }, index) => {
    if (values[index] !== null) record[field] = values[index];
  });
  return record as Stored<Name>;
}
