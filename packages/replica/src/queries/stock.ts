import type { Visible } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { indexLineProducts } from './documents.ts';
import { indexParties } from './parties.ts';
import { SALES_AMOUNT_SQL, SALES_LINES_SQL } from './sales-totals.ts';

/** A money figure is null when the member may not see it, or when there is nothing to sum. */
interface StockOverview {
  productCount: number;
  lowStockCount: number;
  archivedCount: number;
  stockValue: number | null;
  purchaseCount: number;
  purchaseTotal: number | null;
}

/** Sums the stock, and the purchases made since the instant `purchasesFrom`. */
export async function getStockOverview(
  database: ShopDatabase,
  purchasesFrom: number,
): Promise<StockOverview | undefined> {
  const [overview] = await database.selectRows<StockOverview>(
    `select * from
       (select count(*) filter (where not archived) as productCount,
               count(*) filter (where isLowStock and not archived) as lowStockCount,
               count(*) filter (where archived) as archivedCount,
               sum(stockValue) as stockValue
        from products),
       (select count(*) as purchaseCount, sum(total) as purchaseTotal
        from purchases where at >= ? and status = 'posted')`,
    [purchasesFrom],
  );
  return overview;
}

interface ProductSales {
  qty: number;
  amount: number;
  /** Null while the cost of any line is hidden or waits for a sync. */
  profit: number | null;
}

/** Sums all sales of one product, less its returns. */
export async function getProductSales(
  database: ShopDatabase,
  productId: string,
): Promise<ProductSales | undefined> {
  const [sales] = await database.selectRows<ProductSales>(
    `select coalesce(-sum(delta), 0) as qty,
            coalesce(sum(revenue), 0) as amount,
            iif(count(cost) = count(*), coalesce(sum(revenue - cost), 0), null) as profit
     from (select delta, cost, ${SALES_AMOUNT_SQL} as revenue from stockLines l
           where productId = ? and ${SALES_LINES_SQL})`,
    [productId],
  );
  return sales;
}

export type StockMovement = Visible<'stockLines'> & {
  partyName?: string;
  /** The product's stock once this line is applied. */
  stockAfter: number;
};

/** Lists the stock lines of one product, void ones too, newest first. */
export async function listStockMovements(
  database: ShopDatabase,
  productId: string,
  limit: number,
): Promise<StockMovement[]> {
  const lines = await database.listBySql(
    'stockLines',
    `select * from stockLines where productId = ?
     order by at desc, createdAt desc, coalesce(originalId, id) desc, status limit ?`,
    [productId, limit],
  );
  const partyIds = lines.map((line) => line.partyId);
  const parties = await indexParties(database, partyIds);
  let stock = (await database.findRecord('products', productId))?.stock ?? 0;
  return lines.map((line) => {
    const stockAfter = stock;
    if (line.status === 'posted') stock -= line.delta;
    return { ...line, stockAfter, partyName: parties[line.partyId ?? '']?.name };
  });
}

/** How many product names describe an adjustment in a list. */
const NAMED_LINE_COUNT = 2;

/** Lists losses, counts and opening stock, newest first. */
export async function listAdjustments(database: ShopDatabase, limit: number) {
  const adjustments = await database.listRecords(
    'adjustments',
    Q.sortBy('at', Q.desc),
    Q.take(limit),
  );
  const listNamedIds = ({ lines }: Visible<'adjustments'>) =>
    lines.slice(0, NAMED_LINE_COUNT).map((line) => line.productId);
  const products = await database.indexByIds('products', adjustments.flatMap(listNamedIds));
  return adjustments.map((adjustment) => ({
    ...adjustment,
    products: listNamedIds(adjustment).flatMap((id) => products[id] ?? []),
  }));
}

/** Reads an adjustment with the products of its lines. */
export async function getAdjustment(database: ShopDatabase, id: string | undefined) {
  const adjustment = await database.findRecord('adjustments', id);
  return adjustment && { adjustment, products: await indexLineProducts(database, [adjustment]) };
}

/** Reads a transfer with its two products. */
export async function getTransfer(database: ShopDatabase, id: string | undefined) {
  const transfer = await database.findRecord('transfers', id);
  const source = await database.findRecord('products', transfer?.sourceProductId);
  const target = await database.findRecord('products', transfer?.targetProductId);
  return transfer && source && target && { transfer, source, target };
}
