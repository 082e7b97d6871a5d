import type { Requirement, VisibleRecords } from '@books/ledger';
import type { ShopDatabase } from '@books/replica';
import { readHistoryPages, readOtherStockLinePages } from '@books/replica/queries/pages';
import type { HistoryTable } from '@books/replica/queries/pages';
import { t } from '@lingui/core/macro';
import { getDocumentName } from '@/features/documents/document-links';
import { getTenderName } from '@/features/documents/tenders';
import { getUnitName } from '@/i18n/formats';
import { createColumn, createPagedWorksheet } from '../worksheet';
import type { PagedWorksheet, SheetColumn } from '../worksheet';
import type { SharedColumns, ShopCatalog } from './shop-columns';

type DocumentLine<Document extends { lines: object[] }> = Document & Document['lines'][number];

export interface HistorySource {
  database: ShopDatabase;
  catalog: ShopCatalog;
  columns: SharedColumns;
  hasPermission: (requirement: Requirement) => boolean;
}

function createDocumentSheet<Name extends Exclude<HistoryTable, 'stockLines'>>(
  source: HistorySource,
  table: Name,
  columns: (SheetColumn<VisibleRecords[Name]> | false)[],
  name = getDocumentName(table),
): PagedWorksheet {
  const { leading, trailing } = source.columns;
  return createPagedWorksheet<VisibleRecords[Name]>({
    name,
    pages: readHistoryPages(source.database, table),
    columns: [...leading, ...columns, ...trailing],
  });
}

/** Gives each line the fields of its document too. */
async function* readLinePages<Document extends { lines: object[] }>(
  pages: AsyncIterable<Document[]>,
): AsyncGenerator<DocumentLine<Document>[]> {
  for await (const documents of pages) {
    yield documents.flatMap((document) => document.lines.map((line) => ({ ...document, ...line })));
  }
}

/** Names a kind of balance change or of stock movement. */
function getKindLabel(
  kind: VisibleRecords['customerAdjustments' | 'supplierAdjustments' | 'stockLines']['kind'],
): string {
  return {
    opening: t`Opening figure`,
    writeOff: t`Debt written off`,
    surcharge: t`Surcharge`,
    refund: t`Refund`,
    rebate: t`Rebate`,
    sale: t`Sale`,
    saleReturn: t`Customer return`,
    purchase: t`Purchase`,
    purchaseReturn: t`Supplier return`,
    loss: t`Stock loss`,
    count: t`Stock-take`,
    transferOut: t`Transferred out`,
    transferIn: t`Transferred in`,
  }[kind];
}

export function listSaleSheets(source: HistorySource): PagedWorksheet[] {
  const { leading, trailing, receipt, customer, product, tender, stockUnit } = source.columns;
  const canViewProfit = source.hasPermission('viewProfit');
  return [
    createDocumentSheet(source, 'sales', [
      receipt,
      ...customer,
      createColumn(t`Discount`, 'money', (sale) => sale.discount),
      createColumn(t`Total`, 'money', (sale) => sale.total),
      createColumn(t`Amount received`, 'money', (sale) => sale.paid),
      tender,
      createColumn(
        t`Second method`,
        'text',
        ({ secondPayment }) => secondPayment && getTenderName(secondPayment),
      ),
      createColumn(t`Received by second method`, 'money', (sale) => sale.secondPayment?.amount),
      canViewProfit && createColumn(t`Cost`, 'money', (sale) => sale.cost),
      canViewProfit && createColumn(t`Profit`, 'money', (sale) => sale.profit),
      createColumn(t`Collected by`, 'text', (sale) => sale.collectedBy),
    ]),
    createPagedWorksheet<DocumentLine<VisibleRecords['sales']>>({
      name: t`Sale lines`,
      pages: readLinePages(readHistoryPages(source.database, 'sales')),
      columns: [
        ...leading,
        receipt,
        ...customer,
        ...product,
        createColumn(t`Quantity`, 'quantity', (line) => line.qty),
        stockUnit,
        createColumn(t`Unit price`, 'money', (line) => line.price),
        createColumn(t`Priced per`, 'text', (line) =>
          getUnitName(line.unit, source.catalog.products[line.productId]),
        ),
        createColumn(t`Amount after discount`, 'money', (line) => line.netAmount),
        canViewProfit && createColumn(t`Cost`, 'money', (line) => line.cost),
        ...trailing,
      ],
    }),
  ];
}

