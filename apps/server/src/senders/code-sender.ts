export const CODE_LIFETIME_MINUTES = 10;

export interface CodeSender {
  /** `contact` is an E.164 phone number or a lower-case e-mail address. Rejects on failure. */
  send(contact: string, code: string): Promise<void>;
}
