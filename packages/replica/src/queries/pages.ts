import type { DocumentCollection, Visible, VisibleRecords } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';
import type { SqlValue } from '../storage/sql-driver.ts';

const PAGE_SIZE = 500;

type CatalogTable = 'products' | 'customers' | 'suppliers' | 'promotions' | 'batches' | 'members';
export type HistoryTable = DocumentCollection | 'stockLines';

interface PageFilter {
  /** Trusted SQL. Values go in `parameters`. */
  condition?: string;
  parameters?: SqlValue[];
  /** The earliest `at`. */
  from?: number;
}

/** Reads history oldest first. Each page is one indexed query, so selling can go on in between. */
export async function* readHistoryPages<Name extends HistoryTable>(
  database: ShopDatabase,
  table: Name,
  { condition = 'true', parameters = [], from = 0 }: PageFilter = {},
): AsyncGenerator<VisibleRecords[Name][]> {
  const sql = `select * from ${table} where (at, id) > (?, ?) and ${condition} order by at, id limit ${PAGE_SIZE}`;
  let cursor: { at: number; id: string } | undefined = { at: from, id: '' };
  while (cursor) {
    const page: VisibleRecords[Name][] = await database.listBySql(table, sql, [
      cursor.at,
      cursor.id,
      ...parameters,
    ]);
    cursor = page.at(-1);
    if (cursor) yield page;
  }
}

/** Lists a whole table in several small queries, because one large result blocks the interface. */
export async function listAllRecords<Name extends CatalogTable>(
  database: ShopDatabase,
  table: Name,
): Promise<Visible<Name>[]> {
  const sql = `select * from ${table} where id > ? order by id limit ${PAGE_SIZE}`;
  const records: Visible<Name>[] = [];
  for (;;) {
    const page = await database.listBySql(table, sql, [records.at(-1)?.id ?? '']);
    if (page.length === 0) return records;
    records.push(...(page as Visible<Name>[]));
  }
}

/** Lists all products or people in the order of the app's lists: by pinyin. */
export async function listCatalog<Name extends 'products' | 'customers' | 'suppliers'>(
  database: ShopDatabase,
  table: Name,
): Promise<Visible<Name>[]> {
  const records = new Map(
    (await listAllRecords(database, table)).map((record) => [record.id, record]),
  );
  const order = await database.selectRows<{ id: string }>(
    `select id from ${table} order by searchKey`,
  );
  return order.flatMap(({ id }) => records.get(id) ?? []);
}

/** Reads the stock lines that are neither sales nor purchases. */
export function readOtherStockLinePages(database: ShopDatabase) {
  return readHistoryPages(database, 'stockLines', {
    condition: "kind not in ('sale', 'purchase')",
  });
}
