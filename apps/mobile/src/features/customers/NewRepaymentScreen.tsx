import { formatMoneyInput } from '@books/ledger';
import { getCustomer } from '@books/replica/queries/customers';
import type { Customer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { object } from 'yup';
import {
  FormChipChoice,
  FormScreen,
  FormTextField,
  noteInput,
  positiveMoneyInput,
  useChangeForm,
} from '@/forms';
import { useShopQueryResult } from '@/shop';
import { Card, RowCard } from '@/ui';
import { createTender, listTenderOptions, tenderInput } from '../documents/tenders';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { CustomerRow } from './CustomerRow';

const schema = object({ amount: positiveMoneyInput, tender: tenderInput, note: noteInput });

export function NewRepaymentScreen() {
  const result = useShopQueryResult(
    getCustomer,
    useLocalSearchParams<{ customerId: string }>().customerId,
  );
  return result?.value ? <RepaymentForm customer={result.value} /> : result && <NotFoundScreen />;
}

function RepaymentForm({ customer }: { customer: Customer }) {
  const { t } = useLingui();
  const form = useChangeForm({
    schema,
    defaultValues: {
      amount: customer.balance > 0 ? formatMoneyInput(customer.balance) : '',
      tender: 'cash',
      note: '',
    },
    buildChanges: ({ amount, tender, note }, id) => [
      {
        type: 'repayment.post',
        data: { id, customerId: customer.id, amount, note, ...createTender(tender) },
      },
    ],
  });
  const { control } = form;
  return (
    <FormScreen title={t`Record repayment`} form={form}>
      <RowCard>
        <CustomerRow customer={customer} />
      </RowCard>
      <Card>
        <FormTextField control={control} name="amount" kind="money" label={t`Amount`} />
        <FormChipChoice
          control={control}
          name="tender"
          label={t`Payment method`}
          options={listTenderOptions()}
        />
        <FormTextField control={control} name="note" label={t`Note`} />
      </Card>
    </FormScreen>
  );
}
