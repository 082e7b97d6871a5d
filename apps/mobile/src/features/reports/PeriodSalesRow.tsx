import type { PeriodTotals } from '@books/replica/queries/sales-totals';
import { useLingui } from '@lingui/react/macro';
import { useVisibility } from '@/shop';
import { ShareBar } from '../charts/ShareBar';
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
      subtitle={t`Bills: ${saleCount}`}
      fen={total}
      detail={isProfitVisible && formatProfit(profit)}
      bar={<ShareBar value={total} max={maxTotal} />}
      onPress={() => openSalesDocuments(period)}
    />
  );
}
