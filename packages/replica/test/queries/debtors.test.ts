import { listDebtors, listVillageDebts } from '@books/replica/queries/debtors';
import { describe, expect } from 'vitest';
import { test } from '../../../../test/support/credit-shop-fixture.ts';
import { toFen } from '../../../../test/support/units.ts';
import { getSyncState, putSyncState } from '../../src/sync-state.ts';

async function getDebtor(shop) {
  return (await listDebtors(shop.database, { customerId: shop.customer.id }))[0];
}

async function expectOwingSince(shop, date) {
  expect((await getDebtor(shop)).owingSince).toBe(shop.getTime(date));
}

describe('the age of a debt', () => {
  test.for([
    [99.99, '2025-03-01'],
    [100, '2025-04-01'],
    [299.99, '2025-04-01'],
    [300, '2025-05-01'],
  ])('after repaying ¥%s of ¥100, ¥200 and ¥300, dates from %s', async ([yuan, date], { shop }) => {
    await shop.sellOnCredit('2025-03-01', 100);
    await shop.sellOnCredit('2025-04-01', 200);
    await shop.sellOnCredit('2025-05-01', 300);
    await shop.takeRepayment('2025-10-01', yuan);

    await expectOwingSince(shop, date);
  });

  test('dates from the sale that used up a prepayment', async ({ shop }) => {
    await shop.takeRepayment('2025-01-01', 150, { prepayment: true });
    await shop.sellOnCredit('2025-03-01', 100);
    await shop.sellOnCredit('2025-04-01', 100);

    await expectOwingSince(shop, '2025-04-01');
  });

  test('dates from the stated date of an opening debt', async ({ shop }) => {
    await shop.sellOnCredit('2025-03-01', 100);
    await shop.adjustBalance('2023-06-01', 'opening', 50);

    await expectOwingSince(shop, '2023-06-01');
  });

  test('ignores a void sale', async ({ shop }) => {
    await shop.sellOnCredit('2025-03-01', 100);
    await shop.voidDocument('sale', await shop.sellOnCredit('2025-04-01', 500));

    await expectOwingSince(shop, '2025-03-01');
  });

  test('covers records that were merged in, through a chain', async ({ shop }) => {
    const first = await shop.addCustomer();
    const second = await shop.addCustomer();
    await shop.sellOnCredit('2025-03-01', 100, { customerId: first.id });
    await shop.sellOnCredit('2025-04-01', 100);
    await shop.mergeCustomer(first, second);
    await shop.mergeCustomer(second);

    await expectOwingSince(shop, '2025-03-01');
  });

  test('is unknown while history is downloading', async ({ shop }) => {
    await shop.sellOnCredit('2025-03-01', 100);
    const state = {
      ...(await getSyncState(shop.database)),
      download: { phase: 'history', percent: 50 },
    };
    await shop.database.runWrite(async (batch) => putSyncState(batch, state));

    expect(await getDebtor(shop)).toMatchObject({
      customer: { balance: toFen(100) },
      owingSince: undefined,
    });
  });
});

describe('a due date', () => {
  test.for([
    ['applies to a debt of the same day', '2025-03-01', '2025-03-01'],
    ['does not apply to a later debt', '2025-02-28', undefined],
  ])('%s', async ([, dueDate, expected], { shop }) => {
    await shop.addCustomer({ id: shop.customer.id, dueDate });
    await shop.sellOnCredit('2025-03-01', 100);

    expect((await getDebtor(shop)).dueDate).toBe(expected);
  });
});

describe('the collection list', () => {
  async function addDebtors(shop) {
    for (const [name, village, date, yuan, dueDate] of [
      ['乙', '西村', '2025-05-01', 300, '2024-01-01'],
      ['丙', undefined, '2025-03-01', 200, '2025-12-01'],
      ['丁', '东村', '2025-04-01', 100, '2025-11-01'],
    ]) {
      const { id } = await shop.addCustomer({ name, village, dueDate });
      await shop.sellOnCredit(date, yuan, { customerId: id });
    }
    await shop.takeRepayment('2025-01-01', 50, { prepayment: true });
  }

  test.for([
    [{ order: 'amount' }, '乙丙丁'],
    [{ order: 'age' }, '丙丁乙'],
    [{ order: 'dueDate' }, '丁丙乙'],
    [{ order: 'village' }, '丁乙丙'],
    [{ order: 'age', limit: 1 }, '丙'],
    [{ village: '东村' }, '丁'],
    [{ village: '' }, '丙'],
  ])('with %j is %s', async ([filter, expected], { shop }) => {
    await addDebtors(shop);

    const debtors = await listDebtors(shop.database, filter);

    expect(debtors.map(({ customer }) => customer.name).join('')).toBe(expected);
  });

  test('sums each village without its prepayments', async ({ shop }) => {
    await addDebtors(shop);

    expect(await listVillageDebts(shop.database)).toEqual([
      { village: '西村', debtorCount: 1, debt: toFen(300) },
      { village: '', debtorCount: 1, debt: toFen(200) },
      { village: '东村', debtorCount: 1, debt: toFen(100) },
    ]);
  });
});
