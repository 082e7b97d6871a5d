import { IMPORT_LIMITS } from '@books/ledger';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { buildWorkbook } from '../../../test/support/workbooks.ts';
import { previewImport } from '../src/imports/preview-import.ts';

const CELLS = [
  ['姓名', '电话', '村', '欠款'],
  ['客户甲', 13800000001, '东村', 1200.5],
  ['客户乙', 13800000002, '西村', 0],
];
const ROWS = [
  { name: '客户甲', phone: '13800000001', village: '东村', balance: 120050 },
  { name: '客户乙', phone: '13800000002', village: '西村', balance: 0 },
];
const joinCells = (delimiter = ',', newline = '\n') =>
  CELLS.map((row) => row.join(delimiter)).join(newline);
const CSV = joinCells();

const readFile = (content, options) =>
  previewImport({ kind: 'customers', bytes: Buffer.from(content), ...options });

describe('a file gives the same rows', () => {
  test.each(
    Object.entries({
      'in UTF-8': CSV,
      'in UTF-8 with a byte-order mark': `\ufeff${CSV}`,
      'in GBK': iconv.encode(CSV, 'gbk'),
      'in GBK with English headings': iconv.encode(
        CSV.replace(/.*/, 'NAME,Phone Number,village,Balance'),
        'gbk',
      ),
      'in UTF-16LE with a byte-order mark': iconv.encode(joinCells('\t'), 'utf16le', {
        addBOM: true,
      }),
      'in UTF-16BE without a byte-order mark': iconv.encode(CSV, 'utf16be'),
      'with semicolons': joinCells(';'),
      'with mixed line endings': CSV.replace('\n', '\r\n'),
      'with titles that contain another delimiter': `欠款表,2026\n东村,西村\n\n${joinCells(';')}`,
      'with empty rows': joinCells(',', '\n,,,\n\n'),
      'with a total and a footnote': `${CSV}\n-----\n合 计：,,,1200.5\n制表人：店主`,
      'with repeated headings': `${CSV}\n${CELLS[0]}`,
      'with decorated headings': CSV.replace(/.*/, '*客户名称, 手机号码 ,村：,欠款（元）'),
      'with the columns reversed': CELLS.map((row) => row.toReversed()).join('\n'),
      'as xlsx': buildWorkbook({ Sheet1: CELLS }),
      'as xls': buildWorkbook({ Sheet1: CELLS }, { bookType: 'xls' }),
      'as an HTML table': buildWorkbook({ Sheet1: CELLS }, { bookType: 'html' }),
      'as SpreadsheetML': buildWorkbook({ Sheet1: CELLS }, { bookType: 'xlml' }),
      'after a cover sheet': buildWorkbook({ 封面: [['丰收农资']], Sheet2: CELLS }),
    }),
  )('%s', async (_form, content) => {
    const { rows, problems } = await readFile(content);

    expect({ rows, problems }).toEqual({ rows: ROWS, problems: [] });
  });
});

describe('columns', () => {
  test('an unknown column is shown as unused, with samples', async () => {
    const { columns } = await readFile('姓名,传真\n客户甲,123');

    expect(columns[1]).toEqual({ heading: '传真', field: null, samples: ['123'] });
  });

  test('of two phone columns, the one with values is used', async () => {
    const { rows } = await readFile('姓名,手机,联系电话\n客户甲,,8123456');

    expect(rows).toEqual([{ name: '客户甲', phone: '8123456' }]);
  });

  test.each([
    ['duplicate_column', '姓名,欠款,欠款\n客户甲,1,2'],
    ['missing_column', '客户甲,100\n客户乙,200'],
  ])('%s prevents reading any row', async (code, content) => {
    expect(await readFile(content)).toMatchObject({ rows: [], problems: [{ row: 1, code }] });
  });

  test('merged text applies to each of its rows, and a merged amount only to the first', async () => {
    const cells = [['姓名', '村', '欠款'], ['客户甲', '东村', 5], ['客户乙']];

    const { rows } = await readFile(
      buildWorkbook({ Sheet1: cells }, { merges: ['B2:B3', 'C2:C3'] }),
    );

    expect(rows[1]).toEqual({ name: '客户乙', village: '东村' });
  });
});

describe('rows', () => {
  test('a problem has the row number that a spreadsheet shows, and its row is left out', async () => {
    expect(await readFile('欠款表\n\n姓名,欠款\n客户甲,1\n\n客户乙,很多')).toMatchObject({
      rows: [{ name: '客户甲' }],
      problems: [
        {
          row: 6,
          heading: '欠款',
          value: '很多',
          message: '欠款 "很多": the value is not a number',
        },
      ],
    });
  });

  test.each([
    ['extra_cells', '客户甲,1,200.50'],
    ['unbalanced_quote', '"客户甲,1\n客户乙,2'],
    ['missing_value', ',100'],
  ])('%s is reported', async (code, line) => {
    expect(await readFile(`姓名,欠款\n${line}`)).toMatchObject({
      rows: [],
      problems: [{ row: 2, code }],
    });
  });

  test('namesakes stay apart when their villages or phones differ', async () => {
    const { rows } = await readFile('姓名,村,电话\n客户甲,东村,1\n客户甲,西村,1\n客户甲,东村,2');

    expect(rows).toHaveLength(3);
  });

  test('a namesake whom nothing tells apart is a duplicate', async () => {
    const { problems } = await readFile('姓名,村,电话\n客户甲,东村,1\n客户 甲,东村,');

    expect(problems).toMatchObject([{ row: 3, code: 'duplicate_row', otherRow: 2 }]);
  });

  test('two spellings of one barcode are duplicates', async () => {
    const { problems } = await readFile('名称,条码\n尿素,012345678905\n复合肥,0012345678905', {
      kind: 'products',
    });

    expect(problems).toMatchObject([{ row: 3, code: 'duplicate_barcode', otherRow: 2 }]);
  });
});

describe('limits', () => {
  const buildRows = (rowCount) => [
    ['姓名'],
    ...Array.from({ length: rowCount }, (_, index) => [`客户${index}`]),
  ];
  const buildLargeArchive = () =>
    Buffer.from(
      zipSync(
        { 'xl/worksheets/sheet1.xml': new Uint8Array(IMPORT_LIMITS.unpackedBytes + 1) },
        { level: 1 },
      ),
    );

  test('exactly 50,000 rows are read', async () => {
    expect((await readFile(`${buildRows(50_000).join('\n')}\n合计`)).rows).toHaveLength(50_000);
  });

  test('50,001 rows are refused', async () => {
    await expect(readFile(buildWorkbook({ Sheet1: buildRows(50_001) }))).rejects.toMatchObject({
      code: 'too_many_rows',
    });
  });

  test('a small file that unpacks large is refused', async () => {
    await expect(readFile(buildLargeArchive())).rejects.toMatchObject({ code: 'file_too_large' });
  });

  test('an archive that understates its size is refused', async () => {
    const archive = buildLargeArchive();
    const centralSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(100, centralSizeOffset);

    await expect(readFile(archive)).rejects.toThrow('too many bytes');
  });

  test.each([
    ['an empty file', '', 'file_empty'],
    ['a PDF', '%PDF-1.4\n1 0 obj', 'file_unreadable'],
    ['a truncated workbook', buildWorkbook({ Sheet1: CELLS }).subarray(0, 2000), 'file_unreadable'],
  ])('%s is refused', async (_form, content, code) => {
    await expect(readFile(content)).rejects.toMatchObject({ code });
  });
});
