import type { ImportKind } from '@books/ledger';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { FileError } from './import-error.ts';
import { readDelimitedText } from './read-delimited-text.ts';
import { assertUnpackedSize, readWorkbook } from './read-workbook.ts';
import type { Table } from './table.ts';

const ENCODINGS = ['UTF-8', 'GB18030', 'UTF-16', 'UTF-16LE', 'UTF-16BE'];
const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Reads the file's non-empty tables. The format comes from the content, as extensions can lie. */
export async function readTables(bytes: Buffer, kind: ImportKind): Promise<Table[]> {
  try {
    return (await parseFile(bytes, kind)).filter((table) => table.rows.length > 0);
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError(
      'file_unreadable',
      `the file is not readable xlsx, xls or CSV: ${String(error)}`,
    );
  }
}

async function parseFile(bytes: Buffer, kind: ImportKind): Promise<Table[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) await assertUnpackedSize(bytes);
  if (signature === ZIP_SIGNATURE || signature === COMPOUND_FILE_SIGNATURE)
    return readWorkbook(bytes);

  const text = iconv.decode(bytes, String(detect(bytes, { detectEncodings: ENCODINGS }).encoding));
  return /^\s*<[?!a-z]/i.test(text) ? readWorkbook(text.trim()) : [readDelimitedText(text, kind)];
}
