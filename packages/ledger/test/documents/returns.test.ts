import { DAY_MS } from '@books/ledger';
import { beforeEach, expect, test } from 'vitest';
import { expectRefusal } from '../../../../test/support/expect-refusal.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';
import { createStockedShop } from './stocked-shop.ts';

let shop, product, customer, onCredit;

beforeEach(async () => {
  ({ shop, product, customer, onCredit } = await createStockedShop());
});

test('a line returned in parts credits exactly what was charged', async () => {
  const sale = await shop.sellPacks(product, 3, toFen(40), { ...onCredit, discount: toFen(20) });
  for (let count = 0; count < 3; count++) await shop.returnSale(sale, 1);

  expect(shop.getRecord('customers', customer).balance).toBe(0);
});

test('more than is left of the line is refused', async () => {
  const sale = await shop.sellPacks(product, 3, toFen(80), onCredit);
  await shop.returnSale(sale, 2);

  await expectRefusal(shop.returnSale(sale, 2), 'return_exceeds_original');
});

test("a walk-in's return must be refunded in full", async () => {
  const sale = await shop.sellPacks(product, 1);

  await expectRefusal(
    shop.returnSale(sale, 1, { refund: toFen(79.99) }),
    'walk_in_refund_mismatch',
  );
});

test('a return stands after its sale when the clock is behind', async () => {
  const sale = await shop.sellPacks(product, 1, toFen(80), onCredit);

  expect((await shop.returnSale(sale, 1, {}, { createdAt: sale.at - DAY_MS })).at).toBe(
    sale.at + 1,
  );
});

test('a sale with a posted return cannot be voided', async () => {
  const sale = await shop.sellPacks(product, 2, toFen(80), onCredit);
  await shop.returnSale(sale, 1);

  await expectRefusal(shop.voidDocument('sale', sale), 'document_has_returns');
});

test('a void sale takes no return', async () => {
  const sale = await shop.sellPacks(product, 2, toFen(80), onCredit);
  await shop.voidDocument('sale', sale);

  await expectRefusal(shop.returnSale(sale, 1), 'document_void');
});

test('goods without a sale come back at the typed price and at last cost', async () => {
  const lines = [{ productId: product.id, qty: toQty(2), amount: toFen(150) }];
  const data = await shop.postChange('saleReturn.post', {
    customerId: customer.id,
    lines,
    refund: 0,
    method: 'cash',
  });

  expect(shop.getRecord('saleReturns', data)).toMatchObject({
    total: toFen(150),
    cost: toFen(100),
  });
});
