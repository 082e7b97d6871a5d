import { DOCUMENT_COLLECTIONS } from '@books/ledger';
import type { ActivityKind } from '@books/ledger';
import { listActivities } from '@books/replica/queries/activities';
import type { Activity } from '@books/replica/queries/activities';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useShop, useShopQuery, useVisibility } from '@/shop';
import { Column, EmptyState, RecordList, usePageLimit } from '@/ui';
import { useMemberName } from '../documents/use-member-name';
import { useDayGroups } from '../periods/use-day-groups';
import { usePeriod } from '../periods/use-period';
import { FilterChips } from '../reports/FilterChips';
import { MemberFilter } from '../reports/MemberFilter';
import { ReportFrame } from '../reports/ReportFrame';
import { ACTIVITY_KINDS } from './activity-kinds';
import { createActivitySheet } from './activity-sheet';
import { ActivityRow } from './ActivityRow';

export function ActivityScreen() {
  const { t } = useLingui();
  const { shop, replica } = useShop();
  const { isCostVisible } = useVisibility();
  const dayGroups = useDayGroups((activity: Activity) => activity.createdAt);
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
    const rows = await listActivities(replica.database, filter);
    return [createActivitySheet(rows, { shop, getMemberName, getVisibleAmount })];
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
        {...dayGroups}
        header={
          <Column gap="none">
            <FilterChips
              options={[{ value: undefined, label: t`All` }, ...kindOptions]}
              value={kind}
              onChange={setKind}
            />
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
