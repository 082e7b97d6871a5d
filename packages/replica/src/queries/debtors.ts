import { compact } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { getSyncState } from '../sync-state.ts';
import { NO_LIMIT } from './bounds.ts';
import type { Customer } from './customers.ts';

const ORDER_SQL = {
  amount: 'balance desc',
  age: 'owingSince nulls last, balance desc',
  dueDate: 'dueDate nulls last, balance desc',
  village: 'village nulls last, balance desc',
};
const OWING_SINCE_DATE = `date(owingSince / 1000 + (select utcOffsetMinutes * 60 from shops), 'unixepoch')`;

export type DebtorOrder = keyof typeof ORDER_SQL;

export interface DebtorFilter {
  /** An empty string selects customers without a village, and undefined selects all. */
  village?: string;
  customerId?: string;
  order?: DebtorOrder;
  limit?: number;
}

export interface Debtor {
  customer: Customer;
  /** The time of the oldest debt that is not fully repaid. Unknown while history downloads. */
  owingSince?: number;
  /** The customer's due date, unless it precedes `owingSince` and so belongs to a repaid debt. */
  dueDate?: string;
}

interface DebtorRow {
  id: string;
  owingSince: number | null;
  dueDate: string | null;
}

export interface VillageDebt {
  village: string;
  debtorCount: number;
  debt: number;
}

/**
 * Lists customers who owe money. Repayments clear the oldest debt first, so what is still owed is
 * the newest debits that add up to the balance. The debit that completes the sum dates the debt.
 */
export async function listDebtors(
  database: ShopDatabase,
  { village, customerId, order = 'amount', limit = NO_LIMIT }: DebtorFilter,
): Promise<Debtor[]> {
  // These orders need every debtor's age. The others need only the ages of one page.
  const needsAllAges = order === 'age' || order === 'dueDate';
  const conditions = compact([
    'balance > 0',
    village !== undefined && `village is nullif(?, '')`,
    customerId !== undefined && 'id = ?',
  ]);
  const parameters = [village, customerId].filter((value) => value !== undefined);
  const rows = await database.selectRows<DebtorRow>(
    `with recursive debtors as (
       select id, balance, village, dueDate from customers
       where ${conditions.join(' and ')}
       order by ${ORDER_SQL[needsAllAges ? 'amount' : order]}, id limit ?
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
     select id, owingSince, iif(dueDate < ${OWING_SINCE_DATE}, null, dueDate) as dueDate
     from debtors left join ages on debtorId = id
     order by ${ORDER_SQL[order]}, id limit ?`,
    [...parameters, needsAllAges ? NO_LIMIT : limit, limit],
  );
  const ids = rows.map((row) => row.id);
  const customers = await database.indexByIds('customers', ids);
  const hasHistory = (await getSyncState(database)).download === undefined;
  return rows.flatMap((row) => {
    const customer = customers[row.id];
    const owingSince = hasHistory ? (row.owingSince ?? undefined) : undefined;
    return customer ? { customer, owingSince, dueDate: row.dueDate ?? undefined } : [];
  });
}

/** Sums debts by village, the largest first. */
export function listVillageDebts(database: ShopDatabase): Promise<VillageDebt[]> {
  return database.selectRows(
    `select coalesce(village, '') as village, count(*) as debtorCount, sum(balance) as debt
     from customers where balance > 0 group by 1 order by debt desc`,
  );
}
