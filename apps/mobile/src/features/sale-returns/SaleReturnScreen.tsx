import { formatMoney } from '@books/ledger';
import { getSaleReturnView } from '@books/replica/queries/sale-returns';
import type { SaleReturn } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { formatStock } from '@/i18n/formats';
import { useShopQueryResult, useVisibility } from '@/shop';
import { Card, DetailRow, ListRow, Money, RowCard } from '@/ui';
import { CustomerLink } from '../customers/CustomerLink';
import { AmountCard } from '../documents/AmountCard';
import { getDocumentHref } from '../documents/document-links';
import { DocumentScreen } from '../documents/DocumentScreen';
import { getTenderName } from '../documents/tenders';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ReceiptButton } from '../receipts/ReceiptButton';
import { HeroStat } from '../reports/HeroFigure';
import { ProfitToggle } from '../settings/ProfitToggle';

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
  return (
    <DocumentScreen
      collection="saleReturns"
      document={saleReturn}
      headerActions={<ProfitToggle />}
      actions={sourceLink}
      footer={<ReceiptButton collection="saleReturns" id={saleReturn.id} />}
    >
      <ReturnAmountCard saleReturn={saleReturn} />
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
      <ReturnCostCard saleReturn={saleReturn} />
    </DocumentScreen>
  );
}

function ReturnAmountCard({ saleReturn }: { saleReturn: SaleReturn }) {
  const { t } = useLingui();
  const { total, refund } = saleReturn;
  return (
    <AmountCard label={t`Value of the return`} fen={total} document={saleReturn}>
      {refund < total && (
        <HeroStat label={t`To their account`} text={formatMoney(total - refund)} />
      )}
      <HeroStat label={t`Money handed back`} text={formatMoney(refund)} />
      {refund > 0 && <HeroStat label={t`Refund method`} text={getTenderName(saleReturn)} />}
    </AmountCard>
  );
}

function ReturnCostCard({ saleReturn: { cost, status } }: { saleReturn: SaleReturn }) {
  const { t } = useLingui();
  if (!useVisibility().isProfitVisible || status === 'void') return null;
  return (
    <Card>
      <DetailRow label={t`Cost of the goods`}>
        {cost === undefined ? t`After sync` : <Money fen={cost} />}
      </DetailRow>
    </Card>
  );
}
