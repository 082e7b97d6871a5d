import { formatMoney } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';
import { Card, Notice, Row } from '@/ui';
import { HeroFigure, HeroStat } from '../../reports/HeroFigure';
import { listImportWarnings } from './import-warnings';
import { sumRows } from './plan-import';
import type { ImportScope, PlannedRow } from './plan-import';

interface ImportSummaryProps {
  scope: ImportScope;
  plan: PlannedRow[];
  problemCount: number;
}

/** The file's totals and warnings. */
export function ImportSummary({ scope, plan, problemCount }: ImportSummaryProps) {
  const { t } = useLingui();
  const totals = useMemo(() => sumRows(plan.map(({ row }) => row)), [plan]);
  const newCount = plan.filter(({ status }) => status === 'new').length;
  const isProducts = scope.kind === 'products';
  return (
    <>
      <Card color="hero">
        {isProducts ? (
          <HeroFigure label={t`Stock in the file, at cost`} fen={totals.stockValue} />
        ) : (
          <HeroFigure label={t`Debts in the file`} fen={totals.debt} />
        )}
        <Row align="flex-start" wrap>
          <HeroStat label={t`Rows read`} text={String(plan.length)} />
          <HeroStat label={t`New rows`} text={String(newCount)} />
          {isProducts ? (
            <HeroStat label={t`Packs in stock`} text={String(totals.packCount)} />
          ) : (
            <HeroStat label={t`Paid in advance`} text={formatMoney(totals.credit)} />
          )}
        </Row>
      </Card>
      {listImportWarnings(plan, scope, problemCount).map((message) => (
        <Notice key={message} tone="debt" message={message} />
      ))}
    </>
  );
}
