import { getCustomer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useShopQueryResult } from '@/shop';
import { EmptyState, Screen } from '@/ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { SlipPreview } from '../printing/SlipPreview';
import { buildIouSlip } from './iou-slip';
import { useSlipContext } from './use-slip-context';

export function IouScreen() {
  const { t } = useLingui();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const context = useSlipContext();
  const result = useShopQueryResult(getCustomer, customerId);
  const customer = result?.value;
  if (!customer) return result && <NotFoundScreen />;
  const title = t`IOU`;
  return (
    <Screen title={title}>
      {customer.balance > 0 ? (
        <SlipPreview
          slip={buildIouSlip(customer, context)}
          fileName={`${title} ${customer.name} ${context.today}`}
          paperPreference="statementPaper"
        />
      ) : (
        <EmptyState
          icon="check-circle-outline"
          title={t`Settled`}
          message={t`This customer owes nothing, so no IOU is needed.`}
        />
      )}
    </Screen>
  );
}
