import { LIMITS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { requestCode } from '@/account/actions';
import { createRequiredTextInput, FormTextField, useRequest, useValidatedForm } from '@/forms';
import { Button, Notice } from '@/ui';

const schema = object({ contact: createRequiredTextInput(LIMITS.codeLength) });

interface ContactFormProps {
  hint: string;
  defaultContact: string;
  onCodeSent: (contact: string) => void;
}

export function ContactForm({ hint, defaultContact, onCodeSent }: ContactFormProps) {
  const { t } = useLingui();
  const { control, handleSubmit } = useValidatedForm(schema, { contact: defaultContact });
  const { runRequest, isBusy, error } = useRequest();
  const sendCode = handleSubmit(({ contact }) =>
    runRequest(async () => {
      await requestCode(contact);
      onCodeSent(contact);
    }),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="contact"
        label={t`Mobile number or e-mail`}
        hint={hint}
        autoFocus
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        onSubmitEditing={() => void sendCode()}
      />
      <Notice message={error} />
      <Button label={t`Send code`} isBusy={isBusy} onPress={sendCode} />
    </>
  );
}
