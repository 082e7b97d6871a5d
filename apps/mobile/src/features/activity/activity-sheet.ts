import type { Activity } from '@books/replica/queries/activities';
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { formatDateTime } from '@/i18n/formats';
import { listSummaryColumns } from '../reports/documents-sheet';
import { createColumn, createWorksheet } from '../spreadsheets/worksheet';
import type { Worksheet } from '../spreadsheets/worksheet';
import { ACTIVITY_KINDS } from './activity-kinds';

interface ActivitySheetOptions {
  shop: { utcOffsetMinutes: number };
  getMemberName: (userId: string) => string;
  getVisibleAmount: (activity: Activity) => number | undefined;
}

export function createActivitySheet(
  rows: Activity[],
  { shop, getMemberName, getVisibleAmount }: ActivitySheetOptions,
): Worksheet {
  return createWorksheet<Activity>({
    name: t`Activity`,
    rows,
    columns: [
      createColumn(t`Time`, 'dateTime', (row) => formatDateTime(row.createdAt, shop)),
      createColumn(t`Done by`, 'text', (row) => getMemberName(row.createdBy)),
      createColumn(t`Action`, 'text', (row) => i18n._(ACTIVITY_KINDS[row.kind].label)),
      ...listSummaryColumns(),
      createColumn(
        t`Document’s time`,
        'dateTime',
        ({ summary }) => summary && formatDateTime(summary.at, shop),
      ),
      createColumn(t`Amount`, 'money', getVisibleAmount),
    ],
  });
}
