import { DOCUMENT_COLLECTION_NAMES } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import { DAY_CLOSE_ACCOUNTS } from '@books/replica/queries/day-close';
import type { Figure } from '@books/replica/queries/figure-sources';
import { PROFIT_LINES } from '@books/replica/queries/net-profit';
import { SALES_DIMENSIONS } from '@books/replica/queries/sales-groups';
import { STOCK_FLOWS } from '@books/replica/queries/stock-flows';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { object, string } from 'yup';

const createReportSchema = <Report extends string>(report: Report) =>
  string().oneOf([report]).required();

const FIGURE_SCHEMAS = [
  object({
    report: createReportSchema('sales'),
    dimension: string().oneOf(SALES_DIMENSIONS),
    groupKey: string(),
  }),
  object({
    report: createReportSchema('netProfit'),
    line: string().oneOf(PROFIT_LINES).required(),
  }),
  object({
    report: createReportSchema('stock'),
    productId: string(),
    flow: string().oneOf(STOCK_FLOWS),
  }),
  object({
    report: createReportSchema('dayClose'),
    account: string().oneOf(DAY_CLOSE_ACCOUNTS).required(),
    collection: string().oneOf(DOCUMENT_COLLECTION_NAMES),
    tender: string(),
    createdBy: string(),
  }),
];

/** Opens the list of the documents that add up to `figure` in `period`. */
export function openFigureDocuments(title: string, figure: Figure, period: DateRange): void {
  router.push({ pathname: '/reports/documents', params: { title, ...figure, ...period } });
}

/** Opens the sales and customer returns of `period`. */
export function openSalesDocuments(period: DateRange): void {
  openFigureDocuments(t`Sales`, { report: 'sales' }, period);
}

/** Returns the figure that a route's parameters name, or undefined if they name none. */
export function parseFigure(parameters: object): Figure | undefined {
  const schema = FIGURE_SCHEMAS.find((candidate) => candidate.isValidSync(parameters));
  return schema?.cast(parameters, { stripUnknown: true });
}
