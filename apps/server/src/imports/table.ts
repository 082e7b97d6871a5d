import type { ImportProblemCode } from '@books/ledger';

export interface Cell {
  /** Trimmed. A spreadsheet's number is plain digits, and its date `YYYY-MM-DD`. */
  text: string;
  /** Set when a spreadsheet stores a number: the text that its format shows. */
  formattedNumber?: string;
  /** True for a formula that failed or was saved without its result. */
  isError?: boolean;
}

export interface TableRow {
  /** Counts from 1, empty rows included. */
  rowNumber: number;
  cells: (Cell | undefined)[];
  syntaxProblem?: ImportProblemCode;
}

/** The non-empty rows of a sheet or of a text file. */
export interface Table {
  /** Undefined for a text file. */
  sheetName?: string;
  rows: TableRow[];
}

export function hasText(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && cell.text !== '';
}
