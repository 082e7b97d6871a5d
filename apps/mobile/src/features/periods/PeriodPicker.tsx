import type { DateRange } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useToday } from '@/shop';
import { createStylesHook, Icon, IconButton, RADIUS, Row, Text, TOUCH_SIZE, Touchable } from '@/ui';
import { formatPeriod, formatPreset } from './format-period';
import { findCalendarUnit, shiftPeriod } from './periods';
import type { CalendarUnit } from './periods';
import { PeriodSheet } from './PeriodSheet';
import { findPeriodPreset } from './presets';

interface PeriodPickerProps {
  value: DateRange;
  onChange: (period: DateRange) => void;
}

/** Shows a period between arrows that step it. Pressing it offers presets and a custom range. */
export function PeriodPicker({ value, onChange }: PeriodPickerProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [preferredUnit, setPreferredUnit] = useState<CalendarUnit>();

  const unit = findCalendarUnit(value, today, preferredUnit);
  const preset = findPeriodPreset(value, today, unit);
  const label = preset ? formatPreset(preset, today) : formatPeriod(value, unit, today);

  function selectPeriod(period: DateRange, selectedUnit?: CalendarUnit): void {
    setPreferredUnit(selectedUnit);
    onChange(period);
  }

  return (
    <Row gap="none" style={styles.bar}>
      <IconButton
        label={t`Previous period`}
        icon="chevron-left"
        tone="accent"
        onPress={() => selectPeriod(shiftPeriod(value, -1, unit, today), unit)}
      />
      <Touchable label={t`Period: ${label}`} style={styles.label} onPress={() => setIsOpen(true)}>
        <Text variant={unit ? 'strong' : 'detail'} align="center">
          {label}
        </Text>
        <Icon name="menu-down" tone="muted" />
      </Touchable>
      <IconButton
        label={t`Next period`}
        icon="chevron-right"
        tone={value.end < today ? 'accent' : 'outline'}
        isDisabled={value.end >= today}
        onPress={() => selectPeriod(shiftPeriod(value, 1, unit, today), unit)}
      />
      {isOpen && (
        <PeriodSheet
          value={value}
          preferredUnit={unit}
          onChange={selectPeriod}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderRadius: RADIUS.md },
  label: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
