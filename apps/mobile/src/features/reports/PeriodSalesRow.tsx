import type { PeriodTotals } from '@books/replica/queries/sales-totals';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useVisibility } from '@/shop';
import { openSalesDocuments } from './figure-links';
import { FigureRow } from './FigureRow';
import { formatProfit } from './sales-text';

interface PeriodSalesRowProps {
  title: string;
  totals: PeriodTotals;
  /** The total that fills the row's bar. */
  maxTotal: number;
}

export function PeriodSalesRow({ title, totals, maxTotal }: PeriodSalesRowProps) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  const { period, total, profit, saleCount } = totals;
  return (
    <FigureRow
      title={title}
      subtitle={t`${plural(saleCount, { one: '# bill', other: '# bills' })}`}
      fen={total}
      detail={isProfitVisible && formatProfit(profit)}
      share={{ value: total, max: maxTotal }}
      onPress={() => openSalesDocuments(period)}
    />
  );
}
