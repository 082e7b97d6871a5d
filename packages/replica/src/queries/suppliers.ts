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

export interface SupplierTotals {
  owed: number;
  prepaid: number;
  archivedCount: number;
}

/** Archived suppliers count too, because archiving does not settle a balance. */
export async function getSupplierTotals(database: ShopDatabase): Promise<SupplierTotals> {
  const [totals] = await database.selectRows<SupplierTotals>(
    `select coalesce(sum(max(balance, 0)), 0) as owed,
       coalesce(sum(max(-balance, 0)), 0) as prepaid,
       coalesce(sum(archived), 0) as archivedCount
     from suppliers`,
  );
  return { owed: 0, prepaid: 0, archivedCount: 0, ...totals };
}

export async function hasOpeningBalance(
  database: ShopDatabase,
  supplierId: string | undefined,
): Promise<boolean> {
  const rows = await database.selectRows(
    `select 1 from supplierAdjustments
     where supplierId = ? and kind = 'opening' and status = 'posted' limit 1`,
    [supplierId ?? null],
  );
  return rows.length > 0;
}
