import { formatMoney } from '@books/ledger';
import type { DayCloseAccount, DayCloseRow } from '@books/replica/queries/day-close';
import type { DayCloseFilter } from '@books/replica/queries/figure-sources';
import { useLingui } from '@lingui/react/macro';
import { Card, Icon, Row, RowCard, Section } from '@/ui';
import type { IconName } from '@/ui';
import { FigureRow } from '../reports/FigureRow';
import { HeroFigure, HeroStat } from '../reports/HeroFigure';
import { groupMoney, sumMoney } from './day-close';
import type { GroupField, GroupKey, MoneyGroup } from './day-close';
import { listBillLines } from './day-close-text';

interface SectionProps {
  rows: DayCloseRow[];
  /** Opens the documents behind a figure. */
  onOpen: (title: string, account: DayCloseAccount, filter?: DayCloseFilter) => void;
}

export function NetReceivedCard({ rows, onOpen }: SectionProps) {
  const { t } = useLingui();
  const { received, paid, net } = sumMoney(rows);
  return (
    <Card color="hero">
      <HeroFigure label={t`Net received`} fen={net} onPress={() => onOpen(t`Cash flow`, 'money')} />
      <Row wrap>
        <HeroStat label={t`Money in`} text={formatMoney(received)} />
        <HeroStat label={t`Money out`} text={formatMoney(paid)} />
      </Row>
    </Card>
  );
}

interface MoneyGroupSectionProps<Field extends GroupField> extends SectionProps {
  title: string;
  field: Field;
  getName: (key: GroupKey<Field>) => string;
  getIcon?: (key: GroupKey<Field>) => IconName;
  describeGroup?: (group: MoneyGroup<string>) => string;
}

/** The money in `rows`, grouped by `field`. Renders nothing when no money changed hands. */
export function MoneyGroupSection<Field extends GroupField>({
  rows,
  onOpen,
  title,
  field,
  getName,
  getIcon,
  describeGroup,
}: MoneyGroupSectionProps<Field>) {
  const groups = groupMoney(rows, field);
  if (groups.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {groups.map((group) => (
          <FigureRow
            key={group.key}
            leading={getIcon && <Icon name={getIcon(group.key)} tone="accent" />}
            title={getName(group.key)}
            titleVariant="body"
            subtitle={describeGroup?.(group)}
            fen={group.net}
            isSigned
            onPress={() => onOpen(getName(group.key), 'money', { [field]: group.key })}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function BillsSection({ rows, onOpen }: SectionProps) {
  const { t } = useLingui();
  const lines = listBillLines(rows);
  if (lines.every(({ fen }) => fen === 0)) return null;
  return (
    <Section title={t`Bills and credit`}>
      <RowCard>
        {lines.map(({ label, account, fen }) => (
          <FigureRow
            key={account}
            title={label}
            titleVariant="body"
            fen={fen}
            tone={account === 'receivable' && fen > 0 ? 'debt' : 'text'}
            onPress={() => onOpen(label, account, { collection: 'sales' })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
