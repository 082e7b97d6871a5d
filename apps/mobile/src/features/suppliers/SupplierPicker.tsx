import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { object } from 'yup';
import {
  createRequiredTextInput,
  FormTextField,
  phoneInput,
  useSingleFlight,
  useValidatedForm,
} from '@/forms';
import { createId } from '@/platform/create-id';
import { useSaveChanges } from '@/shop';
import { Button, Notice, SearchField, Sheet } from '@/ui';
import { SupplierList } from './SupplierList';

const quickAddSchema = object({ name: createRequiredTextInput(), phone: phoneInput });

interface SupplierPickerProps {
  onPick: (supplierId: string) => void;
  onClose: () => void;
}

export function SupplierPicker({ onPick, onClose }: SupplierPickerProps) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Sheet
      isList
      title={t`Choose a supplier`}
      onClose={onClose}
      toolbar={
        <SearchField label={t`Name, initials or phone`} value={search} onChangeText={setSearch} />
      }
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t`Add supplier`}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <SupplierList search={search} onPick={({ id }) => onPick(id)} />
      {isAdding && (
        <QuickAddSheet defaultName={search} onPick={onPick} onClose={() => setIsAdding(false)} />
      )}
    </Sheet>
  );
}

function QuickAddSheet({
  defaultName,
  onPick,
  onClose,
}: SupplierPickerProps & { defaultName: string }) {
  const { t } = useLingui();
  const { saveChanges, error } = useSaveChanges();
  const [id] = useState(createId);
  const { control, handleSubmit } = useValidatedForm(quickAddSchema, {
    name: defaultName,
    phone: '',
  });
  const submit = useSingleFlight(
    handleSubmit(async ({ name, phone }) => {
      const data = { id, name, phone: phone || undefined };
      if (await saveChanges([{ type: 'supplier.save', data }])) onPick(id);
    }),
  );
  return (
    <Sheet
      title={t`Add supplier`}
      onClose={onClose}
      footer={<Button label={t`Save`} onPress={submit} />}
    >
      <FormTextField autoFocus control={control} name="name" label={t`Supplier name`} />
      <FormTextField control={control} name="phone" kind="phone" label={t`Phone`} />
      <Notice message={error} />
    </Sheet>
  );
}
