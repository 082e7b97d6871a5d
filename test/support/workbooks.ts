import { readFile } from 'node:fs/promises';
import { read, utils, write } from '@e965/xlsx';
import { mapValues } from 'es-toolkit';

/** Builds a workbook from each sheet's rows. A cell is a value or a SheetJS cell object. */
export function buildWorkbook(rowsBySheet, { bookType = 'xlsx', merges, date1904 } = {}) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    const sheet = {
      ...utils.aoa_to_sheet(rows, { dense: true }),
      '!merges': merges?.map(utils.decode_range),
    };
    utils.book_append_sheet(workbook, sheet, name);
  }
  return write(workbook, { type: 'buffer', bookType });
}

/** Returns each sheet's rows as objects, keyed by the headings that follow `titleLineCount` rows. */
export function readSheets(bytes, { titleLineCount = 0, raw = true } = {}) {
  return mapValues(read(bytes).Sheets, (sheet) =>
    utils.sheet_to_json(sheet, { range: titleLineCount, raw }),
  );
}

/** Sends text or bytes to the import route as an ApiUser. */
export function requestImport(user, kind, content, query = '') {
  return user.request(
    `/shops/${user.shopId}/imports/${kind}${query}`,
    new Uint8Array(Buffer.from(content)).buffer,
  );
}

/** Taps a button of a BrowserApp, and returns the bytes of the file that it downloads. */
export async function downloadFile(app, buttonName) {
  const download = app.page.waitForEvent('download');
  await app.tapButton(buttonName);
  return readFile(await (await download).path());
}
