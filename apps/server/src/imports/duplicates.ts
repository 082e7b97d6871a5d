import {
  areIdentitiesCompatible,
  getBarcodeKey,
  getIdentityKey,
  getNamesakeKey,
} from '@books/ledger';
import type { ImportProblem, ImportRow } from '@books/ledger';
import { createProblem } from './problems.ts';

/** Bounds the work on a file in which every row has the same name. */
const MAX_COMPARED_NAMESAKES = 10;

/** Returns a function that remembers each row, and reports one that repeats an earlier row. */
export function createDuplicateChecker(): (
  values: ImportRow,
  row: number,
) => ImportProblem | undefined {
  const rowsByKey = new Map<string, number>();
  const rowsByBarcode = new Map<string, number>();
  const namesakesByKey = new Map<string, { values: ImportRow; row: number }[]>();

  return (values, row) => {
    const { id, name, barcode } = values;
    // Exported rows have ids, which tell apart even records that look the same.
    const key = id ?? getIdentityKey(values);
    const namesakeKey = id ?? getNamesakeKey(values);
    const namesakes = namesakesByKey.get(namesakeKey) ?? [];
    const sameRow =
      rowsByKey.get(key) ??
      namesakes.find((other) => areIdentitiesCompatible(values, other.values))?.row;
    if (sameRow)
      return createProblem({ row, code: 'duplicate_row', value: name, otherRow: sameRow });

    const barcodeRow = barcode && !id ? rowsByBarcode.get(getBarcodeKey(barcode)) : undefined;
    if (barcodeRow)
      return createProblem({
        row,
        code: 'duplicate_barcode',
        value: barcode,
        otherRow: barcodeRow,
      });

    rowsByKey.set(key, row);
    if (barcode) rowsByBarcode.set(getBarcodeKey(barcode), row);
    namesakesByKey.set(namesakeKey, [...namesakes, { values, row }].slice(-MAX_COMPARED_NAMESAKES));
    return undefined;
  };
}
