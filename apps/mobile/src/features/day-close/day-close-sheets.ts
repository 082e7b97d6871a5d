import type { DayCloseRow } from '@books/replica/queries/day-close';
import { t } from '@lingui/core/macro';
import { createMoneySheet } from '../reports/money-sheet';
import { createColumn, createWorksheet } from '../spreadsheets/worksheet';
import type { SheetColumn, Worksheet } from '../spreadsheets/worksheet';
import { groupMoney, sumMoney } from './day-close';
import type { MoneyGroup } from './day-close';
import { getSourceName, getTenderLabel, listBillLines } from './day-close-text';

export function createDayCloseSheets(
  rows: DayCloseRow[],
  getMemberName: (userId: string) => string,
  titleLines: string[],
): Worksheet[] {
  const tenderGroups = groupMoney(rows, 'tender');
  const tenderColumns = tenderGroups.map(({ key }) =>
    createColumn<MoneyGroup<string>>(
      getTenderLabel(key),
      'money',
      (group) => sumMoney(group.rows.filter((row) => row.tender === key)).net,
    ),
  );

  function createGroupSheet<Key extends string>(
    name: string,
    groups: MoneyGroup<Key>[],
    getName: (key: Key) => string,
    extraColumns: SheetColumn<MoneyGroup<string>>[] = [],
  ): Worksheet {
    return createWorksheet<MoneyGroup<Key>>({
      name,
      titleLines,
      rows: groups,
      columns: [
        createColumn(t`Line item`, 'text', (group) => getName(group.key)),
        createColumn(t`Money in`, 'money', (group) => group.received),
        createColumn(t`Money out`, 'money', (group) => group.paid),
        createColumn(t`Net received`, 'money', (group) => group.net),
        ...extraColumns,
      ],
    });
  }

  return [
    createGroupSheet(t`By payment method`, tenderGroups, getTenderLabel),
    createGroupSheet(
      t`By kind of payment`,
      groupMoney(rows, 'collection'),
      getSourceName,
      tenderColumns,
    ),
    createGroupSheet(t`By member`, groupMoney(rows, 'createdBy'), getMemberName, tenderColumns),
    createMoneySheet(t`Bills and credit`, listBillLines(rows), titleLines),
  ];
}
