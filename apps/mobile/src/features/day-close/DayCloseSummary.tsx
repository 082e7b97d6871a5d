import { formatMoney } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import type { DayCloseAccount, DayCloseRow } from '@books/replica/queries/day-close';
import type { DayCloseFilter } from '@books/replica/queries/figure-sources';
import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Card, Row, RowCard, Section } from '@/ui';
import { useMemberName } from '../documents/use-member-name';
import { openFigureDocuments } from '../reports/figure-links';
import { FigureRow } from '../reports/FigureRow';
import { HeroFigure, HeroStat } from '../reports/HeroFigure';
import { NoTradeState } from '../reports/NoTradeState';
import { getSourceName, getTenderLabel, groupMoney, sumBills, sumMoney } from './day-close';
import type { GroupField, MoneyGroup } from './day-close';

interface DayCloseSummaryProps {
  rows: DayCloseRow[];
  period: DateRange;
  /** The member that `rows` are limited to. */
  memberId: string | undefined;
}

export function DayCloseSummary({ rows, period, memberId }: DayCloseSummaryProps) {
  const { t } = useLingui();
  const getMemberName = useMemberName();
  const { received, paid, net } = sumMoney(rows);
  const { billed, onAccount } = sumBills(rows);

  function openEntries(title: string, account: DayCloseAccount, filter?: DayCloseFilter): void {
    openFigureDocuments(
      title,
      { report: 'dayClose', account, createdBy: memberId, ...filter },
      period,
    );
  }

  function renderSection<Field extends GroupField>(
    title: string,
    field: Field,
    getName: (key: NonNullable<DayCloseRow[Field]>) => string,
    describeGroup?: (group: MoneyGroup<string>) => string,
  ) {
    const groups = groupMoney(rows, field);
    if (groups.length === 0) return null;
    return (
      <Section title={title}>
        <RowCard>
          {groups.map((group) => (
            <FigureRow
              key={group.key}
              title={getName(group.key)}
              subtitle={describeGroup?.(group)}
              fen={group.net}
              isSigned
              onPress={() => openEntries(getName(group.key), 'money', { [field]: group.key })}
            />
          ))}
        </RowCard>
      </Section>
    );
  }

  function renderBillRow(title: string, account: DayCloseAccount, fen: number) {
    return (
      <FigureRow
        title={title}
        fen={fen}
        onPress={() => openEntries(title, account, { collection: 'sales' })}
      />
    );
  }

  return (
    <>
      <Card color="hero">
        <HeroFigure
          label={t`Net received`}
          fen={net}
          onPress={() => openEntries(t`Cash flow`, 'money')}
        />
        <Row wrap>
          <HeroStat label={t`Money in`} text={formatMoney(received)} />
          <HeroStat label={t`Money out`} text={formatMoney(paid)} />
        </Row>
      </Card>
      {renderSection(t`By payment method`, 'tender', getTenderLabel, describeInAndOut)}
      {renderSection(t`By kind of payment`, 'collection', getSourceName)}
      {!memberId && renderSection(t`By member`, 'createdBy', getMemberName, describeTenders)}
      {billed > 0 && (
        <Section title={t`Bills and credit`}>
          <RowCard>
            {renderBillRow(t`Billed`, 'sales', billed)}
            {renderBillRow(t`Of that, put on account`, 'receivable', onAccount)}
          </RowCard>
        </Section>
      )}
      {received + paid + billed === 0 && <NoTradeState />}
    </>
  );
}

function describeInAndOut(group: MoneyGroup<string>): string {
  if (group.received === 0 || group.paid === 0) return '';
  const received = formatMoney(group.received);
  const paid = formatMoney(group.paid);
  return [t`In ${received}`, t`Out ${paid}`].join('\n');
}

/** Names a negative sum in words, because a line can break between a minus sign and its amount. */
function describeTenders({ rows }: MoneyGroup<string>): string {
  const lines = groupMoney(rows, 'tender').map(({ key, net }) => {
    const tender = getTenderLabel(key);
    const amount = formatMoney(Math.abs(net));
    return net < 0 ? t`${tender} paid out ${amount}` : `${tender} ${amount}`;
  });
  return lines.join('\n');
}
