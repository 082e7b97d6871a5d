import { DOCUMENT_COLLECTIONS, getShopDate } from '@books/ledger';
import type { ActivityKind } from '@books/ledger';
import { listActivities } from '@books/replica/queries/activities';
import type { Activity } from '@books/replica/queries/activities';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { formatDateTime, formatDayHeading } from '@/i18n/formats';
import { useShop, useShopQuery, useToday, useVisibility } from '@/shop';
import { Column, EmptyState, RecordList, Section, usePageLimit } from '@/ui';
import { useMemberName } from '../documents/use-member-name';
import { usePeriod } from '../periods/use-period';
import { listSummaryColumns } from '../reports/documents-sheet';
import { FilterChips } from '../reports/FilterChips';
import { MemberFilter } from '../reports/MemberFilter';
import { ReportFrame } from '../reports/ReportFrame';
import { createColumn, createWorksheet } from '../spreadsheets/worksheet';
import { ACTIVITY_KINDS } from './activity-kinds';
import { ActivityRow } from './ActivityRow';

export function ActivityScreen() {
  const { t } = useLingui();
  const { shop, replica } = useShop();
  const { isCostVisible } = useVisibility();
  const today = useToday();
  const getMemberName = useMemberName();
  const { period, timeRange, setPeriod } = usePeriod('month');
  const { limit, onEndReached } = usePageLimit();
  const [kind, setKind] = useState<ActivityKind>();
  const [createdBy, setCreatedBy] = useState<string>();
  const filter = { ...timeRange, kind, createdBy };
  const activities = useShopQuery(listActivities, filter, limit);
  const kindOptions = Object.entries(ACTIVITY_KINDS).map(([value, { label }]) => ({
    value: value as ActivityKind,
    label: t(label),
  }));

  function getVisibleAmount({ collection, amount }: Activity): number | undefined {
    const isCost = DOCUMENT_COLLECTIONS[collection].moneyAccess !== 'member';
    return isCost && !isCostVisible ? undefined : amount;
  }

  async function createSheets() {
    const sheet = createWorksheet<Activity>({
      name: t`Activity`,
      rows: await listActivities(replica.database, filter),
      columns: [
        createColumn(t`Time`, 'dateTime', (row) => formatDateTime(row.createdAt, shop)),
        createColumn(t`Done by`, 'text', (row) => getMemberName(row.createdBy)),
        createColumn(t`Action`, 'text', (row) => t(ACTIVITY_KINDS[row.kind].label)),
        ...listSummaryColumns(),
        createColumn(
          t`Document’s time`,
          'dateTime',
          ({ summary }) => summary && formatDateTime(summary.at, shop),
        ),
        createColumn(t`Amount`, 'money', getVisibleAmount),
      ],
    });
    return [sheet];
  }

  return (
    <ReportFrame
      isList
      title={t`Activity`}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={createSheets}
    >
      <RecordList
        items={activities}
        getKey={(activity) => activity.id}
        getGroup={(activity) => getShopDate(activity.createdAt, shop.utcOffsetMinutes)}
        renderGroupHeader={(date) => <Section title={formatDayHeading(date, today)} />}
        header={
          <Column gap="none">
            <FilterChips allLabel={t`All`} options={kindOptions} value={kind} onChange={setKind} />
            <MemberFilter value={createdBy} onChange={setCreatedBy} />
          </Column>
        }
        renderItem={(activity) => (
          <ActivityRow
            activity={activity}
            memberName={getMemberName(activity.createdBy)}
            amount={getVisibleAmount(activity)}
          />
        )}
        empty={
          <EmptyState
            icon="history"
            title={t`Nothing in this period`}
            message={t`Voids, discounts, corrections, back-dating and adjustments appear here, with who made them.`}
          />
        }
        onEndReached={onEndReached}
      />
    </ReportFrame>
  );
}
