import { addDays, addMonths } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { isEqual } from 'es-toolkit';
import { findCalendarUnit, getCalendarPeriod } from './periods';
import type { CalendarUnit } from './periods';

export interface PeriodPreset {
  label: string;
  period: DateRange;
  unit?: CalendarUnit;
}

export function listPeriodPresets(today: string): PeriodPreset[] {
  function createPreset(label: string, unit: CalendarUnit, date: string): PeriodPreset {
    return { label, unit, period: getCalendarPeriod(unit, date, today) };
  }
  return [
    createPreset(t`Today`, 'day', today),
    createPreset(t`Yesterday`, 'day', addDays(today, -1)),
    createPreset(t`This month`, 'month', today),
    createPreset(t`Last month`, 'month', addMonths(today, -1)),
    createPreset(t`This year`, 'year', today),
    createPreset(t`Last year`, 'year', addMonths(today, -12)),
    { label: t`Last 7 days`, period: { start: addDays(today, -6), end: today } },
    { label: t`Last 30 days`, period: { start: addDays(today, -29), end: today } },
  ];
}

/** Returns the preset that equals `period`, if any. `preferredUnit` breaks a tie. */
export function findPeriodPreset(
  period: DateRange,
  today: string,
  preferredUnit?: CalendarUnit,
): PeriodPreset | undefined {
  const unit = findCalendarUnit(period, today, preferredUnit);
  return listPeriodPresets(today).find(
    (preset) => preset.unit === unit && isEqual(preset.period, period),
  );
}
