import { canWaiveAmount, formatMoney, formatMoneyInput } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { optionalMoneyInput, useChangeForm } from '@/forms';
import { useShop } from '@/shop';
import { confirmAction } from '@/ui';
import type { CustomerFormProps } from '../customers/CustomerFormLoader';
import { useBalanceWithout } from '../customers/use-balance-without';
import { showSavedReceipt } from '../documents/show-saved-document';
import { useAmountDocument } from '../documents/use-amount-document';

export function useRepaymentForm(
  { customer, replaced }: CustomerFormProps<'repayments'>,
  isPrepayment: boolean,
) {
  const { member, shop } = useShop();
  const { schema, defaultValues, buildData } = useAmountDocument('repayments', replaced);
  const replacedChange = replaced ? -(replaced.amount + replaced.forgiven) : 0;
  const debt = useBalanceWithout(customer, replaced?.customerId, replacedChange);
  const canForgive = (amount: number) => canWaiveAmount(member, shop, amount, 'owner');
  const defaultAmount = replaced?.amount ?? (isPrepayment ? 0 : debt);

  const form = useChangeForm({
    schema: schema.shape({ forgiven: createForgivenInput(debt, canForgive) }),
    defaultValues: {
      ...defaultValues,
      amount: defaultAmount > 0 ? formatMoneyInput(defaultAmount) : '',
      forgiven: replaced?.forgiven ? formatMoneyInput(replaced.forgiven) : '',
    },
    async buildChanges(values, id) {
      const isOverpayment = !isPrepayment && values.amount > debt;
      if (isOverpayment && !(await confirmOverpayment(values.amount - debt))) return undefined;
      const data = {
        ...buildData(values, id),
        customerId: customer.id,
        prepayment: isPrepayment,
        forgiven: values.forgiven,
      };
      return [{ type: 'repayment.post', data }];
    },
    onSaved: (id) => showSavedReceipt('repayments', id, replaced !== undefined),
  });
  return { form, debt, canForgive };
}

function createForgivenInput(debt: number, canForgive: (amount: number) => boolean) {
  return optionalMoneyInput
    .test({
      message: () => t`This is more than staff may take off.`,
      test: (forgiven = 0) => canForgive(forgiven),
    })
    .test({
      message: () => t`This is more than is still owed`,
      test: (forgiven, { parent }) => !forgiven || (parent.amount || 0) + forgiven <= debt,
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
