import { getFigureTotal, listFigureDocuments } from '@books/replica/queries/figure-documents';
import type { FigureDocument } from '@books/replica/queries/figure-documents';
import type { Figure } from '@books/replica/queries/figure-sources';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useRecord, useShop, useShopQuery, useVisibility } from '@/shop';
import { Card, RecordList, usePageLimit } from '@/ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { useDayGroups } from '../periods/use-day-groups';
import { usePeriod } from '../periods/use-period';
import { CostHiddenState } from './CostHiddenState';
import { createDocumentsSheet } from './documents-sheet';
import { parseFigure } from './figure-links';
import { FigureDocumentRow } from './FigureDocumentRow';
import { HeroFigure } from './HeroFigure';
import { NoTradeState } from './NoTradeState';
import { ReportFrame } from './ReportFrame';

/** Lists the documents behind one figure of a report, each with its part of that figure. */
export function FigureDocumentsScreen() {
  const { t } = useLingui();
  const { title = t`Documents`, ...parameters } = useLocalSearchParams<{ title?: string }>();
  const figure = parseFigure(parameters);
  return figure ? <FigureDocuments title={title} figure={figure} /> : <NotFoundScreen />;
}

/** Returns the product that `figure` is limited to, if there is one. */
function getProductId(figure: Figure): string | undefined {
  if (figure.report === 'stock') return figure.productId;
  return figure.report === 'sales' && figure.dimension === 'product' ? figure.groupKey : undefined;
}

function FigureDocuments({ title, figure }: { title: string; figure: Figure }) {
  const { t } = useLingui();
  const { shop, replica } = useShop();
  const { isProfitVisible, isCostVisible } = useVisibility();
  const dayGroups = useDayGroups((row: FigureDocument) => row.at);
  const { period, timeRange, setPeriod } = usePeriod('day');
  const { limit, onEndReached } = usePageLimit();
  const product = useRecord('products', getProductId(figure))?.value;
  const documents = useShopQuery(listFigureDocuments, figure, timeRange, limit);
  const total = useShopQuery(getFigureTotal, figure, timeRange);

  const isAmountShown = isCostVisible || figure.report === 'sales' || figure.report === 'dayClose';
  const columns = {
    product,
    isAmountShown,
    isProfitShown: isProfitVisible && figure.report === 'sales',
  };
  const frameProps = { title, period, onPeriodChange: setPeriod };
  if (!isAmountShown && !getProductId(figure)) {
    return (
      <ReportFrame {...frameProps}>
        <CostHiddenState />
      </ReportFrame>
    );
  }

  async function createSheets() {
    const allDocuments = await listFigureDocuments(replica.database, figure, timeRange);
    return [createDocumentsSheet(title, allDocuments, columns, shop)];
  }

  return (
    <ReportFrame isList {...frameProps} createSheets={createSheets}>
      <RecordList
        items={documents}
        getKey={(row) => row.documentId}
        {...(period.start !== period.end && dayGroups)}
        header={
          isAmountShown ? (
            <Card color="hero">
              <HeroFigure label={t`Total`} fen={total} />
            </Card>
          ) : undefined
        }
        renderItem={(row) => <FigureDocumentRow row={row} {...columns} />}
        empty={<NoTradeState />}
        onEndReached={onEndReached}
      />
    </ReportFrame>
  );
}
