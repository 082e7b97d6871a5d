import { formatMoney, formatMoneyInput } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { optionalMoneyInput, parseInput } from '@/forms';
import { Card, Column, Field, Money, Row, SegmentedChoice, Text, TextField } from '@/ui';
import { createTender, getTenderName, listTenderOptions } from '../../documents/tenders';
import type { Bill } from './bill';
import { useBillEditor } from './bill-editor';
import { getCashAmount } from './bill-payment';

export function PaymentCard() {
  const { t } = useLingui();
  const { bill, pricing, payment, setBillFields } = useBillEditor();
  const totalText = formatMoneyInput(pricing.total);
  return (
    <Card>
      <TextField
        kind="money"
        label={t`Amount paid`}
        placeholder={totalText}
        value={bill.paidText ?? totalText}
        error={payment.paidError}
        onChangeText={(paidText) => setBillFields({ paidText })}
      />
      {bill.secondPayment && <SecondPaymentFields secondPayment={bill.secondPayment} />}
      {bill.cashText !== undefined && <ChangeCalculator cashText={bill.cashText} />}
    </Card>
  );
}

function SecondPaymentFields({ secondPayment }: Required<Pick<Bill, 'secondPayment'>>) {
  const { t } = useLingui();
  const { bill, payment, setBillFields } = useBillEditor();
  const firstMethod = getTenderName(createTender(bill.tender));
  const method = getTenderName(createTender(secondPayment.tender));
  const remainder = formatMoney(payment.paid - payment.secondAmount);
  return (
    <>
      <Field label={t`Second method`}>
        <SegmentedChoice
          label={t`Second method`}
          options={listTenderOptions().filter(({ value }) => value !== bill.tender)}
          value={secondPayment.tender}
          onChange={(tender) => setBillFields({ secondPayment: { ...secondPayment, tender } })}
        />
      </Field>
      <TextField
        autoFocus={secondPayment.amountText === ''}
        kind="money"
        label={t`${method} part`}
        hint={t`${firstMethod} covers the other ${remainder}`}
        value={secondPayment.amountText}
        error={payment.secondAmountError}
        onChangeText={(amountText) =>
          setBillFields({ secondPayment: { ...secondPayment, amountText } })
        }
      />
    </>
  );
}

/** The change is beside the field, because the keyboard may cover whatever is below it. */
function ChangeCalculator({ cashText }: { cashText: string }) {
  const { t } = useLingui();
  const { bill, payment, setBillFields } = useBillEditor();
  const cashDue = getCashAmount(bill, payment);
  const { value: cash = cashDue, error } = parseInput(optionalMoneyInput, cashText);
  const label = cash < cashDue ? t`Still to pay` : t`Change due`;
  return (
    <Row align="flex-start">
      <TextField
        fill
        autoFocus={cashText === ''}
        kind="money"
        label={t`Cash handed over`}
        value={cashText}
        error={error}
        onChangeText={(text) => setBillFields({ cashText: text })}
      />
      <Column role="group" aria-label={label} align="flex-end">
        <Text variant="detail" tone="muted">
          {label}
        </Text>
        <Money
          variant="figure"
          tone={cash < cashDue ? 'debt' : 'accent'}
          fen={Math.abs(cash - cashDue)}
        />
      </Column>
    </Row>
  );
}
