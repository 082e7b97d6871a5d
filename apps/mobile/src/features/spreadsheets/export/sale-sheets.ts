import type { VisibleRecords } from '@books/ledger';
import { readHistoryPages } from '@books/replica/queries/pages';
import { t } from '@lingui/core/macro';
import { getTenderName } from '@/features/documents/tenders';
import { getUnitName } from '@/i18n/formats';
import { createColumn, createPagedWorksheet } from '../worksheet';
import type { PagedWorksheet } from '../worksheet';
import { createDocumentSheet, getKindLabel, readLinePages } from './history-sheets';
import type { DocumentLine, HistorySource } from './history-sheets';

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
