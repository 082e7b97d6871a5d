import { formatMoney, formatMoneyInput, parseMoney } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { FormScreen, FormTextField } from '@/forms';
import { Card, Chip, Column, Row } from '@/ui';
import { CustomerField } from '../customers/CustomerField';
import { CustomerFormLoader } from '../customers/CustomerFormLoader';
import type { CustomerFormProps } from '../customers/CustomerFormLoader';
import { DocumentFields } from '../documents/DocumentFields';
import { TenderField } from '../documents/TenderField';
import { getCorrectionTitle } from '../documents/document-links';
import { BalanceAfter } from './BalanceAfter';
import { listForgivenessSuggestions } from './forgiveness';
import { useRepaymentForm } from './use-repayment-form';

export function NewRepaymentScreen() {
  return <CustomerFormLoader collection="repayments" Form={RepaymentForm} />;
}

function RepaymentForm(props: CustomerFormProps<'repayments'>) {
  const { t } = useLingui();
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const isPrepayment = props.replaced?.prepayment ?? kind === 'prepayment';
  const { form, debt, canForgive } = useRepaymentForm(props, isPrepayment);
  const { control } = form;
  const amount = parseMoney(form.watch('amount')) ?? 0;
  const forgiven = parseMoney(form.watch('forgiven')) ?? 0;
  const hasForgivenField = !isPrepayment && (canForgive(1) || Boolean(props.replaced?.forgiven));
  const suggestions =
    hasForgivenField && forgiven === 0
      ? listForgivenessSuggestions(debt, amount).filter(canForgive)
      : [];

  const [title, documentName] = isPrepayment
    ? [t`Take a prepayment`, t`Prepayment`]
    : [t`Record repayment`, t`Repayment`];

  function forgiveAmount(oddAmount: number): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('amount', formatMoneyInput(debt - oddAmount), options);
    form.setValue('forgiven', formatMoneyInput(oddAmount), options);
  }

  return (
    <FormScreen
      title={props.replaced ? getCorrectionTitle(documentName) : title}
      form={form}
      summary={<BalanceAfter balance={debt - amount - forgiven} />}
    >
      <CustomerField
        customer={{ ...props.customer, balance: debt }}
        onChange={props.onChangeCustomer}
      />
      <Card>
        <FormTextField
          isProminent
          autoFocus={!form.formState.defaultValues?.amount}
          control={control}
          name="amount"
          kind="money"
          label={t`Amount`}
        />
        <TenderField control={control} name="tender" />
        {hasForgivenField && (
          <Column gap="xs">
            <FormTextField control={control} name="forgiven" kind="money" label={t`Forgiven`} />
            <Row gap="sm" wrap>
              {suggestions.map((fen) => (
                <ForgiveChip key={fen} fen={fen} onPress={() => forgiveAmount(fen)} />
              ))}
            </Row>
          </Column>
        )}
      </Card>
      <DocumentFields control={control} collection="repayments" />
    </FormScreen>
  );
}

function ForgiveChip({ fen, onPress }: { fen: number; onPress: () => void }) {
  const { t } = useLingui();
  const amount = formatMoney(fen);
  return <Chip label={t`Forgive ${amount}`} onPress={onPress} />;
}
