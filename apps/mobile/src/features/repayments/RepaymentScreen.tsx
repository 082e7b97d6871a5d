import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useRecord } from '@/shop';
import { Button, Card, DetailRow } from '@/ui';
import { DocumentCustomer } from '../customers/DocumentCustomer';
import { DocumentScreen } from '../documents/DocumentScreen';
import { getDocumentKindName } from '../documents/ledger-descriptions';
import { MoneyRow } from '../documents/MoneyRow';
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
      <DocumentCustomer customerId={repayment.customerId} />
      <Card>
        <MoneyRow
          label={t`Amount received`}
          fen={repayment.amount}
          variant="figure"
          isStruckOut={repayment.status === 'void'}
        />
        {repayment.forgiven > 0 && <MoneyRow label={t`Forgiven`} fen={repayment.forgiven} />}
        <DetailRow label={t`Payment method`}>{getTenderName(repayment)}</DetailRow>
      </Card>
    </DocumentScreen>
  );
}
