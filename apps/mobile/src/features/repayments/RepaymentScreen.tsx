import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useRecord } from '@/shop';
import { Button, Card, DetailRow, Money } from '@/ui';
import { CustomerLink } from '../customers/CustomerLink';
import { DocumentScreen } from '../documents/DocumentScreen';
import { getDocumentKindName } from '../documents/ledger-descriptions';
import { getTenderName } from '../documents/tenders';
import { NotFoundScreen } from '../navigation/NotFoundScreen';

export function RepaymentScreen() {
  const { t } = useLingui();
  const result = useRecord('repayments', useLocalSearchParams<{ id: string }>().id);
  const repayment = result?.value;
  if (!repayment) return result && <NotFoundScreen />;
  return (
    <DocumentScreen
      collection="repayments"
      document={repayment}
      title={getDocumentKindName({ ...repayment, collection: 'repayments' })}
      footer={
        <Button
          icon="receipt-text-outline"
          label={t`Receipt`}
          onPress={() => router.push(`/receipts/repayments/${repayment.id}`)}
        />
      }
    >
      <CustomerLink customerId={repayment.customerId} />
      <Card>
        <DetailRow label={t`Amount received`}>
          <Money fen={repayment.amount} variant="figure" />
        </DetailRow>
        {repayment.forgiven > 0 && (
          <DetailRow label={t`Forgiven`}>
            <Money fen={repayment.forgiven} />
          </DetailRow>
        )}
        <DetailRow label={t`Payment method`}>{getTenderName(repayment)}</DetailRow>
      </Card>
    </DocumentScreen>
  );
}
