import type { DateRange } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useToday } from '@/shop';
import { Button, DateField, Sheet } from '@/ui';
import { isSelectableDate } from './periods';
import type { CalendarUnit } from './periods';
import { PresetGrid } from './PresetGrid';
import { findPeriodPreset, listPeriodPresets } from './presets';

interface PeriodSheetProps {
  value: DateRange;
  /** Tells which preset `value` is, when it equals two. */
  preferredUnit?: CalendarUnit;
  onChange: (period: DateRange, unit?: CalendarUnit) => void;
  onClose: () => void;
}

export function PeriodSheet({ value, preferredUnit, onChange, onClose }: PeriodSheetProps) {
  const { t } = useLingui();
  const today = useToday();
  const [start, setStart] = useState(value.start);
  const [end, setEnd] = useState(value.end);

  function getDateError(date: string): string | undefined {
    return isSelectableDate(date, today) ? undefined : t`Pick a date from 2000 to today`;
  }

  function selectPeriod(period: DateRange, unit?: CalendarUnit): void {
    onChange(period, unit);
    onClose();
  }

  const startError = getDateError(start);
  const endError = end < start ? t`The end date is before the start date` : getDateError(end);
  return (
    <Sheet
      title={t`Choose a period`}
      onClose={onClose}
      footer={
        <Button
          label={t`Show these dates`}
          isDisabled={Boolean(startError ?? endError)}
          onPress={() => selectPeriod({ start, end })}
        />
      }
    >
      <PresetGrid
        presets={listPeriodPresets(today)}
        selectedLabel={findPeriodPreset(value, today, preferredUnit)?.label}
        onSelect={({ period, unit }) => selectPeriod(period, unit)}
      />
      <DateField
        label={t`Start date`}
        value={start}
        maximumDate={today}
        error={startError}
        onChange={setStart}
      />
      <DateField
        label={t`End date`}
        value={end}
        maximumDate={today}
        error={endError}
        onChange={setEnd}
      />
    </Sheet>
  );
}
