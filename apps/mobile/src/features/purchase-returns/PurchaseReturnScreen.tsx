import { getSupplierDocument } from '@books/replica/queries/supplier-documents';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { formatStock } from '@/i18n/formats';
import { useShopQueryResult, useVisibility } from '@/shop';
import { Card, ListRow, Money, RowCard } from '@/ui';
import { getDocumentHref } from '../documents/document-links';
import { DocumentScreen } from '../documents/DocumentScreen';
import { MoneyRow } from '../documents/MoneyRow';
import { SettlementCard } from '../documents/SettlementCard';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ProfitToggle } from '../settings/ProfitToggle';
import { SupplierRow } from '../suppliers/SupplierRow';

export function PurchaseReturnScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isCostVisible } = useVisibility();
  const result = useShopQueryResult(getSupplierDocument<'purchaseReturns'>, 'purchaseReturns', id);
  if (!result?.value) return result && <NotFoundScreen />;
  const { collection, document: purchaseReturn, supplier, products } = result.value;
  const { purchaseId, lines, total, refund, cost, status } = purchaseReturn;
  const gain = total !== undefined && cost !== undefined && status === 'posted' ? total - cost : 0;
  return (
    <DocumentScreen
      collection={collection}
      document={purchaseReturn}
      headerActions={<ProfitToggle />}
      actions={
        purchaseId !== undefined && (
          <ListRow
            icon="truck-outline"
            title={t`Open the purchase`}
            onPress={() => router.push(getDocumentHref('purchases', purchaseId))}
          />
        )
      }
    >
      <SettlementCard collection={collection} document={purchaseReturn} settledAmount={refund} />
      <RowCard>
        {supplier && <SupplierRow supplier={supplier} />}
        {lines.map(({ productId, qty, amount }, index) => (
          <ListRow
            key={index}
            title={products[productId]?.name ?? ''}
            subtitle={formatStock(qty, products[productId])}
            onPress={() => router.push(`/products/${productId}`)}
          >
            {isCostVisible && amount !== undefined && <Money fen={amount} />}
          </ListRow>
        ))}
      </RowCard>
      {isCostVisible && gain !== 0 && (
        <Card>
          <MoneyRow isSigned label={t`Difference from cost`} fen={gain} />
        </Card>
      )}
    </DocumentScreen>
  );
}
