import { getPackSize, isExpiryBeforeProduction, LIMITS } from '@books/ledger';
import type {
  ImportColumn,
  ImportField,
  ImportProblem,
  ImportProblemCode,
  ImportRow,
} from '@books/ledger';
import { partition } from 'es-toolkit';
import { splitHeading } from './headings.ts';
import { CellProblem } from './import-error.ts';
import { parseCell } from './parse-cell.ts';
import { createProblem } from './problems.ts';
import { hasText } from './table.ts';
import type { TableRow } from './table.ts';

type RowValues = Partial<ImportRow> & { looseStock?: number; prepayment?: number };
type FieldProblems = Map<ImportField, ImportProblemCode>;

/** Quantities are written in these, so they are parsed first and in this order. */
const UNIT_FIELDS: ImportField[] = ['packUnit', 'looseUnit', 'perPack'];

/** Returns a function that gives a row's values, or else all of its problems. */
export function createRowParser(
  columns: ImportColumn[],
): (row: TableRow) => ImportRow | ImportProblem[] {
  const usedColumns = columns.flatMap(({ field, heading }, index) =>
    field ? { field, heading, index, headingParts: splitHeading(heading) } : [],
  );
  const [unitColumns, otherColumns] = partition(usedColumns, ({ field }) =>
    UNIT_FIELDS.includes(field),
  );
  unitColumns.sort(
    (first, second) => UNIT_FIELDS.indexOf(first.field) - UNIT_FIELDS.indexOf(second.field),
  );
  const hasPriceColumn = usedColumns.some(({ field }) => field === 'packPrice');

  return ({ rowNumber, cells }) => {
    const values: RowValues = {};
    const problems: FieldProblems = new Map();
    for (const { field, index, headingParts } of [...unitColumns, ...otherColumns]) {
      const cell = cells[index];
      const result = hasText(cell) ? parseCell(field, cell, headingParts, values) : undefined;
      if (result instanceof CellProblem) problems.set(field, result.code);
      else if (result !== undefined) Object.assign(values, { [field]: result });
    }
    for (const field of listRequiredFields(values, hasPriceColumn)) {
      if (values[field] === undefined && !problems.has(field)) problems.set(field, 'missing_value');
    }
    const { looseStock, prepayment, ...row } = values;
    if (prepayment) row.balance = (row.balance ?? 0) - prepayment;
    if (looseStock) row.stock = (row.stock ?? 0) + looseStock;
    if (!isStockWithinLimits(row)) problems.set('stock', 'out_of_range');
    if (isExpiryBeforeProduction(row)) problems.set('expiresOn', 'expiry_before_production');
    if (problems.size === 0) return row as ImportRow;

    return [...problems].map(([field, code]) => {
      const column = usedColumns.find((candidate) => candidate.field === field);
      return createProblem({
        row: rowNumber,
        code,
        field,
        heading: column?.heading,
        value: column && cells[column.index]?.text,
      });
    });
  };
}

function listRequiredFields(
  { looseStock, looseAllowed, perPack = 1 }: RowValues,
  hasPriceColumn: boolean,
): ImportField[] {
  const fields: ImportField[] = ['name'];
  if (hasPriceColumn) fields.push('packPrice');
  if (looseStock) fields.push('perPack');
  if (perPack > 1) fields.push('looseUnit');
  if (looseAllowed) fields.push('loosePrice');
  return fields;
}

function isStockWithinLimits({ stock = 0, packCost = 0, perPack = 1 }: RowValues): boolean {
  const maxScaledCost = BigInt(LIMITS.money) * BigInt(getPackSize(perPack));
  return stock <= LIMITS.quantity && BigInt(packCost) * BigInt(stock) <= maxScaledCost;
}
