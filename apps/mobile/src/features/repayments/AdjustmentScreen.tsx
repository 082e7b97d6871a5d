import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useRecord, useShop } from '@/shop';
import { Card, DetailRow, Money } from '@/ui';
import { CustomerLink } from '../customers/CustomerLink';
import { getBalanceLabel } from '../customers/CustomerRow';
import { DocumentScreen } from '../documents/DocumentScreen';
import { getBalanceChangeName } from '../documents/ledger-descriptions';
import { getTenderName } from '../documents/tenders';
import { NotFoundScreen } from '../navigation/NotFoundScreen';

export function AdjustmentScreen() {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  const result = useRecord('customerAdjustments', useLocalSearchParams<{ id: string }>().id);
  const adjustment = result?.value;
  if (!adjustment) return result && <NotFoundScreen />;
  const { kind, amount, customerId } = adjustment;
  return (
    <DocumentScreen
      collection="customerAdjustments"
      document={adjustment}
      title={getBalanceChangeName(kind)}
      isLocked={kind !== 'refund' && !hasPermission('owner')}
    >
      <CustomerLink customerId={customerId} />
      <Card>
        <DetailRow label={kind === 'opening' ? getBalanceLabel(amount) : t`Amount`}>
          <Money fen={Math.abs(amount)} variant="figure" />
        </DetailRow>
        {kind === 'refund' && (
          <DetailRow label={t`Refund method`}>{getTenderName(adjustment)}</DetailRow>
        )}
      </Card>
    </DocumentScreen>
  );
}
