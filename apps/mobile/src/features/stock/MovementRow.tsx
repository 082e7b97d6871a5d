import type { Product } from '@books/replica/queries/products';
import type { StockMovement } from '@books/replica/queries/stock';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { formatDateTime, formatStock, joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { ListRow, Text } from '@/ui';
import { getDocumentHref } from '../documents/document-links';
import { VoidBadge } from '../documents/VoidBadge';
import { formatStockChange, getMovementName } from './stock-formats';

export function MovementRow({ movement, product }: { movement: StockMovement; product: Product }) {
  const { t } = useLingui();
  const { shop } = useShop();
  const isVoid = movement.status === 'void';
  const stock = formatStock(movement.stockAfter, product);
  const postedTone = movement.delta > 0 ? 'accent' : 'text';
  return (
    <ListRow
      title={joinDetails(getMovementName(movement.kind), movement.partyName)}
      subtitle={formatDateTime(movement.at, shop)}
      badges={<VoidBadge document={movement} />}
      onPress={() => router.push(getDocumentHref(movement.collection, movement.documentId))}
    >
      <Text variant="strong" tone={isVoid ? 'muted' : postedTone} isStruckOut={isVoid}>
        {formatStockChange(movement.delta, product)}
      </Text>
      {!isVoid && <Text variant="detail" tone="muted">{t`Leaves ${stock}`}</Text>}
    </ListRow>
  );
}
