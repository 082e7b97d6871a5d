import { formatMargin, getMonthStart, getTimeRange } from '@books/ledger';
import { getSalesTotals } from '@books/replica/queries/sales-totals';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useShop, useShopQuery, useToday, useVisibility } from '@/shop';
import { Card, Money, Row, SegmentedChoice, Stat, Text } from '@/ui';

export function TakingsCard() {
  const { t } = useLingui();
  const { shop } = useShop();
  const { isProfitVisible } = useVisibility();
  const today = useToday();
  const [period, setPeriod] = useState('today');
  const dates = { start: period === 'today' ? today : getMonthStart(today), end: today };
  const totals = useShopQuery(getSalesTotals, getTimeRange(dates, shop.utcOffsetMinutes));
  const options = [
    { value: 'today', label: t`Today` },
    { value: 'month', label: t`This month` },
  ];
  if (!totals) return null;
  return (
    <Card color="hero">
      <SegmentedChoice
        background="hero"
        label={t`Period`}
        options={options}
        value={period}
        onChange={setPeriod}
      />
      <Stat label={t`Sales`} tone="onHeroMuted">
        <Money fen={totals.total} variant="display" tone="onHero" />
      </Stat>
      <Row wrap>
        {isProfitVisible && (
          <>
            <Stat label={t`Profit`} tone="onHeroMuted">
              <Money fen={totals.profit} variant="heading" tone="onHero" />
            </Stat>
            <Stat label={t`Margin`} tone="onHeroMuted">
              <Text variant="heading" tone="onHero">
                {formatMargin(totals.profit, totals.total)}
              </Text>
            </Stat>
          </>
        )}
        <Stat label={t`Bills`} tone="onHeroMuted">
          <Text variant="heading" tone="onHero">
            {totals.saleCount}
          </Text>
        </Stat>
      </Row>
    </Card>
  );
}
