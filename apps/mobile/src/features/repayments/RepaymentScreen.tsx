import { formatMoney } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useRecord } from '@/shop';
import { Button } from '@/ui';
import { DocumentCustomer } from '../customers/DocumentCustomer';
import { AmountCard, TenderStat } from '../documents/AmountCard';
import { DocumentScreen } from '../documents/DocumentScreen';
import { getDocumentKindName } from '../documents/ledger-descriptions';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { HeroStat } from '../reports/HeroFigure';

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
          icon="printer-outline"
          label={t`Receipt`}
          onPress={() => router.push(`/receipts/repayments/${repayment.id}`)}
        />
      }
    >
      <AmountCard label={t`Amount received`} fen={repayment.amount} document={repayment}>
        <TenderStat tender={repayment} />
        {repayment.forgiven > 0 && (
          <HeroStat label={t`Forgiven`} text={formatMoney(repayment.forgiven)} />
        )}
      </AmountCard>
      <DocumentCustomer customerId={repayment.customerId} />
    </DocumentScreen>
  );
}
