import type { DateRange } from '@books/ledger';
import type { SalesTotals } from '@books/replica/queries/sales-totals';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Card, SegmentedChoice, Text } from '@/ui';
import { formatDateRange } from '../periods/format-period';
import { PeriodSheet } from '../periods/PeriodSheet';
import { SalesSummary } from '../reports/SalesSummary';

/** `day` and `month` follow the calendar on a screen that is left open overnight. */
export type PeriodSelection = 'day' | 'month' | DateRange;

interface TakingsCardProps {
  selection: PeriodSelection;
  period: DateRange;
  /** Undefined while loading. */
  totals: SalesTotals | undefined;
  onSelect: (selection: PeriodSelection) => void;
}

export function TakingsCard({ selection, period, totals, onSelect }: TakingsCardProps) {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = typeof selection === 'object';
  const options = [
    { value: 'day', label: t`Today` },
    { value: 'month', label: t`This month` },
    { value: 'custom', label: t`Range` },
  ] as const;
  return (
    <Card color="hero">
      <SegmentedChoice
        background="hero"
        label={t`Period`}
        options={options}
        value={isCustom ? 'custom' : selection}
        onChange={(value) => (value === 'custom' ? setIsSheetOpen(true) : onSelect(value))}
      />
      {isCustom && (
        <Text tone="onHero" align="center">
          {formatDateRange(period)}
        </Text>
      )}
      <SalesSummary period={period} totals={totals} />
      {isSheetOpen && (
        <PeriodSheet
          value={period}
          onChange={(dates) => onSelect(dates)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
