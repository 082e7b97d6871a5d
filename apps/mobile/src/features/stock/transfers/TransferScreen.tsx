import { getStockLineId } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { getTransfer } from '@books/replica/queries/stock';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { joinDetails } from '@/i18n/formats';
import { useRecord, useShopQueryResult, useVisibility } from '@/shop';
import { Badge, ListRow, RowCard, Text } from '@/ui';
import { AmountCard } from '../../documents/AmountCard';
import { DocumentScreen } from '../../documents/DocumentScreen';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { ProductIcon } from '../../products/ProductIcon';
import { ProfitToggle } from '../../settings/ProfitToggle';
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
    <DocumentScreen collection="transfers" document={transfer} headerActions={<ProfitToggle />}>
      {isCostVisible && cost !== undefined && (
        <AmountCard label={t`Cost moved`} fen={cost} document={transfer} />
      )}
      <RowCard>
        <TransferRow product={source} delta={-transfer.sourceQty} />
        <TransferRow product={target} delta={transfer.targetQty} />
      </RowCard>
    </DocumentScreen>
  );
}

function TransferRow({ product, delta }: { product: Product; delta: number }) {
  const { t } = useLingui();
  return (
    <ListRow
      leading={<ProductIcon kind={product.kind} />}
      title={product.name}
      subtitle={joinDetails(delta < 0 ? t`Moved out` : t`Moved in`, formatPackSize(product))}
      badges={product.archived && <Badge tone="muted" label={t`Archived`} />}
      onPress={() => router.push(`/products/${product.id}`)}
    >
      <Text variant="strong" tone={delta > 0 ? 'accent' : 'text'}>
        {formatStockChange(delta, product)}
      </Text>
    </ListRow>
  );
}
