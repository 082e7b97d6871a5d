import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { useSingleFlight, useValidatedForm } from '@/forms';
import { createId } from '@/platform/create-id';
import { useSaveChanges } from '@/shop';
import { Button, Notice, Sheet } from '@/ui';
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
  const { control, handleSubmit, setFocus } = useValidatedForm(contactSchema, {
    name: isPhone ? '' : search,
    village: '',
    phone: isPhone ? search : '',
  });
  // `autoFocus` runs while the picker's sheet below still traps the focus.
  useEffect(() => setFocus('name'), [setFocus]);
  const saveCustomer = useSingleFlight(() =>
    handleSubmit(async (values) => {
      const data = { id, ...buildContactFields(values) };
      if (await saveChanges([{ type: 'customer.save', data }])) onAdded(id);
    })(),
  );
  return (
    <Sheet
      title={t`Add customer`}
      onClose={onClose}
      footer={
        <>
          <Notice message={error} />
          <Button label={t`Save`} onPress={saveCustomer} />
        </>
      }
    >
      <ContactFields control={control} customerId={id} />
    </Sheet>
  );
}
