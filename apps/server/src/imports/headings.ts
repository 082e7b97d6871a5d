import { IMPORT_COLUMNS, IMPORT_FIELDS } from '@books/ledger';
import type { ImportField, ImportKind } from '@books/ledger';
import { maxBy, memoize } from 'es-toolkit';
import { hasText } from './table.ts';
import type { Table, TableRow } from './table.ts';

/** How many non-empty rows may precede the headings. */
export const HEADING_SEARCH_ROWS = 30;
const MAX_HEADING_LENGTH = 60;

/** Words for a kind. They name its sheet and its name column, but only in a file of that kind. */
const KIND_WORDS: Record<ImportKind, string[]> = {
  products: ['商品', '产品', '货品', '货物', '品种', 'product', 'item'],
  customers: ['客户', '农户', '户主', '欠款人', '欠款户', 'customer', 'client', 'farmer'],
  suppliers: ['供应商', '供货商', '供货单位', '供货方', '厂家', 'supplier', 'vendor'],
};

const BALANCE_HEADINGS: Record<ImportKind, string[]> = {
  products: [],
  customers: [
    '期初应收',
    '应收',
    '应收款',
    '应收金额',
    '应收余额',
    '期末应收',
    '应收账款',
    '应收欠款',
    '赊账',
    '赊账金额',
    'receivable',
  ],
  suppliers: [
    '期初应付',
    '应付',
    '应付款',
    '应付金额',
    '应付余额',
    '期末应付',
    '应付账款',
    '应付欠款',
    '欠货款',
    'payable',
  ],
};

/** A stock or debt sheet often has such a figure for the start of a period and for its end. */
const PERIOD_FIELDS: ImportField[] = ['stock', 'balance'];
const CLOSING_PATTERN =
  /^(期末|当前|现|结|剩余|实际|尚欠|下欠|未|current|closing|outstanding)|(欠款|应收|应付)余额$/i;
const OPENING_PATTERN = /^(期初|opening)/i;

export interface HeadingParts {
  title: string;
  /** The first word in brackets, which may be a unit. */
  remark: string;
  /** The unit that a price is per: 吨 in `进价(元/吨)`. */
  priceUnit: string;
}

export interface HeadingMatch {
  field: ImportField;
  /** Lower is a better heading for the field. */
  rank: number;
}

/** Removes the differences in width, case, spacing and punctuation. */
export function normalizeWord(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const getHeadingIndex = memoize((kind: ImportKind) => {
  const kindHeadings: Partial<Record<ImportField, string[]>> = {
    name: KIND_WORDS[kind],
    balance: BALANCE_HEADINGS[kind],
  };
  return new Map<string, HeadingMatch>(
    IMPORT_FIELDS[kind].flatMap((field) => {
      const { zh, en } = IMPORT_COLUMNS[field].headings;
      const headings = [...zh, ...en, ...(kindHeadings[field] ?? [])];
      return headings.map((heading, index) => {
        const rank = PERIOD_FIELDS.includes(field) ? getPeriodRank(heading) : index;
        return [normalizeWord(heading), { field, rank }] as const;
      });
    }),
  );
});

/** The latest figure is the one to open the books with. Headings that do not say which, tie. */
function getPeriodRank(heading: string): number {
  if (CLOSING_PATTERN.test(heading)) return 0;
  return OPENING_PATTERN.test(heading) ? 2 : 1;
}

/** Splits a heading such as `库存(kg)`. */
export function splitHeading(heading: string): HeadingParts {
  const [title = '', remark = ''] = heading.split(/[(（[【/]/);
  const priceUnit =
    /(?:元|¥|yuan|rmb|cny)\s*[/每]\s*(\p{L}+)/iu.exec(heading.normalize('NFKC'))?.[1] ?? '';
  return { title: normalizeWord(title), remark: normalizeWord(remark), priceUnit };
}

export function matchHeading(heading: string, kind: ImportKind): HeadingMatch | undefined {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  return getHeadingIndex(kind).get(splitHeading(heading).title);
}

export function countKnownHeadings({ cells }: TableRow, kind: ImportKind): number {
  return new Set(cells.flatMap((cell) => matchHeading(cell?.text ?? '', kind)?.field ?? [])).size;
}

/** Finds the row with the most known headings or, when none is known, the first of the widest. */
export function findHeadingRow(table: Table, kind: ImportKind): TableRow | undefined {
  const candidates = table.rows.slice(0, HEADING_SEARCH_ROWS);
  const countCells = (row: TableRow) => row.cells.filter(hasText).length;
  const widestFirst = candidates.toSorted(
    (first, second) => countCells(second) - countCells(first),
  );
  return maxBy(widestFirst, (row) => countKnownHeadings(row, kind));
}

/** Prefers a sheet that is named after `kind`, then the one with the most known headings. */
export function findSheetIndex(tables: Table[], kind: ImportKind): number {
  const candidates = tables.map((table, index) => {
    const headingRow = findHeadingRow(table, kind);
    const name = normalizeWord(table.sheetName ?? '');
    const headingCount = headingRow ? countKnownHeadings(headingRow, kind) : 0;
    return {
      index,
      headingCount,
      isNamed: headingCount > 0 && KIND_WORDS[kind].some((word) => name.includes(word)),
    };
  });
  const named = candidates.filter(({ isNamed }) => isNamed);
  return (
    maxBy(named.length > 0 ? named : candidates, ({ headingCount }) => headingCount)?.index ?? 0
  );
}
