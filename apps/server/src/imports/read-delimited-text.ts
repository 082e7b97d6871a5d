import { IMPORT_LIMITS } from '@books/ledger';
import type { ImportKind } from '@books/ledger';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { countKnownHeadings, HEADING_SEARCH_ROWS } from './headings.ts';
import { FileError } from './import-error.ts';
import { hasText } from './table.ts';
import type { Table, TableRow } from './table.ts';

/** The empty delimiter makes papaparse guess. It comes first, so that it wins a tie. */
const DELIMITERS = ['', ',', ';', '\t'];
/** Leaves room for titles and subtotals. The exact limit applies once those are known. */
const MAX_PARSED_ROWS = 2 * IMPORT_LIMITS.rows;

export function readDelimitedText(content: string, kind: ImportKind): Table {
  // papaparse accepts one kind of line ending, and a file that was pasted together has several.
  const text = content.replace(/\r\n?/g, '\n');
  // Title rows mislead papaparse's guess, so the delimiter is the one that reveals the headings.
  const delimiter = maxBy(DELIMITERS, (candidate) =>
    Math.max(
      0,
      ...parseRows(text, candidate, HEADING_SEARCH_ROWS).map((row) =>
        countKnownHeadings(row, kind),
      ),
    ),
  );
  const rows = parseRows(text, delimiter, MAX_PARSED_ROWS);
  if (rows.length === MAX_PARSED_ROWS) throw createRowLimitError();
  return { rows };
}

export function createRowLimitError(): FileError {
  return new FileError('too_many_rows', `the file has more than ${IMPORT_LIMITS.rows} rows`);
}

function parseRows(text: string, delimiter: string | undefined, maxRowCount: number): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber++;
      const cells = data.slice(0, IMPORT_LIMITS.columns).map((value) => ({ text: value.trim() }));
      const syntaxProblem = errors.some(({ type }) => type === 'Quotes')
        ? 'unbalanced_quote'
        : undefined;
      if (cells.some(hasText)) rows.push({ rowNumber, cells, syntaxProblem });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}
