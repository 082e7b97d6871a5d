import { getTimeRange } from '@books/ledger';
import { getHomeOverview } from '@books/replica/queries/home-overview';
import { getSalesTotals } from '@books/replica/queries/sales-totals';
import { useState } from 'react';
import { useDraft, useShop, useShopQuery, useToday } from '@/shop';
import { Column, Row, Screen, useIsWide } from '@/ui';
import { getCalendarPeriod } from '../periods/periods';
import { IncompleteNotice } from '../reports/IncompleteNotice';
import { ProfitToggle } from '../settings/ProfitToggle';
import { CounterActions } from './CounterActions';
import { FirstDayGuide } from './FirstDayGuide';
import { QuickActions } from './QuickActions';
import { RecentSalesChart } from './RecentSalesChart';
import { ExpirySection, LowStockSection } from './stock-sections';
import { DebtRow, HeldChangesRow, MissingBuyersRow } from './summary-rows';
import { TakingsCard } from './TakingsCard';
import type { PeriodSelection } from './TakingsCard';

export function HomeScreen() {
  const { shop } = useShop();
  const today = useToday();
  const isWide = useIsWide();
  const [selection, setSelection] = useState<PeriodSelection>('day');
  const period =
    typeof selection === 'object' ? selection : getCalendarPeriod(selection, today, today);
  const totals = useShopQuery(getSalesTotals, getTimeRange(period, shop.utcOffsetMinutes));
  const overview = useShopQuery(getHomeOverview, today, shop.utcOffsetMinutes);
  const { draft: isGuideHidden, updateDraft: setIsGuideHidden } = useDraft(
    'isGuideHidden',
    () => false,
  );
  // Everything that affects a height is awaited, so that no button moves under the user's thumb.
  const isLoaded = overview && totals && isGuideHidden !== undefined;
  const summary = (
    <>
      <IncompleteNotice />
      <TakingsCard selection={selection} period={period} totals={totals} onSelect={setSelection} />
      {isLoaded && (
        <>
          <HeldChangesRow count={overview.heldChangeCount} />
          {!isGuideHidden && (
            <FirstDayGuide
              progress={overview.setupProgress}
              onHide={() => setIsGuideHidden(() => true)}
            />
          )}
        </>
      )}
    </>
  );
  const tasks = isLoaded && (
    <>
      <DebtRow {...overview.customerTotals} />
      <QuickActions />
      <MissingBuyersRow saleCount={overview.missingBuyerCount} />
      <ExpirySection {...overview} />
      <LowStockSection {...overview} />
    </>
  );
  const chart = isLoaded && <RecentSalesChart />;

  return (
    <Screen
      isTab
      isFullWidth={isWide}
      title={shop.name}
      headerActions={<ProfitToggle />}
      footer={<CounterActions />}
    >
      <Row gap="lg" align="flex-start">
        <Column fill>
          {summary}
          {!isWide && tasks}
          {chart}
        </Column>
        {isWide && <Column fill>{tasks}</Column>}
      </Row>
    </Screen>
  );
}
