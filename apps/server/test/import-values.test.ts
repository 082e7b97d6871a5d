import { expect, test } from 'vitest';
import { buildWorkbook } from '../../../test/support/workbooks.ts';
import { previewImport } from '../src/imports/preview-import.ts';

/** Reads one more cell of a product that comes in 25 kg bags. */
function readCell(heading, cell, workbookOptions) {
  const rows = [
    ['名称', '单位', '拆零单位', '每件含量', heading],
    ['复合肥', '袋', 'kg', 25, cell],
  ];
  return previewImport({
    kind: 'products',
    bytes: buildWorkbook({ Sheet1: rows }, workbookOptions),
  });
}

const buildNumberCell = (value, format) => ({ t: 'n', v: value, z: format });

test.each([
  ['售价', '¥1,200.50', { packPrice: 120050 }],
  ['售价', '80元', { packPrice: 8000 }],
  ['售价', '￥８０．５', { packPrice: 8050 }],
  ['售价', 0.1 + 0.2, { packPrice: 30 }],
  ['售价', buildNumberCell(80.5, '0'), { packPrice: 8050 }],
  ['售价(万元)', 1.2, { packPrice: 1_200_000 }],
  ['售价', '80元/袋', { packPrice: 8000 }],
  ['售价/元', 80, { packPrice: 8000 }],
  ['进价（元／袋）', 50, { packCost: 5000 }],
  ['拆零价(元/公斤)', 4, { loosePrice: 400 }],
  ['库存', 10, { stock: 250_000 }],
  ['库存', '2.5袋', { stock: 62_500 }],
  ['库存', '1袋20公斤', { stock: 45_000 }],
  ['库存(kg)', 30, { stock: 30_000 }],
  ['条码', 6901234567892, { barcode: '6901234567892' }],
  ['条码', '012345678905', { barcode: '012345678905' }],
  ['条码', '="012345678905"', { barcode: '012345678905' }],
  ['条码', '６９０１', { barcode: '6901' }],
  ['条码', buildNumberCell(12345678905, '000000000000'), { barcode: '012345678905' }],
  ['保质期', '2年', { shelfLifeMonths: 24 }],
  ['保质期(天)', 180, { shelfLifeMonths: 6 }],
  ['监管类别', '限制使用农药', { kind: 'restrictedPesticide' }],
])('%s %j is read as %j', async (heading, cell, expected) => {
  expect(await readCell(heading, cell)).toMatchObject({ rows: [expected], problems: [] });
});

test.each([
  '2026/3/25',
  '2026.3.25',
  '2026年3月25日',
  '２０２６－０３－２５',
  '2026-03-25 00:00:00',
  '25/3/2026',
  20260325,
  46106,
  buildNumberCell(46106, 'm/d/yy'),
])('the date %j is 25 March 2026', async (cell) => {
  expect((await readCell('生产日期', cell)).rows).toMatchObject([{ producedOn: '2026-03-25' }]);
});

test('a date follows the 1904 system of its workbook', async () => {
  const { rows } = await readCell('生产日期', buildNumberCell(44644, 'm/d/yy'), { date1904: true });

  expect(rows).toMatchObject([{ producedOn: '2026-03-25' }]);
});

test.each([
  ['条码', '6.90123E+12', 'lost_digits'],
  ['条码', buildNumberCell(6901230000000, '0.00E+00'), 'lost_digits'],
  ['条码', 123456789012345000, 'lost_digits'],
  ['售价', '12,50', 'ambiguous_number'],
  ['售价', '1.200,50', 'ambiguous_number'],
  ['售价', 1.234, 'too_many_decimals'],
  ['售价', '1.2E+03', 'lost_digits'],
  ['进价', 'n/a', 'invalid_number'],
  ['售价', '$80', 'invalid_number'],
  ['售价', -5, 'out_of_range'],
  ['售价', '', 'missing_value'],
  ['售价', { t: 'e', v: 0x07 }, 'cell_error'],
  ['库存', '3箱', 'unknown_unit'],
  ['库存(吨)', 3, 'unknown_unit'],
  ['保质期(天)', 100, 'unknown_unit'],
  ['生产日期', '3/5/2026', 'ambiguous_date'],
  ['生产日期', '26.3.5', 'ambiguous_date'],
  ['生产日期', '2026/2/30', 'invalid_date'],
  ['规格', '长'.repeat(81), 'too_long'],
  ['规格', '25\ufffd', 'garbled_text'],
  ['允许拆零', '看情况', 'unknown_value'],
])('%s %j is the problem %s', async (heading, cell, code) => {
  expect(await readCell(heading, cell)).toMatchObject({
    rows: [],
    problems: [{ row: 2, heading, code }],
  });
});

test('a lot column of 0 and 1 is a flag, and is not used', async () => {
  expect((await readCell('批号', 1)).columns.at(-1).field).toBeNull();
});

test.each([
  ['进价(元/吨)', 2000],
  ['售价', '4元/kg'],
  ['拆零价(元/斤)', 2],
])('%s %j is not taken for the price of another unit', async (heading, cell) => {
  expect(await readCell(heading, cell)).toMatchObject({
    rows: [],
    problems: [{ code: 'unknown_unit' }],
  });
});

test('an expiry date before the production date is a problem', async () => {
  const bytes = Buffer.from('名称,生产日期,有效期至\n复合肥,2026-03-02,2026-03-01');

  expect(await previewImport({ kind: 'products', bytes })).toMatchObject({
    rows: [],
    problems: [{ row: 2, heading: '有效期至', code: 'expiry_before_production' }],
  });
});
