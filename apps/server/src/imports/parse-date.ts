import { isValidDate, normalizeDigits } from '@books/ledger';
import { SSF } from '@e965/xlsx';
import { uniq } from 'es-toolkit';
import { CellProblem } from './import-error.ts';

const SEPARATED_PATTERN = /^(\d{1,4})[-/.年](\d{1,2})[-/.月](\d{1,4})[日号]?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
/** A spreadsheet's day numbers from 1982 to 2064, as a date cell shows without its format. */
const SERIAL_PATTERN = /^[345]\d{4}$/;

/** Parses a date into `YYYY-MM-DD`. With the year last, only one order of day and month may be valid. */
export function parseDate(text: string): string | CellProblem {
  const dateText = normalizeDigits(text)
    .replace(/[T\s]\d{1,2}:\d{2}.*$/, '')
    .replace(/\s/g, '');
  if (SERIAL_PATTERN.test(dateText)) return SSF.format('yyyy-mm-dd', Number(dateText));

  const [, first, second, third] =
    SEPARATED_PATTERN.exec(dateText) ?? COMPACT_PATTERN.exec(dateText) ?? [];
  if (!first || !second || !third) return new CellProblem('invalid_date');
  if (first.length < 4 && third.length < 4) return new CellProblem('ambiguous_date');

  const orders =
    first.length === 4
      ? [[first, second, third]]
      : [
          [third, first, second],
          [third, second, first],
        ];
  const dates = orders.map((parts) => parts.map((part) => part.padStart(2, '0')).join('-'));
  const [date, otherDate] = uniq(dates).filter(
    (candidate) => isValidDate(candidate) && /^(19[89]|20)/.test(candidate),
  );
  if (otherDate) return new CellProblem('ambiguous_date');
  return date ?? new CellProblem('invalid_date');
}
