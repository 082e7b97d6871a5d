import { useState } from 'react';
import { CodeForm } from './CodeForm';
import { ContactForm } from './ContactForm';
import type { ContactKind } from './ContactForm';

interface ContactVerificationProps {
  initialKind?: ContactKind;
  hint: string;
  submitLabel: string;
  onSubmit: (contact: string, code: string) => Promise<void>;
}

/** Asks for a phone number or e-mail address, sends it a code, then asks for the code. */
export function ContactVerification({
  initialKind = 'phone',
  hint,
  submitLabel,
  onSubmit,
}: ContactVerificationProps) {
  const [kind, setKind] = useState(initialKind);
  const [{ contact, isCodeSent }, setState] = useState({ contact: '', isCodeSent: false });
  return isCodeSent ? (
    <CodeForm
      contact={contact}
      submitLabel={submitLabel}
      onSubmit={(code) => onSubmit(contact, code)}
      onBack={() => setState({ contact, isCodeSent: false })}
    />
  ) : (
    <ContactForm
      kind={kind}
      hint={hint}
      defaultContact={contact}
      onKindChange={setKind}
      onCodeSent={(sentTo) => setState({ contact: sentTo, isCodeSent: true })}
    />
  );
}
