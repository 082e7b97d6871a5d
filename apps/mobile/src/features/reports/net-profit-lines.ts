import { GROSS_PROFIT_LINES, OTHER_PROFIT_LINES } from '@books/replica/queries/net-profit';
import type { NetProfitReport, ProfitLine } from '@books/replica/queries/net-profit';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { Worksheet } from '../spreadsheets/worksheet';
import { createMoneySheet } from './money-sheet';
import type { MoneyLine, MoneySection } from './money-sheet';
import { listProfitCaveats } from './sales-text';

const LINE_LABELS: Record<ProfitLine, MessageDescriptor> = {
  sales: msg`Sales before returns`,
  saleReturns: msg`Returned by customers`,
  costOfSales: msg`Cost of goods sold`,
  costOfReturns: msg`Cost of goods returned`,
  stockLosses: msg`Stock losses`,
  stockGains: msg`Stock gains`,
  writeOffs: msg`Debts written off`,
  surcharges: msg`Surcharges`,
  rebates: msg`Supplier rebates`,
  purchaseReturns: msg`Difference on supplier returns`,
  transfers: msg`Difference on stock transfers`,
  expenses: msg`Expenses`,
};

/** Lists the lines that lead to gross profit, then those that lead from there to net profit. */
export function listProfitSections(report: NetProfitReport): MoneySection[] {
  const { amounts, grossProfit, netProfit } = report;
  const listLines = (lines: readonly ProfitLine[]): MoneyLine[] =>
    lines
      // Most shops never have this line, and it would only puzzle them.
      .filter((line) => line !== 'transfers' || amounts.transfers !== 0)
      .map((line) => ({
        label: i18n._(LINE_LABELS[line]),
        fen: amounts[line],
        figure: { report: 'netProfit', line },
      }));
  return [
    {
      lines: listLines(GROSS_PROFIT_LINES),
      subtotal: { label: t`Gross profit`, fen: grossProfit },
    },
    { lines: listLines(OTHER_PROFIT_LINES), subtotal: { label: t`Net profit`, fen: netProfit } },
  ];
}

export function createNetProfitSheet(report: NetProfitReport): Worksheet {
  const rows = listProfitSections(report).flatMap(({ lines, subtotal }) => [...lines, subtotal]);
  return createMoneySheet(t`Net profit`, rows, listProfitCaveats(report));
}
