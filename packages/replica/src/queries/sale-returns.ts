import { getReturnedQty } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { getCustomer } from './customers.ts';
import type { Customer } from './customers.ts';
import { indexLineProducts } from './documents.ts';
import { PARTY_IDS_SQL } from './parties.ts';
import type { Product } from './products.ts';
import { getSaleView, indexDocumentCustomers } from './sales.ts';
import type { Sale, SaleReturn, SaleView } from './sales.ts';

export interface SaleReturnView {
  saleReturn: SaleReturn;
  customer: Customer | undefined;
  products: Record<string, Product>;
  /** Undefined for a return without an original document. */
  source: SaleView | undefined;
}

export async function getSaleReturnView(
  database: ShopDatabase,
  returnId: string,
): Promise<SaleReturnView | undefined> {
  const saleReturn = await database.findRecord('saleReturns', returnId);
  return (
    saleReturn && {
      saleReturn,
      customer: await getCustomer(database, saleReturn.customerId),
      products: await indexLineProducts(database, [saleReturn]),
      source: await getSaleView(database, saleReturn.saleId),
    }
  );
}

export interface SoldLine {
  sale: Sale;
  lineIndex: number;
  line: Sale['lines'][number];
  returnedQty: number;
  product: Product | undefined;
  customer: Customer | undefined;
}

interface SoldLineFilter {
  customerId?: string;
  productId?: string;
  /** The number of sales to read. */
  limit: number;
}

/** Lists the lines of posted sales that a return could start from, newest first. */
export async function listSoldLines(
  database: ShopDatabase,
  filter: SoldLineFilter,
): Promise<SoldLine[]> {
  const sales = await listPostedSales(database, filter);
  const products = await indexLineProducts(database, sales);
  const customers = await indexDocumentCustomers(database, sales);
  const returns = await database.listByIds(
    'saleReturns',
    sales.flatMap((sale) => sale.returnIds ?? []),
  );
  return sales
    .flatMap((sale) =>
      sale.lines.map((line, lineIndex) => ({
        sale,
        lineIndex,
        line,
        returnedQty: getReturnedQty(
          returns.filter(({ saleId }) => saleId === sale.id),
          lineIndex,
        ),
        product: products[line.productId],
        customer: customers[sale.customerId ?? ''],
      })),
    )
    .filter(({ line }) => !filter.productId || line.productId === filter.productId);
}

function listPostedSales(
  database: ShopDatabase,
  { customerId, productId = '', limit }: SoldLineFilter,
): Promise<Sale[]> {
  const matchCustomer = (column: string) =>
    customerId ? `${column} in (${PARTY_IDS_SQL})` : 'true';
  const condition = productId
    ? `id in (
         select documentId from stockLines
         where productId = ?2 and kind = 'sale' and status = 'posted' and ${matchCustomer('partyId')}
         order by at desc limit ?3)`
    : `status = 'posted' and ${matchCustomer('customerId')}`;
  const sql = `select * from sales where ${condition} order by at desc limit ?3`;
  return database.listBySql('sales', sql, [JSON.stringify([customerId]), productId, limit]);
}
