import type { Visible } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { searchRecords } from './search.ts';
import type { SearchOptions } from './search.ts';

export type Supplier = Visible<'suppliers'>;

export function listSuppliers(
  database: ShopDatabase,
  filter: SearchOptions & { isArchived?: boolean },
): Promise<Supplier[]> {
  return searchRecords(database, 'suppliers', filter, {
    conditions: [filter.isArchived ? 'archived' : 'not archived'],
  });
}
