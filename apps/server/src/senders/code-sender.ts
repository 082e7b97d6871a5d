export const CODE_LIFETIME_MINUTES = 10;

/** Below the app's request timeout, so that the user learns that the send failed. */
export const SEND_TIMEOUT_MS = 10_000;

export interface CodeSender {
  /**
   * `contact` is an E.164 phone number or a lower-case e-mail address. Rejects on failure. Only the
   * error's `code` is logged, because a provider's message can quote the contact.
   */
  send(contact: string, code: string): Promise<void>;
}

/** A refusal that a provider reported in a successful HTTP response, for which no SDK throws. */
export class SendRefusedError extends Error {
  readonly code: string;
  /** True when the provider's own limit on messages to one number was reached. */
  readonly isThrottled: boolean;

  constructor(code: string, { isThrottled }: { isThrottled: boolean }) {
    super(`the provider refused the message with code=${code}`);
    this.code = code;
    this.isThrottled = isThrottled;
  }
}
