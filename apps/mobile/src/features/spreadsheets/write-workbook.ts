import '@/platform/compression-polyfill';
import { DAY_MS, LOOSE_UNIT_SIZE } from '@books/ledger';
import { clamp } from 'es-toolkit';
import { writeXlsxStreamSheets } from 'hucre/xlsx';
import type { CellType, CellValue, PagedWorksheet, Worksheet } from './worksheet';

type AnyWorksheet = Worksheet | PagedWorksheet;

const FEN_PER_YUAN = 100;
/** The serial number that spreadsheets give to 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
/** Spreadsheets allow 31 characters. The rest is room for a number that makes the name unique. */
const MAX_SHEET_NAME_LENGTH = 28;
const MAX_COLUMN_WIDTH = 40;
const MEASURED_ROW_COUNT = 100;

/** The text format also keeps the leading zeros of a barcode that the user types later. */
const FORMATS: Record<CellType, { numFmt?: string; minWidth: number }> = {
  text: { numFmt: '@', minWidth: 14 },
  number: { minWidth: 10 },
  money: { numFmt: '#,##0.00', minWidth: 15 },
  quantity: { minWidth: 10 },
  date: { numFmt: 'yyyy-mm-dd', minWidth: 12 },
  dateTime: { numFmt: 'yyyy-mm-dd hh:mm', minWidth: 18 },
};
const HEADING_STYLE = { font: { bold: true } };

export function writeWorkbook(sheets: AnyWorksheet[]): ReadableStream<Uint8Array> {
  const names = sheets.map(({ name }) =>
    name.replace(/[\\/?*:[\]']/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH),
  );
  return writeXlsxStreamSheets(
    sheets.map((sheet, index) => ({
      name: getUniqueName(names, index),
      columns: listColumnFormats(sheet),
      freezePane: { rows: (sheet.titleLines?.length ?? 0) + 1 },
      rows: readCells(sheet),
    })),
    // A table of shared strings would grow with the workbook.
    { inlineStrings: true },
  );
}

function getUniqueName(names: string[], index: number): string {
  const name = names[index] ?? '';
  return names.indexOf(name) === index ? name : `${name} ${index + 1}`;
}

function listColumnFormats({ columns, rows }: AnyWorksheet) {
  const measuredRows = Array.isArray(rows) ? rows.slice(0, MEASURED_ROW_COUNT) : [];
  return columns.map(({ heading, type }, index) => {
    const { numFmt, minWidth } = FORMATS[type];
    const widths = [heading, ...measuredRows.map((row) => row[index])].map(measureWidth);
    return { numFmt, width: clamp(Math.max(...widths) + 2, minWidth, MAX_COLUMN_WIDTH) };
  });
}

/** A Chinese character is as wide as two digits. */
function measureWidth(value: CellValue): number {
  return String(value ?? '').replace(/[^ -~]/g, '00').length;
}

async function* readCells({ titleLines = [], columns, rows }: AnyWorksheet) {
  for (const line of titleLines) yield [line];
  yield columns.map(({ heading }) => ({ value: heading, style: HEADING_STYLE }));
  for await (const row of rows)
    yield columns.map(({ type }, index) => convertValue(type, row[index]));
}

function convertValue(type: CellType, value: CellValue): string | number | null {
  if (value === undefined || value === '') return null;
  switch (type) {
    case 'text':
    case 'number':
      return value;
    case 'money':
      return Number(value) / FEN_PER_YUAN;
    case 'quantity':
      return Number(value) / LOOSE_UNIT_SIZE;
    case 'date':
      return getDateSerial(`${value} 00:00`);
    case 'dateTime':
      return getDateSerial(String(value));
  }
}

function getDateSerial(dateTime: string): number {
  return Date.parse(`${dateTime.replace(' ', 'T')}:00Z`) / DAY_MS + UNIX_EPOCH_SERIAL;
}
