import { readFile } from 'node:fs/promises';
import { read, utils } from '@e965/xlsx';
import { mapValues } from 'es-toolkit';

/** Taps a BrowserApp's button, and returns the rows of each sheet of the workbook it downloads. */
export async function downloadWorkbook(app, buttonName) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton(buttonName),
  ]);
  const workbook = read(await readFile(await download.path()));
  return mapValues(workbook.Sheets, (sheet) => utils.sheet_to_json(sheet, { header: 1 }));
}
