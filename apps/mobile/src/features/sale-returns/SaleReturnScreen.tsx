import { getSaleReturnView } from '@books/replica/queries/sale-returns';
import type { SaleReturn } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { formatStock } from '@/i18n/formats';
import { useShopQueryResult, useVisibility } from '@/shop';
import { Button, Card, DetailRow, ListRow, Money, RowCard } from '@/ui';
import { AmountCard } from '../documents/AmountCard';
import { getDocumentHref } from '../documents/document-links';
import { DocumentScreen } from '../documents/DocumentScreen';
import { getTenderName } from '../documents/tenders';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { CustomerLink } from '../sales/CustomerLink';

export function SaleReturnScreen() {
  const { t } = useLingui();
  const result = useShopQueryResult(getSaleReturnView, useLocalSearchParams<{ id: string }>().id);
  if (!result?.value) return result && <NotFoundScreen />;
  const { saleReturn, customer, products, source } = result.value;
  const sourceLink = source && (
    <ListRow
      icon="receipt-text-outline"
      title={t`Open the original sale`}
      onPress={() => router.push(getDocumentHref('sales', source.sale.id))}
    />
  );
  const receiptButton = (
    <Button
      icon="printer-outline"
      label={t`Receipt`}
      onPress={() => router.push(`/receipts/saleReturns/${saleReturn.id}`)}
    />
  );
  return (
    <DocumentScreen
      collection="saleReturns"
      document={saleReturn}
      actions={sourceLink}
      footer={receiptButton}
    >
      <AmountCard label={t`Value of the return`} fen={saleReturn.total} document={saleReturn} />
      <RowCard>
        <CustomerLink customer={customer} />
        {saleReturn.lines.map(({ productId, qty, amount }, index) => (
          <ListRow
            key={index}
            title={products[productId]?.name ?? ''}
            subtitle={formatStock(qty, products[productId])}
          >
            <Money fen={amount} />
          </ListRow>
        ))}
      </RowCard>
      <ReturnFigures saleReturn={saleReturn} />
    </DocumentScreen>
  );
}

function ReturnFigures({ saleReturn }: { saleReturn: SaleReturn }) {
  const { t } = useLingui();
  const { total, refund, cost, status } = saleReturn;
  const isCostShown = useVisibility().isProfitVisible && status === 'posted';
  return (
    <Card>
      <DetailRow label={t`Money handed back`}>
        <Money fen={refund} />
      </DetailRow>
      {refund > 0 && <DetailRow label={t`Refund method`}>{getTenderName(saleReturn)}</DetailRow>}
      {refund < total && (
        <DetailRow label={t`Credited to their account`}>
          <Money fen={total - refund} />
        </DetailRow>
      )}
      {isCostShown && (
        <DetailRow label={t`Cost of the goods`}>
          {cost === undefined ? t`After sync` : <Money fen={cost} />}
        </DetailRow>
      )}
    </Card>
  );
}
