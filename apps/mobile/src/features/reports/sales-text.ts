import { formatMargin, formatMoney } from '@books/ledger';
import type { SalesDimension, SalesGroup } from '@books/replica/queries/sales-groups';
import type { SalesTotals } from '@books/replica/queries/sales-totals';
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { compact } from 'es-toolkit';

export const DIMENSION_LABELS: Record<SalesDimension, MessageDescriptor> = {
  product: msg`By product`,
  category: msg`By category`,
  customer: msg`By customer`,
  village: msg`By village`,
};

export function getGroupName({ dimension, key, name }: SalesGroup): string {
  if (key !== '') return name;
  if (dimension === 'customer') return t`Walk-in`;
  return dimension === 'village' ? t`Walk-in or no village` : t`No category`;
}

/** While a sale's profit is pending, `total` includes the sale and `profit` does not. */
export function formatSalesMargin({
  profit,
  total,
  uncostedCount,
}: {
  profit: number;
  total: number;
  uncostedCount?: number;
}): string {
  return uncostedCount ? '—' : formatMargin(profit, total);
}

/** Lists the reasons why a profit may still change. */
export function listProfitCaveats({
  estimatedCount,
  uncostedCount,
}: Partial<SalesTotals>): string[] {
  return compact([
    estimatedCount && t`Profit is partly estimated: goods were sold short.`,
    uncostedCount && t`Profit of new sales is pending until they sync.`,
  ]);
}

export function formatProfit(fen: number): string {
  const profit = formatMoney(fen);
  return t`Profit ${profit}`;
}

/** Formats the change from `previous` as `+12.5%`, or a dash when `previous` is not positive. */
export function formatGrowth(current: number, previous: number): string {
  const sign = previous > 0 && current > previous ? '+' : '';
  return `${sign}${formatMargin(current - previous, previous)}`;
}
