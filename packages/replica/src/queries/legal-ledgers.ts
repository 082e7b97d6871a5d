import { listStockMoveIds } from '@books/ledger';
import type { ProductKind, StockLineKind, TimeRange, Visible } from '@books/ledger';
import { uniq } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { loadBuyers } from './buyers.ts';
import type { Buyer } from './buyers.ts';
import { readHistoryPages } from './pages.ts';
import type { Product } from './products.ts';

type StockLine = Visible<'stockLines'>;
export type LedgerSide = 'purchases' | 'sales';

export interface LedgerFilter {
  side: LedgerSide;
  productKinds: readonly ProductKind[];
  range: TimeRange;
}

export interface LegalLedgerRow {
  line: StockLine;
  product: Product;
  /** Negative for a return. */
  qty: number;
  lots: string[];
  createdBy: string;
  supplier?: Visible<'suppliers'>;
  buyer?: Buyer;
}

const LINE_KINDS: Record<LedgerSide, StockLineKind[]> = {
  purchases: ['purchase', 'purchaseReturn'],
  sales: ['sale', 'saleReturn'],
};

/** The unary plus keeps SQLite on the index of `at`, which also gives the order. */
const LINE_CONDITION = `at < ? and status = 'posted' and kind in (select value from json_each(?))
  and +productId in (select id from products where kind in (select value from json_each(?)))`;

function listParameters({ side, productKinds, range }: LedgerFilter) {
  return [range.to, JSON.stringify(LINE_KINDS[side]), JSON.stringify(productKinds)];
}

/** Lists a ledger's newest rows, for the screen. */
export async function listLegalLedgerRows(
  database: ShopDatabase,
  filter: LedgerFilter,
  limit: number,
): Promise<LegalLedgerRow[]> {
  const sql = `select * from stockLines where at >= ? and ${LINE_CONDITION} order by at desc, id limit ?`;
  const parameters = [filter.range.from, ...listParameters(filter), limit];
  return createRows(database, await database.listBySql('stockLines', sql, parameters));
}

/** Reads a whole ledger, oldest first. */
export async function* readLedgerPages(
  database: ShopDatabase,
  filter: LedgerFilter,
): AsyncGenerator<LegalLedgerRow[]> {
  const pageFilter = {
    from: filter.range.from,
    condition: LINE_CONDITION,
    parameters: listParameters(filter),
  };
  for await (const lines of readHistoryPages(database, 'stockLines', pageFilter))
    yield await createRows(database, lines);
}

/** Counts a ledger's rows, and lists the products and suppliers that they name. */
export async function getLedgerSummary(database: ShopDatabase, filter: LedgerFilter) {
  const [{ rowCount = 0, productIds = '[]', supplierIds = '[]' } = {}] = await database.selectRows<{
    rowCount: number;
    productIds: string;
    supplierIds: string;
  }>(
    `select count(*) as rowCount, json_group_array(distinct productId) as productIds,
       json_group_array(distinct partyId) filter (where kind = 'purchase') as supplierIds
     from stockLines where at >= ? and ${LINE_CONDITION}`,
    [filter.range.from, ...listParameters(filter)],
  );
  return {
    rowCount,
    products: await database.listByIds('products', JSON.parse(productIds)),
    suppliers: await database.listByIds('suppliers', JSON.parse(supplierIds)),
  };
}

async function createRows(database: ShopDatabase, lines: StockLine[]): Promise<LegalLedgerRow[]> {
  const listDocumentIds = (kind: StockLineKind) =>
    lines.filter((line) => line.kind === kind).map((line) => line.documentId);
  const purchases = await database.indexByIds('purchases', listDocumentIds('purchase'));
  const purchaseReturns = await database.indexByIds(
    'purchaseReturns',
    listDocumentIds('purchaseReturn'),
  );
  const saleReturns = await database.indexByIds('saleReturns', listDocumentIds('saleReturn'));
  const returnedSaleIds = Object.values(saleReturns).map(({ saleId }) => saleId);
  const sales = await database.indexByIds('sales', [
    ...listDocumentIds('sale'),
    ...returnedSaleIds,
  ]);
  const getBuyer = await loadBuyers(database, [
    ...Object.values(sales),
    ...Object.values(saleReturns),
  ]);
  const products = await database.indexByIds(
    'products',
    lines.map((line) => line.productId),
  );
  const suppliers = await database.indexByIds(
    'suppliers',
    lines.map((line) => line.partyId),
  );
  const listLots = await loadLots(database, lines);

  return lines.flatMap((line) => {
    const { documentId, kind, qty, partyId = '' } = line;
    const product = products[line.productId];
    const saleReturn = saleReturns[documentId];
    const document =
      sales[documentId] ?? saleReturn ?? purchases[documentId] ?? purchaseReturns[documentId];
    // A device that is still downloading history can hold a line without its document.
    if (!product || !document) return [];
    const buyerSource = sales[saleReturn?.saleId ?? documentId] ?? saleReturn;
    return {
      line,
      product,
      qty: kind === 'sale' || kind === 'purchase' ? qty : -qty,
      lots: listLots(line),
      createdBy: (document.original ?? document).createdBy,
      supplier: suppliers[partyId],
      buyer: buyerSource && getBuyer(buyerSource),
    };
  });
}

/** Returns a function that gives the lots that a line moved. A sale's takings include late settlements. */
async function loadLots(
  database: ShopDatabase,
  lines: StockLine[],
): Promise<(line: StockLine) => string[]> {
  const returnLines = lines.filter(
    ({ kind }) => kind === 'saleReturn' || kind === 'purchaseReturn',
  );
  const returnMoves = await database.listByIds('stockMoves', returnLines.flatMap(listStockMoveIds));
  const listBatchIds = (line: StockLine) =>
    [...line.takings, ...returnMoves.filter(({ lineId }) => lineId === line.id)].map(
      ({ batchId }) => batchId,
    );
  const batches = await database.indexByIds('batches', lines.flatMap(listBatchIds));
  return (line) =>
    line.lot ? [line.lot] : uniq(listBatchIds(line).flatMap((id) => batches[id]?.lot || []));
}
