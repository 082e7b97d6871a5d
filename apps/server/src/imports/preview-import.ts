import { IMPORT_LIMITS, UUID_PATTERN } from '@books/ledger';
import type { ImportColumn, ImportKind, ImportPreview } from '@books/ledger';
import { partition } from 'es-toolkit';
import { createDuplicateChecker } from './duplicates.ts';
import { findHeadingRow, findSheetIndex, normalizeWord, splitHeading } from './headings.ts';
import { FileError } from './import-error.ts';
import { listColumnProblems, mapColumns } from './map-columns.ts';
import type { ColumnFields } from './map-columns.ts';
import { createRowParser } from './parse-row.ts';
import { createProblem } from './problems.ts';
import { createRowLimitError } from './read-delimited-text.ts';
import { readTables } from './read-tables.ts';
import { hasText } from './table.ts';
import type { TableRow } from './table.ts';

export interface ImportRequest {
  kind: ImportKind;
  bytes: Buffer;
  sheetIndex?: number;
  fields?: ColumnFields;
}

const TOTAL_PATTERN = /^((本页)?(合计|总计|小计|共计|总合计)|(grand|sub)?totals?|sum)$/;
const SIGNATURE_PATTERN = /^(制表|填表|审核|导出|打印)(人|时间|日期)?\s*[:：]/;
const FOOTNOTE_PATTERN = /^(备?注|说明|notes?|source)\s*[:：]/i;

/** Reads a shop's spreadsheet. Rejects with a FileError when no part of it can be used. */
export async function previewImport(request: ImportRequest): Promise<ImportPreview> {
  const { kind } = request;
  const tables = await readTables(request.bytes, kind);
  const sheetIndex = request.sheetIndex ?? findSheetIndex(tables, kind);
  const table = tables[sheetIndex];
  const headingRow = table && findHeadingRow(table, kind);
  if (!headingRow) throw new FileError('file_empty', `the file has no rows in sheet=${sheetIndex}`);

  const [ignoredRows, dataRows] = partition(
    table.rows.filter((row) => row.rowNumber > headingRow.rowNumber),
    (row) => isAnnotationRow(row) || isRepeatedHeading(row, headingRow),
  );
  if (dataRows.length > IMPORT_LIMITS.rows) throw createRowLimitError();

  const columns = mapColumns(kind, headingRow, dataRows, request.fields);
  const problems = listColumnProblems(columns, headingRow.rowNumber);
  // In a text file, an unquoted delimiter shifts every later value into the wrong column.
  const maxCellCount = table.sheetName === undefined ? headingRow.cells.length : Infinity;
  return {
    sheets: tables.flatMap(({ sheetName }) => sheetName ?? []),
    sheetIndex,
    headingRow: headingRow.rowNumber,
    columns,
    ...(problems.length > 0 ? { rows: [], problems } : parseRows(dataRows, columns, maxCellCount)),
    ignoredRows: ignoredRows.map((row) => row.rowNumber),
  };
}

function isAnnotationRow({ cells, syntaxProblem }: TableRow): boolean {
  const [text = '', ...otherTexts] = cells.filter(hasText).map((cell) => cell.text);
  // A row with a record id was exported, and is a record whatever its name.
  if (syntaxProblem || otherTexts.some((other) => UUID_PATTERN.test(other))) return false;
  const isSeparator = normalizeWord(text) === '';
  if (isSeparator || FOOTNOTE_PATTERN.test(text)) return otherTexts.length === 0;
  const [label = ''] = text.split(/[:：]/, 1);
  return TOTAL_PATTERN.test(splitHeading(label).title) || SIGNATURE_PATTERN.test(text);
}

function isRepeatedHeading(row: TableRow, headingRow: TableRow): boolean {
  return row.cells.every(
    (cell, index) => !hasText(cell) || cell.text === headingRow.cells[index]?.text,
  );
}

function parseRows(tableRows: TableRow[], columns: ImportColumn[], maxCellCount: number) {
  const result: Pick<ImportPreview, 'rows' | 'problems'> = { rows: [], problems: [] };
  const parseRow = createRowParser(columns);
  const checkDuplicate = createDuplicateChecker();
  for (const tableRow of tableRows) {
    const { rowNumber: row, cells, syntaxProblem } = tableRow;
    const code =
      syntaxProblem ?? (cells.slice(maxCellCount).some(hasText) ? 'extra_cells' : undefined);
    const parsed = code ? [createProblem({ row, code })] : parseRow(tableRow);
    if (Array.isArray(parsed)) {
      result.problems.push(...parsed);
      continue;
    }
    const duplicate = checkDuplicate(parsed, row);
    if (duplicate) result.problems.push(duplicate);
    else result.rows.push(parsed);
  }
  return result;
}
