import { createCodeSender } from '@books/server/senders/create-code-sender';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiUser } from '../../../test/support/api-user.ts';
import { SmtpInbox } from '../../../test/support/smtp-inbox.ts';
import { TestServer } from '../../../test/support/test-server.ts';

let inbox, server;

beforeAll(async () => {
  inbox = await SmtpInbox.start();
  server = await TestServer.start({
    env: { LOG_LEVEL: 'silent' },
    codeSender: await createCodeSender(inbox.settings),
  });
});
afterAll(() => Promise.all([server.dispose(), inbox.close()]));

const signIn = (contact) => ApiUser.signIn(server.url, contact, () => inbox.readCode(contact));

test('the code in the e-mail signs the user in', async () => {
  const user = await signIn('owner@example.com');

  expect(await user.request('/me')).toMatchObject({ email: 'owner@example.com' });
});

test('the e-mail is plain text, from MAIL_FROM to the one contact', async () => {
  await signIn("o'brien+shop@example.com");

  expect(inbox.messages.at(-1)).toMatchObject({
    recipients: ["o'brien+shop@example.com"],
    from: { text: 'books@example.com' },
    subject: '农资账本登录验证码',
    html: false,
  });
});

test('a refused recipient gets send_failed', async () => {
  await expect(signIn('unknown@example.com')).rejects.toMatchObject({
    status: 502,
    code: 'send_failed',
  });
});

test('a wrong SMTP password rejects with a code for the log', async () => {
  const SMTP_URL = inbox.settings.SMTP_URL.replace('mail-password', 'wrong');
  const sender = await createCodeSender({ ...inbox.settings, SMTP_URL });

  await expect(sender.send('owner@example.com', '012345')).rejects.toMatchObject({ code: 'EAUTH' });
});

test('a phone number gets sms_unavailable when only SMTP is set', async () => {
  await expect(signIn('13800138000')).rejects.toMatchObject({
    status: 400,
    code: 'sms_unavailable',
  });
});
