import { formatMoney } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import {
  Button,
  Chip,
  Column,
  Notice,
  Row,
  SegmentedChoice,
  Text,
  useIsSoftKeyboardOpen,
} from '@/ui';
import { listTenderOptions } from '../../documents/tenders';
import { selectTender } from './bill';
import { useBillEditor } from './bill-editor';
import type { Settlement } from './bill-payment';
import { BillSummary } from './BillSummary';

interface CheckoutBarProps {
  onSave: (settlement: Settlement) => unknown;
  /** Set where the bill's lines are not on screen. */
  onOpenBill?: () => void;
}

/** The customer, the total, the payment method and the save buttons. */
export function CheckoutBar({ onSave, onOpenBill }: CheckoutBarProps) {
  const { t } = useLingui();
  const { bill, saveError, updateBill } = useBillEditor();
  const { date } = bill;
  // Above a soft keyboard the whole bar would leave no room for what is being typed.
  const isCompact = useIsSoftKeyboardOpen();
  return (
    <Column gap="sm">
      <Notice message={saveError} />
      {!isCompact && (
        <Column gap="xs">
          {date ? (
            <Text variant="detail" tone="debt">{t`This sale will be dated ${date}`}</Text>
          ) : null}
          <StoreCreditWarning />
          <BillSummary onOpenBill={onOpenBill} />
          <SegmentedChoice
            label={t`Payment method`}
            options={listTenderOptions()}
            value={bill.tender}
            onChange={(tender) => updateBill((current) => selectTender(current, tender))}
          />
        </Column>
      )}
      <Row gap="sm" wrap>
        <RoundOffChip />
        <Row gap="sm" style={{ flexGrow: 1, flexShrink: 1 }}>
          <SaveButtons onSave={onSave} />
        </Row>
      </Row>
    </Column>
  );
}

function StoreCreditWarning() {
  const { t } = useLingui();
  const {
    priorBalance,
    pricing: { total },
    payment: { paid },
  } = useBillEditor();
  const newBalance = priorBalance + (paid < total ? total - paid : total);
  if (priorBalance >= 0 || newBalance <= 0) return null;
  const shortfall = formatMoney(newBalance);
  return <Text variant="detail" tone="debt">{t`Using their credit leaves ${shortfall} owed`}</Text>;
}

function RoundOffChip() {
  const { t } = useLingui();
  const { bill, roundOffs, setBillFields } = useBillEditor();
  const [smallest] = roundOffs;
  if (bill.discount?.kind === 'roundOff') {
    return (
      <Chip
        isSelected
        label={t`Round off`}
        onPress={() => setBillFields({ discount: undefined })}
      />
    );
  }
  if (bill.discount || !smallest) return null;
  const discount = { kind: 'roundOff', step: smallest.step } as const;
  return (
    <Chip isSelected={false} label={t`Round off`} onPress={() => setBillFields({ discount })} />
  );
}

/** With a customer there are two buttons, so that a hurried tap cannot record a debt as paid. */
function SaveButtons({ onSave }: Pick<CheckoutBarProps, 'onSave'>) {
  const { t } = useLingui();
  const { bill, priorBalance, pricing, payment } = useBillEditor();
  const buttonProps = { fill: true, isDisabled: bill.lines.length === 0 };
  const hasStoreCredit = priorBalance < 0;
  const creditLabel = hasStoreCredit ? t`Use credit` : t`On credit`;
  const creditVariant = hasStoreCredit ? 'secondary' : 'debt';

  if (bill.customerId && payment.paid < pricing.total) {
    const paid = formatMoney(payment.paid);
    const unpaid = formatMoney(pricing.total - payment.paid);
    const partialLabel = hasStoreCredit
      ? t`Take ${paid}, use credit ${unpaid}`
      : t`Take ${paid}, ${unpaid} on credit`;
    const label = payment.paid === 0 ? creditLabel : partialLabel;
    return (
      <Button
        {...buttonProps}
        variant={creditVariant}
        label={label}
        onPress={() => onSave('payment')}
      />
    );
  }
  return (
    <>
      {bill.customerId && payment.secondAmount === 0 ? (
        <Button
          {...buttonProps}
          variant={creditVariant}
          label={creditLabel}
          onPress={() => onSave('credit')}
        />
      ) : null}
      <Button {...buttonProps} label={t`Charge`} onPress={() => onSave('payment')} />
    </>
  );
}
