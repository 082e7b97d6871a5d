import { DAY_MS, MINUTE_MS } from '@books/ledger';
import { expect, onTestFinished, test } from 'vitest';
import { TestServer } from '../../../test/support/test-server.ts';

async function listNonEmptyTables(database) {
  const selects = [
    'sign_in_codes',
    'rate_limits',
    'invites',
    'devices',
    'token_pairs',
    'users',
  ].map((table) => `select '${table}' as name from ${table}`);
  return (await database.query(`${selects.join(' union ')} order by name`)).map(({ name }) => name);
}

test.each([
  [
    'a minute',
    MINUTE_MS,
    ['devices', 'invites', 'rate_limits', 'sign_in_codes', 'token_pairs', 'users'],
  ],
  ['four days', 4 * DAY_MS, ['devices', 'token_pairs', 'users']],
  ['over a year', 366 * DAY_MS, ['users']],
])('a start after %s deletes only the expired rows', async (_label, elapsedMs, expectedTables) => {
  const server = await TestServer.start();
  onTestFinished(() => server.dispose());
  const owner = await server.createOwner();
  await owner.createInvite();
  await owner.request('/auth/request-code', { contact: owner.contact });

  await server.stopListening();
  server.clockOffset = elapsedMs;
  await server.listen();

  expect(await listNonEmptyTables(server.database)).toEqual(expectedTables);
});
