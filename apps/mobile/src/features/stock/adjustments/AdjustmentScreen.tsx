import { formatMoney } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { getAdjustment } from '@books/replica/queries/stock';
import { useLingui } from '@lingui/react/macro';
import { sortBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShopQueryResult, useVisibility } from '@/shop';
import { Button, Card, ListRow, Row, RowCard, Text } from '@/ui';
import { DocumentScreen } from '../../documents/DocumentScreen';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { HeroFigure, HeroStat } from '../../reports/HeroFigure';
import { ProfitToggle } from '../../settings/ProfitToggle';
import { describeLot } from '../describe-lot';
import { formatStockChange, getMovementName } from '../stock-formats';
import { StockDifference } from '../StockDifference';
import type { Adjustment } from './adjustment-form';

/** A stock-take has up to 200 lines, and Correct and Void come after them. */
const COLLAPSED_LINE_COUNT = 12;

export function AdjustmentScreen() {
  const { t } = useLingui();
  const [isExpanded, setIsExpanded] = useState(false);
  const result = useShopQueryResult(getAdjustment, useLocalSearchParams<{ id: string }>().id);
  if (!result?.value) return result && <NotFoundScreen />;
  const { adjustment, products } = result.value;
  const { kind } = adjustment;
  const changedLinesFirst = sortBy(adjustment.lines, [(line) => Number(line.delta === 0)]);
  const shownLines = changedLinesFirst.slice(0, isExpanded ? undefined : COLLAPSED_LINE_COUNT);
  const hiddenCount = adjustment.lines.length - shownLines.length;
  return (
    <DocumentScreen
      collection="adjustments"
      document={adjustment}
      title={getMovementName(kind)}
      headerActions={<ProfitToggle />}
    >
      <AdjustmentSummary adjustment={adjustment} />
      <RowCard>
        {shownLines.map((line, index) => (
          <LineRow key={index} kind={kind} line={line} product={products[line.productId]} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            icon="chevron-down"
            label={t`Show ${hiddenCount} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowCard>
    </DocumentScreen>
  );
}

function AdjustmentSummary({ adjustment }: { adjustment: Adjustment }) {
  const { t } = useLingui();
  const { isProfitVisible, isCostVisible } = useVisibility();
  const { kind, reason, cost, lines, status } = adjustment;
  const isValueShown = cost !== undefined && (kind === 'opening' ? isCostVisible : isProfitVisible);
  if (!isValueShown && !reason) return null;
  const gainLabel = kind === 'opening' ? t`Stock value` : t`Value gained`;
  const productCount = lines.length;
  const differingCount = lines.filter((line) => line.delta !== 0).length;
  return (
    <Card color="hero">
      {isValueShown && (
        <HeroFigure
          label={cost < 0 || (cost === 0 && kind === 'opening') ? gainLabel : t`Value lost`}
          fen={Math.abs(cost)}
          isStruckOut={status === 'void'}
        />
      )}
      {reason !== '' && (
        <Row align="flex-start" wrap>
          <HeroStat label={t`Reason`} text={reason} />
          {kind === 'count' && productCount > 1 && (
            <HeroStat
              label={t`Differences`}
              text={t`${differingCount} of ${productCount} products`}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

interface LineRowProps {
  kind: Adjustment['kind'];
  line: Adjustment['lines'][number];
  product: Product | undefined;
}

function LineRow({ kind, line, product }: LineRowProps) {
  const { t } = useLingui();
  const { isCostVisible } = useVisibility();
  const { packCost } = line;
  const quantity = formatStock(line.qty, product);
  const subtitle = joinDetails(
    kind === 'loss' ? product?.spec : t`Counted ${quantity}`,
    isCostVisible && packCost !== undefined && `${formatMoney(packCost)}/${product?.packUnit}`,
  );
  return (
    <ListRow
      title={product?.name ?? ''}
      subtitle={subtitle}
      description={describeLot(line)}
      onPress={() => router.push(`/products/${line.productId}`)}
    >
      {kind === 'count' ? (
        <StockDifference difference={line.delta} product={product} />
      ) : (
        <Text variant="strong">{formatStockChange(line.delta, product)}</Text>
      )}
    </ListRow>
  );
}
