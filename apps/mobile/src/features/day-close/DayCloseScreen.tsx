import { listDayCloseRows } from '@books/replica/queries/day-close';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useShop, useShopQuery } from '@/shop';
import { Notice, useIsWide } from '@/ui';
import { useMemberName } from '../documents/use-member-name';
import { usePeriod } from '../periods/use-period';
import { MemberFilter } from '../reports/MemberFilter';
import { ReportFrame } from '../reports/ReportFrame';
import { createDayCloseSheets } from './day-close-sheets';
import { DayCloseSummary } from './DayCloseSummary';

export function DayCloseScreen() {
  const { t } = useLingui();
  const { database } = useShop().replica;
  const isWide = useIsWide();
  const getMemberName = useMemberName();
  const omissionMessage = useOmissionMessage();
  const { period, timeRange, setPeriod } = usePeriod('day');
  const [memberId, setMemberId] = useState<string>();
  const rows = useShopQuery(listDayCloseRows, timeRange, memberId);

  async function createSheets() {
    const titleLines = compact([memberId && getMemberName(memberId), omissionMessage]);
    return createDayCloseSheets(
      await listDayCloseRows(database, timeRange, memberId),
      getMemberName,
      titleLines,
    );
  }

  return (
    <ReportFrame
      title={period.start === period.end ? t`Day close` : t`Cash flow`}
      isFullWidth={isWide}
      hasProfitToggle={false}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={createSheets}
    >
      <MemberFilter value={memberId} onChange={setMemberId} />
      {rows && <DayCloseSummary rows={rows} period={period} memberId={memberId} />}
      <Notice tone="muted" message={rows && omissionMessage} />
    </ReportFrame>
  );
}

/** Says which money never reaches this member's device, so that nobody hunts for it in the till. */
function useOmissionMessage(): string | undefined {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  if (hasPermission('viewCost')) return undefined;
  return hasPermission('viewProfit')
    ? t`Money paid to or by suppliers is left out, because you may not see it.`
    : t`Expenses and money paid to or by suppliers are left out, because you may not see them.`;
}
