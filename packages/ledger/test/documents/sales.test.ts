import { DAY_MS, LIMITS } from '@books/ledger';
import { beforeEach, expect, test } from 'vitest';
import { buildRepayment } from '../../../../test/support/change-builders.ts';
import { expectRefusal } from '../../../../test/support/expect-refusal.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';
import { createStockedShop } from './stocked-shop.ts';

let shop, product, customer, onCredit;

beforeEach(async () => {
  ({ shop, product, customer, onCredit } = await createStockedShop());
});

test('the unpaid part is added to the balance', async () => {
  await shop.sellPacks(product, 3, toFen(100), { customerId: customer.id, paid: toFen(100) });

  expect(shop.getRecord('customers', customer).balance).toBe(toFen(200));
});

test.each([
  ['walk_in_unpaid', { paid: toFen(79.99) }],
  ['paid_exceeds_total', { paid: toFen(80.01) }],
  ['paid_exceeds_total', { secondPayment: { method: 'bank', amount: toFen(81) } }],
  ['discount_exceeds_total', { discount: toFen(81), paid: 0 }],
  ['unknown_reference', { customerId: crypto.randomUUID() }],
])('an ¥80 sale is refused with %s for %j', (code, fields) =>
  expectRefusal(shop.sellPacks(product, 1, toFen(80), fields), code),
);

test('a pack line holds whole packs', () =>
  expectRefusal(shop.sellPacks(product, 1.5), 'partial_pack'));

test('a total past the limit is refused', () =>
  expectRefusal(shop.sellPacks(product, 2, LIMITS.money, onCredit), 'amount_too_large'));

test('a line entered against another pack size is refused', async () => {
  const lines = [{ productId: product.id, qty: toQty(25), unit: 'pack', price: 0, perPack: 25 }];

  await expectRefusal(shop.sellPacks(product, 1, 0, { lines }), 'pack_size_changed');
});

test('a split payment yields one money entry for each method', async () => {
  const secondPayment = { method: 'mobile', channel: 'wechat', amount: toFen(30) };
  await shop.sellPacks(product, 1, toFen(80), { secondPayment });

  const entries = shop.listRecords('entries').filter((entry) => entry.account === 'money');
  expect(entries).toMatchObject([{ method: 'cash', amount: toFen(50) }, secondPayment]);
});

test('an id cannot be reused by another kind of document', async () => {
  const { id } = await shop.sellPacks(product, 1);

  await expectRefusal(shop.postInput(buildRepayment(customer.id, 1, { id })), 'duplicate_id');
});

test('`at` is never later than `createdAt`', async () => {
  const sale = await shop.sellPacks(product, 1, toFen(80), { at: shop.now + DAY_MS });

  expect(sale.at).toBe(sale.createdAt);
});
