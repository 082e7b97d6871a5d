import { getContactKind } from '../auth/contact.ts';
import { readRequired } from '../config.ts';
import type { Environment } from '../config.ts';
import { HttpError } from '../http/errors.ts';
import type { CodeSender } from './code-sender.ts';
import { createSmtpSender } from './smtp-sender.ts';

/** Builds the sender that the settings name. */
export function createCodeSender(env: Environment): CodeSender {
  const smtpSender = createSmtpSender(
    readRequired(env, 'SMTP_URL', 'smtps://user:password@host'),
    readRequired(env, 'MAIL_FROM', 'the address that sign-in codes come from'),
  );
  return {
    async send(contact, code) {
      if (getContactKind(contact) === 'phone')
        throw new HttpError(400, 'sms_unavailable', 'no SMS sender is configured');
      await smtpSender.send(contact, code);
    },
  };
}
