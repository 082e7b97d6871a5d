import { listAllRecords } from '@books/replica/queries/pages';
import { previewImport } from '@books/server/imports/preview-import';
import { expect } from 'vitest';
import { buildRowChanges } from '@/features/spreadsheets/import/import-changes';
import { isRowPending, planImport } from '@/features/spreadsheets/import/plan-import';

/** Imports at most `rowLimit` rows of a file as the app does, and returns each row's status. */
export async function importFile(target, kind, content, { isOwner = true, rowLimit } = {}) {
  const { rows, problems } = await previewImport({ kind, bytes: Buffer.from(content) });
  expect(problems).toEqual([]);
  const context = {
    kind,
    isOwner,
    now: Date.now(),
    utcOffsetMinutes: 480,
    defaultUnit: '个',
    note: '',
  };
  const plan = planImport(rows, await listAllRecords(target.database, kind), context);
  await target.saveInputs(
    ...plan
      .filter(isRowPending)
      .slice(0, rowLimit)
      .flatMap((row) => buildRowChanges(row, context)),
  );
  return plan.map(({ status }) => status);
}
