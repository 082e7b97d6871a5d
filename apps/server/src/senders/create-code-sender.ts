import { getContactKind } from '../auth/contact.ts';
import { readChoice, readRequired, readUrl } from '../config.ts';
import type { Environment } from '../config.ts';
import { HttpError } from '../http/errors.ts';
import { StartupError } from '../startup-error.ts';
import { createAliyunSender } from './aliyun-sender.ts';
import type { CodeSender } from './code-sender.ts';
import { createSmtpSender } from './smtp-sender.ts';
import { createTencentSender } from './tencent-sender.ts';

/** A domestic template reaches no other country, and foreign numbers attract toll fraud. */
const MAINLAND_CHINA_PREFIX = '+86';

/** Builds a sender that routes each contact to the e-mail or SMS sender that the settings name. */
export async function createCodeSender(env: Environment): Promise<CodeSender> {
  const emailSender = createEmailSender(env);
  const smsSender = await createSmsSender(env);
  if (!emailSender && !smsSender) {
    throw new StartupError(
      'No sender of sign-in codes is set. Set SMTP_URL and MAIL_FROM, or SMS_PROVIDER and its settings.',
    );
  }

  function selectSender(contact: string): CodeSender {
    if (getContactKind(contact) === 'email') {
      if (emailSender) return emailSender;
      throw new HttpError(400, 'email_unavailable', 'this server cannot send e-mail');
    }
    if (smsSender && contact.startsWith(MAINLAND_CHINA_PREFIX)) return smsSender;
    throw new HttpError(400, 'sms_unavailable', 'this server cannot send SMS to this number');
  }

  return { send: async (contact, code) => selectSender(contact).send(contact, code) };
}

function createEmailSender(env: Environment): CodeSender | undefined {
  const url = readUrl(env, 'SMTP_URL', ['smtps:', 'smtp:']);
  if (!url) return undefined;
  return createSmtpSender(url, readRequired(env, 'MAIL_FROM', 'the address that codes come from'));
}

async function createSmsSender(env: Environment): Promise<CodeSender | undefined> {
  const provider = readChoice(env, 'SMS_PROVIDER', ['aliyun', 'tencent']);
  if (!provider) return undefined;
  return provider === 'aliyun' ? createAliyunSender(env) : createTencentSender(env);
}
