import type { AnyRecord, Collection } from '@books/ledger';
import type { PoolClient } from 'pg';
import { buildRecordJson, getTableName } from '../postgres/columns.ts';

/** Reads all of a shop's records in `collection`, soft-deleted ones included. */
export async function readCollection(
  client: PoolClient,
  shopId: string,
  collection: Collection,
): Promise<AnyRecord[]> {
  const { rows } = await client.query<{ record: AnyRecord }>(
    `select ${buildRecordJson(collection)} as record from ${getTableName(collection)} t where shop_id = $1`,
    [shopId],
  );
  return rows.map(({ record }) => record);
}
