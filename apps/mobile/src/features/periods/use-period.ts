import { getTimeRange } from '@books/ledger';
import type { DateRange, TimeRange } from '@books/ledger';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useShop, useToday } from '@/shop';
import { getCalendarPeriod, isSelectableDate } from './periods';
import type { CalendarUnit } from './periods';

interface PeriodState {
  period: DateRange;
  timeRange: TimeRange;
  setPeriod: (period: DateRange) => void;
}

/** A screen's period. It starts as the route's `start` and `end`, or the current `defaultUnit`. */
export function usePeriod(defaultUnit: CalendarUnit): PeriodState {
  const { shop } = useShop();
  const today = useToday();
  const { start = '', end = '' } = useLocalSearchParams<{ start?: string; end?: string }>();
  const isRouteValid = isSelectableDate(end, today) && isSelectableDate(start, end);
  const [selectedPeriod, setPeriod] = useState(isRouteValid ? { start, end } : undefined);
  const period = selectedPeriod ?? getCalendarPeriod(defaultUnit, today, today);
  return { period, timeRange: getTimeRange(period, shop.utcOffsetMinutes), setPeriod };
}
