import type { DateRange } from '@books/ledger';
import type { DayCloseAccount, DayCloseRow } from '@books/replica/queries/day-close';
import type { DayCloseFilter } from '@books/replica/queries/figure-sources';
import { useLingui } from '@lingui/react/macro';
import type { IconName } from '@/ui';
import type { TenderChoice } from '../documents/tenders';
import { useMemberName } from '../documents/use-member-name';
import { openFigureDocuments } from '../reports/figure-links';
import { NoTradeState } from '../reports/NoTradeState';
import { ReportColumns } from '../reports/ReportColumns';
import { CashCount } from './CashCount';
import { hasTrade } from './day-close';
import { describeInAndOut, describeTenders, getSourceName, getTenderLabel } from './day-close-text';
import { BillsSection, MoneyGroupSection, NetReceivedCard } from './DayCloseSections';

const TENDER_ICONS: Record<TenderChoice, IconName> = {
  cash: 'cash',
  wechat: 'wechat',
  alipay: 'qrcode',
  mobile: 'cellphone',
  bank: 'bank-outline',
  other: 'dots-horizontal-circle-outline',
};

interface DayCloseSummaryProps {
  rows: DayCloseRow[];
  period: DateRange;
  /** The member that `rows` are limited to. */
  memberId: string | undefined;
}

export function DayCloseSummary({ rows, period, memberId }: DayCloseSummaryProps) {
  const { t } = useLingui();
  const getMemberName = useMemberName();
  if (!hasTrade(rows)) return <NoTradeState />;

  function openEntries(title: string, account: DayCloseAccount, filter?: DayCloseFilter): void {
    const figure = { report: 'dayClose', account, createdBy: memberId, ...filter } as const;
    openFigureDocuments(title, figure, period);
  }

  const sectionProps = { rows, onOpen: openEntries };
  const secondarySections = (
    <>
      <BillsSection {...sectionProps} />
      <MoneyGroupSection
        {...sectionProps}
        title={t`By kind of payment`}
        field="collection"
        getName={getSourceName}
      />
      {!memberId && (
        <MoneyGroupSection
          {...sectionProps}
          title={t`By member`}
          field="createdBy"
          getName={getMemberName}
          describeGroup={describeTenders}
        />
      )}
    </>
  );
  return (
    <ReportColumns secondary={secondarySections}>
      <NetReceivedCard {...sectionProps} />
      {period.start === period.end && <CashCount rows={rows} />}
      <MoneyGroupSection
        {...sectionProps}
        title={t`By payment method`}
        field="tender"
        getName={getTenderLabel}
        getIcon={(tender) => TENDER_ICONS[tender]}
        describeGroup={describeInAndOut}
      />
    </ReportColumns>
  );
}
