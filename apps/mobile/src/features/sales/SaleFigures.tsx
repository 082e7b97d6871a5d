import { formatMargin, formatMoney } from '@books/ledger';
import type { Sale } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { useVisibility } from '@/shop';
import { Text } from '@/ui';
import { AmountCard } from '../documents/AmountCard';
import { HeroStat } from '../reports/HeroFigure';

/** A sale's total and, for those who may see them, its cost and profit. */
export function SaleFigures({ sale }: { sale: Sale }) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  const isVoid = sale.status === 'void';
  return (
    <AmountCard label={t`Total`} fen={sale.total} document={sale}>
      {isProfitVisible && !isVoid && <ProfitFigures sale={sale} />}
    </AmountCard>
  );
}

function ProfitFigures({ sale: { total, cost, profit, estimated } }: { sale: Sale }) {
  const { t } = useLingui();
  // A device that may not hold batch costs gets a sale's cost from the server.
  if (cost === undefined || profit === undefined) {
    return <Text tone="onHeroMuted">{t`Cost and profit appear after the next sync.`}</Text>;
  }
  return (
    <>
      <HeroStat label={t`Cost`} text={formatMoney(cost)} />
      <HeroStat label={estimated ? t`Estimated profit` : t`Profit`} text={formatMoney(profit)} />
      <HeroStat label={t`Margin`} text={formatMargin(profit, total)} />
      {estimated && (
        <Text variant="detail" tone="onHeroMuted">
          {t`Some goods were sold without stock, at their last cost. The next purchase settles the figure.`}
        </Text>
      )}
    </>
  );
}
