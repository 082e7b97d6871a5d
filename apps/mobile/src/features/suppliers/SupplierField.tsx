import { t } from '@lingui/core/macro';
import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { string } from 'yup';
import type { Binding } from '@/forms';
import { useRecord } from '@/shop';
import { Column, ListRow, Notice, RowCard } from '@/ui';
import { SupplierPicker } from './SupplierPicker';
import { SupplierRow } from './SupplierRow';

export const supplierInput = string().required(() => t`Choose the supplier first`);

/** A form field whose value is a supplier's id. */
export function SupplierField<Inputs extends FieldValues, Output>(
  binding: Binding<Inputs, Output>,
) {
  const { field, fieldState } = useController(binding);
  const [isPicking, setIsPicking] = useState(false);
  const supplier = useRecord('suppliers', field.value)?.value;
  const openPicker = () => setIsPicking(true);
  // A failed submit focuses the first invalid field, which may be scrolled out of view.
  useImperativeHandle(field.ref, () => ({ focus: openPicker }));

  function pickSupplier(supplierId: string) {
    field.onChange(supplierId);
    setIsPicking(false);
  }

  return (
    <Column gap="xs">
      <RowCard>
        {supplier ? (
          <SupplierRow supplier={supplier} onPress={openPicker} />
        ) : (
          <ListRow icon="factory" title={t`Choose a supplier`} onPress={openPicker} />
        )}
      </RowCard>
      <Notice message={fieldState.error?.message} />
      {isPicking && <SupplierPicker onPick={pickSupplier} onClose={() => setIsPicking(false)} />}
    </Column>
  );
}
