import { finished } from 'node:stream/promises';
import { IMPORT_LIMITS } from '@books/ledger';
import { read, set_cptable, SSF } from '@e965/xlsx';
import type { CellObject, WorkSheet } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';
import { fromBufferPromise } from 'yauzl';
import { FileError } from './import-error.ts';
import { hasText } from './table.ts';
import type { Cell, Table, TableRow } from './table.ts';

/** A spreadsheet keeps this many significant digits. Further ones are floating-point noise. */
export const SPREADSHEET_PRECISION = 15;

// Files from before Excel 97 store text in a code page.
set_cptable(codePages);

/** Inflates each entry without keeping it. yauzl rejects one that exceeds its declared size. */
export async function assertUnpackedSize(archive: Buffer): Promise<void> {
  const zipFile = await fromBufferPromise(archive);
  let byteCount = 0;
  for await (const entry of zipFile.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > IMPORT_LIMITS.unpackedBytes) {
      throw new FileError(
        'file_too_large',
        `the file unpacks to more than ${IMPORT_LIMITS.unpackedBytes} bytes`,
      );
    }
    await finished((await zipFile.openReadStreamPromise(entry)).resume());
  }
}

/** Reads a binary workbook, or the HTML or XML that some programs save as `.xls`. */
export function readWorkbook(content: Buffer | string): Table[] {
  const workbook = read(content, {
    type: typeof content === 'string' ? 'string' : 'buffer',
    dense: true,
    raw: true,
    cellNF: true,
    cellHTML: false,
    sheetStubs: true,
  });
  const date1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  return workbook.SheetNames.map((sheetName) => ({
    sheetName,
    rows: readRows(workbook.Sheets[sheetName] ?? {}, date1904),
  }));
}

function readRows(sheet: WorkSheet, date1904: boolean): TableRow[] {
  const grid: CellObject[][] = sheet['!data'] ?? [];
  // Text that is merged down, such as a village, applies to each row. An amount would be doubled.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const cell = grid[start.r]?.[start.c];
    if (cell?.t !== 's') continue;
    grid.slice(start.r + 1, end.r + 1).forEach((row) => (row[start.c] = cell));
  }
  return grid.flatMap((row, index) => {
    const cells = Array.from(row.slice(0, IMPORT_LIMITS.columns), (cell) =>
      convertCell(cell, date1904),
    );
    return cells.some(hasText) ? { rowNumber: index + 1, cells } : [];
  });
}

function convertCell(cell: CellObject | undefined, date1904: boolean): Cell | undefined {
  if (!cell) return undefined;
  const { t: type, v: value, w: formatted, z: format, f: formula } = cell;
  if (type === 'e') return { text: formatted ?? '#N/A', isError: true };
  if (type === 'z' || value === undefined)
    return formula ? { text: `=${formula}`, isError: true } : undefined;
  if (value instanceof Date) return { text: value.toISOString().slice(0, 10) };
  if (typeof value !== 'number') return { text: String(value).trim() };
  if (format && SSF.is_date(format))
    return { text: SSF.format('yyyy-mm-dd', value, { date1904 }) || String(value) };
  const text = String(Number(value.toPrecision(SPREADSHEET_PRECISION)));
  return { text, formattedNumber: formatted ?? text };
}
