import { plural } from '@lingui/core/macro';
import { isRowPending } from './plan-import';
import type { ImportScope, PlannedRow } from './plan-import';

interface RowWarning {
  appliesTo: (planned: PlannedRow, scope: ImportScope) => boolean;
  describe: (rowCount: number) => string;
}

function isNewProduct({ status }: PlannedRow, { kind }: ImportScope): boolean {
  return kind === 'products' && status === 'new';
}

const ROW_WARNINGS: RowWarning[] = [
  {
    appliesTo: ({ status }) => status === 'different',
    describe: (rowCount) =>
      plural(rowCount, {
        one: '# row is in the shop already with other figures, which stay as they are.',
        other: '# rows are in the shop already with other figures, which stay as they are.',
      }),
  },
  {
    appliesTo: ({ status }) => status === 'ambiguous',
    describe: (rowCount) =>
      plural(rowCount, {
        one: '# row may be in the shop already, and is skipped. Check it under Rows.',
        other: '# rows may be in the shop already, and are skipped. Check them under Rows.',
      }),
  },
  {
    appliesTo: ({ row }, { isOwner }) => !isOwner && Boolean(row.balance),
    describe: (rowCount) =>
      plural(rowCount, {
        one: '# debt can be imported only by the owner. Ask them to import this file before you trade.',
        other:
          '# debts can be imported only by the owner. Ask them to import this file before you trade.',
      }),
  },
  {
    appliesTo: ({ row }) => (row.stock ?? 0) < 0,
    describe: (rowCount) =>
      plural(rowCount, {
        one: '# product has negative stock, and starts with none.',
        other: '# products have negative stock, and start with none.',
      }),
  },
  {
    appliesTo: (planned) =>
      isRowPending(planned) && (planned.row.stock ?? 0) > 0 && planned.row.packCost === undefined,
    describe: (rowCount) =>
      plural(rowCount, {
        one: '# product has stock but no cost, so its profit will be too high.',
        other: '# products have stock but no cost, so their profit will be too high.',
      }),
  },
  {
    appliesTo: (planned, scope) =>
      isNewProduct(planned, scope) && planned.row.packPrice === undefined,
    describe: (rowCount) =>
      plural(rowCount, {
        one: '# product has no price, and is imported at ¥0.',
        other: '# products have no price, and are imported at ¥0.',
      }),
  },
  {
    appliesTo: (planned, scope) =>
      isNewProduct(planned, scope) && planned.row.packUnit === undefined,
    describe: (rowCount) =>
      plural(rowCount, {
        one: '# product has no unit, and is counted by the piece.',
        other: '# products have no unit, and are counted by the piece.',
      }),
  },
];

function describeProblemRows(rowCount: number): string {
  return plural(rowCount, {
    one: '# row has a problem, and is not in these totals.',
    other: '# rows have problems, and are not in these totals.',
  });
}

/** Lists everything that will not be imported as the file states it. */
export function listImportWarnings(
  plan: PlannedRow[],
  scope: ImportScope,
  problemCount: number,
): string[] {
  const rowWarnings = ROW_WARNINGS.flatMap(({ appliesTo, describe }) => {
    const rowCount = plan.filter((planned) => appliesTo(planned, scope)).length;
    return rowCount > 0 ? describe(rowCount) : [];
  });
  return problemCount > 0 ? [describeProblemRows(problemCount), ...rowWarnings] : rowWarnings;
}
