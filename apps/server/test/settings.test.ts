import { readConfig } from '@books/server/config';
import { createCodeSender } from '@books/server/senders/create-code-sender';
import { expect, test } from 'vitest';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgresql:///books',
  AUTH_SECRET: 'secret-for-tests-only',
};

test.each([
  [{ AUTH_SECRET: '' }, 'AUTH_SECRET is not set. Set it to at least 16'],
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET is invalid. Set it to at least 16'],
  [{ PORT: 'http' }, 'PORT is invalid. Set it to a whole number'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL is invalid. Set it to one of: trace'],
  [
    { TRUSTED_PROXIES: 'true' },
    'TRUSTED_PROXIES is invalid. Set it to comma-separated IP addresses',
  ],
])('the setting %j is rejected with what to do', (env, expectedMessage) => {
  expect(() => readConfig({ ...REQUIRED_SETTINGS, ...env })).toThrow(expectedMessage);
});

test.each([
  [{ SMTP_URL: '127.0.0.1' }, 'SMTP_URL is invalid. Set it to a URL that starts with smtps://'],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM is not set'],
  [{ SMS_PROVIDER: 'other' }, 'SMS_PROVIDER is invalid. Set it to one of: aliyun, tencent'],
  [{ SMS_PROVIDER: 'aliyun' }, 'SMS_KEY_ID is not set'],
])('the sender setting %j is rejected with what to do', async (env, expectedMessage) => {
  await expect(createCodeSender(env)).rejects.toThrow(expectedMessage);
});
