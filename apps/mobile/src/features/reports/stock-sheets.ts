import type { StockFlow } from '@books/replica/queries/stock-flows';
import type { StockReportRow, StockValueReport } from '@books/replica/queries/stock-report';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { getStockUnit } from '../spreadsheets/stock-unit';
import { createColumn, createWorksheet } from '../spreadsheets/worksheet';
import type { Worksheet } from '../spreadsheets/worksheet';
import { createMoneySheet } from './money-sheet';
import type { MoneyLine, MoneySection } from './money-sheet';

const FLOW_LABELS: Record<StockFlow, MessageDescriptor> = {
  opening: msg`Opening stock entered`,
  purchase: msg`Purchased stock`,
  saleReturn: msg`Returned by customers`,
  gain: msg`Stock gains`,
  transferIn: msg`Transferred in`,
  sale: msg`Cost of goods sold`,
  purchaseReturn: msg`Returned to suppliers`,
  loss: msg`Stock losses`,
  transferOut: msg`Transferred out`,
};

/** Returns the value at the start and each flow that changed it, with the value at the end. */
export function getStockValueSection(report: StockValueReport): MoneySection {
  const flowLines = report.flows.map(({ flow, value }): MoneyLine => ({
    label: i18n._(FLOW_LABELS[flow]),
    fen: value,
    figure: { report: 'stock', flow },
  }));
  return {
    lines: [{ label: t`Value at the start`, fen: report.openingValue }, ...flowLines],
    subtotal: { label: t`Value at the end`, fen: report.closingValue },
  };
}

export function createStockValueSheet(report: StockValueReport): Worksheet {
  const { lines, subtotal } = getStockValueSection(report);
  return createMoneySheet(t`Stock value`, [...lines, subtotal]);
}

export function createStockSheet(rows: StockReportRow[], isCostVisible: boolean): Worksheet {
  return createWorksheet<StockReportRow>({
    name: t`Stock flow`,
    rows,
    columns: [
      createColumn(t`Product`, 'text', (row) => row.name),
      createColumn(t`Spec`, 'text', (row) => row.spec),
      createColumn(t`Unit`, 'text', getStockUnit),
      createColumn(t`At start`, 'quantity', (row) => row.openingQty),
      createColumn(t`In`, 'quantity', (row) => row.inQty),
      createColumn(t`Out`, 'quantity', (row) => row.outQty),
      createColumn(t`At end`, 'quantity', (row) => row.closingQty),
      isCostVisible &&
        createColumn(t`Value at the end`, 'money', (row) => row.closingValue ?? undefined),
    ],
  });
}
