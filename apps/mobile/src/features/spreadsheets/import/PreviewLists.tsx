import type { ImportProblem } from '@books/ledger';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { formatStock, joinDetails } from '@/i18n/formats';
import { Badge, EmptyState, ListRow, Money, RecordList, Text } from '@/ui';
import type { Tone } from '@/ui';
import { getFieldHeading } from '../export/catalog-sheets';
import { useSheetOptions } from '../export/use-sheet-options';
import type { PlannedRow, RowStatus } from './plan-import';
import { describeProblem } from './problem-messages';

const STATUS_BADGES: Record<RowStatus, { label: MessageDescriptor; tone: Tone }> = {
  new: { label: msg`To add`, tone: 'accent' },
  opening: { label: msg`Gets its opening figure`, tone: 'accent' },
  existing: { label: msg`Already in the shop`, tone: 'muted' },
  different: { label: msg`Differs from the books, skipped`, tone: 'debt' },
  ambiguous: { label: msg`Possible duplicate, skipped`, tone: 'debt' },
};

/** Lists the rows that need the user's attention first. */
export function PlannedRowList({ plan }: { plan: PlannedRow[] | undefined }) {
  const { t } = useLingui();
  const items = useMemo(
    () => plan && partition(plan, ({ status }) => STATUS_BADGES[status].tone === 'debt').flat(),
    [plan],
  );
  return (
    <RecordList
      items={items}
      getKey={({ recordId }) => recordId}
      renderItem={(planned) => <PlannedRowItem {...planned} />}
      empty={
        <EmptyState
          icon="table-off"
          title={t`No usable rows`}
          message={t`Look under problems, or fill in the file and choose it again.`}
        />
      }
    />
  );
}

function PlannedRowItem({ row, status }: PlannedRow) {
  const { t } = useLingui();
  const { label, tone } = STATUS_BADGES[status];
  const { perPack = 1, packUnit = '', looseUnit = '', stock, balance, packPrice } = row;
  return (
    <ListRow
      title={row.name}
      subtitle={joinDetails(row.spec, row.barcode, row.village, row.phone)}
      badges={<Badge label={t(label)} tone={tone} />}
    >
      {packPrice !== undefined && <Money fen={packPrice} />}
      {balance ? <Money fen={balance} tone={balance > 0 ? 'debt' : 'accent'} /> : null}
      {stock !== undefined && (
        <Text variant="detail" tone="muted">
          {formatStock(stock, { perPack, packUnit, looseUnit })}
        </Text>
      )}
    </ListRow>
  );
}

export function ProblemList({ problems }: { problems: ImportProblem[] }) {
  const { t } = useLingui();
  const { language } = useSheetOptions();
  const items = useMemo(() => [...problems.entries()], [problems]);

  function renderProblem(problem: ImportProblem) {
    const { row, heading, field, value } = problem;
    const title = joinDetails(
      t`Row ${row}`,
      heading || (field && getFieldHeading(field, language)),
      value,
    );
    return <ListRow title={title} subtitle={describeProblem(problem)} />;
  }

  return (
    <RecordList
      items={items}
      getKey={([index]) => String(index)}
      renderItem={([, problem]) => renderProblem(problem)}
      empty={
        <EmptyState
          icon="check"
          title={t`No problems found`}
          message={t`Check the totals, then import.`}
        />
      }
    />
  );
}
