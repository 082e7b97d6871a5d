import type { VisibleRecords } from '@books/ledger';
import { readHistoryPages } from '@books/replica/queries/pages';
import { t } from '@lingui/core/macro';
import { createColumn, createPagedWorksheet } from '../worksheet';
import type { PagedWorksheet } from '../worksheet';
import { createDocumentSheet, getKindLabel, readLinePages } from './history-sheets';
import type { DocumentLine, HistorySource } from './history-sheets';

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
