import { calculateShare, getPackSize } from '@books/ledger';
import type { ImportKind, ImportRow } from '@books/ledger';
import { sumBy } from 'es-toolkit';
import { matchRows } from './match-rows';
import type { ExistingRecord, RowMatch } from './match-rows';

/**
 * `new` creates a record, and `opening` gives an unused record its opening figure. The others write
 * nothing: `different` is an existing record whose stock or balance is not the file's.
 */
export type RowStatus = 'new' | 'opening' | 'existing' | 'different' | 'ambiguous';

export interface PlannedRow {
  row: ImportRow;
  recordId: string;
  status: RowStatus;
}

export interface ImportScope {
  kind: ImportKind;
  isOwner: boolean;
}

/** Returns the opening stock or balance that `row` posts, or 0. Stock cannot open below zero. */
export function getOpeningFigure(row: ImportRow, { kind, isOwner }: ImportScope): number {
  if (kind === 'products') return Math.max(0, row.stock ?? 0);
  return isOwner ? (row.balance ?? 0) : 0;
}

/** Decides what each row does. An import never edits a record, nor the figures of one with history. */
export function planImport(
  rows: ImportRow[],
  records: ExistingRecord[],
  scope: ImportScope,
): PlannedRow[] {
  return matchRows(rows, records).map((match) => ({
    row: match.row,
    recordId: match.record?.id ?? match.id,
    status: getRowStatus(match, scope),
  }));
}

function getRowStatus({ row, record, isAmbiguous }: RowMatch, scope: ImportScope): RowStatus {
  if (!record) return isAmbiguous ? 'ambiguous' : 'new';
  const figure = getOpeningFigure(row, scope);
  if (figure === 0 || figure === (record.stock ?? record.balance)) return 'existing';
  const isUnused = !record.hasDocuments && !record.mergedIntoId;
  return isUnused && (row.perPack ?? 1) === (record.perPack ?? 1) ? 'opening' : 'different';
}

export function isRowPending({ status }: PlannedRow): boolean {
  return status === 'new' || status === 'opening';
}

function calculateStockValue({ stock = 0, packCost = 0, perPack = 1 }: ImportRow): number {
  return calculateShare(packCost, Math.max(0, stock), getPackSize(perPack));
}

/** Sums what the owner checks against the paper book. */
export function sumRows(rows: ImportRow[]) {
  return {
    packCount: sumBy(rows, ({ stock = 0, perPack = 1 }) =>
      Math.max(0, Math.floor(stock / getPackSize(perPack))),
    ),
    stockValue: sumBy(rows, calculateStockValue),
    debt: sumBy(rows, ({ balance = 0 }) => Math.max(0, balance)),
    credit: sumBy(rows, ({ balance = 0 }) => Math.max(0, -balance)),
  };
}
