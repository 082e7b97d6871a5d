import { getStockLineId } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { getTransfer } from '@books/replica/queries/stock';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { joinDetails } from '@/i18n/formats';
import { useRecord, useShopQueryResult, useVisibility } from '@/shop';
import { Badge, ListRow, Money, RowCard, Text } from '@/ui';
import { DocumentScreen } from '../../documents/DocumentScreen';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { formatPackSize, formatStockChange } from '../stock-formats';

export function TransferScreen() {
  const { t } = useLingui();
  const { isCostVisible } = useVisibility();
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useShopQueryResult(getTransfer, id);
  const cost = useRecord('stockLines', getStockLineId(id, 0))?.value?.cost;
  if (!result?.value) return result && <NotFoundScreen />;
  const { transfer, source, target } = result.value;
  return (
    <DocumentScreen collection="transfers" document={transfer}>
      <RowCard>
        <TransferRow product={source} delta={-transfer.sourceQty} />
        <TransferRow product={target} delta={transfer.targetQty} />
        {isCostVisible && cost !== undefined && (
          <ListRow title={t`Cost moved`}>
            <Money fen={cost} />
          </ListRow>
        )}
      </RowCard>
    </DocumentScreen>
  );
}

function TransferRow({ product, delta }: { product: Product; delta: number }) {
  const { t } = useLingui();
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(delta < 0 ? t`Moved out` : t`Moved in`, formatPackSize(product))}
      badges={product.archived && <Badge tone="muted" label={t`Archived`} />}
      onPress={() => router.push(`/products/${product.id}`)}
    >
      <Text variant="strong">{formatStockChange(delta, product)}</Text>
    </ListRow>
  );
}
