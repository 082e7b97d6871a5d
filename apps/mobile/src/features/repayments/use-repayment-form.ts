import { canWaiveAmount, formatMoney, formatMoneyInput } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { object, string } from 'yup';
import { noteInput, optionalMoneyInput, positiveMoneyInput, useChangeForm } from '@/forms';
import { useShop } from '@/shop';
import { confirmAction } from '@/ui';
import type { CustomerFormProps } from '../customers/CustomerFormLoader';
import { useBalanceWithout } from '../customers/use-balance-without';
import { createTender, getTenderChoice, tenderInput } from '../documents/tenders';
import { useDocumentDate } from '../documents/use-document-date';

export function useRepaymentForm(
  { customer, replaced }: CustomerFormProps<'repayments'>,
  isPrepayment: boolean,
) {
  const { member, shop } = useShop();
  const { defaultDate, dateFieldProps, getDocumentTime } = useDocumentDate(replaced);
  const replacedChange = replaced ? -(replaced.amount + replaced.forgiven) : 0;
  const debt = useBalanceWithout(customer, replaced?.customerId, replacedChange);
  const canForgive = (amount: number) => canWaiveAmount(member, shop, amount, 'owner');
  const defaultAmount = replaced?.amount ?? (isPrepayment ? 0 : debt);

  const form = useChangeForm({
    schema: createSchema(debt, canForgive),
    defaultValues: {
      amount: defaultAmount > 0 ? formatMoneyInput(defaultAmount) : '',
      forgiven: replaced?.forgiven ? formatMoneyInput(replaced.forgiven) : '',
      tender: getTenderChoice(replaced),
      date: defaultDate,
      note: replaced?.note ?? '',
    },
    async buildChanges({ tender, date, ...values }, id) {
      const isOverpayment = !isPrepayment && values.amount > debt;
      if (isOverpayment && !(await confirmOverpayment(values.amount - debt))) return undefined;
      const data = {
        ...values,
        ...createTender(tender),
        id,
        customerId: customer.id,
        prepayment: isPrepayment,
        at: getDocumentTime(date),
        replaces: replaced?.id,
      };
      return [{ type: 'repayment.post', data }];
    },
    onSaved: (id) => router.replace(`/receipts/repayments/${id}`),
  });
  return { form, debt, canForgive, dateFieldProps };
}

function createSchema(debt: number, canForgive: (amount: number) => boolean) {
  return object({
    amount: positiveMoneyInput,
    forgiven: optionalMoneyInput
      .test({
        message: () => t`This is more than staff may take off.`,
        test: (forgiven = 0) => canForgive(forgiven),
      })
      .test({
        message: () => t`This is more than is still owed`,
        test: (forgiven, { parent }) => !forgiven || (parent.amount || 0) + forgiven <= debt,
      }),
    tender: tenderInput,
    date: string().required(),
    note: noteInput,
  });
}

function confirmOverpayment(creditAfter: number): Promise<boolean> {
  const credit = formatMoney(creditAfter);
  return confirmAction({
    title: t`This is more than they owe`,
    message: t`They will have ${credit} prepaid, which their next sale on credit uses up.`,
    confirmLabel: t`Keep as prepayment`,
  });
}
