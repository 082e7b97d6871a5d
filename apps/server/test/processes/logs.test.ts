import { noop } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCustomer } from '../../../../test/support/change-builders.ts';
import { Deployment } from '../../../../test/support/server-process.ts';
import { TEST_AUTH_SECRET } from '../../../../test/support/test-server.ts';

const CUSTOMER = { name: '客户甲', phone: '13900139000' };
const CLIENT_ADDRESS = '198.51.100.7';

let deployment, output, lines, secrets;

// One session at the most verbose level: successes, refusals, a failed send and a database error.
beforeAll(async () => {
  deployment = await Deployment.create();
  const server = await deployment.startServer({ LOG_LEVEL: 'trace', TRUSTED_PROXIES: 'loopback' });
  const owner = await deployment.createOwner(server);
  const inviteCode = await owner.createInvite();
  await (await deployment.signIn(server)).joinShop(inviteCode);
  await owner.request('/auth/refresh', owner.session);
  await owner.pushInputs(buildCustomer(CUSTOMER), buildCustomer({ note: CUSTOMER }));
  await owner.pullBooks();

  await owner.request('/auth/request-code', { contact: 'unknown@example.com' }).catch(noop);
  await fetch(`${server.url}/customers?search=${CUSTOMER.phone}`, {
    headers: { 'x-forwarded-for': CLIENT_ADDRESS },
  });
  await fetch(`${server.url}/auth/verify-code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"contact": ${owner.contact}`,
  });
  // PostgreSQL quotes the name in the message of this failing cast.
  await deployment.database.query('alter table customers add check (name::integer > 0) not valid');
  await owner.pushInputs(buildCustomer(CUSTOMER)).catch(noop);

  ({ output } = await server.stop());
  lines = output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  const { sessionToken, refreshToken } = owner.session;
  secrets = [deployment.inbox.readCode(owner.contact), inviteCode, sessionToken, refreshToken];
});
afterAll(() => deployment.dispose());

test('a request is logged with its route, status and duration', () => {
  expect(lines).toContainEqual(
    expect.objectContaining({
      reqId: expect.any(String),
      req: { method: 'GET', route: '/shops/:shopId/changes' },
      res: { statusCode: 200 },
      durationMs: expect.any(Number),
    }),
  );
});

test("a failed send is logged with the provider's error code", () => {
  expect(lines).toContainEqual(
    expect.objectContaining({
      msg: 'sign-in code not sent',
      contactKind: 'email',
      reason: 'EENVELOPE',
    }),
  );
});

test('a database error is logged with its SQLSTATE', () => {
  expect(lines.filter(({ msg }) => msg === 'request failed')).toMatchObject([
    { err: { code: '22P02' } },
  ]);
});

test('no code, token or password is logged', () => {
  for (const secret of [...secrets, TEST_AUTH_SECRET, 'mail-password']) {
    // The digit boundaries keep a six-digit code from matching inside a timestamp.
    expect(output).not.toMatch(new RegExp(`(?<!\\d)${secret}(?!\\d)`));
  }
});

test('no personal detail is logged', () => {
  for (const detail of ['@example.com', CUSTOMER.name, CUSTOMER.phone, CLIENT_ADDRESS]) {
    expect(output).not.toContain(detail);
  }
});
