import type { TimeRange, Visible } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import type { ShopDatabase } from '../storage/shop-database.ts';
import type { Customer } from './customers.ts';
import type { Product } from './products.ts';

export type Sale = Visible<'sales'>;

export interface SaleView {
  sale: Sale;
  customer: Customer | undefined;
  products: Record<string, Product>;
}

export async function listSales(
  database: ShopDatabase,
  { range, limit }: { range?: TimeRange; limit: number },
): Promise<SaleView[]> {
  const conditions = range ? [Q.where('at', Q.between(range.from, range.to - 1))] : [];
  return createViews(
    database,
    await database.list('sales', ...conditions, Q.sortBy('at', Q.desc), Q.take(limit)),
  );
}

export async function getSaleView(
  database: ShopDatabase,
  saleId: string,
): Promise<SaleView | undefined> {
  return (await createViews(database, await database.listByIds('sales', [saleId])))[0];
}

async function createViews(database: ShopDatabase, sales: Sale[]): Promise<SaleView[]> {
  const customers = await database.indexByIds(
    'customers',
    sales.map((sale) => sale.customerId),
  );
  const productIds = sales.flatMap((sale) => sale.lines.map((line) => line.productId));
  const products = await database.indexByIds('products', productIds);
  return sales.map((sale) => ({ sale, customer: customers[sale.customerId ?? ''], products }));
}
