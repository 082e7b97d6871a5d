import type { FigureDocument } from '@books/replica/queries/figure-documents';
import type { Product } from '@books/replica/queries/products';
import { t } from '@lingui/core/macro';
import { formatDateTime } from '@/i18n/formats';
import { getDocumentName } from '../documents/document-links';
import { getStockUnit } from '../spreadsheets/stock-unit';
import { createColumn, createWorksheet } from '../spreadsheets/worksheet';
import type { SheetColumn, Worksheet } from '../spreadsheets/worksheet';
import { describeContents } from './document-text';

/** What the screen and the export show of each document behind a figure. */
export interface DocumentColumns {
  /** Set when the figure is of one product, whose quantity is then shown. */
  product: Product | undefined;
  isAmountShown: boolean;
  isProfitShown: boolean;
}

export function listSummaryColumns(): SheetColumn<
  Pick<FigureDocument, 'collection' | 'summary'>
>[] {
  return [
    createColumn(t`Document type`, 'text', (row) => getDocumentName(row.collection)),
    createColumn(t`Customer or supplier`, 'text', (row) => row.summary?.partyName),
    createColumn(t`Contents`, 'text', (row) => describeContents(row.summary)),
  ];
}

export function createDocumentsSheet(
  title: string,
  rows: FigureDocument[],
  { product, isAmountShown, isProfitShown }: DocumentColumns,
  shop: { utcOffsetMinutes: number },
): Worksheet {
  return createWorksheet<FigureDocument>({
    name: t`Documents`,
    titleLines: [title],
    rows,
    columns: [
      createColumn(t`Time`, 'dateTime', (row) => formatDateTime(row.at, shop)),
      ...listSummaryColumns(),
      product !== undefined && createColumn(t`Quantity`, 'quantity', (row) => row.qty),
      product !== undefined && createColumn(t`Unit`, 'text', () => getStockUnit(product)),
      isAmountShown && createColumn(t`Amount`, 'money', (row) => row.amount),
      isProfitShown && createColumn(t`Profit`, 'money', (row) => row.profit ?? undefined),
    ],
  });
}
