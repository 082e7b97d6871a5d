import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { FormSheet, FormTextField, useValidatedForm } from '@/forms';
import { createId } from '@/platform/create-id';
import { useSaveChanges } from '@/shop';
import { supplierSchema } from './supplier-form';

const schema = supplierSchema.pick(['name', 'phone']);

interface QuickAddSupplierSheetProps {
  /** What the user searched for. */
  defaultName: string;
  onAdded: (supplierId: string) => void;
  onClose: () => void;
}

/** Adds a supplier with only the fields that a purchase needs. */
export function QuickAddSupplierSheet({
  defaultName,
  onAdded,
  onClose,
}: QuickAddSupplierSheetProps) {
  const { t } = useLingui();
  const { saveChanges, error } = useSaveChanges();
  const [id] = useState(createId);
  const { control, formState, handleSubmit } = useValidatedForm(schema, {
    name: defaultName,
    phone: '',
  });
  const saveSupplier = handleSubmit(async ({ name, phone }) => {
    const data = { id, name, phone: phone || undefined };
    if (await saveChanges([{ type: 'supplier.save', data }])) onAdded(id);
  });
  return (
    <FormSheet
      title={t`Add supplier`}
      isDirty={formState.isDirty}
      error={error}
      onSave={saveSupplier}
      onClose={onClose}
    >
      <FormTextField autoFocus control={control} name="name" label={t`Supplier name`} />
      <FormTextField control={control} name="phone" kind="phone" label={t`Phone`} />
    </FormSheet>
  );
}
