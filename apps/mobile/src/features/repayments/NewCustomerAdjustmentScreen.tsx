import { CUSTOMER_ADJUSTMENT_KINDS, formatMoneyInput, parseMoney } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { FormChipChoice, FormScreen, FormTextField, useChangeForm } from '@/forms';
import { Card } from '@/ui';
import { CustomerField } from '../customers/CustomerField';
import { CustomerFormLoader } from '../customers/CustomerFormLoader';
import type { CustomerFormProps } from '../customers/CustomerFormLoader';
import {
  getOpeningSide,
  listOpeningSideOptions,
  signOpeningAmount,
} from '../documents/opening-balance';
import { useBalanceWithout } from '../customers/use-balance-without';
import { DocumentFields } from '../documents/DocumentFields';
import { TenderField } from '../documents/TenderField';
import { getCorrectionTitle } from '../documents/document-links';
import { getBalanceChangeName } from '../documents/ledger-descriptions';
import { showSavedDocument } from '../documents/show-saved-document';
import { useAmountDocument } from '../documents/use-amount-document';
import {
  createAdjustmentShape,
  explainAdjustment,
  getBalanceChange,
  getSettlingAmount,
} from './adjustment-form';
import { BalanceAfter } from './BalanceAfter';

export function NewCustomerAdjustmentScreen() {
  return <CustomerFormLoader collection="customerAdjustments" Form={AdjustmentForm} />;
}

function AdjustmentForm({
  customer,
  onChangeCustomer,
  replaced,
}: CustomerFormProps<'customerAdjustments'>) {
  const { t } = useLingui();
  const parameters = useLocalSearchParams<{ kind?: string }>();
  const kind =
    replaced?.kind ??
    CUSTOMER_ADJUSTMENT_KINDS.find((name) => name === parameters.kind) ??
    'refund';
  const balance = useBalanceWithout(
    customer,
    replaced?.customerId,
    replaced ? getBalanceChange(replaced) : 0,
  );
  // A correction has no limit, because later documents have moved the balance since.
  const settlingAmount = replaced ? undefined : getSettlingAmount(kind, balance);
  const defaultAmount = replaced?.amount ?? settlingAmount ?? 0;
  const { schema, defaultValues, buildData } = useAmountDocument('customerAdjustments', replaced);

  const form = useChangeForm({
    schema: schema.shape(createAdjustmentShape(settlingAmount)),
    defaultValues: {
      ...defaultValues,
      amount: defaultAmount === 0 ? '' : formatMoneyInput(Math.abs(defaultAmount)),
      side: getOpeningSide(defaultAmount),
    },
    buildChanges(values, id) {
      const amount = signOpeningAmount(values.amount, values.side);
      const data = { ...buildData(values, id), customerId: customer.id, kind, amount };
      return [{ type: 'customerAdjustment.post', data }];
    },
    onSaved: (id) =>
      replaced
        ? showSavedDocument('customerAdjustments', id, true)
        : router.dismissTo(`/customers/${customer.id}`),
  });
  const { control } = form;
  const amount = signOpeningAmount(parseMoney(form.watch('amount')) ?? 0, form.watch('side'));

  const name = getBalanceChangeName(kind);

  return (
    <FormScreen
      title={replaced ? getCorrectionTitle(name) : name}
      form={form}
      summary={<BalanceAfter balance={balance + getBalanceChange({ kind, amount })} />}
    >
      <CustomerField customer={{ ...customer, balance }} onChange={onChangeCustomer} />
      <Card>
        {kind === 'opening' && (
          <FormChipChoice
            control={control}
            name="side"
            label={t`Debt or prepayment`}
            options={listOpeningSideOptions('customers')}
          />
        )}
        <FormTextField
          isProminent
          autoFocus={defaultAmount === 0}
          control={control}
          name="amount"
          kind="money"
          label={t`Amount`}
          hint={explainAdjustment(kind)}
        />
        {kind === 'refund' && <TenderField isRefund control={control} name="tender" />}
      </Card>
      <DocumentFields control={control} collection="customerAdjustments" />
    </FormScreen>
  );
}
