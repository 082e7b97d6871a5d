import { formatMoney, formatMoneyInput } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { optionalMoneyInput, parseInput } from '@/forms';
import { Card, SegmentedChoice, DetailRow, Field, Money, TextField } from '@/ui';
import { createTender, getTenderName, listTenderOptions } from '../../documents/tenders';
import type { Bill } from './bill';
import { useBillEditor } from './bill-editor';
import { getCashAmount } from './bill-payment';

export function AmountPaidCard() {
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
    </Card>
  );
}

export function SecondPaymentCard({ secondPayment }: Required<Pick<Bill, 'secondPayment'>>) {
  const { t } = useLingui();
  const { bill, payment, setBillFields } = useBillEditor();
  const firstMethod = getTenderName(createTender(bill.tender));
  const secondMethod = getTenderName(createTender(secondPayment.tender));
  const remainder = formatMoney(payment.paid - payment.secondAmount);
  return (
    <Card>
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
        label={t`Of which by ${secondMethod}`}
        hint={t`The other ${remainder} by ${firstMethod}`}
        value={secondPayment.amountText}
        error={payment.secondAmountError}
        onChangeText={(amountText) =>
          setBillFields({ secondPayment: { ...secondPayment, amountText } })
        }
      />
    </Card>
  );
}

export function ChangeCard({ cashText }: { cashText: string }) {
  const { t } = useLingui();
  const { bill, payment, setBillFields } = useBillEditor();
  const cashDue = getCashAmount(bill, payment);
  const { value: cash = cashDue, error } = parseInput(optionalMoneyInput, cashText);
  return (
    <Card>
      <TextField
        autoFocus={cashText === ''}
        kind="money"
        label={t`Cash handed over`}
        value={cashText}
        error={error}
        onChangeText={(text) => setBillFields({ cashText: text })}
      />
      <DetailRow label={cash < cashDue ? t`Still to pay` : t`Change due`}>
        <Money
          variant="title"
          tone={cash < cashDue ? 'debt' : 'accent'}
          fen={Math.abs(cash - cashDue)}
        />
      </DetailRow>
    </Card>
  );
}
