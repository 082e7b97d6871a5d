import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '@/shop';
import { DocumentCustomer } from '../customers/DocumentCustomer';
import { getBalanceLabel } from '../customers/CustomerRow';
import { AmountCard, TenderStat } from '../documents/AmountCard';
import { DocumentScreen } from '../documents/DocumentScreen';
import { getBalanceChangeName } from '../documents/ledger-descriptions';
import { NotFoundScreen } from '../navigation/NotFoundScreen';

export function CustomerAdjustmentScreen() {
  const { t } = useLingui();
  const result = useRecord('customerAdjustments', useLocalSearchParams<{ id: string }>().id);
  const adjustment = result?.value;
  if (!adjustment) return result && <NotFoundScreen />;
  const { kind, amount, customerId } = adjustment;
  return (
    <DocumentScreen
      collection="customerAdjustments"
      document={adjustment}
      title={getBalanceChangeName(kind)}
    >
      <AmountCard
        label={kind === 'opening' ? getBalanceLabel(amount) : t`Amount`}
        fen={Math.abs(amount)}
        document={adjustment}
      >
        {adjustment.method && <TenderStat tender={adjustment} />}
      </AmountCard>
      <DocumentCustomer customerId={customerId} />
    </DocumentScreen>
  );
}
