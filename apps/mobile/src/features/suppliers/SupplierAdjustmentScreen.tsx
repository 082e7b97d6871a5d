import { getSupplierDocument } from '@books/replica/queries/supplier-documents';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useShopQueryResult, useVisibility } from '@/shop';
import { RowCard } from '@/ui';
import { AmountCard, TenderStat } from '../documents/AmountCard';
import { DocumentScreen } from '../documents/DocumentScreen';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ProfitToggle } from '../settings/ProfitToggle';
import { describeAdjustmentKind } from './adjustment-kinds';
import { SupplierRow } from './SupplierRow';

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
  const getOpeningLabel = (balance: number) =>
    balance < 0 ? t`Advance at the start` : t`Owed at the start`;
  return (
    <DocumentScreen
      collection={collection}
      document={adjustment}
      title={describeAdjustmentKind(kind).name}
      headerActions={<ProfitToggle />}
    >
      <AmountCard
        label={kind === 'opening' && amount ? getOpeningLabel(amount) : t`Amount`}
        fen={amount && Math.abs(amount)}
        document={adjustment}
      >
        {adjustment.method && <TenderStat tender={adjustment} />}
      </AmountCard>
      <RowCard>{supplier && <SupplierRow supplier={supplier} />}</RowCard>
    </DocumentScreen>
  );
}
