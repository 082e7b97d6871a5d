import { parseMoney } from '@books/ledger';
import type { Tender } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import {
  FormChipChoice,
  FormSheet,
  FormTextField,
  useInputsListener,
  useValidatedForm,
} from '@/forms';
import { Card, Notice } from '@/ui';
import { MoneyRow } from './MoneyRow';
import { createSettlementSchema, getSettledAmount, getSettlementLabels } from './settlement';
import type { SettledCollection, SettlementExtent, SettlementInputs } from './settlement';
import { TenderField } from './TenderField';
import { createTender } from './tenders';

const EXTENTS: SettlementExtent[] = ['full', 'part', 'none'];

export interface SettlementSheetProps {
  collection: SettledCollection;
  total: number;
  notice?: string | false;
  defaultValues: SettlementInputs;
  error: string | undefined;
  onChange: (inputs: SettlementInputs) => void;
  onSave: (amount: number, tender: Tender) => Promise<void>;
  onClose: () => void;
}

/** The last step of a document with a supplier: how much of it was settled in money, and how. */
export function SettlementSheet({
  collection,
  total,
  notice,
  defaultValues,
  error,
  onChange,
  onSave,
  onClose,
}: SettlementSheetProps) {
  const { t } = useLingui();
  const isRefund = collection === 'purchaseReturns';
  const labels = getSettlementLabels(collection);
  const { control, handleSubmit, watch } = useValidatedForm(
    createSettlementSchema(total),
    defaultValues,
  );
  const inputs = watch();
  useInputsListener(inputs, onChange);
  const submit = handleSubmit(({ extent, partAmount, tender }) =>
    onSave(getSettledAmount(extent, partAmount, total), createTender(tender)),
  );

  const { extent } = inputs;
  const remainder = extent
    ? total - getSettledAmount(extent, parseMoney(inputs.partAmount), total)
    : 0;
  return (
    <FormSheet title={labels.title} error={error} onSave={submit} onClose={onClose}>
      <Card gap="xs">
        <MoneyRow label={t`Total`} fen={total} variant="figure" />
        {remainder > 0 && (
          <MoneyRow label={labels.remainder} fen={remainder} tone={isRefund ? 'accent' : 'debt'} />
        )}
      </Card>
      <Notice tone="muted" message={notice} />
      <FormChipChoice
        control={control}
        name="extent"
        label={labels.question}
        options={EXTENTS.map((value) => ({ value, label: labels[value] }))}
      />
      {extent === 'part' && (
        <FormTextField
          autoFocus={inputs.partAmount === ''}
          control={control}
          name="partAmount"
          kind="money"
          label={labels.partAmount}
        />
      )}
      {extent && extent !== 'none' && (
        <TenderField control={control} name="tender" isRefund={isRefund} />
      )}
    </FormSheet>
  );
}
