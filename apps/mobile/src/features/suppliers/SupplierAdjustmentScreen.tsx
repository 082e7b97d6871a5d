import { getSupplierDocument } from '@books/replica/queries/supplier-documents';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useShopQueryResult, useVisibility } from '@/shop';
import { AmountCard, TenderStat } from '../documents/AmountCard';
import { DocumentScreen } from '../documents/DocumentScreen';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { describeAdjustmentKind } from './adjustment-kinds';
import { getSupplierBalanceLabel, SupplierLink } from './SupplierRow';

export function SupplierAdjustmentScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isCostVisible } = useVisibility();
  const result = useShopQueryResult(
    getSupplierDocument<'supplierAdjustments'>,
    'supplierAdjustments',
    id,
  );
  if (!result?.value) return result && <NotFoundScreen />;
  const { collection, document: adjustment, supplier } = result.value;
  const { kind } = adjustment;
  const amount = isCostVisible ? adjustment.amount : undefined;
  return (
    <DocumentScreen
      collection={collection}
      document={adjustment}
      title={describeAdjustmentKind(kind).name}
    >
      <AmountCard
        label={kind === 'opening' && amount ? getSupplierBalanceLabel(amount) : t`Amount`}
        fen={amount && Math.abs(amount)}
        document={adjustment}
      >
        {adjustment.method && <TenderStat tender={adjustment} />}
      </AmountCard>
      <SupplierLink supplier={supplier} />
    </DocumentScreen>
  );
}
