import { formatMoney, formatMoneyInput, parseMoney } from '@books/ledger';
import type { Visible } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { FormScreen, useChangeForm } from '@/forms';
import { useRecord, useVisibility } from '@/shop';
import { Button, Card, Notice } from '@/ui';
import { AmountField } from '../documents/AmountField';
import { DocumentFields } from '../documents/DocumentFields';
import { TenderField } from '../documents/TenderField';
import { useAmountDocument } from '../documents/use-amount-document';
import { SupplierField, supplierInput } from './SupplierField';

type Payment = Visible<'supplierPayments'>;

export function NewSupplierPaymentScreen() {
  const { supplierId = '', replaces } = useLocalSearchParams<{
    supplierId?: string;
    replaces?: string;
  }>();
  const result = useRecord('supplierPayments', replaces);
  return (
    result && (
      <PaymentForm supplierId={result.value?.supplierId ?? supplierId} replaced={result.value} />
    )
  );
}

function PaymentForm({ supplierId, replaced }: { supplierId: string; replaced?: Payment }) {
  const { t } = useLingui();
  const { schema, defaultValues, buildData, onSaved } = useAmountDocument(
    'supplierPayments',
    replaced,
  );
  const form = useChangeForm({
    schema: schema.shape({ supplierId: supplierInput }),
    defaultValues: { ...defaultValues, supplierId },
    buildChanges: (values, id) => [
      {
        type: 'supplierPayment.post',
        data: { ...buildData(values, id), supplierId: values.supplierId },
      },
    ],
    onSaved,
  });
  const { control } = form;
  const owed = useOwedAmount(form.watch('supplierId'), replaced);
  const excess = owed === undefined ? 0 : (parseMoney(form.watch('amount')) ?? 0) - owed;
  const amount = formatMoney(excess);
  const fillAmount = (fen: number) =>
    form.setValue('amount', formatMoneyInput(fen), { shouldDirty: true, shouldValidate: true });
  return (
    <FormScreen title={replaced ? t`Correct payment` : t`Pay supplier`} form={form}>
      <SupplierField control={control} name="supplierId" />
      <Card>
        <AmountField
          control={control}
          name="amount"
          accessory={
            owed ? (
              <Button variant="plain" label={t`Pay all`} onPress={() => fillAmount(owed)} />
            ) : null
          }
        />
        <Notice
          tone="muted"
          message={excess > 0 && t`${amount} counts as paid in advance, towards later purchases.`}
        />
        <TenderField control={control} name="tender" />
      </Card>
      <DocumentFields control={control} collection="supplierPayments" />
    </FormScreen>
  );
}

/** Returns what would be owed without `replaced`, or undefined if the balance is hidden. */
function useOwedAmount(supplierId: string, replaced: Payment | undefined): number | undefined {
  const { isCostVisible } = useVisibility();
  const balance = useRecord('suppliers', supplierId)?.value?.balance;
  if (!isCostVisible || balance === undefined) return undefined;
  const replacedAmount = replaced?.supplierId === supplierId ? (replaced.amount ?? 0) : 0;
  return Math.max(0, balance + replacedAmount);
}
