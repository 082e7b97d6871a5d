import { calculateShare, formatMoney } from '@books/ledger';
import type { Visible } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { getPurchaseView } from '@books/replica/queries/purchases';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { formatStock } from '@/i18n/formats';
import { useShop, useShopQueryResult, useVisibility } from '@/shop';
import { Card, DetailRow, ListRow, Money, RowCard, Section } from '@/ui';
import { AmountCard } from '../documents/AmountCard';
import { DocumentScreen } from '../documents/DocumentScreen';
import { MoneyRow } from '../documents/MoneyRow';
import { getTenderName } from '../documents/tenders';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ProfitToggle } from '../settings/ProfitToggle';
import { SupplierDocumentRow } from '../suppliers/SupplierDocumentRow';
import { SupplierLink } from '../suppliers/SupplierRow';
import { describeLot } from './describe-lot';
import type { PurchaseLine } from './purchase-form';

export function PurchaseScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { canMakeChange } = useShop();
  const { isCostVisible } = useVisibility();
  const result = useShopQueryResult(getPurchaseView, id);
  if (!result?.value) return result && <NotFoundScreen />;
  const { document: purchase, supplier, products, returns } = result.value;
  const canReturn = purchase.status === 'posted' && canMakeChange('purchaseReturn.post');
  return (
    <DocumentScreen
      collection="purchases"
      document={purchase}
      headerActions={<ProfitToggle />}
      actions={
        canReturn && (
          <ListRow
            icon="undo-variant"
            title={t`Return to supplier`}
            onPress={() => router.push(`/purchase-returns/new?purchaseId=${id}`)}
          />
        )
      }
    >
      {isCostVisible && <AmountCard label={t`Total`} fen={purchase.total} document={purchase} />}
      <SupplierLink supplier={supplier} />
      <RowCard>
        {purchase.lines.map((line, index) => (
          <PurchaseLineRow key={index} line={line} product={products[line.productId]} />
        ))}
      </RowCard>
      <PurchaseTotals purchase={purchase} />
      {returns.length > 0 && (
        <Section title={t`Returned to the supplier`}>
          <RowCard>
            {returns.map((document) => (
              <SupplierDocumentRow
                key={document.id}
                isSupplierOmitted
                view={{ collection: 'purchaseReturns', document, supplier, products }}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </DocumentScreen>
  );
}

function PurchaseLineRow({ line, product }: { line: PurchaseLine; product: Product | undefined }) {
  const { t } = useLingui();
  const { packCost, amount }: Partial<PurchaseLine> = useVisibility().isCostVisible ? line : {};
  const quantity = formatStock(line.qty, product);
  const goodsAmount = packCost === undefined ? undefined : packCost * line.packs;
  const landedCost =
    amount && amount !== goodsAmount
      ? formatMoney(calculateShare(amount, 1, line.packs))
      : undefined;
  const details = [
    packCost === undefined ? quantity : `${quantity} × ${formatMoney(packCost)}`,
    landedCost && t`${landedCost} each with freight`,
    describeLot(line),
  ];
  return (
    <ListRow
      title={product?.name ?? ''}
      subtitle={compact(details).join('\n')}
      onPress={() => router.push(`/products/${line.productId}`)}
    >
      {goodsAmount !== undefined && <Money fen={goodsAmount} />}
    </ListRow>
  );
}

function PurchaseTotals({ purchase }: { purchase: Visible<'purchases'> }) {
  const { t } = useLingui();
  const { isCostVisible } = useVisibility();
  const { total, freight, paid } = purchase;
  if (!isCostVisible || total === undefined || paid === undefined) return null;
  return (
    <Card>
      {freight ? <MoneyRow label={t`Freight`} fen={freight} /> : null}

      <MoneyRow label={t`Paid now`} fen={paid} />
      {paid > 0 && <DetailRow label={t`Payment method`}>{getTenderName(purchase)}</DetailRow>}
      {paid < total && <MoneyRow label={t`Put on account`} fen={total - paid} tone="debt" />}
    </Card>
  );
}
