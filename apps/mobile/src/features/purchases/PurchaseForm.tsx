import { formatMoney } from '@books/ledger';
import type { Tender, Visible } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { FormTextField, useInputsListener, useValidatedForm } from '@/forms';
import { createId } from '@/platform/create-id';
import { useRecord, useSaveChanges, useVisibility } from '@/shop';
import { Button, Card, confirmAction, Notice, Screen } from '@/ui';
import { DocumentFields } from '../documents/DocumentFields';
import { SettlementSheet } from '../documents/SettlementSheet';
import { showSavedDocument } from '../documents/show-saved-document';
import { useDocumentDate } from '../documents/use-document-date';
import { SupplierField } from '../suppliers/SupplierField';
import { buildPurchaseLines, calculateTypedTotal, createPurchaseSchema } from './purchase-form';
import type { PurchaseInputs, PurchaseValues } from './purchase-form';
import { PurchaseLines } from './PurchaseLines';
import { TotalFooter } from './TotalFooter';

interface PurchaseFormProps {
  replaced: Visible<'purchases'> | undefined;
  initialInputs: PurchaseInputs;
  /** Read on the first render only. */
  restoredInputs: PurchaseInputs | undefined;
  draftKey: string;
  onChange: (inputs: PurchaseInputs) => void;
}

export function PurchaseForm({
  replaced,
  initialInputs,
  restoredInputs,
  draftKey,
  onChange,
}: PurchaseFormProps) {
  const { t } = useLingui();
  const { saveChanges, error } = useSaveChanges();
  const { dateInput, getDocumentTime } = useDocumentDate(replaced);
  const [id] = useState(createId);
  const [isRestored, setIsRestored] = useState(restoredInputs !== undefined);
  const [validValues, setValidValues] = useState<PurchaseValues>();
  const form = useValidatedForm(createPurchaseSchema(dateInput), restoredInputs ?? initialInputs);
  const { control, formState } = form;
  const inputs = form.watch();
  useInputsListener(inputs, onChange);
  const prepaymentNotice = usePrepaymentNotice(inputs.supplierId);

  async function savePurchase(values: PurchaseValues, paid: number, tender: Tender) {
    const { supplierId, freight, date, note } = values;
    const header = {
      id,
      at: getDocumentTime(date),
      note: note || undefined,
      replaces: replaced?.id,
    };
    const data = {
      ...header,
      ...tender,
      supplierId,
      lines: buildPurchaseLines(values),
      freight,
      paid,
    };
    const isSaved = await saveChanges([{ type: 'purchase.post', data }], { [draftKey]: undefined });
    if (!isSaved) return;
    setValidValues(undefined);
    showSavedDocument('purchases', id, replaced !== undefined);
  }

  async function resetForm() {
    const isConfirmed = await confirmAction({
      title: t`Start over?`,
      message: t`What you entered will be lost.`,
      confirmLabel: t`Start over`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset(initialInputs);
    setIsRestored(false);
  }

  const total = calculateTypedTotal(inputs);
  const linesError = formState.errors.lines?.root ?? formState.errors.lines;
  return (
    <Screen
      title={replaced ? t`Correct purchase` : t`New purchase`}
      headerActions={
        (isRestored || formState.isDirty) && (
          <Button variant="plain" label={t`Start over`} onPress={resetForm} />
        )
      }
      footer={
        <TotalFooter
          total={total}
          error={linesError?.message}
          onContinue={form.handleSubmit((values) => setValidValues(values))}
        />
      }
    >
      <Notice tone="muted" message={isRestored && t`This is the purchase that you left unsaved.`} />
      <Notice
        tone="debt"
        message={
          replaced &&
          replaced.total === undefined &&
          t`You cannot see stored costs. Enter the costs, freight and payment again from the delivery note.`
        }
      />
      <SupplierField control={control} name="supplierId" />
      <PurchaseLines form={form} />
      <Card>
        <FormTextField
          control={control}
          name="freight"
          kind="money"
          label={t`Freight`}
          hint={t`Added to the total, and spread over the goods’ cost.`}
        />
      </Card>
      <DocumentFields control={control} collection="purchases" />
      {validValues && (
        <SettlementSheet
          total={total}
          labels={{
            title: t`Settle the purchase`,
            question: t`Have you paid for these goods?`,
            full: t`Paid in full`,
            part: t`Paid in part`,
            none: t`Not paid yet`,
            partAmount: t`Paid now`,
            remainder: t`Put on account`,
          }}
          notice={!replaced && prepaymentNotice}
          defaultValues={inputs.settlement}
          error={error}
          onChange={(settlement) => form.setValue('settlement', settlement)}
          onSave={(paid, tender) => savePurchase(validValues, paid, tender)}
          onClose={() => setValidValues(undefined)}
        />
      )}
    </Screen>
  );
}

/** Marking goods that a prepayment covers as paid would count the money twice. */
function usePrepaymentNotice(supplierId: string): string | undefined {
  const { t } = useLingui();
  const { isCostVisible } = useVisibility();
  const balance = useRecord('suppliers', supplierId)?.value?.balance ?? 0;
  if (!isCostVisible || balance >= 0) return undefined;
  const amount = formatMoney(-balance);
  return t`You have paid ${amount} in advance. Choose “Not paid yet” to use it.`;
}
