import { DAY_MS, getBuyerRequirement, KINDS_REQUIRING_BUYER } from '@books/ledger';
import type { BuyerRequirement, Visible } from '@books/ledger';
import { groupBy, intersection } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { ALL_TIME } from './bounds.ts';
import type { Customer } from './customers.ts';
import type { Sale } from './sales.ts';

/** A sale, or a return that names none. */
type BuyerSource = Pick<Sale, 'id' | 'original' | 'customerId'>;
export type BuyerRecord = Visible<'buyerRecords'>;

/** A sale's buyer records merged, later over earlier, and laid over its customer. */
export interface Buyer extends Partial<
  Pick<BuyerRecord, 'name' | 'phone' | 'idNumber' | 'crop' | 'purpose'>
> {
  hasIdNumber: boolean;
  customer?: Customer;
  records: BuyerRecord[];
}

export interface SaleBuyerView {
  sale: Sale;
  buyer: Buyer;
  requirement: BuyerRequirement;
  /** The sale's products that require a buyer. */
  products: Visible<'products'>[];
}

/** Loads the buyers of `sales`, and returns a function that gives each one's. */
export async function loadBuyers(
  database: ShopDatabase,
  sales: BuyerSource[],
): Promise<(sale: BuyerSource) => Buyer> {
  const getOriginalId = (sale: BuyerSource) => (sale.original ?? sale).id;
  const records = await database.listBySql(
    'buyerRecords',
    `select * from buyerRecords where saleId in (select value from json_each(?))
       and status = 'posted' order by createdAt, id`,
    [JSON.stringify(sales.map(getOriginalId))],
  );
  const recordsBySaleId = groupBy(records, (record) => record.saleId);
  const getCustomer = await loadCurrentCustomers(
    database,
    sales.map((sale) => sale.customerId),
  );
  return (sale) =>
    mergeBuyer(recordsBySaleId[getOriginalId(sale)] ?? [], getCustomer(sale.customerId));
}

/** Loads customers, and returns a function that gives each one or the one it was merged into. */
async function loadCurrentCustomers(
  database: ShopDatabase,
  ids: (string | undefined)[],
): Promise<(id: string | undefined) => Customer | undefined> {
  if (ids.length === 0) return () => undefined;
  const customers = await database.indexByIds('customers', ids);
  const targetIds = Object.values(customers).flatMap((customer) => customer.mergedIntoId ?? []);
  const getTarget = await loadCurrentCustomers(database, targetIds);
  return (id = '') => getTarget(customers[id]?.mergedIntoId) ?? customers[id];
}

function mergeBuyer(records: BuyerRecord[], customer: Customer | undefined): Buyer {
  const getLatest = (field: 'name' | 'phone' | 'idNumber' | 'crop' | 'purpose') =>
    records
      .map((record) => record[field])
      .filter(Boolean)
      .at(-1);
  return {
    name: getLatest('name') ?? customer?.name,
    phone: getLatest('phone') ?? customer?.phone,
    idNumber: getLatest('idNumber'),
    hasIdNumber: records.some((record) => record.hasIdNumber),
    crop: getLatest('crop'),
    purpose: getLatest('purpose'),
    customer,
    records,
  };
}

export async function getSaleBuyerView(
  database: ShopDatabase,
  saleId: string | undefined,
): Promise<SaleBuyerView | undefined> {
  return (await createViews(database, await database.listByIds('sales', [saleId])))[0];
}

/** Like getSaleBuyerView, for the latest correction of the sale. */
export async function getCurrentSaleBuyerView(
  database: ShopDatabase,
  saleId: string | undefined,
): Promise<SaleBuyerView | undefined> {
  const view = await getSaleBuyerView(database, saleId);
  return view?.sale.replacedBy ? getCurrentSaleBuyerView(database, view.sale.replacedBy) : view;
}

/**
 * `isBuyerComplete`, negated, in SQL. The unary plus keeps SQLite on the index of `at`, which is
 * enough to rule out all but the lines of regulated products.
 */
const INCOMPLETE_SALE_IDS_SQL = `
  with regulated as materialized (
    select id, kind from products where kind in (select value from json_each(?3))
  )
  select sale.id from stockLines line
  cross join products product on product.id = line.productId
  cross join sales sale on sale.id = line.documentId
  where exists (select 1 from regulated) and line.at >= ?1 and line.at < ?2
    and line.kind = 'sale' and line.status = 'posted'
    and iif(line.partyId is null,
      +line.productId in (select id from regulated),
      +line.productId in (select id from regulated where kind = 'restrictedPesticide'))
    and (
      select case when product.kind = 'restrictedPesticide'
        then max(hasIdNumber) and max(crop) > '' and max(purpose) > '' else count(*) > 0 end
      from buyerRecords
      where saleId = coalesce(json_extract(sale.original, '$.id'), sale.id) and status = 'posted'
    ) is not 1`;

const SEARCH_PERIOD_DAYS = [7, 60, 365, Infinity];

/** Lists the posted sales whose buyer details are incomplete, newest first. */
export async function listSalesMissingBuyer(
  database: ShopDatabase,
  { limit }: { limit: number },
): Promise<SaleBuyerView[]> {
  const sql = `select * from sales where id in (${INCOMPLETE_SALE_IDS_SQL}) order by at desc limit ?4`;
  const [newest] = await database.selectRows<{ at: number | null }>(
    'select max(at) as at from sales',
  );
  const sales: Sale[] = [];
  let { to } = ALL_TIME;
  // The query reads its whole period, so older periods are read only if the page is not full yet.
  for (const dayCount of SEARCH_PERIOD_DAYS) {
    const from = Math.max((newest?.at ?? 0) - dayCount * DAY_MS, ALL_TIME.from);
    const parameters = [from, to, JSON.stringify(KINDS_REQUIRING_BUYER), limit - sales.length];
    sales.push(...(await database.listBySql('sales', sql, parameters)));
    if (sales.length === limit) break;
    to = from;
  }
  return createViews(database, sales);
}

/** Counts such sales of `productKinds` between the times `from` and `to`. */
export async function countSalesMissingBuyer(
  database: ShopDatabase,
  from = ALL_TIME.from,
  to = ALL_TIME.to,
  productKinds = KINDS_REQUIRING_BUYER,
): Promise<number> {
  const [row] = await database.selectRows<{ saleCount: number }>(
    `select count(distinct id) as saleCount from (${INCOMPLETE_SALE_IDS_SQL})`,
    [from, to, JSON.stringify(intersection(productKinds, KINDS_REQUIRING_BUYER))],
  );
  return row?.saleCount ?? 0;
}

async function createViews(database: ShopDatabase, sales: Sale[]): Promise<SaleBuyerView[]> {
  const getBuyer = await loadBuyers(database, sales);
  const productIds = sales.flatMap((sale) => sale.lines.map((line) => line.productId));
  const regulatedProducts = (await database.listByIds('products', productIds)).filter(({ kind }) =>
    KINDS_REQUIRING_BUYER.includes(kind),
  );
  return sales.map((sale) => {
    const products = regulatedProducts.filter(({ id }) =>
      sale.lines.some((line) => line.productId === id),
    );
    return { sale, buyer: getBuyer(sale), requirement: getBuyerRequirement(products), products };
  });
}
