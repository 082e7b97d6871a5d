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
