import { getCustomer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useShopQueryResult } from '@/shop';
import { EmptyState, Screen } from '@/ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { SlipScreen } from '../printing/SlipScreen';
import { buildIouSlip } from './iou-slip';
import { useSlipContext } from './use-slip-context';

export function IouScreen() {
  const { t } = useLingui();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const context = useSlipContext();
  const result = useShopQueryResult(getCustomer, customerId);
  const customer = result?.value;
  if (!customer) return result && <NotFoundScreen />;
  if (customer.balance <= 0) {
    return (
      <Screen title={t`IOU`}>
        <EmptyState
          icon="check-circle-outline"
          title={t`Settled`}
          message={t`This customer owes nothing, so no IOU is needed.`}
        />
      </Screen>
    );
  }
  const slip = buildIouSlip(customer, context);
  return (
    <SlipScreen
      slip={slip}
      fileName={`${slip.title} ${customer.name} ${context.today}`}
      paperPreference="statementPaper"
    />
  );
}
