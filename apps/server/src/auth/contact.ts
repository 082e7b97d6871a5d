import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import * as v from 'valibot';
import { HttpError } from '../http/errors.ts';

const emailSchema = v.pipe(v.string(), v.rfcEmail());

export type ContactKind = 'phone' | 'email';

export function getContactKind(contact: string): ContactKind {
  return contact.includes('@') ? 'email' : 'phone';
}

/** Returns the one spelling of a contact: an E.164 phone number or a lower-case e-mail address. */
export function normalizeContact(input: string): string {
  // A pasted number can carry invisible format characters, such as direction marks.
  const contact = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  if (v.is(emailSchema, contact)) return contact;
  const phone = parsePhoneNumberFromString(contact, { defaultCountry: 'CN', extract: false });
  if (phone?.isValid()) return phone.number;
  throw new HttpError(
    400,
    'invalid_contact',
    'contact must be a mobile number or an e-mail address',
  );
}
