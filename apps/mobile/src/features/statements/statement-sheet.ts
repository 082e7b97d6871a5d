import type { DateRange } from '@books/ledger';
import type { Statement } from '@books/replica/queries/statements';
import { t } from '@lingui/core/macro';
import type { Slip, SlipItem } from '../printing/slip';
import { createWorksheet } from '../spreadsheets/worksheet';
import type { Worksheet } from '../spreadsheets/worksheet';

export function buildStatementSheet(
  slip: Slip,
  statement: Statement,
  period: DateRange,
): Worksheet {
  return createWorksheet<Partial<SlipItem>>({
    name: slip.title,
    titleLines: [
      `${slip.shopName} ${slip.title}`,
      ...slip.facts.map(({ label, value }) => `${label} ${value}`),
      ...slip.footnotes,
    ],
    columns: [
      { heading: t`Date`, type: 'date', getValue: (item) => item.date },
      { heading: t`Particulars`, type: 'text', getValue: (item) => item.name },
      { heading: t`Quantity`, type: 'text', getValue: (item) => item.quantity },
      { heading: t`Unit price`, type: 'money', getValue: (item) => item.price },
      { heading: t`Amount`, type: 'money', getValue: (item) => item.amount },
      { heading: t`Balance due`, type: 'money', getValue: (item) => item.balance },
    ],
    rows: [
      { date: period.start, name: t`Owed at the start`, balance: statement.openingBalance },
      ...slip.items,
      { date: period.end, name: t`Owed at the end`, balance: statement.closingBalance },
    ],
  });
}
