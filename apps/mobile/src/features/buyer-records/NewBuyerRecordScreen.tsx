import { getDocumentPermissions } from '@books/ledger';
import { getCurrentSaleBuyerView } from '@books/replica/queries/buyers';
import type { BuyerRecord, SaleBuyerView } from '@books/replica/queries/buyers';
import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { getDocumentHref } from '@/features/documents/document-links';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { FormScreen, useChangeForm } from '@/forms';
import { useRecord, useShop, useShopQueryResult } from '@/shop';
import { Card } from '@/ui';
import { showSavedDocument } from '../documents/show-saved-document';
import { buildBuyerRecord, buyerSchema, createBuyerDetails } from './buyer-form';
import { BuyerFields } from './BuyerFields';
import { RegulatedSaleCard } from './RegulatedSaleCard';

export function NewBuyerRecordScreen() {
  const { saleId, replaces } = useLocalSearchParams<{ saleId?: string; replaces?: string }>();
  const { member } = useShop();
  const result = useRecord('buyerRecords', replaces);
  if (!result) return null;
  const replaced = result.value;
  if (replaced && !getDocumentPermissions(member, 'buyerRecords', replaced).canCorrect) {
    return <Redirect href={getDocumentHref('buyerRecords', replaced.id)} />;
  }
  return <SaleLoader saleId={replaced?.saleId ?? saleId} replaced={replaced} />;
}

function SaleLoader({ saleId, replaced }: { saleId?: string; replaced?: BuyerRecord }) {
  const result = useShopQueryResult(getCurrentSaleBuyerView, saleId);
  if (!result) return null;
  return result.value ? (
    <BuyerRecordForm {...result.value} replaced={replaced} />
  ) : (
    <NotFoundScreen />
  );
}

function BuyerRecordForm({
  sale,
  buyer,
  requirement,
  products,
  replaced,
}: SaleBuyerView & { replaced?: BuyerRecord }) {
  const { t } = useLingui();
  const form = useChangeForm({
    schema: buyerSchema,
    defaultValues: createBuyerDetails(replaced ?? buyer),
    buildChanges: (details, id) => [
      buildBuyerRecord({ id, saleId: sale.id, replaces: replaced?.id }, details),
    ],
    onSaved: replaced && ((id) => showSavedDocument('buyerRecords', id, true)),
  });
  return (
    <FormScreen title={t`Buyer details`} form={form}>
      <RegulatedSaleCard sale={sale} products={products} />
      <Card>
        <BuyerFields
          control={form.control}
          requirement={requirement}
          hasIdNumber={buyer.hasIdNumber && !replaced}
        />
      </Card>
    </FormScreen>
  );
}
