import type { Visible } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import type { ShopDatabase } from '../storage/shop-database.ts';

export type Promotion = Visible<'promotions'>;

/** Lists promotions by start date, newest first. Those that ended before `today` come last. */
export function listPromotions(
  database: ShopDatabase,
  today: string,
  limit: number,
): Promise<Promotion[]> {
  return database.listBySql(
    'promotions',
    'select * from promotions order by "end" < ?, start desc, id limit ?',
    [today, limit],
  );
}

export function listActivePromotions(database: ShopDatabase): Promise<Promotion[]> {
  return database.listRecords('promotions', Q.where('active', true));
}
