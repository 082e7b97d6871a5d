import type { Tender } from '@books/ledger';
import { useState } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';
import { Screen } from '@/ui';
import type { ScreenProps } from '@/ui';
import { SettlementSheet } from './SettlementSheet';
import type { SettlementSheetProps } from './SettlementSheet';
import { TotalFooter } from './TotalFooter';

interface SettledFormScreenProps<Inputs extends FieldValues, Values> extends Pick<
  ScreenProps,
  'title' | 'headerActions' | 'children'
> {
  handleSubmit: UseFormHandleSubmit<Inputs, Values>;
  /** An error of the lines as a whole. */
  linesError: string | undefined;
  settlement: Omit<SettlementSheetProps, 'onSave' | 'onClose'>;
  /** Resolves to whether the document was saved. */
  onSave: (values: Values, settledAmount: number, tender: Tender) => Promise<boolean>;
  onSaved: () => void;
}

/** A form of goods with a running total. Once it is valid, a SettlementSheet saves it. */
export function SettledFormScreen<Inputs extends FieldValues, Values>({
  handleSubmit,
  linesError,
  settlement,
  onSave,
  onSaved,
  children,
  ...props
}: SettledFormScreenProps<Inputs, Values>) {
  const [validValues, setValidValues] = useState<Values>();
  const openSheet = handleSubmit((values) => setValidValues(values));
  const closeSheet = () => setValidValues(undefined);

  async function saveDocument(settledAmount: number, tender: Tender) {
    if (!validValues || !(await onSave(validValues, settledAmount, tender))) return;
    closeSheet();
    onSaved();
  }

  return (
    <Screen
      {...props}
      footer={<TotalFooter total={settlement.total} error={linesError} onContinue={openSheet} />}
    >
      {children}
      {validValues && (
        <SettlementSheet {...settlement} onSave={saveDocument} onClose={closeSheet} />
      )}
    </Screen>
  );
}
