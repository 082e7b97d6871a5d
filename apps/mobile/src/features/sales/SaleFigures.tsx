import { formatMargin } from '@books/ledger';
import type { Sale } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { useVisibility } from '@/shop';
import { Card, Money, Row, Stat, Text } from '@/ui';

/** A sale's total and, for those who may see them, its cost and profit. */
export function SaleFigures({ sale }: { sale: Sale }) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  const isVoid = sale.status === 'void';
  return (
    <Card color="hero">
      <Stat label={t`Total`} tone="onHeroMuted">
        <Money fen={sale.total} variant="display" tone="onHero" isStruckOut={isVoid} />
      </Stat>
      {isProfitVisible && !isVoid && <ProfitFigures sale={sale} />}
    </Card>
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
      <Row wrap>
        <Stat label={t`Cost`} tone="onHeroMuted">
          <Money fen={cost} variant="heading" tone="onHero" />
        </Stat>
        <Stat label={estimated ? t`Estimated profit` : t`Profit`} tone="onHeroMuted">
          <Money fen={profit} variant="heading" tone="onHero" />
        </Stat>
        <Stat label={t`Margin`} tone="onHeroMuted">
          <Text variant="heading" tone="onHero">
            {formatMargin(profit, total)}
          </Text>
        </Stat>
      </Row>
      {estimated && (
        <Text variant="detail" tone="onHeroMuted">
          {t`Some goods were sold without stock, at their last cost. The next purchase settles the figure.`}
        </Text>
      )}
    </>
  );
}
