import { DAY_MS, LOOSE_UNIT_SIZE } from '@books/ledger';
import { utils, writeXLSX } from '@e965/xlsx';
import type { CellObject } from '@e965/xlsx';
import type { CellType, CellValue, Worksheet } from './worksheet';

const FEN_PER_YUAN = 100;
/** The serial number that spreadsheets give to 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

export async function writeWorkbook(sheets: Worksheet[]): Promise<Uint8Array<ArrayBuffer>> {
  const workbook = utils.book_new();
  for (const { name, titleLines = [], columns, rows } of sheets) {
    const cells = [
      ...titleLines.map((line) => [line]),
      columns.map((column) => column.heading),
      ...rows.map((row) => columns.map((column, index) => createCell(column.type, row[index]))),
    ];
    utils.book_append_sheet(
      workbook,
      utils.aoa_to_sheet(cells, { dense: true }),
      name.replace(/[\\/?*:[\]]/g, ' ').slice(0, 31),
      true,
    );
  }
  return new Uint8Array(writeXLSX(workbook, { type: 'array', compression: true }) as ArrayBuffer);
}

function createCell(type: CellType, value: CellValue): CellObject | undefined {
  if (value === undefined || value === '') return undefined;
  switch (type) {
    case 'text':
      return { t: 's', v: value, z: '@' };
    case 'number':
      return { t: 'n', v: value };
    case 'money':
      return { t: 'n', v: Number(value) / FEN_PER_YUAN, z: '#,##0.00' };
    case 'quantity':
      return { t: 'n', v: Number(value) / LOOSE_UNIT_SIZE };
    case 'date':
      return { t: 'n', v: getDateSerial(`${value} 00:00`), z: 'yyyy-mm-dd' };
    case 'dateTime':
      return { t: 'n', v: getDateSerial(String(value)), z: 'yyyy-mm-dd hh:mm' };
  }
}

function getDateSerial(dateTime: string): number {
  return Date.parse(`${dateTime.replace(' ', 'T')}:00Z`) / DAY_MS + UNIX_EPOCH_SERIAL;
}
