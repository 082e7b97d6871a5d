import { DAY_MS, HOUR_MS } from '@books/ledger';
import { countBy, range } from 'es-toolkit';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { createTestDatabase, TestServer } from '../../../test/support/test-server.ts';

const PHONE = '+8613800138000';
const EMAIL = 'owner@example.com';

let database, server;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());
// Each test starts after every window of the previous test has ended.
beforeEach(() => advanceClock(2 * DAY_MS));

function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
}

async function startServer(env, options) {
  server = await TestServer.start({ database, env, ...options });
  onTestFinished(() => server.stopListening());
}

/** `origin` sets `remoteAddress` or `headers`. An injected request opens no connection. */
const requestCode = (contact, origin) =>
  server.app.inject({ method: 'POST', url: '/auth/request-code', body: { contact }, ...origin });

const buildPhone = (index) => `139${String(index).padStart(8, '0')}`;

/** Sends `count` requests at once, and counts the responses by status. */
async function countStatuses(count, sendRequest) {
  return countBy(await Promise.all(range(count).map(sendRequest)), ({ statusCode }) => statusCode);
}

describe('codes for one contact', () => {
  test.each([
    [PHONE, 5],
    [EMAIL, 10],
  ])('%s gets %i an hour, from whichever address', async (contact, limit) => {
    await startServer();
    const sendRequest = (index) => requestCode(contact, { remoteAddress: `192.0.2.${index}` });

    expect(await countStatuses(15, sendRequest)).toEqual({ 200: limit, 429: 15 - limit });
  });

  test.each([
    [PHONE, [5, 5, 0]],
    [EMAIL, [10, 10, 0]],
  ])('%s gets %j in three hours of one day', async (contact, expectedCounts) => {
    await startServer();
    const sentCounts = [];
    for (let hour = 0; hour < 3; hour++) {
      sentCounts.push((await countStatuses(12, () => requestCode(contact)))[200] ?? 0);
      advanceClock(HOUR_MS);
    }

    expect(sentCounts).toEqual(expectedCounts);
  });

  test('a refusal says when to retry', async () => {
    await startServer();
    await countStatuses(5, () => requestCode(PHONE));
    const response = await requestCode('138 0013 8000');

    expect(response.json().code).toBe('rate_limited');
    expect(response.headers['retry-after']).toBe('3600');
  });

  test('failed sends do not count', async () => {
    const send = vi.fn().mockRejectedValue(new Error('provider unavailable'));
    await startServer({ LOG_LEVEL: 'silent' }, { codeSender: { send } });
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
    await startServer({ CODES_PER_ADDRESS_PER_HOUR: undefined });

    expect(await countStatuses(150, (index) => requestCode(buildPhone(index)))).toEqual({
      200: 150,
    });
  });

  test("one user's refused requests do not use up the allowance of the others", async () => {
    await startServer({ CODES_PER_ADDRESS_PER_HOUR: '6' });
    for (let attempt = 0; attempt < 10; attempt++) await requestCode(PHONE);

    expect((await requestCode(EMAIL)).statusCode).toBe(200);
  });

  test('X-Forwarded-For is ignored by default', async () => {
    await startServer({ CODES_PER_ADDRESS_PER_HOUR: '3' });

    expect(await countByOrigin((index) => buildForwarded(`192.0.2.${index}`))).toEqual({
      200: 3,
      429: 2,
    });
  });

  test('an IPv6 /64 network is one address', async () => {
    await startServer({ CODES_PER_ADDRESS_PER_HOUR: '3' });

    expect(await countByOrigin((index) => ({ remoteAddress: `2001:db8::${index}` }))).toEqual({
      200: 3,
      429: 2,
    });
  });

  describe('behind a trusted proxy', () => {
    beforeEach(() => startServer({ CODES_PER_ADDRESS_PER_HOUR: '3', TRUSTED_PROXIES: 'loopback' }));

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

  beforeEach(() => startServer({ SMS_PER_DAY: '3' }));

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

describe('invite guesses', () => {
  const guessInvite = (user) =>
    user.joinShop('000000').catch(({ status }) => ({ statusCode: status }));

  test('a user gets 10 an hour, also at once', async () => {
    await startServer();
    const user = await server.signIn();

    expect(await countStatuses(15, () => guessInvite(user))).toEqual({ 400: 10, 429: 5 });
  });

  test('past the limit even the right code is refused', async () => {
    await startServer();
    const code = await (await server.createOwner()).createInvite();
    const user = await server.signIn();
    await countStatuses(10, () => guessInvite(user));

    await expect(user.joinShop(code)).rejects.toMatchObject({ status: 429 });
  });

  test('new accounts on one address share a limit', async () => {
    await startServer({ INVITE_GUESSES_PER_ADDRESS_PER_HOUR: '3' });

    expect(await countStatuses(5, async () => guessInvite(await server.signIn()))).toEqual({
      400: 3,
      429: 2,
    });
  });

  test('a right code does not count', async () => {
    await startServer({ INVITE_GUESSES_PER_ADDRESS_PER_HOUR: '1' });
    const owner = await server.createOwner();
    await server.createStaff(owner);

    expect((await server.createStaff(owner)).shopId).toBe(owner.shopId);
  });
});

test("RATE_LIMIT_PER_MINUTE caps one user's requests and no one else's", async () => {
  await startServer({ RATE_LIMIT_PER_MINUTE: '3' });
  const user = await server.signIn();
  await Promise.all(range(3).map(() => user.request('/shops')));

  await expect(user.request('/shops')).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  expect(await (await server.signIn()).request('/shops')).toEqual({ shops: [] });
});
