import type { DateRange } from '@books/ledger';
import { msg } from '@lingui/core/macro';
import { MenuGrid } from '../more/MenuGrid';
import type { MenuItem } from '../more/MenuGrid';
import { DIMENSION_LABELS } from './sales-text';

const REPORTS: MenuItem[] = [
  ['/reports/net-profit', msg`Net profit`, 'calculator-variant-outline', 'viewCost'],
  ['/day-close', msg`Cash flow`, 'cash-register', 'member'],
  ['/reports/stock', msg`Stock flow`, 'warehouse', 'member'],
  ['/reports/sales/product', DIMENSION_LABELS.product, 'sprout-outline', 'member'],
  ['/reports/sales/customer', DIMENSION_LABELS.customer, 'account-multiple-outline', 'member'],
  ['/reports/sales/village', DIMENSION_LABELS.village, 'home-group', 'member'],
  ['/reports/sales/category', DIMENSION_LABELS.category, 'shape-outline', 'member'],
  ['/reports/sales', msg`By date`, 'calendar-month-outline', 'member'],
  ['/reports/comparison', msg`Year on year`, 'compare-horizontal', 'member'],
];

/** Opens each report on `period`. */
export function ReportMenu({ period }: { period: DateRange }) {
  return <MenuGrid isInColumn items={REPORTS} params={{ ...period }} />;
}
