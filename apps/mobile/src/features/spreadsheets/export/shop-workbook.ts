import type { Visible } from '@books/ledger';
import { listAllRecords, listCatalog } from '@books/replica/queries/pages';
import { t } from '@lingui/core/macro';
import { keyBy, sortBy } from 'es-toolkit';
import { formatDateTime } from '@/i18n/formats';
import { createColumn, createWorksheet } from '../worksheet';
import type { PagedWorksheet, Worksheet } from '../worksheet';
import { createCatalogSheet } from './catalog-sheets';
import type { CatalogSheetOptions } from './catalog-sheets';
import { createExpenseSheet, createStockMovementSheet } from './history-sheets';
import type { HistorySource } from './history-sheets';
import { listCustomerSheets, listSaleSheets } from './sale-sheets';
import { createSharedColumns } from './shop-columns';
import { listSupplierSheets } from './supplier-sheets';

type Promotion = Visible<'promotions'>;

interface ShopSource extends Pick<HistorySource, 'database' | 'hasPermission'> {
  shop: Visible<'shops'>;
}

function indexById<Row extends { id: string }>(records: Row[]): Record<string, Row> {
  return keyBy(records, ({ id }) => id);
}

/** Lists a sheet for everything that the member may see. History is read as the file is written. */
export async function listShopSheets(
  { shop, database, hasPermission }: ShopSource,
  options: CatalogSheetOptions,
): Promise<(Worksheet | PagedWorksheet)[]> {
  const products = await listCatalog(database, 'products');
  const customers = await listCatalog(database, 'customers');
  const suppliers = await listCatalog(database, 'suppliers');
  const catalog = {
    shop,
    members: indexById(await listAllRecords(database, 'members')),
    products: indexById(products),
    customers: indexById(customers),
    suppliers: indexById(suppliers),
  };
  const source = { database, hasPermission, catalog, columns: createSharedColumns(catalog) };
  return [
    createCatalogSheet('products', products, options),
    createCatalogSheet('customers', customers, options),
    ...listSaleSheets(source),
    ...listCustomerSheets(source),
    ...(hasPermission('purchase')
      ? [createCatalogSheet('suppliers', suppliers, options), ...listSupplierSheets(source)]
      : []),
    createStockMovementSheet(source),
    await createBatchSheet(source),
    await createPromotionSheet(source),
    ...(hasPermission('owner') ? [createExpenseSheet(source)] : []),
  ];
}

async function createBatchSheet({
  database,
  catalog,
  columns,
  hasPermission,
}: HistorySource): Promise<Worksheet> {
  const batches = (await listAllRecords(database, 'batches')).filter(
    ({ qtyLeft }) => qtyLeft !== 0,
  );
  return createWorksheet<Visible<'batches'>>({
    name: t`Batches in stock`,
    rows: sortBy(batches, ['receivedAt']),
    columns: [
      createColumn(t`Time`, 'dateTime', ({ receivedAt }) =>
        formatDateTime(receivedAt, catalog.shop),
      ),
      ...columns.product,
      columns.supplier,
      createColumn(t`Quantity`, 'quantity', ({ qtyLeft }) => qtyLeft),
      columns.stockUnit,
      hasPermission('viewCost') &&
        createColumn(t`Stock value`, 'money', ({ costLeft }) => costLeft),
      ...columns.lot,
    ],
  });
}

async function createPromotionSheet({ database, columns }: HistorySource): Promise<Worksheet> {
  const promotions = sortBy(await listAllRecords(database, 'promotions'), ['start']);
  return createWorksheet<Promotion & Promotion['items'][number]>({
    name: t`Promotions`,
    rows: promotions.flatMap((promotion) =>
      promotion.items.map((item) => ({ ...promotion, ...item })),
    ),
    columns: [
      createColumn(t`Promotion`, 'text', ({ name }) => name),
      createColumn(t`Status`, 'text', ({ active }) => (active ? t`Switched on` : t`Switched off`)),
      createColumn(t`Start date`, 'date', ({ start }) => start),
      createColumn(t`End date`, 'date', ({ end }) => end),
      ...columns.product,
      createColumn(t`Pack price`, 'money', ({ packPrice }) => packPrice || undefined),
      createColumn(t`Loose price`, 'money', ({ loosePrice }) => loosePrice || undefined),
    ],
  });
}
