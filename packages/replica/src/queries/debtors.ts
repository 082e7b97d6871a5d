import type { ShopDatabase } from '../storage/shop-database.ts';
import type { Customer } from './customers.ts';

const ORDER_SQL = {
  amount: 'balance desc',
  age: 'owingSince nulls last, balance desc',
  dueDate: 'dueDate nulls last, balance desc',
  village: 'village nulls last, balance desc',
};
const NO_LIMIT = -1;

export type DebtorOrder = keyof typeof ORDER_SQL;

export interface DebtorFilter {
  /** An empty string selects customers without a village, and undefined selects all. */
  village?: string;
  order: DebtorOrder;
  limit?: number;
}

export interface Debtor {
  customer: Customer;
  /** The time of the oldest debt that is not fully repaid. Needs the complete history. */
  owingSince?: number;
}

export interface VillageDebt {
  village: string;
  debtorCount: number;
  debt: number;
  overdueCount: number;
}

/**
 * Lists customers who owe money. Repayments clear the oldest debt first, so what is still owed is
 * the newest debits that add up to the balance. The debit that completes the sum dates the debt.
 */
export async function listDebtors(
  database: ShopDatabase,
  { village, order, limit = NO_LIMIT }: DebtorFilter,
): Promise<Debtor[]> {
  // Ordering by age needs every debtor's age. Any other order needs only those of one page.
  const isByAge = order === 'age';
  const rows = await database.selectRows<{ id: string; owingSince: number | null }>(
    `with recursive debtors as (
       select id, balance, village, dueDate from customers
       where balance > 0 and (? is null or village is nullif(?, ''))
       order by ${ORDER_SQL[isByAge ? 'amount' : order]}, id limit ?
     ), parties(debtorId, balance, id) as (
       select id, balance, id from debtors
       union all
       select debtorId, parties.balance, customers.id
       from parties join customers on mergedIntoId = parties.id
     ), debits as (
       select debtorId, balance, at,
              sum(amount) over (partition by debtorId order by at desc) as runningTotal
       from parties cross join entries indexed by "entries(partyId, account, at)"
       where partyId = parties.id and account = 'receivable' and status = 'posted' and amount > 0
     ), ages as (
       select debtorId, max(at) as owingSince from debits
       where runningTotal >= balance group by debtorId
     )
     select id, owingSince from debtors left join ages on debtorId = id
     order by ${ORDER_SQL[order]}, id limit ?`,
    [village ?? null, village ?? null, isByAge ? NO_LIMIT : limit, limit],
  );
  const ids = rows.map((row) => row.id);
  const customers = await database.indexByIds('customers', ids);
  return rows.flatMap(({ id, owingSince }) =>
    customers[id] ? { customer: customers[id], owingSince: owingSince ?? undefined } : [],
  );
}

/** Sums debts by village, the largest first. A debt is overdue from the day after its due date. */
export function listVillageDebts(database: ShopDatabase, today: string): Promise<VillageDebt[]> {
  return database.selectRows(
    `select coalesce(village, '') as village, count(*) as debtorCount, sum(balance) as debt,
            count(*) filter (where dueDate < ?) as overdueCount
     from customers where balance > 0 group by 1 order by debt desc`,
    [today],
  );
}
