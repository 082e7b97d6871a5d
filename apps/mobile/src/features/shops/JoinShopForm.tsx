import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { joinShop } from '@/account/actions';
import {
  createRequiredTextInput,
  createTextInput,
  FormTextField,
  useRequest,
  useValidatedForm,
} from '@/forms';
import { Button, Notice } from '@/ui';

const schema = object({ code: createRequiredTextInput(), name: createTextInput() });

export function JoinShopForm() {
  const { t } = useLingui();
  const { control, handleSubmit } = useValidatedForm(schema, { code: '', name: '' });
  const { runRequest, isBusy, error } = useRequest();
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t`Invite code`}
        hint={t`Six characters, from the owner`}
        autoCapitalize="characters"
      />
      <FormTextField
        control={control}
        name="name"
        label={t`Your name`}
        hint={t`Shown on the sales that you record`}
      />
      <Notice message={error} />
      <Button
        label={t`Join shop`}
        isBusy={isBusy}
        onPress={handleSubmit(({ code, name }) => runRequest(() => joinShop(code, name)))}
      />
    </>
  );
}
