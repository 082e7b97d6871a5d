import { getTimeRange } from '@books/ledger';
import { getLedgerSummary, listLegalLedgerRows } from '@books/replica/queries/legal-ledgers';
import type { LegalLedgerRow } from '@books/replica/queries/legal-ledgers';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShop, useShopQuery, useToday } from '@/shop';
import { Column, EmptyState, RecordList, Screen, SPACE, Text, usePageLimit } from '@/ui';
import { getCalendarPeriod } from '../periods/periods';
import { useDayGroups } from '../periods/use-day-groups';
import { DownloadNotice } from '../sync/DownloadNotice';
import { listProductKinds } from './ledger-kinds';
import { LEDGER_DISCLAIMER, LedgerActions } from './LedgerActions';
import { LedgerGaps } from './LedgerGaps';
import { LedgerRowItem } from './LedgerRowItem';
import { LedgerSelector } from './LedgerSelector';
import type { LedgerSelection } from './LedgerSelector';

export function LegalLedgersScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const today = useToday();
  const [selection, setSelection] = useState<LedgerSelection>({
    side: 'sales',
    kind: 'pesticide',
    period: getCalendarPeriod('month', today, today),
  });
  const { limit, onEndReached } = usePageLimit();
  const dayGroups = useDayGroups(({ line }: LegalLedgerRow) => line.at);

  const filter = {
    side: selection.side,
    productKinds: listProductKinds(selection.kind),
    range: getTimeRange(selection.period, shop.utcOffsetMinutes),
  };
  const rows = useShopQuery(listLegalLedgerRows, filter, limit);
  const summary = useShopQuery(getLedgerSummary, filter);
  const rowCount = summary?.rowCount ?? 0;

  return (
    <Screen
      isList
      title={t`Legal ledgers`}
      headerActions={
        rowCount > 0 && (
          <Text variant="detail" tone="muted" style={styles.rowCount}>
            {t`${plural(rowCount, { one: '# entry', other: '# entries' })}`}
          </Text>
        )
      }
      footer={<LedgerActions {...selection} filter={filter} rowCount={rowCount} />}
    >
      <RecordList
        {...dayGroups}
        items={rows}
        getKey={({ line }) => line.id}
        header={
          <Column gap="sm">
            <LedgerSelector value={selection} onChange={setSelection} />
            <DownloadNotice />
            {summary && <LedgerGaps kind={selection.kind} filter={filter} {...summary} />}
          </Column>
        }
        footer={
          <Text variant="detail" tone="muted" align="center">
            {t(LEDGER_DISCLAIMER)}
          </Text>
        }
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

const styles = StyleSheet.create({ rowCount: { marginHorizontal: SPACE.md } });
