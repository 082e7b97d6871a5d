import { randomInt } from 'node:crypto';
import { MINUTE_MS, normalizeDigits } from '@books/ledger';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/errors.ts';
import { CODE_LIFETIME_MINUTES, SendRefusedError } from '../senders/code-sender.ts';
import type { Services } from '../services.ts';
import { getContactKind } from './contact.ts';
import { getClientAddress } from './rate-limits.ts';
import type { LimitKeys } from './rate-limits.ts';
import { hashSecret } from './secrets.ts';

const MAX_ATTEMPTS = 5;

/** Sends a new code to `contact`. It replaces the earlier code only if the send succeeds. */
export async function sendCode(
  services: Services,
  request: FastifyRequest,
  contact: string,
): Promise<void> {
  const { rateLimiter, codeSender } = services;
  const deliveryLimits = getDeliveryLimits(contact);
  await rateLimiter.consumeQuota({ codesPerAddress: getClientAddress(request), ...deliveryLimits });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await codeSender.send(contact, code);
  } catch (error) {
    const { name, code: reason = name } = error as NodeJS.ErrnoException;
    request.log.error({ contactKind: getContactKind(contact), reason }, 'sign-in code not sent');
    // Retries during a provider's outage must not lock the user out afterwards.
    await rateLimiter.refundQuota(deliveryLimits);
    throw convertSendError(error);
  }
  await storeCode(services, contact, code);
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

function getDeliveryLimits(contact: string): LimitKeys {
  return getContactKind(contact) === 'email'
    ? { emailCodesPerHour: contact, emailCodesPerDay: contact }
    : { phoneCodesPerHour: contact, phoneCodesPerDay: contact, smsPerDay: 'all' };
}

function convertSendError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof SendRefusedError && error.isThrottled)
    return new HttpError(
      429,
      'rate_limited',
      "the SMS provider's limit for this number is reached",
    );
  return new HttpError(502, 'send_failed', 'the code could not be delivered');
}

async function storeCode(
  { database, config, getTime }: Services,
  contact: string,
  code: string,
): Promise<void> {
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
}
