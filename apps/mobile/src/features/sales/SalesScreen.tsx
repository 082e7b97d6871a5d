import { formatMoney, getMonthStart, getShopDate, getTimeRange } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import { listSalesJournal } from '@books/replica/queries/sales';
import { getSalesTotals } from '@books/replica/queries/sales-totals';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { formatDayHeading, joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery, useShopSearch, useToday } from '@/shop';
import {
  Button,
  EmptyState,
  RecordList,
  Row,
  Screen,
  SearchField,
  Section,
  Text,
  usePageLimit,
} from '@/ui';
import { PeriodPicker } from '../periods/PeriodPicker';
import { JournalRow } from './JournalRow';

export function SalesScreen() {
  const { t } = useLingui();
  const { shop, canMakeChange } = useShop();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [period, setPeriod] = useState<DateRange>();
  const { limit, onEndReached } = usePageLimit();
  const range = period && getTimeRange(period, shop.utcOffsetMinutes);
  const { items: entries, isSearching } = useShopSearch(listSalesJournal, { search, range, limit });

  // Totals cover every sale, so they would mislead beside the matches of a search.
  const renderTotals = (dates: DateRange) =>
    search ? undefined : <PeriodTotals key={dates.start} period={dates} />;

  const periodToggle = (
    <Button
      variant="plain"
      icon={period ? 'close' : 'calendar-range-outline'}
      label={period ? t`All dates` : t`By date`}
      onPress={() => setPeriod(period ? undefined : { start: getMonthStart(today), end: today })}
    />
  );
  const toolbar = (
    <>
      <SearchField label={t`Customer or receipt no.`} value={search} onChangeText={setSearch} />
      {period && <PeriodPicker value={period} onChange={setPeriod} />}
    </>
  );
  const footer = (
    <Row align="stretch">
      {canMakeChange('saleReturn.post') && (
        <Button
          fill
          variant="secondary"
          label={t`Return`}
          onPress={() => router.push('/sale-returns/new')}
        />
      )}
      <Button fill icon="plus" label={t`New sale`} onPress={() => router.push('/sales/new')} />
    </Row>
  );
  return (
    <Screen
      isTab
      isList
      title={t({ message: 'Sales', context: 'tab' })}
      headerActions={periodToggle}
      toolbar={toolbar}
      footer={footer}
    >
      <RecordList
        items={entries}
        isSearching={isSearching}
        getKey={({ document }) => document.id}
        getGroup={({ document }) => getShopDate(document.at, shop.utcOffsetMinutes)}
        renderGroupHeader={(date) => (
          <Section
            title={formatDayHeading(date, today)}
            action={renderTotals({ start: date, end: date })}
          />
        )}
        header={period && period.start < period.end ? renderTotals(period) : undefined}
        renderItem={(entry) => <JournalRow entry={entry} />}
        empty={<NoSales isFiltered={search !== '' || period !== undefined} />}
        onEndReached={onEndReached}
      />
    </Screen>
  );
}

/** Sums the whole of `period`, net of returns, however many of its rows are loaded. */
function PeriodTotals({ period }: { period: DateRange }) {
  const { shop } = useShop();
  const totals = useShopQuery(getSalesTotals, getTimeRange(period, shop.utcOffsetMinutes));
  if (!totals) return null;
  const { saleCount, total } = totals;
  return (
    <Text tone="muted" align="center">
      {joinDetails(plural(saleCount, { one: '# sale', other: '# sales' }), formatMoney(total))}
    </Text>
  );
}

function NoSales({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useLingui();
  return isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t`No sale matches`}
      message={t`Try other dates, the customer’s initials or the number on the receipt.`}
    />
  ) : (
    <EmptyState
      icon="receipt-text-outline"
      title={t`No sales yet`}
      message={t`Tap New sale to record the first one.`}
    />
  );
}
