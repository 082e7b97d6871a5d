import { range, uniq } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestServer } from '../../../test/support/test-server.ts';

let server, owner;

beforeAll(async () => {
  server = await TestServer.start();
  owner = await server.createOwner();
});
afterAll(() => server.dispose());

test.each(['/health', '/shops', '/unknown'])(
  'the response to %s has the security headers',
  async (url) => {
    expect((await server.app.inject(url)).headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
    });
  },
);

test('no other origin may read a response', async () => {
  const { headers } = await server.app.inject({
    url: '/health',
    headers: { origin: 'https://example.com' },
  });

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test("a user's data is never cached", async () => {
  const headers = { authorization: `Bearer ${owner.session.sessionToken}` };

  expect((await server.app.inject({ url: '/me', headers })).headers['cache-control']).toBe(
    'no-store',
  );
});

test.each([
  ['GET', '/me'],
  ['POST', '/me/contact'],
  ['DELETE', '/me/devices/current'],
  ['GET', '/shops'],
  ['POST', '/shops'],
  ['POST', '/shops/join'],
  ['POST', '/shops/:shopId/invites'],
  ['POST', '/shops/:shopId/tills'],
  ['POST', '/shops/:shopId/tills/reserve'],
  ['POST', '/shops/:shopId/imports/products'],
  ['GET', '/shops/:shopId/changes'],
  ['POST', '/shops/:shopId/changes'],
  ['POST', '/events'],
])('%s %s gets a 401 without a token', async (method, route) => {
  const response = await server.app.inject({ method, url: route.replace(':shopId', owner.shopId) });

  expect(response.statusCode).toBe(401);
});

test('shops that one user creates at once get different ids', async () => {
  const shops = await Promise.all(
    range(5).map((index) => owner.request('/shops', { name: `店${index}` })),
  );

  expect(uniq([owner.shopId, ...shops.map(({ id }) => id)])).toHaveLength(6);
});

test('an event is stored without its user or any extra field', async () => {
  await owner.request('/events', { events: [{ name: 'sale_posted', at: 1, customer: '客户甲' }] });

  expect(await server.database.query('select * from events')).toEqual([
    { name: 'sale_posted', at: '1', received_at: expect.any(String) },
  ]);
});
