import { addDays, getTimeRange } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import { mapValues } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { countSalesMissingBuyer } from './buyers.ts';
import { getCustomerTotals } from './customers.ts';
import { listExpiringBatches } from './expiry.ts';

/** Whether the shop has its first record of each kind. */
export type SetupProgress = Record<'products' | 'customers' | 'suppliers' | 'sales', boolean>;

export type HomeOverview = Awaited<ReturnType<typeof getHomeOverview>>;

const PREVIEW_ROW_COUNT = 3;
/** Bounds the search for sales without a buyer, which runs after every change. */
const MISSING_BUYER_DAY_COUNT = 30;

/** Reads all that decides Home's layout in one result, so that no part of it arrives late. */
export async function getHomeOverview(
  database: ShopDatabase,
  today: string,
  utcOffsetMinutes: number,
) {
  const recentDates = { start: addDays(today, 1 - MISSING_BUYER_DAY_COUNT), end: today };
  const { from, to } = getTimeRange(recentDates, utcOffsetMinutes);
  const lowStockClauses = [Q.where('isLowStock', true), Q.where('archived', false)];
  return {
    setupProgress: await getSetupProgress(database),
    customerTotals: await getCustomerTotals(database),
    heldChangeCount: await database.countRecords('heldChanges', Q.where('status', 'pending')),
    missingBuyerCount: await countSalesMissingBuyer(database, from, to),
    expiringBatches: await listExpiringBatches(database, today, PREVIEW_ROW_COUNT),
    lowStockCount: await database.countRecords('products', ...lowStockClauses),
    lowStockProducts: await database.listRecords(
      'products',
      ...lowStockClauses,
      Q.sortBy('stock'),
      Q.take(PREVIEW_ROW_COUNT),
    ),
  };
}

async function getSetupProgress(database: ShopDatabase): Promise<SetupProgress> {
  const [flags = { products: 0, customers: 0, suppliers: 0, sales: 0 }] = await database.selectRows<
    Record<keyof SetupProgress, number>
  >(
    `select exists (select 1 from products) as products,
            exists (select 1 from customers) as customers,
            exists (select 1 from suppliers) as suppliers,
            exists (select 1 from sales) as sales`,
  );
  return mapValues(flags, Boolean);
}
