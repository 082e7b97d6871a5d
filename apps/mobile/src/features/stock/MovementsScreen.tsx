import { listStockMovements } from '@books/replica/queries/stock';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useRecord, useShopQuery } from '@/shop';
import { EmptyState, ListRow, RecordList, RowCard, Screen, usePageLimit } from '@/ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ProductIcon } from '../products/ProductIcon';
import { MovementRow } from './MovementRow';

export function MovementsScreen() {
  const { t } = useLingui();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { limit, onEndReached } = usePageLimit();
  const movements = useShopQuery(listStockMovements, id, limit);
  const result = useRecord('products', id);
  const product = result?.value;
  if (!product) return result && <NotFoundScreen />;
  return (
    <Screen isList title={t`Stock movements`}>
      <RecordList
        items={movements}
        getKey={(movement) => movement.id}
        header={
          <RowCard>
            <ListRow
              leading={<ProductIcon kind={product.kind} />}
              title={product.name}
              subtitle={product.spec}
            />
          </RowCard>
        }
        renderItem={(movement) => <MovementRow movement={movement} product={product} />}
        empty={
          <EmptyState
            icon="history"
            title={t`No movements yet`}
            message={t`Its purchases, sales and counts appear here.`}
          />
        }
        onEndReached={onEndReached}
      />
    </Screen>
  );
}
