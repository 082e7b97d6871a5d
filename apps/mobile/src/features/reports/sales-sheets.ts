import type { SalesDimension, SalesGroup } from '@books/replica/queries/sales-groups';
import type { PeriodTotals } from '@books/replica/queries/sales-totals';
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { formatDateRange } from '../periods/format-period';
import { getStockUnit } from '../spreadsheets/stock-unit';
import { createColumn, createWorksheet } from '../spreadsheets/worksheet';
import type { SheetColumn, Worksheet } from '../spreadsheets/worksheet';
import type { ComparisonRow, SalesComparison, SalesSeries } from './sales-series';
import {
  DIMENSION_LABELS,
  formatGrowth,
  formatSalesMargin,
  getGroupName,
  listProfitCaveats,
} from './sales-text';

function listSalesColumns<Row extends { total: number; profit: number }>(
  isProfitVisible: boolean,
): (SheetColumn<Row> | false)[] {
  return [
    createColumn(t`Sales`, 'money', (row) => row.total),
    isProfitVisible && createColumn(t`Profit`, 'money', (row) => row.profit),
    isProfitVisible && createColumn(t`Margin`, 'text', (row) => formatSalesMargin(row)),
  ];
}

export function createSeriesSheet(
  { unit, rows, totals }: SalesSeries,
  isProfitVisible: boolean,
): Worksheet {
  return createWorksheet<PeriodTotals>({
    name: t`By date`,
    titleLines: isProfitVisible ? listProfitCaveats(totals) : [],
    rows,
    columns: [
      unit === 'day'
        ? createColumn(t`Date`, 'date', (row) => row.period.start)
        : createColumn(t`Period`, 'text', (row) => formatDateRange(row.period)),
      createColumn(t`Bills`, 'number', (row) => row.saleCount),
      ...listSalesColumns(isProfitVisible),
    ],
  });
}

export function createGroupsSheet(
  dimension: SalesDimension,
  groups: SalesGroup[],
  isProfitVisible: boolean,
): Worksheet {
  const isByProduct = dimension === 'product';
  return createWorksheet<SalesGroup>({
    name: i18n._(DIMENSION_LABELS[dimension]),
    rows: groups,
    columns: [
      createColumn(t`Group name`, 'text', getGroupName),
      dimension === 'customer' && createColumn(t`Village`, 'text', (group) => group.detail),
      isByProduct && createColumn(t`Spec`, 'text', (group) => group.detail),
      isByProduct && createColumn(t`Quantity`, 'quantity', (group) => group.qty),
      isByProduct && createColumn(t`Unit`, 'text', ({ product }) => getStockUnit(product)),
      ...listSalesColumns(isProfitVisible),
    ],
  });
}

export function createComparisonSheet(
  { rows }: SalesComparison,
  isProfitVisible: boolean,
): Worksheet {
  return createWorksheet<ComparisonRow>({
    name: t`Year on year`,
    rows,
    columns: [
      createColumn(t`Period`, 'text', (row) => formatDateRange(row.period)),
      createColumn(t`Sales`, 'money', (row) => row.total),
      createColumn(t`Sales a year earlier`, 'money', (row) => row.lastYear.total),
      createColumn(t`Growth`, 'text', (row) => formatGrowth(row.total, row.lastYear.total)),
      isProfitVisible && createColumn(t`Profit`, 'money', (row) => row.profit),
      isProfitVisible &&
        createColumn(t`Profit a year earlier`, 'money', (row) => row.lastYear.profit),
    ],
  });
}
