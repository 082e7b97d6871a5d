import { createFileName } from '@/platform/file-name';
import { saveFile } from '@/platform/files';
import type { PagedWorksheet, Worksheet } from './worksheet';
import type * as WorkbookWriter from './write-workbook';

const XLSX_TYPE = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
};

/**
 * Writes `sheets` as `<fileName>.xlsx` without the network. A phone opens its share sheet, and a
 * browser downloads the file. Rejects when the file cannot be written.
 */
export async function exportWorkbook(
  fileName: string,
  sheets: (Worksheet | PagedWorksheet)[],
): Promise<void> {
  // This defers evaluating the xlsx library. import() would also defer a browser's download of it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { writeWorkbook } = require('./write-workbook') as typeof WorkbookWriter;
  const name = createFileName(fileName, 'xlsx');
  await saveFile({ name, bytes: writeWorkbook(sheets), ...XLSX_TYPE });
}
