import { COLLECTION_NAMES, redactRecord } from '@books/ledger';
import { ShopDatabase } from '@books/replica';
import { openNodeSqlDriver } from './node-sql-driver.ts';

/** Returns a device's database with what a member of `accessLevel` may see of a LedgerShop. */
export async function copyToDatabase(
  shop,
  { accessLevel = 'owner', driver = openNodeSqlDriver() } = {},
) {
  const database = await ShopDatabase.open(driver);
  await database.runWrite(async (batch) => {
    for (const collection of COLLECTION_NAMES) {
      const visible = shop
        .listRecords(collection)
        .flatMap((record) => redactRecord(collection, record, accessLevel) ?? []);
      batch.putRecords({ [collection]: visible });
    }
  });
  return database;
}
