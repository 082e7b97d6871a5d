import { formatMoney } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { getAdjustment } from '@books/replica/queries/stock';
import { useLingui } from '@lingui/react/macro';
import { sortBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShopQueryResult, useVisibility } from '@/shop';
import { Card, DetailRow, ListRow, Money, RowCard, Text } from '@/ui';
import { DocumentScreen } from '../../documents/DocumentScreen';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { formatStockChange, getMovementName } from '../stock-formats';
import { StockDifference } from '../StockDifference';
import type { Adjustment } from './adjustment-form';

export function AdjustmentScreen() {
  const result = useShopQueryResult(getAdjustment, useLocalSearchParams<{ id: string }>().id);
  if (!result?.value) return result && <NotFoundScreen />;
  const { adjustment, products } = result.value;
  const { kind } = adjustment;
  const changedLinesFirst = sortBy(adjustment.lines, [(line) => Number(line.delta === 0)]);
  return (
    <DocumentScreen collection="adjustments" document={adjustment} title={getMovementName(kind)}>
      <AdjustmentSummary adjustment={adjustment} />
      <RowCard>
        {changedLinesFirst.map((line, index) => (
          <LineRow key={index} kind={kind} line={line} product={products[line.productId]} />
        ))}
      </RowCard>
    </DocumentScreen>
  );
}

function AdjustmentSummary({ adjustment: { kind, reason, cost } }: { adjustment: Adjustment }) {
  const { t } = useLingui();
  const { isProfitVisible, isCostVisible } = useVisibility();
  const isValueShown = cost !== undefined && (kind === 'opening' ? isCostVisible : isProfitVisible);
  if (!isValueShown && !reason) return null;
  const gainLabel = kind === 'opening' ? t`Stock value` : t`Value gained`;
  return (
    <Card>
      {isValueShown && (
        <DetailRow
          label={cost < 0 || (cost === 0 && kind === 'opening') ? gainLabel : t`Value lost`}
        >
          <Money fen={Math.abs(cost)} variant="figure" tone={cost > 0 ? 'debt' : 'text'} />
        </DetailRow>
      )}
      {reason ? <DetailRow label={t`Reason`}>{reason}</DetailRow> : null}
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
  const { lot, expiresOn, packCost } = line;
  const quantity = formatStock(line.qty, product);
  const subtitle = joinDetails(
    kind === 'loss' ? product?.spec : t`Counted ${quantity}`,
    isCostVisible && packCost !== undefined && `${formatMoney(packCost)}/${product?.packUnit}`,
    lot && t`Lot ${lot}`,
    expiresOn && t`Good until ${expiresOn}`,
  );
  return (
    <ListRow
      title={product?.name ?? ''}
      subtitle={subtitle}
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
