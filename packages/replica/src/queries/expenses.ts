import type { TimeRange, Visible } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';

export type Expense = Visible<'expenses'>;

export interface ExpenseCategoryTotal {
  category: string;
  total: number;
}

/** Lists expenses newest first, void ones included. */
export function listExpenses(
  database: ShopDatabase,
  { range, category, limit }: { range: TimeRange; category?: string; limit: number },
): Promise<Expense[]> {
  return database.listBySql(
    'expenses',
    `select * from expenses where at >= ? and at < ? and category = coalesce(?, category)
     order by at desc, createdAt desc limit ?`,
    [range.from, range.to, category ?? null, limit],
  );
}

/** Sums posted expenses by category, largest first. */
export function sumExpensesByCategory(
  database: ShopDatabase,
  { from, to }: TimeRange,
): Promise<ExpenseCategoryTotal[]> {
  return database.selectRows(
    `select category, sum(amount) as total from expenses
     where status = 'posted' and at >= ? and at < ? group by category order by total desc, category`,
    [from, to],
  );
}

/** Lists the categories in use, most frequent first. */
export async function listExpenseCategories(database: ShopDatabase): Promise<string[]> {
  const rows = await database.selectRows<{ category: string }>(
    `select category from expenses where status = 'posted'
     group by category order by count(*) desc, category limit 8`,
  );
  return rows.map(({ category }) => category);
}
