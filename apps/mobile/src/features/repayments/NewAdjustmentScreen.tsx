import { CUSTOMER_ADJUSTMENT_KINDS, formatMoneyInput, parseMoney } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { FormChipChoice, FormDateField, FormScreen, FormTextField, useChangeForm } from '@/forms';
import { useShop } from '@/shop';
import { Card } from '@/ui';
import { CustomerField } from '../customers/CustomerField';
import { CustomerFormLoader } from '../customers/CustomerFormLoader';
import type { CustomerFormProps } from '../customers/CustomerFormLoader';
import {
  getOpeningSide,
  listOpeningSideOptions,
  signOpeningAmount,
} from '../customers/opening-balance';
import { useBalanceWithout } from '../customers/use-balance-without';
import { getBalanceChangeName } from '../documents/ledger-descriptions';
import { createTender, getTenderChoice, listTenderOptions } from '../documents/tenders';
import { useDocumentDate } from '../documents/use-document-date';
import {
  createAdjustmentSchema,
  explainAdjustment,
  getBalanceChange,
  getSettlingAmount,
} from './adjustment-form';
import { BalanceAfter } from './BalanceAfter';

export function NewAdjustmentScreen() {
  return <CustomerFormLoader collection="customerAdjustments" Form={AdjustmentForm} />;
}

function AdjustmentForm({
  customer,
  onChangeCustomer,
  replaced,
}: CustomerFormProps<'customerAdjustments'>) {
  const { t } = useLingui();
  const { hasPermission } = useShop();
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
  const { defaultDate, dateFieldProps, getDocumentTime } = useDocumentDate(replaced);

  const form = useChangeForm({
    schema: createAdjustmentSchema(settlingAmount),
    defaultValues: {
      amount: defaultAmount === 0 ? '' : formatMoneyInput(Math.abs(defaultAmount)),
      side: getOpeningSide(defaultAmount),
      tender: getTenderChoice(replaced),
      date: defaultDate,
      note: replaced?.note ?? '',
    },
    buildChanges({ amount, side, tender, date, note }, id) {
      const data = {
        ...(kind === 'refund' && createTender(tender)),
        id,
        kind,
        note,
        customerId: customer.id,
        amount: signOpeningAmount(amount, side),
        at: getDocumentTime(date),
        replaces: replaced?.id,
      };
      return [{ type: 'customerAdjustment.post', data }];
    },
    onSaved: () => router.dismissTo(`/customers/${customer.id}`),
  });
  const { control } = form;
  const amount = signOpeningAmount(parseMoney(form.watch('amount')) ?? 0, form.watch('side'));

  return (
    <FormScreen title={getBalanceChangeName(kind)} form={form}>
      <CustomerField customer={{ ...customer, balance }} onChange={onChangeCustomer} />
      <Card>
        {kind === 'opening' && (
          <FormChipChoice
            control={control}
            name="side"
            label={t`Debt or prepayment`}
            options={listOpeningSideOptions()}
          />
        )}
        <FormTextField
          control={control}
          name="amount"
          kind="money"
          label={t`Amount`}
          hint={explainAdjustment(kind)}
        />
        <BalanceAfter balance={balance + getBalanceChange({ kind, amount })} />
        {kind === 'refund' && (
          <FormChipChoice
            control={control}
            name="tender"
            label={t`Refund method`}
            options={listTenderOptions()}
          />
        )}
      </Card>
      <Card>
        <FormTextField control={control} name="note" label={t`Note`} />
        {hasPermission('owner') && (
          <FormDateField control={control} name="date" {...dateFieldProps} />
        )}
      </Card>
    </FormScreen>
  );
}
