import type { Visible } from '@books/ledger';
import { getSupplierDocument } from '@books/replica/queries/supplier-documents';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { formatStock } from '@/i18n/formats';
import { useShopQueryResult, useVisibility } from '@/shop';
import { Card, DetailRow, ListRow, Money, RowCard } from '@/ui';
import { AmountCard } from '../documents/AmountCard';
import { getDocumentHref } from '../documents/document-links';
import { DocumentScreen } from '../documents/DocumentScreen';
import { MoneyRow } from '../documents/MoneyRow';
import { getTenderName } from '../documents/tenders';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ProfitToggle } from '../settings/ProfitToggle';
import { SupplierLink } from '../suppliers/SupplierRow';

export function PurchaseReturnScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isCostVisible } = useVisibility();
  const result = useShopQueryResult(getSupplierDocument<'purchaseReturns'>, 'purchaseReturns', id);
  if (!result?.value) return result && <NotFoundScreen />;
  const { collection, document: purchaseReturn, supplier, products } = result.value;
  const { purchaseId, lines } = purchaseReturn;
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
      {isCostVisible && (
        <AmountCard label={t`Total`} fen={purchaseReturn.total} document={purchaseReturn} />
      )}
      <SupplierLink supplier={supplier} />
      <RowCard>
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
      {isCostVisible && <ReturnTotals purchaseReturn={purchaseReturn} />}
    </DocumentScreen>
  );
}

function ReturnTotals({ purchaseReturn }: { purchaseReturn: Visible<'purchaseReturns'> }) {
  const { t } = useLingui();
  const { total, refund, cost, status } = purchaseReturn;
  if (total === undefined || refund === undefined || cost === undefined) return null;
  return (
    <Card>
      {refund > 0 && <MoneyRow label={t`Paid back now`} fen={refund} />}
      {refund > 0 && (
        <DetailRow label={t`Payment method`}>{getTenderName(purchaseReturn)}</DetailRow>
      )}
      {refund < total && <MoneyRow label={t`Taken off the account`} fen={total - refund} />}
      {status === 'posted' && cost !== total && (
        <MoneyRow isSigned label={t`Difference from cost`} fen={total - cost} />
      )}
    </Card>
  );
}
