import { formatMoney } from '@books/ledger';
import { getSaleView } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { formatLineQuantity } from '@/i18n/formats';
import { useShopQueryResult, useVisibility } from '@/shop';
import { Card, DetailRow, ListRow, Money, RowCard } from '@/ui';
import { CustomerRow } from '../customers/CustomerRow';
import { DocumentScreen } from '../documents/DocumentScreen';
import { NotFoundScreen } from '../navigation/NotFoundScreen';

export function SaleScreen() {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  const result = useShopQueryResult(getSaleView, useLocalSearchParams<{ id: string }>().id);
  if (!result?.value) return result && <NotFoundScreen />;
  const { sale, customer, products } = result.value;
  const renderCost = (fen: number | undefined) =>
    fen === undefined ? t`After sync` : <Money fen={fen} />;
  return (
    <DocumentScreen collection="sales" document={sale}>
      <RowCard>
        {customer && (
          <CustomerRow
            customer={customer}
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
        )}
        {sale.lines.map((line, index) => (
          <ListRow
            key={index}
            title={products[line.productId]?.name ?? ''}
            subtitle={`${formatLineQuantity(line, products[line.productId])} × ${formatMoney(line.price)}`}
          >
            <Money fen={line.amount} />
          </ListRow>
        ))}
      </RowCard>
      <Card>
        <DetailRow label={t`Total`}>
          <Money fen={sale.total} variant="figure" />
        </DetailRow>
        <DetailRow label={t`Amount paid`}>
          <Money fen={sale.paid} />
        </DetailRow>
        {isProfitVisible && <DetailRow label={t`Cost`}>{renderCost(sale.cost)}</DetailRow>}
        {isProfitVisible && <DetailRow label={t`Profit`}>{renderCost(sale.profit)}</DetailRow>}
      </Card>
    </DocumentScreen>
  );
}
