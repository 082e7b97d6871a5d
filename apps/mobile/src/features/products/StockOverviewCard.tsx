import { addDays, getDayStart } from '@books/ledger';
import { getStockOverview } from '@books/replica/queries/stock';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop, useShopQuery, useToday, useVisibility } from '@/shop';
import { Card, Icon, Money, Row, Stat, Text, Touchable } from '@/ui';

const RECENT_DAY_COUNT = 30;

export function useStockOverview() {
  const firstRecentDate = addDays(useToday(), 1 - RECENT_DAY_COUNT);
  return useShopQuery(
    getStockOverview,
    getDayStart(firstRecentDate, useShop().shop.utcOffsetMinutes),
  );
}

/** Stock and recent purchases at a glance: in money where cost is visible, or else as counts. */
export function StockOverviewCard() {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  const { isCostVisible } = useVisibility();
  const overview = useStockOverview();
  if (!overview?.productCount) return null;
  const { productCount, stockValue, purchaseCount, purchaseTotal } = overview;

  const purchases = (
    <Stat label={t`Bought in 30 days`}>
      {isCostVisible && purchaseTotal !== null ? (
        <Money fen={purchaseTotal} variant="heading" />
      ) : (
        <Text variant="heading">
          {plural(purchaseCount, { one: '# purchase', other: '# purchases' })}
        </Text>
      )}
    </Stat>
  );
  return (
    <Card>
      <Row wrap>
        {isCostVisible && stockValue !== null ? (
          <Stat label={t`Stock value`}>
            <Money fen={stockValue} variant="heading" />
          </Stat>
        ) : (
          <Stat label={t`On sale`}>
            <Text variant="heading">
              {plural(productCount, { one: '# product', other: '# products' })}
            </Text>
          </Stat>
        )}
        {hasPermission('purchase') ? (
          <Touchable onPress={() => router.push('/purchases')}>
            <Row gap="none">
              {purchases}
              <Icon name="chevron-right" tone="outline" />
            </Row>
          </Touchable>
        ) : (
          purchases
        )}
      </Row>
    </Card>
  );
}
