import { getSupplierDocument } from '@books/replica/queries/supplier-documents';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useShopQueryResult, useVisibility } from '@/shop';
import { RowCard } from '@/ui';
import { AmountCard, TenderStat } from '../documents/AmountCard';
import { DocumentScreen } from '../documents/DocumentScreen';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ProfitToggle } from '../settings/ProfitToggle';
import { SupplierRow } from './SupplierRow';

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
    <DocumentScreen collection={collection} document={payment} headerActions={<ProfitToggle />}>
      <AmountCard
        label={t`Amount`}
        fen={isCostVisible ? payment.amount : undefined}
        document={payment}
      >
        <TenderStat tender={payment} />
      </AmountCard>
      <RowCard>{supplier && <SupplierRow supplier={supplier} />}</RowCard>
    </DocumentScreen>
  );
}
