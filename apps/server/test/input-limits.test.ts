import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  buildChange,
  buildCustomer,
  buildProduct,
  buildPurchase,
  buildRepayment,
  buildSale,
} from '../../../test/support/change-builders.ts';
import { TestServer } from '../../../test/support/test-server.ts';

const MAX_MONEY = 10_000_000_000;
const NESTED_JSON = '['.repeat(100_000) + ']'.repeat(100_000);

let server, owner, product, customer, supplier;

beforeAll(async () => {
  server = await TestServer.start();
  owner = await server.createOwner();
  ({ product, customer, supplier } = await owner.seedStock());
});
afterAll(() => server.dispose());

async function sendRaw(url, payload, contentType = 'application/json') {
  const headers = {
    authorization: `Bearer ${owner.session.sessionToken}`,
    'content-type': contentType,
  };
  const response = await server.app.inject({ method: 'POST', url, headers, payload });
  return { status: response.statusCode, ...response.json() };
}

const pushRaw = (...args) => sendRaw(`/shops/${owner.shopId}/changes`, ...args);

function buildSaleWithLines(lineCount) {
  const sale = buildSale(product, 1, undefined, { customerId: customer.id, paid: 0 });
  sale.data.lines = Array(lineCount).fill(sale.data.lines[0]);
  return sale;
}

test.each([
  ['lines', 200, buildSaleWithLines],
  ['name', 80, (length) => buildCustomer({ name: '甲'.repeat(length) })],
  ['note', 500, (length) => buildCustomer({ note: '甲'.repeat(length) })],
  ['amount', MAX_MONEY, (amount) => buildRepayment(customer.id, amount)],
])('%s is accepted at %i and refused above it', async (field, limit, buildInput) => {
  expect(await owner.pushInputs(buildInput(limit), buildInput(limit + 1))).toMatchObject([
    { status: 'accepted' },
    { code: 'invalid_change', message: expect.stringMatching(`${field} .*${limit}`) },
  ]);
});

test('a total above the money limit is refused', async () => {
  const sale = buildSale(product, 2, MAX_MONEY, { customerId: customer.id, paid: 0 });

  expect(await owner.pushInputs(sale)).toMatchObject([{ code: 'amount_too_large' }]);
});

test('the estimated cost of the largest shortfall stays within the money limit', async () => {
  const [costlyProduct] = await owner.saveInputs(buildProduct());
  const [, { id }] = await owner.saveInputs(
    buildPurchase(costlyProduct, 1, MAX_MONEY, { supplierId: supplier.id }),
    buildSale(costlyProduct, 1_000_000_000, 0),
  );

  expect((await owner.pullBooks()).sales).toContainEqual(
    expect.objectContaining({ id, cost: MAX_MONEY + MAX_MONEY, estimated: true }),
  );
});

test.each([
  ['over 5 MB', `{"changes":["${'x'.repeat(5 * 1024 * 1024)}"]}`, 413, 'request_too_large'],
  ['empty', '', 400, 'invalid_request'],
  ['cut short', '{"changes":[', 400, 'invalid_request'],
  ['without changes', '{}', 400, 'invalid_request'],
  ['with a __proto__ key', '{"changes":[],"__proto__":{}}', 400, 'invalid_request'],
  ['a deeply nested array', NESTED_JSON, 400, 'invalid_request'],
  ['a deeply nested object', `{"changes":{"a":${NESTED_JSON}}}`, 400, 'invalid_request'],
])('a push body that is %s is rejected', async (_label, payload, status, code) => {
  expect(await pushRaw(payload)).toMatchObject({ status, code });
});

test('a push that is not JSON is rejected', async () => {
  expect(await pushRaw('<changes/>', 'text/xml')).toMatchObject({
    status: 415,
    code: 'invalid_request',
  });
});

test('a deeply nested field refuses only its change', async () => {
  const changes = [buildCustomer({ note: 'NESTED' }), buildCustomer()].map((input) =>
    buildChange(input),
  );
  const { results } = await pushRaw(JSON.stringify({ changes }).replace('"NESTED"', NESTED_JSON));

  expect(results).toMatchObject([{ code: 'invalid_change' }, { status: 'accepted' }]);
});

test('other routes take at most 64 KB', async () => {
  const payload = JSON.stringify({ contact: 'x'.repeat(64 * 1024) });

  expect(await sendRaw('/auth/request-code', payload)).toMatchObject({
    status: 413,
    code: 'request_too_large',
  });
});

test.each([
  '/auth/request-code',
  '/auth/verify-code',
  '/auth/refresh',
  '/me/contact',
  '/shops',
  '/shops/join',
  '/events',
])('%s rejects bodies of the wrong shape', async (url) => {
  const fields = ['contact', 'code', 'refreshToken', 'name', 'events'];
  const objects = [7, '\0', [[]], {}].map((value) =>
    Object.fromEntries(fields.map((name) => [name, value])),
  );
  for (const body of [null, 'text', [], {}, ...objects]) {
    expect(await sendRaw(url, JSON.stringify(body))).toMatchObject({
      status: 400,
      code: 'invalid_request',
    });
  }
});

test('a malformed URL gets the usual error body', async () => {
  expect(await sendRaw('/shops/%E0%A4%A/changes', '{}')).toMatchObject({
    status: 400,
    code: 'invalid_request',
  });
});

test('text that looks like SQL or markup is stored as typed', async () => {
  const name = `'); drop table customers; -- $1 :records \\u0000 <b>"甲"</b> 🌾`;
  const [{ id }] = await owner.saveInputs(buildCustomer({ name }));

  expect((await owner.pullBooks()).customers).toContainEqual(expect.objectContaining({ id, name }));
});
