import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { joinShop } from '@/account/actions';
import { createRequiredTextInput, createTextInput, FormTextField, useRequestForm } from '@/forms';
import { Button, Notice } from '@/ui';

const schema = object({ code: createRequiredTextInput(), name: createTextInput() });

export function JoinShopForm() {
  const { t } = useLingui();
  const form = useRequestForm({
    schema,
    defaultValues: { code: '', name: '' },
    refusalField: 'code',
    sendRequest: ({ code, name }) => joinShop(code, name),
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t`Invite code`}
        hint={t`Six characters, from the owner`}
        isProminent
        autoFocus
        // The e-mail keypad is Latin. A Chinese keyboard would turn the letters into pinyin.
        inputMode="email"
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t`Your name`}
        hint={t`Shown on the sales that you record`}
        onSubmitEditing={() => void form.submit()}
      />
      <Notice message={form.error} />
      <Button label={t`Join shop`} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
}
