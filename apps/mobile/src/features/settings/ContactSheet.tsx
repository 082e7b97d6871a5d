import { useLingui } from '@lingui/react/macro';
import { saveContact } from '@/account/actions';
import { Sheet, showToast } from '@/ui';
import type { ContactKind } from '../sign-in/ContactForm';
import { ContactVerification } from '../sign-in/ContactVerification';

export function ContactSheet({
  kind,
  onSaved,
  onClose,
}: {
  kind: ContactKind;
  onSaved: () => Promise<unknown>;
  onClose: () => void;
}) {
  const { t } = useLingui();

  async function saveVerifiedContact(contact: string, code: string) {
    await saveContact(contact, code);
    await onSaved();
    onClose();
    showToast(t`Saved`);
  }

  return (
    <Sheet title={t`New number or e-mail`} onClose={onClose}>
      <ContactVerification
        initialKind={kind}
        hint={t`It replaces your present number or address.`}
        submitLabel={t`Save`}
        onSubmit={saveVerifiedContact}
      />
    </Sheet>
  );
}
