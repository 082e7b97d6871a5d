import { LIMITS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { requestCode } from '@/account/actions';
import { createRequiredTextInput, FormTextField, useRequestForm } from '@/forms';
import { Button, Notice, SegmentedChoice, useIsWide } from '@/ui';

const schema = object({ contact: createRequiredTextInput(LIMITS.codeLength) });

/** The kind chooses only the keypad and the label. The server accepts either kind of contact. */
const FIELD_PROPS = {
  phone: { inputMode: 'tel', autoComplete: 'tel', isProminent: true },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none' },
} as const;

export type ContactKind = keyof typeof FIELD_PROPS;

interface ContactFormProps {
  kind: ContactKind;
  hint: string;
  defaultContact: string;
  onKindChange: (kind: ContactKind) => void;
  onCodeSent: (contact: string) => void;
}

export function ContactForm({
  kind,
  hint,
  defaultContact,
  onKindChange,
  onCodeSent,
}: ContactFormProps) {
  const { t } = useLingui();
  // On a phone the keyboard would cover the screen before the user has read it.
  const isWide = useIsWide();
  const form = useRequestForm({
    schema,
    defaultValues: { contact: defaultContact },
    refusalField: 'contact',
    async sendRequest({ contact }) {
      await requestCode(contact);
      onCodeSent(contact);
    },
  });
  const labels = { phone: t`Mobile number`, email: t`E-mail` };

  function changeKind(newKind: ContactKind): void {
    onKindChange(newKind);
    form.clearErrors();
    form.setFocus('contact');
  }

  return (
    <>
      <SegmentedChoice
        label={t`Send the code to`}
        options={[
          { value: 'phone', label: t`By SMS` },
          { value: 'email', label: t`By e-mail` },
        ]}
        value={kind}
        onChange={changeKind}
      />
      <FormTextField
        {...FIELD_PROPS[kind]}
        control={form.control}
        name="contact"
        label={labels[kind]}
        hint={hint}
        autoFocus={isWide}
        enterKeyHint="send"
        onSubmitEditing={() => void form.submit()}
      />
      <Notice message={form.error} />
      <Button label={t`Send code`} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
}
