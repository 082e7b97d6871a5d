import type { DocumentCollection, MobileChannel, PaymentMethod, TimeRange } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';

export const DAY_CLOSE_ACCOUNTS = ['money', 'sales', 'receivable'] as const;
export type DayCloseAccount = (typeof DAY_CLOSE_ACCOUNTS)[number];

/** The entries of one account, document type, payment method and member. */
export interface DayCloseRow {
  account: DayCloseAccount;
  collection: DocumentCollection;
  /** Set on the `money` account. A mobile payment is named by its channel, if it has one. */
  tender: PaymentMethod | MobileChannel | null;
  createdBy: string;
  /** The net debit: money received is positive, and money paid out is negative. */
  amount: number;
}

/** The `tender` of the entry `l`. */
export const ENTRY_TENDER_SQL = 'coalesce(l.channel, l.method)';

/** Without `createdBy`, lists the rows of every member. */
export function listDayCloseRows(
  database: ShopDatabase,
  { from, to }: TimeRange,
  createdBy?: string,
): Promise<DayCloseRow[]> {
  return database.selectRows(
    `select account, collection, ${ENTRY_TENDER_SQL} as tender, createdBy, sum(amount) as amount
     from entries l
     where account in (select value from json_each(?)) and at >= ? and at < ?
       and status = 'posted' and createdBy = coalesce(?, createdBy)
     group by account, collection, tender, createdBy`,
    [JSON.stringify(DAY_CLOSE_ACCOUNTS), from, to, createdBy ?? null],
  );
}
