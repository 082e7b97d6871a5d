import { LIMITS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { createShop } from '@/account/actions';
import { createRequiredTextInput, FormTextField, useRequest, useValidatedForm } from '@/forms';
import { Button, Notice } from '@/ui';

const schema = object({ name: createRequiredTextInput(LIMITS.shopNameLength) });

export function CreateShopForm() {
  const { t } = useLingui();
  const { control, handleSubmit } = useValidatedForm(schema, { name: '' });
  const { runRequest, isBusy, error } = useRequest();
  const submitName = handleSubmit(({ name }) => runRequest(() => createShop(name)));
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t`Shop name`}
        hint={t`The name appears on receipts. You can change it later.`}
        onSubmitEditing={() => void submitName()}
      />
      <Notice message={error} />
      <Button label={t`Create shop`} isBusy={isBusy} onPress={submitName} />
    </>
  );
}
