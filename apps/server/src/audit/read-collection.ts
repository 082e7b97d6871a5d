import type { AnyRecord, Collection } from '@books/ledger';
import type { PoolClient } from 'pg';
import { buildValuesJson, decodeRecord, getTableName } from '../postgres/columns.ts';

/** Reads all of a shop's records in `collection`, soft-deleted ones included. */
export async function readCollection(
  client: PoolClient,
  shopId: string,
  collection: Collection,
): Promise<AnyRecord[]> {
  const { rows } = await client.query<{ values: unknown[] }>(
    `select ${buildValuesJson(collection)} as values from ${getTableName(collection)} t where shop_id = $1`,
    [shopId],
  );
  return rows.map(({ values }) => decodeRecord(collection, values));
}
