import { DAY_MS } from '@books/ledger';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { TestServer } from '../../../test/support/test-server.ts';

let server, user;

beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.dispose());
beforeEach(async () => {
  user = await server.signIn();
});

const refreshSession = ({ refreshToken }) => user.request('/auth/refresh', { refreshToken });

test('signing in again reaches the same user', async () => {
  expect((await server.signIn(user.contact)).userId).toBe(user.userId);
});

test('an expired session token gets a 401', async () => {
  server.clockOffset += DAY_MS;

  await expect(user.request('/shops')).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
});

test('a refresh whose response was lost can be repeated', async () => {
  await refreshSession(user.session);
  user.session = await refreshSession(user.session);

  expect(await user.request('/shops')).toEqual({ shops: [] });
});

test('the first use of a new pair revokes the old refresh token', async () => {
  const oldSession = user.session;
  user.session = await refreshSession(oldSession);
  await user.request('/shops');

  await expect(refreshSession(oldSession)).rejects.toMatchObject({ status: 401 });
});

test('a refresh token is not a session token', async () => {
  user.session = { sessionToken: user.session.refreshToken };

  await expect(user.request('/shops')).rejects.toMatchObject({ status: 401 });
});

test('a device that was off for 300 days can still refresh', async () => {
  server.clockOffset += 300 * DAY_MS;

  expect(await refreshSession(user.session)).toMatchObject({ userId: user.userId });
});

test('repeating a refresh stores at most 20 unused pairs', async () => {
  for (let attempt = 0; attempt < 25; attempt++) await refreshSession(user.session);

  const sql = 'select from token_pairs where user_id = $1 and not is_used';
  expect(await server.database.query(sql, [user.userId])).toHaveLength(20);
});
