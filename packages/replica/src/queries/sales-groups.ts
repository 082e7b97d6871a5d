import type { TimeRange } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { NO_LIMIT } from './bounds.ts';
import type { Product } from './products.ts';
import { SALES_LINES_SQL, SALES_TOTALS_SQL } from './sales-totals.ts';

export const SALES_DIMENSIONS = ['product', 'category', 'customer', 'village'] as const;
export type SalesDimension = (typeof SALES_DIMENSIONS)[number];
export type SalesGroupOrder = 'total' | 'profit';

export interface SalesGroup {
  dimension: SalesDimension;
  /** An id, a category or a village. Empty for walk-in sales and where the field is not filled. */
  key: string;
  name: string;
  /** A product's spec or a customer's village. */
  detail: string;
  total: number;
  profit: number;
  /** Sold less returned. Quantities add up only within one product. */
  qty: number;
  product?: Product;
}

/** Maps each merged customer to the customer at the end of its chain of merges. */
const MERGE_ROOTS_SQL = `
  mergeRoots(id, rootId) as (
    select source.id, target.id
    from customers source cross join customers target on target.id = source.mergedIntoId
    where source.mergedIntoId > '' and target.mergedIntoId is null
    union all
    select source.id, rootId
    from mergeRoots cross join customers source on source.mergedIntoId = mergeRoots.id
  )`;

/** Each joins the subtotals `s` to the record `r` that names their group. */
const PRODUCT_SOURCE = { column: 'productId', join: 'left join products r on r.id = s.id' };
const CUSTOMER_SOURCE = {
  column: 'partyId',
  join: `left join mergeRoots m on m.id = s.id
         left join customers r on r.id = coalesce(m.rootId, s.id)`,
};

const GROUPINGS = {
  product: { ...PRODUCT_SOURCE, key: 's.id', name: 'r.name', detail: 'r.spec' },
  category: { ...PRODUCT_SOURCE, key: 'r.category', name: 'r.category', detail: 'null' },
  customer: { ...CUSTOMER_SOURCE, key: 'r.id', name: 'r.name', detail: 'r.village' },
  village: { ...CUSTOMER_SOURCE, key: 'r.village', name: 'r.village', detail: 'null' },
};

/** Lists sales by `dimension`, the largest `order` figure first. Merged customers count as one. */
export async function listSalesGroups(
  database: ShopDatabase,
  dimension: SalesDimension,
  { from, to }: TimeRange,
  { order = 'total', limit = NO_LIMIT }: { order?: SalesGroupOrder; limit?: number } = {},
): Promise<SalesGroup[]> {
  const { column, join, key, name, detail } = GROUPINGS[dimension];
  // Summing before the join reads each product or customer once, not once per line.
  // The unary plus keeps SQLite from scanning all history by the productId index to skip a sort.
  const rows = await database.selectRows<Omit<SalesGroup, 'dimension'>>(
    `with recursive ${MERGE_ROOTS_SQL},
     subtotals as (
       select l.${column} as id, ${SALES_TOTALS_SQL}, -sum(l.delta) as qty
       from stockLines l where l.at >= ? and l.at < ? and ${SALES_LINES_SQL} group by +l.${column}
     )
     select coalesce(${key}, '') as key, coalesce(${name}, '') as name,
            coalesce(${detail}, '') as detail,
            sum(s.total) as total, sum(s.profit) as profit, sum(s.qty) as qty
     from subtotals s ${join} group by 1 order by sum(s.${order}) desc, 1 limit ?`,
    [from, to, limit],
  );
  const productIds = dimension === 'product' ? rows.map((row) => row.key) : [];
  const products = await database.indexByIds('products', productIds);
  return rows.map((row) => ({ ...row, dimension, product: products[row.key] }));
}

function createCustomerCondition(rootCondition: string): string {
  return `coalesce(l.partyId, '') in (
    with recursive selected(key) as (select ?),
    parties(id) as (
      select '' from selected where key = ''
      union select id from selected, customers where +mergedIntoId is null and ${rootCondition}
      union select customers.id from parties cross join customers on mergedIntoId = parties.id
    )
    select id from parties)`;
}

/** Conditions on the stock lines `l` of one group. Each takes the group's key as its parameter. */
export const SALES_GROUP_CONDITIONS: Record<SalesDimension, string> = {
  product: 'l.productId = ?',
  category: '+l.productId in (select id from products where category = ?)',
  customer: createCustomerCondition('id = key'),
  village: createCustomerCondition(`coalesce(village, '') = key`),
};
