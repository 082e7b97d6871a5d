import { calculateShare, formatMoney } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { getPurchaseView } from '@books/replica/queries/purchases';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { formatStock } from '@/i18n/formats';
import { useShop, useShopQueryResult, useVisibility } from '@/shop';
import { ListRow, Money, RowCard, Section } from '@/ui';
import { DocumentScreen } from '../documents/DocumentScreen';
import { SettlementCard } from '../documents/SettlementCard';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ProfitToggle } from '../settings/ProfitToggle';
import { describeLot } from '../stock/describe-lot';
import { SupplierDocumentRow } from '../suppliers/SupplierDocumentRow';
import { SupplierRow } from '../suppliers/SupplierRow';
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
      <SettlementCard collection="purchases" document={purchase} settledAmount={purchase.paid} />
      <RowCard>
        {supplier && <SupplierRow supplier={supplier} />}
        {purchase.lines.map((line, index) => (
          <PurchaseLineRow key={index} line={line} product={products[line.productId]} />
        ))}
        {isCostVisible && purchase.freight ? (
          <ListRow title={t`Freight`}>
            <Money fen={purchase.freight} />
          </ListRow>
        ) : null}
      </RowCard>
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
  const details = [landedCost && t`${landedCost} each with freight`, describeLot(line)];
  return (
    <ListRow
      title={product?.name ?? ''}
      subtitle={packCost === undefined ? quantity : `${quantity} × ${formatMoney(packCost)}`}
      description={compact(details).join('\n')}
      onPress={() => router.push(`/products/${line.productId}`)}
    >
      {goodsAmount !== undefined && <Money fen={goodsAmount} />}
    </ListRow>
  );
}
