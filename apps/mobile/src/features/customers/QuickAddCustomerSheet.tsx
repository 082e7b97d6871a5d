import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { FormSheet, useValidatedForm } from '@/forms';
import { createId } from '@/platform/create-id';
import { useSaveChanges } from '@/shop';
import { ContactFields } from './ContactFields';
import { buildContactFields, contactSchema } from './customer-form';

interface QuickAddCustomerSheetProps {
  /** What the user searched for. Digits fill in the phone, and anything else the name. */
  search: string;
  onAdded: (customerId: string) => void;
  onClose: () => void;
}

export function QuickAddCustomerSheet({ search, onAdded, onClose }: QuickAddCustomerSheetProps) {
  const { t } = useLingui();
  const { saveChanges, error } = useSaveChanges();
  const [id] = useState(createId);
  const isPhone = /^\d+$/.test(search);
  const { control, formState, handleSubmit } = useValidatedForm(contactSchema, {
    name: isPhone ? '' : search,
    village: '',
    phone: isPhone ? search : '',
  });
  const saveCustomer = handleSubmit(async (values) => {
    const data = { id, ...buildContactFields(values) };
    if (await saveChanges([{ type: 'customer.save', data }])) onAdded(id);
  });
  return (
    <FormSheet
      title={t`Add customer`}
      isDirty={formState.isDirty}
      error={error}
      onSave={saveCustomer}
      onClose={onClose}
    >
      <ContactFields autoFocus control={control} customerId={id} />
    </FormSheet>
  );
}
