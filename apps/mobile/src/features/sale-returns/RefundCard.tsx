import { formatMoneyInput } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { FormTextField } from '@/forms';
import { Card, Chip, ChipScroller } from '@/ui';
import { TenderField } from '../documents/TenderField';
import { BalanceAfter } from '../repayments/BalanceAfter';
import type { ReturnFormState } from './use-return-form';

/** How a return is settled. A walk-in has no `newBalance`, and is always refunded in full. */
export function RefundCard({ form, total, suggestedRefund, refund, newBalance }: ReturnFormState) {
  const { t } = useLingui();
  const { control, setValue } = form;
  const tenderField = <TenderField isRefund control={control} name="tender" />;
  if (newBalance === undefined) return <Card>{tenderField}</Card>;

  const setRefund = (amount: number) =>
    setValue('refund', formatMoneyInput(amount), { shouldDirty: true, shouldValidate: true });
  return (
    <Card>
      <FormTextField
        control={control}
        name="refund"
        kind="money"
        label={t`Money handed back`}
        placeholder={formatMoneyInput(suggestedRefund)}
      />
      <ChipScroller>
        <Chip label={t`To their account`} isSelected={refund === 0} onPress={() => setRefund(0)} />
        <Chip
          label={t`Refund in full`}
          isSelected={refund > 0 && refund === total}
          onPress={() => setRefund(total)}
        />
      </ChipScroller>
      {refund > 0 && tenderField}
      <BalanceAfter balance={newBalance} />
    </Card>
  );
}
