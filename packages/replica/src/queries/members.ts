import type { Visible } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import type { ShopDatabase } from '../storage/shop-database.ts';

/** Removed members are included, because documents still name them. */
export function listMembers(database: ShopDatabase): Promise<Visible<'members'>[]> {
  return database.listRecords('members', Q.sortBy('joinedAt'));
}
