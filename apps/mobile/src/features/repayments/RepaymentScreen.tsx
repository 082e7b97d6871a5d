import { formatMoney } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '@/shop';
import { DocumentCustomer } from '../customers/DocumentCustomer';
import { AmountCard, TenderStat } from '../documents/AmountCard';
import { DocumentScreen } from '../documents/DocumentScreen';
import { getDocumentKindName } from '../documents/ledger-descriptions';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ReceiptButton } from '../receipts/ReceiptButton';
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
      footer={<ReceiptButton collection="repayments" id={repayment.id} />}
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
