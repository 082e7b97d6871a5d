import { getShopTimeOfDay } from '@books/ledger';
import type { FigureDocument } from '@books/replica/queries/figure-documents';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Badge, ListRow, Money, Text } from '@/ui';
import { getDocumentHref, getDocumentName } from '../documents/document-links';
import { describeContents } from './document-text';
import type { DocumentColumns } from './documents-sheet';
import { formatProfit } from './sales-text';

export function FigureDocumentRow({
  row,
  product,
  isAmountShown,
  isProfitShown,
}: DocumentColumns & { row: FigureDocument }) {
  const { t } = useLingui();
  const { shop } = useShop();
  const { collection, documentId, at, amount, profit, qty, summary } = row;
  const name = getDocumentName(collection);
  const partyName = summary?.partyName;
  const isSale = collection === 'sales';
  const time = getShopTimeOfDay(at, shop.utcOffsetMinutes);
  return (
    <ListRow
      title={partyName ?? (isSale && summary ? t`Walk-in` : name)}
      badges={partyName !== undefined && !isSale && <Badge tone="muted" label={name} />}
      subtitle={joinDetails(time, product && formatStock(qty, product))}
      description={product ? undefined : describeContents(summary)}
      onPress={() => router.push(getDocumentHref(collection, documentId))}
    >
      {isAmountShown && <Money fen={amount} />}
      {isProfitShown && (
        <Text variant="detail" tone="muted" align="right">
          {profit === null ? t`Profit pending` : formatProfit(profit)}
        </Text>
      )}
    </ListRow>
  );
}
