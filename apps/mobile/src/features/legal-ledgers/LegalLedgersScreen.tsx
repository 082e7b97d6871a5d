import { getMonthStart, getShopDate, getTimeRange } from '@books/ledger';
import type { ProductKind } from '@books/ledger';
import {
  getLedgerSummary,
  listLegalLedgerRows,
  readLedgerPages,
} from '@books/replica/queries/legal-ledgers';
import type { LedgerSide } from '@books/replica/queries/legal-ledgers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useMemberName } from '@/features/documents/use-member-name';
import { PeriodPicker } from '@/features/periods/PeriodPicker';
import { getKindName } from '@/features/products/product-kinds';
import { DownloadNotice } from '@/features/spreadsheets/DownloadNotice';
import { createPagedWorksheet } from '@/features/spreadsheets/worksheet';
import { formatDayHeading, joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery, useToday } from '@/shop';
import {
  Chip,
  ChipScroller,
  Column,
  EmptyState,
  IconButton,
  RecordList,
  Screen,
  Section,
  SegmentedChoice,
  Text,
  usePageLimit,
} from '@/ui';
import { listLedgerColumns } from './ledger-columns';
import { LEDGER_KINDS, listProductKinds } from './ledger-kinds';
import { LedgerGaps } from './LedgerGaps';
import { LedgerRowItem } from './LedgerRowItem';
import { WorksheetActions } from './WorksheetActions';

export function LegalLedgersScreen() {
  const { t } = useLingui();
  const { shop, replica, hasPermission } = useShop();
  const { utcOffsetMinutes } = shop;
  const today = useToday();
  const getMemberName = useMemberName();
  const [side, setSide] = useState<LedgerSide>('sales');
  const [kind, setKind] = useState<ProductKind>('pesticide');
  const [period, setPeriod] = useState({ start: getMonthStart(today), end: today });
  const { limit, onEndReached } = usePageLimit();

  const filter = {
    side,
    productKinds: listProductKinds(kind),
    range: getTimeRange(period, utcOffsetMinutes),
  };
  const rows = useShopQuery(listLegalLedgerRows, filter, limit);
  const summary = useShopQuery(getLedgerSummary, filter);
  const rowCount = summary?.rowCount ?? 0;
  const kindName = getKindName(kind);
  const title = side === 'sales' ? t`${kindName} sales ledger` : t`${kindName} purchase ledger`;
  const disclaimer = t`The shop's own record. It does not replace any filing that your local authority requires.`;

  const createSheet = () =>
    createPagedWorksheet({
      name: title,
      titleLines: [
        title,
        joinDetails(shop.name, shop.address, shop.phone, `${period.start} – ${period.end}`),
        disclaimer,
      ],
      pages: readLedgerPages(replica.database, filter),
      columns: listLedgerColumns({
        side,
        kind,
        utcOffsetMinutes,
        getMemberName,
        isOwner: hasPermission('owner'),
      }),
    });

  const sides = [
    { value: 'sales', label: t`Sales ledger` },
    { value: 'purchases', label: t`Purchase ledger` },
  ] as const;
  const header = (
    <Column gap="sm">
      <Column gap="xs">
        <SegmentedChoice label={t`Legal ledgers`} options={sides} value={side} onChange={setSide} />
        <ChipScroller>
          {LEDGER_KINDS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={getKindName(value)}
              isSelected={value === kind}
              onPress={() => setKind(value)}
            />
          ))}
        </ChipScroller>
        <PeriodPicker value={period} onChange={setPeriod} />
      </Column>
      <DownloadNotice />
      {summary && <LedgerGaps kind={kind} filter={filter} {...summary} />}
      <Text variant="detail" tone="muted">
        {joinDetails(t`Entries: ${rowCount}`, disclaimer)}
      </Text>
    </Column>
  );
  return (
    <Screen
      isList
      title={t`Legal ledgers`}
      headerActions={
        <IconButton
          icon="account-edit-outline"
          label={t`Buyers to record`}
          onPress={() => router.push('/buyer-records')}
        />
      }
      footer={
        <WorksheetActions
          fileName={`${title} ${period.start} ${period.end}`}
          rowCount={rowCount}
          createSheet={createSheet}
        />
      }
    >
      <RecordList
        items={rows}
        header={header}
        getKey={({ line }) => line.id}
        getGroup={({ line }) => getShopDate(line.at, utcOffsetMinutes)}
        renderGroupHeader={(date) => <Section title={formatDayHeading(date, today)} />}
        renderItem={(row) => <LedgerRowItem {...row} />}
        onEndReached={onEndReached}
        empty={
          <EmptyState
            icon="book-open-outline"
            title={t`No entries in this period`}
            message={t`Set each product's kind. Its purchases and sales then appear here by themselves.`}
          />
        }
      />
    </Screen>
  );
}
