import type { DateRange } from '@books/ledger';
import { getStockValueReport, listStockReportRows } from '@books/replica/queries/stock-report';
import type { StockValueReport } from '@books/replica/queries/stock-report';
import { useLingui } from '@lingui/react/macro';
import { useShop, useShopQuery, useVisibility } from '@/shop';
import { RecordList, RowCard, usePageLimit } from '@/ui';
import { usePeriod } from '../periods/use-period';
import { openFigureDocuments } from './figure-links';
import { FigureRow } from './FigureRow';
import { createMoneySheet } from './money-sheet';
import { NoTradeState } from './NoTradeState';
import { ReportFrame } from './ReportFrame';
import { createStockSheet, getStockValueSection } from './stock-sheets';
import { StockMovementRow } from './StockMovementRow';
import { SubtotalRow } from './SubtotalRow';

export function StockReportScreen() {
  const { t } = useLingui();
  const { database } = useShop().replica;
  const { isCostVisible } = useVisibility();
  const { period, timeRange, setPeriod } = usePeriod('month');
  const { limit, onEndReached } = usePageLimit();
  const values = useShopQuery(getStockValueReport, timeRange);
  const rows = useShopQuery(listStockReportRows, timeRange, limit);

  async function createSheets() {
    const stockSheet = createStockSheet(
      await listStockReportRows(database, timeRange),
      isCostVisible,
    );
    if (!isCostVisible) return [stockSheet];
    const { lines, subtotal } = getStockValueSection(
      await getStockValueReport(database, timeRange),
    );
    return [stockSheet, createMoneySheet(t`Stock value`, [...lines, subtotal])];
  }

  return (
    <ReportFrame
      isList
      title={t`Stock flow`}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={createSheets}
    >
      {values && (
        <RecordList
          items={rows}
          getKey={(row) => row.id}
          header={isCostVisible ? <StockValueCard report={values} period={period} /> : undefined}
          renderItem={(row) => (
            <StockMovementRow
              row={row}
              onPress={() =>
                openFigureDocuments(row.name, { report: 'stock', productId: row.id }, period)
              }
            />
          )}
          empty={<NoTradeState />}
          onEndReached={onEndReached}
        />
      )}
    </ReportFrame>
  );
}

function StockValueCard({ report, period }: { report: StockValueReport; period: DateRange }) {
  const { lines, subtotal } = getStockValueSection(report);
  return (
    <RowCard>
      {lines.map(({ label, fen, flow }) => (
        <FigureRow
          key={label}
          title={label}
          fen={fen}
          isSigned={flow !== undefined}
          onPress={flow && (() => openFigureDocuments(label, { report: 'stock', flow }, period))}
        />
      ))}
      <SubtotalRow {...subtotal} />
    </RowCard>
  );
}
