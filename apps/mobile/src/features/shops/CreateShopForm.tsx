import { LIMITS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { createShop } from '@/account/actions';
import { createRequiredTextInput, FormTextField, useRequestForm } from '@/forms';
import { Button, Notice } from '@/ui';

const schema = object({ name: createRequiredTextInput(LIMITS.shopNameLength) });

export function CreateShopForm() {
  const { t } = useLingui();
  const form = useRequestForm({
    schema,
    defaultValues: { name: '' },
    refusalField: 'name',
    sendRequest: ({ name }) => createShop(name),
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t`Shop name`}
        hint={t`The name appears on receipts. You can change it later.`}
        onSubmitEditing={() => void form.submit()}
      />
      <Notice message={form.error} />
      <Button label={t`Create shop`} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
}
