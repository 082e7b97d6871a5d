import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@books/ledger';
import { countBy, range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { TestServer } from '../../../test/support/test-server.ts';

const send = vi.fn();
let server, contact, code;

beforeAll(async () => {
  server = await TestServer.start({ env: { LOG_LEVEL: 'silent' }, codeSender: { send } });
});
afterAll(() => server.dispose());
beforeEach(async () => {
  contact = `${randomUUID()}@example.com`;
  code = await requestCode();
});

const postRequest = (url, body) => server.app.inject({ method: 'POST', url, body });
const verifyCode = (guess) => postRequest('/auth/verify-code', { contact, code: guess });
const getVerifyStatus = async (guess) => (await verifyCode(guess)).statusCode;
const listWrongCodes = (count) =>
  range(1, count + 1).map((offset) => String((Number(code) + offset) % 1_000_000).padStart(6, '0'));

async function requestCode() {
  await postRequest('/auth/request-code', { contact });
  return send.mock.lastCall[1];
}

test('codes have six digits and vary', async () => {
  const codes = [code, await requestCode(), await requestCode()];

  expect(codes.join(' ')).toMatch(/^\d{6} \d{6} \d{6}$/);
  expect(new Set(codes).size).toBeGreaterThan(1);
});

test('a wrong code gets the stated message', async () => {
  const response = await verifyCode(listWrongCodes(1)[0]);

  expect(response.json()).toEqual({ code: 'code_invalid', message: 'Code wrong or expired' });
});

test('a code typed in full-width digits is accepted', async () => {
  expect(await getVerifyStatus(code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]))).toBe(
    200,
  );
});

test('a code works for its own contact only', async () => {
  const response = await postRequest('/auth/verify-code', { contact: 'other@example.com', code });

  expect(response.statusCode).toBe(400);
});

test('a code that is submitted several times at once works once', async () => {
  const statuses = await Promise.all(range(5).map(() => getVerifyStatus(code)));

  expect(countBy(statuses, String)).toEqual({ 200: 1, 400: 4 });
});

test.each([
  [9, 200],
  [10, 400],
])('after %i minutes the code gets a %i', async (minutes, expectedStatus) => {
  server.clockOffset += minutes * MINUTE_MS;

  expect(await getVerifyStatus(code)).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i simultaneous wrong tries the right code gets a %i', async (count, expectedStatus) => {
  await Promise.all(listWrongCodes(count).map(verifyCode));

  expect(await getVerifyStatus(code)).toBe(expectedStatus);
});

test('of 40 simultaneous tries only 5 are compared with the code', async () => {
  await Promise.all(listWrongCodes(40).map(verifyCode));

  const sql = 'select attempt_count from sign_in_codes where contact = $1';
  expect(await server.database.query(sql, [contact])).toEqual([{ attempt_count: 5 }]);
});

test('a failed send leaves the earlier code valid', async () => {
  send.mockRejectedValueOnce(new Error('provider unavailable'));
  await requestCode();

  expect(await getVerifyStatus(code)).toBe(200);
});

test('a stored code is useless under another AUTH_SECRET', async () => {
  const other = await TestServer.start({
    database: server.database,
    env: { AUTH_SECRET: 'another-secret-for-tests' },
  });
  const response = await other.app.inject({
    method: 'POST',
    url: '/auth/verify-code',
    body: { contact, code },
  });
  await other.stopListening();

  expect(response.statusCode).toBe(400);
});

test('neither the code nor a token is stored in clear', async () => {
  const codeRows = await server.database.query('select * from sign_in_codes');
  const { sessionToken, refreshToken } = (await verifyCode(code)).json();
  const tokenRows = await server.database.query('select * from token_pairs');

  const storedValues = [...codeRows, ...tokenRows].flatMap(Object.values);
  expect(storedValues).toContain(contact);
  for (const secret of [code, sessionToken, refreshToken])
    expect(storedValues).not.toContain(secret);
});
