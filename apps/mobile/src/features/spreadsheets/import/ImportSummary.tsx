import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { Card, Money, Notice, Row, Stat, Text } from '@/ui';
import { isRowPending, sumRows } from './plan-import';
import type { ImportScope, PlannedRow } from './plan-import';

interface ImportSummaryProps {
  scope: ImportScope;
  plan: PlannedRow[];
  problemCount: number;
}

/** The file's totals, and everything that will not be imported as the file states it. */
export function ImportSummary({ scope, plan, problemCount }: ImportSummaryProps) {
  const totals = useMemo(() => sumRows(plan.map(({ row }) => row)), [plan]);
  const isProducts = scope.kind === 'products';
  return (
    <>
      <Card color="hero">
        <Stat
          tone="onHeroMuted"
          label={isProducts ? t`Stock in the file, at cost` : t`Debts in the file`}
        >
          <Money
            variant="figure"
            tone="onHero"
            fen={isProducts ? totals.stockValue : totals.debt}
          />
        </Stat>
        <Row align="flex-start" wrap>
          <CountStat label={t`Rows read`} count={plan.length} />
          <CountStat
            label={t`New records`}
            count={plan.filter(({ status }) => status === 'new').length}
          />
          {isProducts ? (
            <CountStat label={t`Packs in stock`} count={totals.packCount} />
          ) : (
            <Stat tone="onHeroMuted" label={t`Paid in advance`}>
              <Money tone="onHero" fen={totals.credit} />
            </Stat>
          )}
        </Row>
      </Card>
      {listWarnings(plan, scope, problemCount).map((message) => (
        <Notice key={message} tone="debt" message={message} />
      ))}
    </>
  );
}

function CountStat({ label, count }: { label: string; count: number }) {
  return (
    <Stat tone="onHeroMuted" label={label}>
      <Text variant="strong" tone="onHero">
        {count}
      </Text>
    </Stat>
  );
}

function listWarnings(
  plan: PlannedRow[],
  { kind, isOwner }: ImportScope,
  problemCount: number,
): string[] {
  const countRows = (predicate: (planned: PlannedRow) => unknown) => plan.filter(predicate).length;
  const countNewProducts = (missingField: 'packPrice' | 'packUnit') =>
    countRows(
      ({ row, status }) =>
        kind === 'products' && status === 'new' && row[missingField] === undefined,
    );
  const warnings: [number, (count: number) => string][] = [
    [problemCount, (count) => t`Rows with problems, left out of these totals: ${count}.`],
    [
      countRows(({ status }) => status === 'different'),
      (count) => t`Already in the shop with other figures, which stay as they are: ${count}.`,
    ],
    [
      countRows(({ status }) => status === 'ambiguous'),
      (count) =>
        t`Possibly in the shop already, and so skipped: ${count}. Check them under all rows.`,
    ],
    [
      countRows(({ row }) => !isOwner && row.balance),
      (count) =>
        t`Debts that only the owner can import: ${count}. Ask the owner to import this file before you trade with them.`,
    ],
    [
      countRows(({ row }) => (row.stock ?? 0) < 0),
      (count) => t`Products with negative stock, imported with none: ${count}.`,
    ],
    [
      countRows(
        (planned) =>
          isRowPending(planned) &&
          (planned.row.stock ?? 0) > 0 &&
          planned.row.packCost === undefined,
      ),
      (count) => t`Products with stock but no cost, whose profit will be too high: ${count}.`,
    ],
    [
      countNewProducts('packPrice'),
      (count) => t`Products without a price, imported at 0: ${count}.`,
    ],
    [
      countNewProducts('packUnit'),
      (count) => t`Products without a unit, counted by the piece: ${count}.`,
    ],
  ];
  return warnings.filter(([count]) => count > 0).map(([count, describe]) => describe(count));
}
