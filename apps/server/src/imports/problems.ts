import type { ImportProblem, ImportProblemCode } from '@books/ledger';

const MAX_QUOTED_LENGTH = 40;

const CAUSES: Record<ImportProblemCode, string> = {
  missing_column:
    'no column has a known heading for the name; add a heading row or choose the column',
  duplicate_column: 'two columns have this meaning; choose one',
  missing_value: 'a required value is empty',
  too_long: 'the text is too long',
  garbled_text: 'the text has characters that could not be decoded; save the file as xlsx',
  cell_error: 'the formula has no valid result',
  invalid_number: 'the value is not a number',
  ambiguous_number: 'the comma could be a decimal mark or a thousands separator; write 1200.50',
  too_many_decimals: 'the number has too many decimals',
  out_of_range: 'the number is negative, zero or too large for this column',
  unknown_unit: 'the unit does not fit this row',
  lost_digits:
    'a spreadsheet has cut digits off (scientific notation); format the column as text and enter it again',
  invalid_date: 'the value is not a date; write 2026-03-05',
  ambiguous_date: 'the order of year, month and day is ambiguous; write 2026-03-05',
  expiry_before_production: 'the expiry date is before the production date',
  unknown_value: 'the value is not one that this column accepts',
  extra_cells: 'the row has more cells than headings; quote values that contain the delimiter',
  unbalanced_quote: 'a quotation mark is not closed, which can hide the following rows',
  duplicate_row: 'the row is a duplicate of row',
  duplicate_barcode: 'the barcode is a duplicate of that in row',
};

export function truncateValue(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…`
    : text;
}

export function createProblem(details: Omit<ImportProblem, 'message'>): ImportProblem {
  const { code, heading, field, otherRow } = details;
  const value = details.value && truncateValue(details.value);
  const subject = [heading || field, value && `"${value}"`].filter(Boolean).join(' ');
  const cause = [CAUSES[code], otherRow].filter(Boolean).join(' ');
  return { ...details, value, message: subject ? `${subject}: ${cause}` : cause };
}
