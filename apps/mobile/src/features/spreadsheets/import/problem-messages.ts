import type { ImportProblem } from '@books/ledger';
import { ApiError } from '@books/replica';
import { t } from '@lingui/core/macro';
import { describeRequestError } from '@/i18n/request-error-messages';

export function describeProblem({ code, field, otherRow = 0 }: ImportProblem): string {
  switch (code) {
    case 'missing_column':
      return t`No column was recognised as the name. Choose it among the columns, or add a row of headings to the file.`;
    case 'duplicate_column':
      return t`Two columns have the same meaning. Set one of them to not used.`;
    case 'missing_value':
      return t`This cannot be empty.`;
    case 'too_long':
      return t`The text is too long.`;
    case 'garbled_text':
      return t`The text is garbled. Save the file as xlsx and choose it again.`;
    case 'cell_error':
      return t`The formula has no valid result.`;
    case 'invalid_number':
      return t`This is not a number.`;
    case 'ambiguous_number':
      return t`The comma could be a decimal point. Write it like 1200.50.`;
    case 'too_many_decimals':
      return t`The number has too many decimals.`;
    case 'out_of_range':
      return t`The number is too small or too large for this column.`;
    case 'unknown_unit':
      return describeUnknownUnit(field);
    case 'lost_digits':
      return t`Excel has cut digits off this number. Format the column as text and type it again.`;
    case 'invalid_date':
      return t`This is not a date. Write it like 2026-03-05.`;
    case 'ambiguous_date':
      return t`The order of year, month and day is unclear. Write it like 2026-03-05.`;
    case 'expiry_before_production':
      return t`The expiry date is before the production date`;
    case 'unknown_value':
      return describeUnknownValue(field);
    case 'extra_cells':
      return t`The row has more cells than there are headings. Look for a stray comma.`;
    case 'unbalanced_quote':
      return t`A quotation mark is not closed, so the rows after it may be missing too.`;
    case 'duplicate_row':
      return t`The same as row ${otherRow}. Combine them, or add what tells them apart.`;
    case 'duplicate_barcode':
      return t`Row ${otherRow} has the same barcode.`;
  }
}

function describeUnknownUnit(field: ImportProblem['field']): string {
  if (field === 'shelfLifeMonths') return t`Write the shelf life in whole months.`;
  if (field === 'packPrice' || field === 'packCost')
    return t`This price is per another unit. Write the price of one pack.`;
  return t`The unit is not one of this product's units.`;
}

function describeUnknownValue(field: ImportProblem['field']): string {
  if (field === 'kind')
    return t`Write pesticide, restricted pesticide, seed, fertiliser, film or other.`;
  return field === 'id' ? t`Leave this cell as it was exported, or empty it.` : t`Write yes or no.`;
}

export function getFileTooLargeMessage(): string {
  return t`The file is too large. Split it into files of at most 10 MB and 50,000 rows.`;
}

export function describeFileError(error: unknown): string {
  switch (error instanceof ApiError && error.code) {
    case 'request_too_large':
    case 'file_too_large':
    case 'too_many_rows':
      return getFileTooLargeMessage();
    case 'file_unreadable':
      return t`The file is damaged, has a password or is not a spreadsheet. Save it again as xlsx.`;
    case 'file_empty':
      return t`The file is empty.`;
    default:
      return describeRequestError(error);
  }
}
