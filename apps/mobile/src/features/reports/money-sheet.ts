import type { Figure } from '@books/replica/queries/figure-sources';
import { t } from '@lingui/core/macro';
import { createColumn, createWorksheet } from '../spreadsheets/worksheet';
import type { Worksheet } from '../spreadsheets/worksheet';

export interface MoneyLine {
  label: string;
  fen: number;
  /** Set when the amount is a sum of documents. */
  figure?: Figure;
}

export interface MoneySection {
  lines: MoneyLine[];
  subtotal: MoneyLine;
}

/** A sheet of named amounts. */
export function createMoneySheet(
  name: string,
  rows: MoneyLine[],
  titleLines?: string[],
): Worksheet {
  return createWorksheet<MoneyLine>({
    name,
    titleLines,
    rows,
    columns: [
      createColumn(t`Line item`, 'text', (row) => row.label),
      createColumn(t`Amount`, 'money', (row) => row.fen),
    ],
  });
}
