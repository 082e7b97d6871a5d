import type { Requirement, VisibleRecords } from '@books/ledger';
import type { ShopDatabase } from '@books/replica';
import { readHistoryPages, readOtherStockLinePages } from '@books/replica/queries/pages';
import type { HistoryTable } from '@books/replica/queries/pages';
import { t } from '@lingui/core/macro';
import { getDocumentName } from '@/features/documents/document-links';
import { createColumn, createPagedWorksheet } from '../worksheet';
import type { PagedWorksheet, SheetColumn } from '../worksheet';
import type { SharedColumns, ShopCatalog } from './shop-columns';

export type DocumentLine<Document extends { lines: object[] }> = Document &
  Document['lines'][number];

export interface HistorySource {
  database: ShopDatabase;
  catalog: ShopCatalog;
  columns: SharedColumns;
  hasPermission: (requirement: Requirement) => boolean;
}

export function createDocumentSheet<Name extends Exclude<HistoryTable, 'stockLines'>>(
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
export async function* readLinePages<Document extends { lines: object[] }>(
  pages: AsyncIterable<Document[]>,
): AsyncGenerator<DocumentLine<Document>[]> {
  for await (const documents of pages) {
    yield documents.flatMap((document) => document.lines.map((line) => ({ ...document, ...line })));
  }
}

/** Names a kind of balance change or of stock movement. */
export function getKindLabel(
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
