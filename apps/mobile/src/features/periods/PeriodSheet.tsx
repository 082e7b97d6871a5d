import type { DateRange } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useToday } from '@/shop';
import { Button, Chip, DateField, Row, Sheet, SPACE } from '@/ui';
import { isSelectableDate } from './periods';
import type { CalendarUnit } from './periods';
import { listPeriodPresets } from './presets';

interface PeriodSheetProps {
  value: DateRange;
  onChange: (period: DateRange, unit?: CalendarUnit) => void;
  onClose: () => void;
}

export function PeriodSheet({ value, onChange, onClose }: PeriodSheetProps) {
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
      <Row gap="none" wrap style={{ columnGap: SPACE.sm }}>
        {listPeriodPresets(today).map(({ label, period, unit }) => (
          <Chip key={label} label={label} onPress={() => selectPeriod(period, unit)} />
        ))}
      </Row>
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
