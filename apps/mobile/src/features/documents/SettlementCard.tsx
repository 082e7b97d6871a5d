import { formatMoney } from '@books/ledger';
import type { Visible } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { joinDetails } from '@/i18n/formats';
import { useVisibility } from '@/shop';
import { HeroStat } from '../reports/HeroFigure';
import { AmountCard } from './AmountCard';
import { getSettlementLabels } from './settlement';
import type { SettledCollection } from './settlement';
import { getTenderName } from './tenders';

interface SettlementCardProps {
  collection: SettledCollection;
  document: Visible<SettledCollection>;
  /** The part of the total that changed hands at once. */
  settledAmount: number | undefined;
}

/** The leading card of a purchase or supplier return. Renders nothing while costs are hidden. */
export function SettlementCard({ collection, document, settledAmount }: SettlementCardProps) {
  const { isCostVisible } = useVisibility();
  const { total } = document;
  if (!isCostVisible || total === undefined || settledAmount === undefined) return null;
  const labels = getSettlementLabels(collection);
  return (
    <AmountCard label={t`Total`} fen={total} document={document}>
      {settledAmount > 0 && (
        <HeroStat
          label={joinDetails(labels.partAmount, getTenderName(document))}
          text={formatMoney(settledAmount)}
        />
      )}
      {settledAmount < total && (
        <HeroStat label={labels.remainder} text={formatMoney(total - settledAmount)} />
      )}
    </AmountCard>
  );
}
