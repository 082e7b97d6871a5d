import { DAY_MS, HOUR_MS } from '@books/ledger';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { advanceClock, countStatuses, createServerStarter } from './limited-server.ts';

const PHONE = '+8613800138000';
const EMAIL = 'owner@example.com';

const startServer = createServerStarter();
let server;

/** `origin` sets `remoteAddress` or `headers`. An injected request opens no connection. */
const requestCode = (contact, origin) =>
  server.app.inject({ method: 'POST', url: '/auth/request-code', body: { contact }, ...origin });

const buildPhone = (index) => `139${String(index).padStart(8, '0')}`;

describe('codes for one contact', () => {
  test.each([
    [PHONE, 5],
    [EMAIL, 10],
  ])('%s gets %i an hour, from whichever address', async (contact, limit) => {
    server = await startServer();
    const sendRequest = (index) => requestCode(contact, { remoteAddress: `192.0.2.${index}` });

    expect(await countStatuses(15, sendRequest)).toEqual({ 200: limit, 429: 15 - limit });
  });

  test.each([
    [PHONE, [5, 5, 0]],
    [EMAIL, [10, 10, 0]],
  ])('%s gets %j in three hours of one day', async (contact, expectedCounts) => {
    server = await startServer();
    const sentCounts = [];
    for (let hour = 0; hour < 3; hour++) {
      sentCounts.push((await countStatuses(12, () => requestCode(contact)))[200] ?? 0);
      advanceClock(HOUR_MS);
    }

    expect(sentCounts).toEqual(expectedCounts);
  });

  test('a refusal says when to retry', async () => {
    server = await startServer();
    await countStatuses(5, () => requestCode(PHONE));
    const response = await requestCode('138 0013 8000');

    expect(response.json().code).toBe('rate_limited');
    expect(response.headers['retry-after']).toBe('3600');
  });

  test('failed sends do not count', async () => {
    const send = vi.fn().mockRejectedValue(new Error('provider unavailable'));
    server = await startServer({ LOG_LEVEL: 'silent' }, { codeSender: { send } });
    await countStatuses(5, () => requestCode(PHONE));
    send.mockResolvedValue();

    expect(await countStatuses(5, () => requestCode(PHONE))).toEqual({ 200: 5 });
  });
});

describe('codes from one address', () => {
  const countByOrigin = (getOrigin) =>
    countStatuses(5, (index) => requestCode(buildPhone(index), getOrigin(index)));
  const buildForwarded = (addresses) => ({ headers: { 'x-forwarded-for': addresses } });

  test('the default admits a village of 150 users', async () => {
    server = await startServer({ CODES_PER_ADDRESS_PER_HOUR: undefined });

    expect(await countStatuses(150, (index) => requestCode(buildPhone(index)))).toEqual({
      200: 150,
    });
  });

  test("one user's refused requests do not use up the allowance of the others", async () => {
    server = await startServer({ CODES_PER_ADDRESS_PER_HOUR: '6' });
    for (let attempt = 0; attempt < 10; attempt++) await requestCode(PHONE);

    expect((await requestCode(EMAIL)).statusCode).toBe(200);
  });

  test('X-Forwarded-For is ignored by default', async () => {
    server = await startServer({ CODES_PER_ADDRESS_PER_HOUR: '3' });

    expect(await countByOrigin((index) => buildForwarded(`192.0.2.${index}`))).toEqual({
      200: 3,
      429: 2,
    });
  });

  test('an IPv6 /64 network is one address', async () => {
    server = await startServer({ CODES_PER_ADDRESS_PER_HOUR: '3' });

    expect(await countByOrigin((index) => ({ remoteAddress: `2001:db8::${index}` }))).toEqual({
      200: 3,
      429: 2,
    });
  });

  describe('behind a trusted proxy', () => {
    beforeEach(async () => {
      server = await startServer({ CODES_PER_ADDRESS_PER_HOUR: '3', TRUSTED_PROXIES: 'loopback' });
    });

    test('each client has its own allowance', async () => {
      expect(await countByOrigin((index) => buildForwarded(`192.0.2.${index}`))).toEqual({
        200: 5,
      });
    });

    test("an address that the client puts before the proxy's entry is ignored", async () => {
      const getOrigin = (index) => buildForwarded(`192.0.2.${index}, 198.51.100.1`);

      expect(await countByOrigin(getOrigin)).toEqual({ 200: 3, 429: 2 });
    });

    test('the header of a client that bypasses the proxy is ignored', async () => {
      const getOrigin = (index) => ({
        remoteAddress: '198.51.100.1',
        ...buildForwarded(`192.0.2.${index}`),
      });

      expect(await countByOrigin(getOrigin)).toEqual({ 200: 3, 429: 2 });
    });
  });
});

describe('SMS_PER_DAY', () => {
  const requestSms = (index) =>
    requestCode(buildPhone(index), { remoteAddress: `192.0.2.${index}` });

  beforeEach(async () => {
    server = await startServer({ SMS_PER_DAY: '3' });
  });

  test('caps all numbers and addresses together', async () => {
    expect(await countStatuses(5, requestSms)).toEqual({ 200: 3, 429: 2 });
    expect(server.codes.size).toBe(3);
  });

  test('leaves e-mail usable', async () => {
    await countStatuses(5, requestSms);

    expect((await requestCode(EMAIL)).statusCode).toBe(200);
  });

  test('starts again after a day', async () => {
    await countStatuses(5, requestSms);
    advanceClock(DAY_MS);

    expect(await countStatuses(3, requestSms)).toEqual({ 200: 3 });
  });
});
