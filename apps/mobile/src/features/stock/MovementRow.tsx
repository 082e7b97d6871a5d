import type { Product } from '@books/replica/queries/products';
import type { StockMovement } from '@books/replica/queries/stock';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { formatStock, joinDetails } from '@/i18n/formats';
import { getDocumentHref } from '../documents/document-links';
import { DocumentRow } from '../documents/DocumentRow';
import { useShortDate } from '../documents/use-short-date';
import { formatStockChange, getMovementName } from './stock-formats';

export function MovementRow({ movement, product }: { movement: StockMovement; product: Product }) {
  const { t } = useLingui();
  const formatDay = useShortDate();
  const { kind, delta, partyName, at, collection, documentId } = movement;
  const stock = formatStock(movement.stockAfter, product);
  return (
    <DocumentRow
      document={movement}
      title={joinDetails(getMovementName(kind), partyName)}
      figure={kind === 'count' && delta === 0 ? t`Matches` : formatStockChange(delta, product)}
      figureTone={delta > 0 ? 'accent' : 'text'}
      detail={formatDay(at)}
      outcome={t`${stock} left`}
      onPress={() => router.push(getDocumentHref(collection, documentId))}
    />
  );
}
