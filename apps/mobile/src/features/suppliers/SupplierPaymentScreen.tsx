import { getSupplierDocument } from '@books/replica/queries/supplier-documents';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useShopQueryResult, useVisibility } from '@/shop';
import { AmountCard, TenderStat } from '../documents/AmountCard';
import { DocumentScreen } from '../documents/DocumentScreen';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { SupplierLink } from './SupplierRow';

export function SupplierPaymentScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isCostVisible } = useVisibility();
  const result = useShopQueryResult(
    getSupplierDocument<'supplierPayments'>,
    'supplierPayments',
    id,
  );
  if (!result?.value) return result && <NotFoundScreen />;
  const { collection, document: payment, supplier } = result.value;
  return (
    <DocumentScreen collection={collection} document={payment}>
      <AmountCard
        label={t`Amount`}
        fen={isCostVisible ? payment.amount : undefined}
        document={payment}
      >
        <TenderStat tender={payment} />
      </AmountCard>
      <SupplierLink supplier={supplier} />
    </DocumentScreen>
  );
}
