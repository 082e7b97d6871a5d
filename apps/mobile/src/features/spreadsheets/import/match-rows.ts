import {
  areIdentitiesCompatible,
  getBarcodeKey,
  getIdentityKey,
  getNameKey,
  getNamesakeKey,
} from '@books/ledger';
import type { ImportRow } from '@books/ledger';
import { countBy } from 'es-toolkit';
import { v5 as createNameBasedUuid } from 'uuid';

/** Changing this would give new ids to rows that were imported before. */
const ID_NAMESPACE = '6f1c7a52-3b0e-4d58-9a47-c2e8d5b91f03';

/** A product, customer or supplier that the shop already has. */
export type ExistingRecord = ImportRow & {
  id: string;
  hasDocuments: boolean;
  mergedIntoId?: string;
};

export interface RowMatch {
  row: ImportRow;
  /** The id that the row gets as a new record. */
  id: string;
  record?: ExistingRecord;
  /** True when the row may be a record of the shop, but which one or whether is not certain. */
  isAmbiguous: boolean;
}

/** Every device derives the same id from the same `name`, so that none can import a row again. */
export function deriveId(name: string): string {
  return createNameBasedUuid(name, ID_NAMESPACE);
}

/** Finds each row's record: by id, which survives later edits, and else by barcode or name. */
export function matchRows(rows: ImportRow[], records: ExistingRecord[]): RowMatch[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const identifiedRows = rows.map((row) => ({ row, id: row.id ?? deriveId(getIdentityKey(row)) }));
  const rowIds = new Set(identifiedRows.map(({ id }) => id));
  const listCandidates = indexCandidates(records.filter(({ id }) => !rowIds.has(id)));

  const candidateRows = identifiedRows.map(({ row, id }) => {
    const record = recordsById.get(id);
    return { row, id, candidates: record ? [record] : listCandidates(row) };
  });
  const rowCounts = countBy(
    candidateRows.flatMap(({ candidates }) => candidates),
    ({ id }) => id,
  );

  return candidateRows.map(({ row, id, candidates: [record, otherRecord] }) => {
    if (!record || record.id === id) return { row, id, record, isAmbiguous: false };
    const isCertain =
      !otherRecord && rowCounts[record.id] === 1 && areIdentitiesCompatible(row, record);
    return { row, id, record: isCertain ? record : undefined, isAmbiguous: !isCertain };
  });
}

function indexCandidates(records: ExistingRecord[]): (row: ImportRow) => ExistingRecord[] {
  const recordsByName = new Map<string, ExistingRecord[]>();
  const recordsByBarcode = new Map<string, ExistingRecord>();
  for (const record of records) {
    const key = getNameKey(record);
    recordsByName.set(key, [...(recordsByName.get(key) ?? []), record]);
    if (record.barcode) recordsByBarcode.set(getBarcodeKey(record.barcode), record);
  }

  return (row) => {
    const barcodeMatch = row.barcode && recordsByBarcode.get(getBarcodeKey(row.barcode));
    if (barcodeMatch) return [barcodeMatch];
    // A person of the same name and village with another phone may only have changed their number.
    const isNamesake = (record: ExistingRecord) =>
      row.phone && getNamesakeKey(row) === getNamesakeKey(record);
    return (recordsByName.get(getNameKey(row)) ?? []).filter(
      (record) => areIdentitiesCompatible(row, record) || isNamesake(record),
    );
  };
}
