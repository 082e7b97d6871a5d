import { addDays, addMonths } from '@books/ledger';
import type { DateRange } from '@books/ledger';
import { useState } from 'react';
import { useToday } from '@/shop';

/** Starts as the last twelve months, because a season's debts are often collected in January. */
export function useStatementPeriod() {
  const today = useToday();
  return useState<DateRange>({ start: addDays(addMonths(today, -12), 1), end: today });
}
