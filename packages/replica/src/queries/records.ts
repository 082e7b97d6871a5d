import type { Collection, VisibleRecords } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';

export function findRecord<Name extends Collection>(
  database: ShopDatabase,
  collection: Name,
  id: string | undefined,
): Promise<VisibleRecords[Name] | undefined> {
  return database.findRecord(collection, id);
}
