import { randomInt } from 'node:crypto';
import { MINUTE_MS, normalizeDigits } from '@books/ledger';
import { HttpError } from '../http/errors.ts';
import { CODE_LIFETIME_MINUTES } from '../senders/code-sender.ts';
import type { Services } from '../services.ts';
import { hashSecret } from './secrets.ts';

const MAX_ATTEMPTS = 5;

/** Stores a new code for `contact`, replacing any earlier one, and sends it. */
export async function sendCode(services: Services, contact: string): Promise<void> {
  const { database, config, codeSender, getTime } = services;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: hashSecret(config, `${contact} ${code}`),
    attemptCount: 0,
    expiresAt: getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await database
    .insertInto('signInCodes')
    .values({ contact, ...values })
    .onConflict((conflict) => conflict.column('contact').doUpdateSet(values))
    .execute();
  await codeSender.send(contact, code).catch((error: unknown) => {
    throw error instanceof HttpError
      ? error
      : new HttpError(502, 'send_failed', 'the code could not be delivered');
  });
}

/** Uses up the code of `contact`, or throws. Each step is one statement, so races cannot help. */
export async function consumeCode(
  { database, config, getTime }: Services,
  contact: string,
  code: string,
): Promise<void> {
  const attempt = await database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('contact', '=', contact)
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', getTime())
    .returning('contact')
    .executeTakeFirst();
  const consumed =
    attempt &&
    (await database
      .deleteFrom('signInCodes')
      .where('contact', '=', contact)
      .where('codeHash', '=', hashSecret(config, `${contact} ${normalizeDigits(code)}`))
      .returning('contact')
      .executeTakeFirst());
  if (!consumed) throw new HttpError(400, 'code_invalid', 'Code wrong or expired');
}
