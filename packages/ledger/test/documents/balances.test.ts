import { beforeEach, expect, test } from 'vitest';
import { buildRepayment } from '../../../../test/support/change-builders.ts';
import { expectRefusal } from '../../../../test/support/expect-refusal.ts';
import { toFen } from '../../../../test/support/units.ts';
import { createStockedShop } from './stocked-shop.ts';

let shop, product, customer, onCredit;

beforeEach(async () => {
  ({ shop, product, customer, onCredit } = await createStockedShop());
});

const getBalance = (record = customer) => shop.getRecord('customers', record).balance;

test('an overpayment leaves store credit', async () => {
  await shop.sellPacks(product, 1, toFen(80), onCredit);
  await shop.postInput(buildRepayment(customer.id, toFen(100)));

  expect(getBalance()).toBe(-toFen(20));
});

test('a forgiven remainder lowers the debt with the repayment', async () => {
  await shop.sellPacks(product, 1, toFen(83), onCredit);
  await shop.postInput(buildRepayment(customer.id, toFen(80), { forgiven: toFen(3) }));

  expect(getBalance()).toBe(0);
});

test("a merged customer's earlier and later debts go to the target", async () => {
  const target = await shop.addCustomer();
  await shop.sellPacks(product, 1, toFen(80), onCredit);
  await shop.postChange('customerMerge.post', { sourceId: customer.id, targetId: target.id });
  await shop.sellPacks(product, 1, toFen(70), onCredit);

  expect([getBalance(), getBalance(target)]).toEqual([0, toFen(150)]);
});

test('voiding a merge separates the debts again', async () => {
  const target = await shop.addCustomer();
  const merge = await shop.postChange('customerMerge.post', {
    sourceId: customer.id,
    targetId: target.id,
  });
  await shop.sellPacks(product, 1, toFen(80), onCredit);
  await shop.sellPacks(product, 1, toFen(70), { customerId: target.id, paid: 0 });
  await shop.voidDocument('customerMerge', merge);

  expect([getBalance(), getBalance(target)]).toEqual([toFen(80), toFen(70)]);
});

test('two customers cannot be merged into each other', async () => {
  const target = await shop.addCustomer();
  await shop.postChange('customerMerge.post', { sourceId: customer.id, targetId: target.id });

  await expectRefusal(
    shop.postChange('customerMerge.post', { sourceId: target.id, targetId: customer.id }),
    'customer_already_merged',
  );
});
