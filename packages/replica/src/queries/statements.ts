import type { LedgerAccount, TimeRange, Visible } from '@books/ledger';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { getCustomer } from './customers.ts';
import type { Customer } from './customers.ts';
import { loadDocuments } from './documents.ts';
import type { ProductsById, TaggedDocument } from './documents.ts';
import { listPartyIds } from './parties.ts';

type Entry = Visible<'entries'>;

export interface Statement {
  customer: Customer;
  openingBalance: number;
  closingBalance: number;
  /** The period's posted documents, oldest first, each with its change and the balance after it. */
  rows: { document: TaggedDocument; change: number; balance: number }[];
  /** Debits less credits in the period. */
  accountTotals: Partial<Record<LedgerAccount, number>>;
  products: ProductsById;
}

const POSTED_ENTRIES = `entries indexed by "entries(partyId, account, at)"
  where partyId in (select value from json_each(?)) and status = 'posted'`;

/** Sums the customer's history, so the result is wrong while that is still downloading. */
export async function getStatement(
  database: ShopDatabase,
  customerId: string | undefined,
  { from, to }: TimeRange,
): Promise<Statement | undefined> {
  const customer = await getCustomer(database, customerId);
  if (!customer) return undefined;
  const partyIds = JSON.stringify(await listPartyIds(database, customer.id));
  const [opening] = await database.selectRows<{ balance: number | null }>(
    `select sum(amount) as balance from ${POSTED_ENTRIES} and account = 'receivable' and at < ?`,
    [partyIds, from],
  );
  const entries = await database.listBySql(
    'entries',
    `select * from ${POSTED_ENTRIES} and at >= ? and at < ? order by at, createdAt, id`,
    [partyIds, from, to],
  );
  const { documents, products } = await loadDocuments(database, entries);

  const openingBalance = opening?.balance ?? 0;
  const rows: Statement['rows'] = [];
  let balance = openingBalance;
  for (const [id, group] of Object.entries(groupBy(entries, (entry) => entry.documentId))) {
    const change = sumAmounts(group.filter((entry) => entry.account === 'receivable'));
    balance += change;
    if (documents[id]) rows.push({ document: documents[id], change, balance });
  }
  const entriesByAccount = groupBy(entries, (entry) => entry.account);
  const accountTotals = mapValues(entriesByAccount, sumAmounts);
  return { customer, openingBalance, closingBalance: balance, rows, accountTotals, products };
}

function sumAmounts(entries: Entry[]): number {
  return sumBy(entries, (entry) => entry.amount);
}
