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
  products: ['商品', '产品', '货品', 'product', 'item'],
  customers: ['客户', '农户', '户主', '欠款人', 'customer', 'farmer'],
  suppliers: ['供应商', '供货商', '供货单位', '厂家', 'supplier', 'vendor'],
};

const BALANCE_HEADINGS: Record<ImportKind, string[]> = {
  products: [],
  customers: [
    '期初应收',
    '应收',
    '应收款',
    '应收账款',
    '应收欠款',
    '赊账',
    '赊账金额',
    'receivable',
  ],
  suppliers: ['期初应付', '应付', '应付款', '应付账款', '应付欠款', '欠货款', 'payable'],
};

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
      return headings.map((heading, rank) => [normalizeWord(heading), { field, rank }] as const);
    }),
  );
});

/** Splits `库存(kg)` into its title and the remark in brackets, which may be a unit. */
export function splitHeading(heading: string): { title: string; remark: string } {
  const [title = '', remark = ''] = heading.split(/[(（[【/]/);
  return { title: normalizeWord(title), remark: normalizeWord(remark) };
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
