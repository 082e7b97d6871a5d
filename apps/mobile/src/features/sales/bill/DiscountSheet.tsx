import { canWaiveAmount, formatMoney, formatMoneyInput } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { FormTextField, optionalMoneyInput, parseInput, useValidatedForm } from '@/forms';
import { describeRefusal } from '@/i18n/refusal-messages';
import { useShop } from '@/shop';
import { Button, Chip, ChipScroller, Sheet } from '@/ui';
import { MoneyRow } from '../../documents/MoneyRow';
import type { Discount } from './bill';
import { useBillEditor } from './bill-editor';

export function DiscountSheet() {
  const { t } = useLingui();
  const { member, shop, hasPermission } = useShop();
  const { pricing, roundOffs, setBillFields, closeSheet } = useBillEditor();
  const { subtotal, discount } = pricing;
  const amountInput = optionalMoneyInput
    .max(subtotal, describeRefusal({ code: 'discount_exceeds_total' }))
    .test('waivable', describeRefusal({ code: 'discount_not_allowed' }), (amount = 0) =>
      canWaiveAmount(member, shop, amount, 'editPrice'),
    );
  const { control, handleSubmit, watch } = useValidatedForm(object({ amount: amountInput }), {
    amount: discount > 0 ? formatMoneyInput(discount) : '',
  });

  function applyDiscount(next: Discount | undefined): void {
    setBillFields({ discount: next });
    closeSheet();
  }

  const submitAmount = handleSubmit(({ amount }) =>
    applyDiscount(amount ? { kind: 'amount', amount } : undefined),
  );
  const limit = formatMoney(shop.roundOffLimit);
  return (
    <Sheet
      title={t`Discount on the bill`}
      onClose={closeSheet}
      footer={<Button label={t`Done`} onPress={submitAmount} />}
    >
      <FormTextField
        autoFocus
        isProminent
        control={control}
        name="amount"
        kind="money"
        label={t`Amount off`}
        hint={hasPermission('editPrice') ? undefined : t`You may take off up to ${limit}`}
        onSubmitEditing={() => void submitAmount()}
      />
      {roundOffs.length > 0 && <RoundOffPresets onPick={applyDiscount} />}
      <MoneyRow
        label={t`After discount`}
        variant="title"
        fen={subtotal - (parseInput(amountInput, watch('amount')).value ?? 0)}
      />
    </Sheet>
  );
}

function RoundOffPresets({ onPick }: { onPick: (discount: Discount) => void }) {
  const { t } = useLingui();
  const { pricing, roundOffs } = useBillEditor();
  return (
    <ChipScroller>
      {roundOffs.map(({ step, amount }) => {
        const total = formatMoney(pricing.subtotal - amount);
        return (
          <Chip
            key={step}
            label={t`Round to ${total}`}
            onPress={() => onPick({ kind: 'roundOff', step })}
          />
        );
      })}
    </ChipScroller>
  );
}
