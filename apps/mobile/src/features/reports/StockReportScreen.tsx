import { getStockValueReport, listStockReportRows } from '@books/replica/queries/stock-report';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useShop, useShopQuery, useVisibility } from '@/shop';
import { Card, RecordList, SegmentedChoice, usePageLimit } from '@/ui';
import { usePeriod } from '../periods/use-period';
import { HeroFigure } from './HeroFigure';
import { LineItemsCard } from './LineItemsCard';
import { NoTradeState } from './NoTradeState';
import { ReportFrame } from './ReportFrame';
import { createStockSheet, createStockValueSheet, getStockValueSection } from './stock-sheets';
import { StockMovementRow } from './StockMovementRow';

export function StockReportScreen() {
  const { t } = useLingui();
  const { database } = useShop().replica;
  const { isCostVisible } = useVisibility();
  const { period, timeRange, setPeriod } = usePeriod('month');
  const { limit, onEndReached } = usePageLimit();
  const [tab, setTab] = useState<'products' | 'value'>('products');
  const values = useShopQuery(getStockValueReport, timeRange);
  const rows = useShopQuery(listStockReportRows, timeRange, limit);
  const isProductList = tab === 'products' || !isCostVisible;

  async function createSheets() {
    const sheet = createStockSheet(await listStockReportRows(database, timeRange), isCostVisible);
    if (!isCostVisible) return [sheet];
    return [sheet, createStockValueSheet(await getStockValueReport(database, timeRange))];
  }

  const tabs = [
    { value: 'products', label: t`By product` },
    { value: 'value', label: t`By value` },
  ] as const;
  const header = isCostVisible ? (
    <Card color="hero">
      <SegmentedChoice
        background="hero"
        label={t`Stock flow`}
        options={tabs}
        value={tab}
        onChange={setTab}
      />
      <HeroFigure label={t`Value at the end`} fen={values?.closingValue} />
    </Card>
  ) : undefined;
  return (
    <ReportFrame
      isList={isProductList}
      title={t`Stock flow`}
      period={period}
      onPeriodChange={setPeriod}
      createSheets={createSheets}
    >
      {isProductList ? (
        <RecordList
          items={rows}
          getKey={(row) => row.id}
          header={header}
          renderItem={(row) => <StockMovementRow row={row} period={period} />}
          empty={<NoTradeState />}
          onEndReached={onEndReached}
        />
      ) : (
        <>
          {header}
          {values && <LineItemsCard {...getStockValueSection(values)} period={period} />}
        </>
      )}
    </ReportFrame>
  );
}
