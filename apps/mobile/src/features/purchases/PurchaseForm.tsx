import { formatMoney } from '@books/ledger';
import type { Tender, Visible } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { FormTextField, useInputsListener, useValidatedForm } from '@/forms';
import { createId } from '@/platform/create-id';
import { useRecord, useSaveChanges, useVisibility } from '@/shop';
import { Button, Card, confirmAction, Notice } from '@/ui';
import { getCorrectionTitle } from '../documents/document-links';
import { DocumentFields } from '../documents/DocumentFields';
import { SettledFormScreen } from '../documents/SettledFormScreen';
import { showSavedDocument } from '../documents/show-saved-document';
import { useDocumentDate } from '../documents/use-document-date';
import { SupplierField } from '../suppliers/SupplierField';
import { buildPurchaseLines, calculateTypedTotal, createPurchaseSchema } from './purchase-form';
import type { PurchaseInputs, PurchaseValues } from './purchase-form';
import { PurchaseLines } from './PurchaseLines';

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
  const { saveChanges, error } = useSaveChanges();
  const { dateInput, buildHeader } = useDocumentDate(replaced);
  const [id] = useState(createId);
  const [isRestored, setIsRestored] = useState(restoredInputs !== undefined);
  const form = useValidatedForm(createPurchaseSchema(dateInput), restoredInputs ?? initialInputs);
  const { control, formState } = form;
  const inputs = form.watch();
  useInputsListener(inputs, onChange);
  const prepaymentNotice = usePrepaymentNotice(inputs.supplierId);

  function savePurchase(values: PurchaseValues, paid: number, tender: Tender) {
    const { supplierId, freight } = values;
    const lines = buildPurchaseLines(values);
    const data = { ...buildHeader(id, values), ...tender, supplierId, lines, freight, paid };
    return saveChanges([{ type: 'purchase.post', data }], { [draftKey]: undefined });
  }

  async function resetForm() {
    if (!(await confirmReset())) return;
    form.reset(initialInputs);
    setIsRestored(false);
  }

  return (
    <SettledFormScreen
      title={replaced ? getCorrectionTitle(t`Purchase`) : t`New purchase`}
      headerActions={
        (isRestored || formState.isDirty) && (
          <Button variant="plain" label={t`Start over`} onPress={resetForm} />
        )
      }
      handleSubmit={form.handleSubmit}
      linesError={(formState.errors.lines?.root ?? formState.errors.lines)?.message}
      settlement={{
        collection: 'purchases',
        total: calculateTypedTotal(inputs),
        notice: !replaced && prepaymentNotice,
        defaultValues: inputs.settlement,
        error,
        onChange: (settlement) => form.setValue('settlement', settlement),
      }}
      onSave={savePurchase}
      onSaved={() => showSavedDocument('purchases', id, replaced !== undefined)}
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
    </SettledFormScreen>
  );
}

function confirmReset(): Promise<boolean> {
  return confirmAction({
    title: t`Start over?`,
    message: t`What you entered will be lost.`,
    confirmLabel: t`Start over`,
    isDestructive: true,
  });
}

/** Marking goods that a prepayment covers as paid would count the money twice. */
function usePrepaymentNotice(supplierId: string): string | undefined {
  const { isCostVisible } = useVisibility();
  const balance = useRecord('suppliers', supplierId)?.value?.balance ?? 0;
  if (!isCostVisible || balance >= 0) return undefined;
  const amount = formatMoney(-balance);
  return t`You have paid ${amount} in advance. Choose “Not yet” to use it.`;
}
