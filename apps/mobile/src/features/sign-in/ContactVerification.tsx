import { useState } from 'react';
import { CodeForm } from './CodeForm';
import { ContactForm } from './ContactForm';

interface ContactVerificationProps {
  hint: string;
  submitLabel: string;
  onSubmit: (contact: string, code: string) => Promise<void>;
}

/** Asks for a phone number or e-mail address, sends it a code, then asks for the code. */
export function ContactVerification({ hint, submitLabel, onSubmit }: ContactVerificationProps) {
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
      hint={hint}
      defaultContact={contact}
      onCodeSent={(sentTo) => setState({ contact: sentTo, isCodeSent: true })}
    />
  );
}
