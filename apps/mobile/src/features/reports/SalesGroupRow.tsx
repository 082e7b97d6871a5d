import { formatMargin } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import type { SalesGroup } from '@books/replica/queries/sales-groups';
import { useLingui } from '@lingui/react/macro';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useVisibility } from '@/shop';
import { Text } from '@/ui';
import type { Share } from '../charts/ShareBar';
import { openFigureDocuments } from './figure-links';
import { FigureRow } from './FigureRow';
import { formatProfit, getGroupName } from './sales-text';

const HIGHLIGHTED_RANK_COUNT = 3;

interface SalesGroupRowProps {
  group: SalesGroup;
  /** Starts at 1. */
  rank: number;
  share: Share;
  period: DateRange;
  /** The sales of all groups in `period`. */
  periodTotal: number;
}

export function SalesGroupRow({ group, rank, share, period, periodTotal }: SalesGroupRowProps) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  const { dimension, key, product, qty, detail, total, profit } = group;
  const name = getGroupName(group);
  const percentage = formatMargin(total, periodTotal);
  return (
    <FigureRow
      leading={
        <Text
          aria-hidden
          variant={rank <= HIGHLIGHTED_RANK_COUNT ? 'heading' : 'body'}
          tone={rank <= HIGHLIGHTED_RANK_COUNT ? 'accent' : 'muted'}
        >
          {rank}
        </Text>
      }
      title={name}
      subtitle={
        product
          ? joinDetails(formatStock(qty, product), detail)
          : joinDetails(detail, t`${percentage} of sales`)
      }
      fen={total}
      detail={isProfitVisible && formatProfit(profit)}
      share={share}
      onPress={() =>
        openFigureDocuments(name, { report: 'sales', dimension, groupKey: key }, period)
      }
    />
  );
}
