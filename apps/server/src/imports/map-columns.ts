import type { ImportColumn, ImportField, ImportKind, ImportProblem } from '@books/ledger';
import { matchHeading } from './headings.ts';
import { createProblem, truncateValue } from './problems.ts';
import { hasText } from './table.ts';
import type { TableRow } from './table.ts';

const SAMPLE_COUNT = 3;

export type ColumnFields = (ImportField | null)[];

interface SourceColumn {
  heading: string;
  /** The non-empty values. */
  values: string[];
}

/** Describes each column. `chosenFields`, when given, replaces what the headings suggest. */
export function mapColumns(
  kind: ImportKind,
  headingRow: TableRow,
  rows: TableRow[],
  chosenFields: ColumnFields | undefined,
): ImportColumn[] {
  const columnCount = [headingRow, ...rows].reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex(hasText) + 1),
    0,
  );
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    heading: headingRow.cells[index]?.text ?? '',
    values: rows.flatMap(({ cells }) => cells[index]?.text || []),
  }));
  const fields = chosenFields ?? suggestFields(kind, columns);
  return columns.map(({ heading, values }, index) => ({
    heading: truncateValue(heading),
    field: fields[index] ?? null,
    samples: values.slice(0, SAMPLE_COUNT).map(truncateValue),
  }));
}

/** Gives each field its best column: one with values, then the better heading. A tie keeps both. */
function suggestFields(kind: ImportKind, columns: SourceColumn[]): ColumnFields {
  const matches = columns.map(({ heading, values }, index) => {
    const match = matchHeading(heading, kind);
    if (!match || (match.field === 'lot' && isFlagColumn(values))) return undefined;
    // Empty columns rank last, and cannot conflict with each other.
    return values.length > 0
      ? match
      : { ...match, rank: Number.MAX_SAFE_INTEGER - columns.length + index };
  });
  return matches.map((match) => {
    if (!match) return null;
    const isOutranked = matches.some(
      (other) => other?.field === match.field && other.rank < match.rank,
    );
    return isOutranked ? null : match.field;
  });
}

/** Some programs put 0 or 1 under 批号, to say whether a product is tracked by lot. */
function isFlagColumn(values: string[]): boolean {
  return values.length > 0 && values.every((value) => value === '0' || value === '1');
}

/** Lists the problems that prevent reading any row. */
export function listColumnProblems(columns: ImportColumn[], row: number): ImportProblem[] {
  const fields = columns.map((column) => column.field);
  if (!fields.includes('name'))
    return [createProblem({ row, code: 'missing_column', field: 'name' })];
  return columns.flatMap(({ field, heading }, index) =>
    field && fields.indexOf(field) < index
      ? createProblem({ row, code: 'duplicate_column', field, heading })
      : [],
  );
}
