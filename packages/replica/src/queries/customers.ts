import type { Visible } from '@books/ledger';
import { uniqBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { searchRecords } from './search.ts';
import type { SearchOptions } from './search.ts';

export type Customer = Visible<'customers'>;

/** How many of the newest sales decide which customers count as recent. */
const RECENT_SALE_COUNT = 100;

// The unary plus keeps SQLite from choosing the mergedIntoId index, which matches nearly all rows.
const GROUP_SCOPES = {
  active: { conditions: ['+mergedIntoId is null', 'not archived'] },
  archived: { conditions: ['+mergedIntoId is null', 'archived'] },
  owing: { conditions: ['balance > 0'], order: 'balance desc' },
  inCredit: { conditions: ['balance < 0'], order: 'balance' },
};

export type CustomerGroup = keyof typeof GROUP_SCOPES;

export interface CustomerFilter extends SearchOptions {
  group?: CustomerGroup;
}

/** An archived customer who still has a balance is also listed in `owing` or `inCredit`. */
export function listCustomers(database: ShopDatabase, filter: CustomerFilter): Promise<Customer[]> {
  return searchRecords(database, 'customers', filter, GROUP_SCOPES[filter.group ?? 'active']);
}

/** Lists customers for a bill: matches of a search, or else the recent ones first. */
export async function listCustomersForBill(
  database: ShopDatabase,
  options: SearchOptions,
): Promise<Customer[]> {
  const customers = await listCustomers(database, options);
  if (options.search?.trim()) return customers;
  const recent = await database.listBySql(
    'customers',
    `select customers.* from (
       select customerId, max(at) as lastSaleAt
       from (select customerId, at from sales order by at desc limit ${RECENT_SALE_COUNT})
       group by customerId
     ) join customers on customers.id = customerId
     where not archived and +mergedIntoId is null order by lastSaleAt desc limit ?`,
    [options.limit],
  );
  return uniqBy([...recent, ...customers], (customer) => customer.id).slice(0, options.limit);
}

/** Returns the customer, or the one that it has been merged into. */
export async function getCustomer(
  database: ShopDatabase,
  customerId: string | undefined,
): Promise<Customer | undefined> {
  const customer = await database.findRecord('customers', customerId);
  return customer?.mergedIntoId ? getCustomer(database, customer.mergedIntoId) : customer;
}

/** Debts and store credit are summed apart: one farmer's credit does not pay another's debt. */
export async function getCustomerTotals(database: ShopDatabase) {
  const [totals] = await database.selectRows<{ debt: number; debtorCount: number; credit: number }>(
    `select coalesce(sum(max(balance, 0)), 0) as debt,
            count(*) filter (where balance > 0) as debtorCount,
            coalesce(sum(max(-balance, 0)), 0) as credit
     from customers`,
  );
  return { debt: 0, debtorCount: 0, credit: 0, ...totals };
}

/** Lists the villages of the shop's customers, the most common first. */
export async function listVillages(database: ShopDatabase): Promise<string[]> {
  const rows = await database.selectRows<{ village: string }>(
    `select village from customers where village > '' group by village order by count(*) desc`,
  );
  return rows.map((row) => row.village);
}

/** Finds a customer other than `id` who has the same name in the same village. */
export async function findNamesake(
  database: ShopDatabase,
  { id = '', name, village }: { id?: string; name: string; village: string },
): Promise<Customer | undefined> {
  const [namesake] = await database.listBySql(
    'customers',
    `select * from customers
     where village is nullif(?, '') and name = ? and id != ? and +mergedIntoId is null limit 1`,
    [village, name, id],
  );
  return namesake;
}

/** Lists the records merged directly into a customer, each with the id of its merge. */
export function listMergedCustomers(
  database: ShopDatabase,
  customerId: string,
): Promise<{ mergeId: string; name: string }[]> {
  return database.selectRows(
    `select customerMerges.id as mergeId, name
     from customerMerges cross join customers on customers.id = sourceId
     where targetId = ? and status = 'posted' order by at`,
    [customerId],
  );
}
