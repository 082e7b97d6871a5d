import type { SaleUnit, Visible } from '@books/ledger';
import { uniqBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { PARTY_IDS_SQL } from './parties.ts';
import { indexProducts, listProductsForBill } from './products.ts';
import type { Product } from './products.ts';
import { listActivePromotions } from './promotions.ts';
import type { SearchOptions } from './search.ts';

/** How many of a customer's newest sales are searched for their last prices. */
const PRICE_HISTORY_SALE_COUNT = 300;

/** Lists the products for a bill, with those of `pinnedIds` first and in that order. */
export async function listTillProducts(
  database: ShopDatabase,
  { pinnedIds, ...options }: SearchOptions & { pinnedIds: string[] },
): Promise<Product[]> {
  const productsById = await indexProducts(database, pinnedIds);
  const pinned = pinnedIds.flatMap((id) => productsById[id] ?? []);
  return uniqBy([...pinned, ...(await listProductsForBill(database, options))], ({ id }) => id);
}

/** The records that a bill is priced from. */
export interface PriceList {
  products: Record<string, Product>;
  promotions: Visible<'promotions'>[];
}

export async function getPriceList(
  database: ShopDatabase,
  productIds: string[],
): Promise<PriceList> {
  const [products, promotions] = await Promise.all([
    indexProducts(database, productIds),
    listActivePromotions(database),
  ]);
  return { products, promotions };
}

export interface LastPrice {
  productId: string;
  unit: SaleUnit;
  price: number;
  at: number;
}

/** Lists what a customer was last charged for each product and unit. Gifts do not count. */
export async function listLastPrices(
  database: ShopDatabase,
  customerId: string | undefined,
): Promise<LastPrice[]> {
  if (!customerId) return [];
  // With max(), SQLite takes the group's other columns from the row that holds the maximum.
  return database.selectRows<LastPrice>(
    `select value ->> 'productId' as productId, value ->> 'unit' as unit,
            value ->> 'price' as price, max(at) as at
     from (
       select lines, at from sales
       where customerId in (${PARTY_IDS_SQL}) and status = 'posted'
       order by +at desc limit ${PRICE_HISTORY_SALE_COUNT}
     ), json_each(lines)
     where price > 0 group by productId, unit`,
    [JSON.stringify([customerId])],
  );
}