export function listCustomerSheets(source: HistorySource): PagedWorksheet[] {
  const { receipt, customer, tender } = source.columns;
  const { customers } = source.catalog;
  return [
    createDocumentSheet(source, 'saleReturns', [
      receipt,
      ...customer,
      createColumn(t`Total`, 'money', ({ total }) => total),
      createColumn(t`Refund`, 'money', ({ refund }) => refund),
      tender,
      source.hasPermission('viewProfit') && createColumn(t`Cost`, 'money', ({ cost }) => cost),
      createColumn(t`Original document ID`, 'text', ({ saleId }) => saleId),
    ]),
    createDocumentSheet(source, 'repayments', [
      receipt,
      ...customer,
      createColumn(t`Amount`, 'money', ({ amount }) => amount),
      createColumn(t`Debt written off`, 'money', ({ forgiven }) => forgiven),
      tender,
    ]),
    createDocumentSheet(
      source,
      'customerAdjustments',
      [
        ...customer,
        createColumn(t`Type`, 'text', ({ kind }) => getKindLabel(kind)),
        createColumn(t`Amount`, 'money', ({ amount }) => amount),
        tender,
      ],
      t`Customer balance changes`,
    ),
    createDocumentSheet(source, 'customerMerges', [
      createColumn(t`Customer`, 'text', ({ sourceId }) => customers[sourceId]?.name),
      createColumn(t`Merged into`, 'text', ({ targetId }) => customers[targetId]?.name),
    ]),
    createDocumentSheet(source, 'buyerRecords', [
      createColumn(t`Buyer's name`, 'text', ({ name }) => name),
      createColumn(t`Buyer's phone`, 'text', ({ phone }) => phone),
      source.hasPermission('owner') &&
        createColumn(t`ID number`, 'text', ({ idNumber }) => idNumber),
      createColumn(t`Crop`, 'text', ({ crop }) => crop),
      createColumn(t`Purpose`, 'text', ({ purpose }) => purpose),
      createColumn(t`Original document ID`, 'text', ({ saleId }) => saleId),
    ]),
  ];
}

export function listSupplierSheets(source: HistorySource): PagedWorksheet[] {
  const { leading, trailing, supplier, product, tender, lot } = source.columns;
  const canViewCost = source.hasPermission('viewCost');
  return [
    createDocumentSheet(source, 'purchases', [
      supplier,
      canViewCost && createColumn(t`Freight`, 'money', ({ freight }) => freight),
      canViewCost && createColumn(t`Total`, 'money', ({ total }) => total),
      canViewCost && createColumn(t`Paid to supplier`, 'money', ({ paid }) => paid),
      tender,
    ]),
    createPagedWorksheet<DocumentLine<VisibleRecords['purchases']>>({
      name: t`Purchase lines`,
      pages: readLinePages(readHistoryPages(source.database, 'purchases')),
      columns: [
        ...leading,
        supplier,
        ...product,
        createColumn(t`Quantity`, 'number', (line) => line.packs),
        createColumn(t`Unit`, 'text', (line) => source.catalog.products[line.productId]?.packUnit),
        canViewCost && createColumn(t`Unit price`, 'money', (line) => line.packCost),
        canViewCost && createColumn(t`Amount with freight`, 'money', (line) => line.amount),
        ...lot,
        ...trailing,
      ],
    }),
    createDocumentSheet(source, 'purchaseReturns', [
      supplier,
      canViewCost && createColumn(t`Total`, 'money', ({ total }) => total),
      canViewCost && createColumn(t`Refund`, 'money', ({ refund }) => refund),
      tender,
      createColumn(t`Original document ID`, 'text', ({ purchaseId }) => purchaseId),
    ]),
    createDocumentSheet(source, 'supplierPayments', [
      supplier,
      canViewCost && createColumn(t`Amount`, 'money', ({ amount }) => amount),
      tender,
    ]),
    createDocumentSheet(
      source,
      'supplierAdjustments',
      [
        supplier,
        createColumn(t`Type`, 'text', ({ kind }) => getKindLabel(kind)),
        canViewCost && createColumn(t`Amount`, 'money', ({ amount }) => amount),
        tender,
      ],
      t`Supplier balance changes`,
    ),
  ];
}

/** The lines of returns, losses, counts, opening stock and transfers. */
export function createStockMovementSheet({
  database,
  columns,
  hasPermission,
}: HistorySource): PagedWorksheet {
  return createPagedWorksheet<VisibleRecords['stockLines']>({
    name: t`Other stock movements`,
    pages: readOtherStockLinePages(database),
    columns: [
      ...columns.leading,
      createColumn(t`Type`, 'text', ({ kind }) => getKindLabel(kind)),
      ...columns.product,
      createColumn(t`Change in stock`, 'quantity', ({ delta }) => delta),
      columns.stockUnit,
      hasPermission('viewCost') && createColumn(t`Cost`, 'money', ({ cost }) => cost),
      ...columns.lot,
      createColumn(t`Document ID`, 'text', ({ documentId }) => documentId),
    ],
  });
}

export function createExpenseSheet(source: HistorySource): PagedWorksheet {
  return createDocumentSheet(source, 'expenses', [
    createColumn(t`Category`, 'text', ({ category }) => category),
    createColumn(t`Amount`, 'money', ({ amount }) => amount),
    source.columns.tender,
  ]);
}
