import { getTimeRange } from '@books/ledger';
import { getStatement } from '@books/replica/queries/statements';
import { expect } from 'vitest';
import { buildStatementSheet } from '@/features/statements/statement-sheet';
import { buildStatementSlip } from '@/features/statements/statement-slip';
import '../../../test/support/chinese-messages.ts';
import { test } from '../../../test/support/credit-shop-fixture.ts';
import { toFen } from '../../../test/support/units.ts';

const MARCH = { start: '2025-03-01', end: '2025-03-31' };

function loadStatement(shop) {
  return getStatement(
    shop.database,
    shop.customer.id,
    getTimeRange(MARCH, shop.record.utcOffsetMinutes),
  );
}

async function loadSlip(shop, staleSince) {
  const context = { shop: shop.record, today: '2025-12-01', staleSince };
  return buildStatementSlip(await loadStatement(shop), MARCH, context);
}

async function postEveryKindOfDocument(shop) {
  await shop.sellOnCredit('2025-02-01', 40);
  await shop.adjustBalance('2025-03-01', 'opening', 60);
  await shop.sellOnCredit('2025-03-02', 305, { discount: toFen(5), paid: toFen(100) });
  const paidSale = await shop.sellOnCredit('2025-03-03', 80, { paid: toFen(80) });
  await shop.returnSale('2025-03-04', paidSale, 30);
  await shop.takeRepayment('2025-03-05', 100, { forgiven: toFen(2) });
  await shop.adjustBalance('2025-03-06', 'surcharge', 12);
  await shop.adjustBalance('2025-03-07', 'writeOff', 10);
  await shop.takeRepayment('2025-03-08', 200, { prepayment: true });
  await shop.adjustBalance('2025-03-09', 'refund', 20);
  await shop.sellOnCredit('2025-04-01', 999);
}

test('each document is itemised, with the balance after it', async ({ shop }) => {
  await postEveryKindOfDocument(shop);

  const { items } = await loadSlip(shop);

  const expected = [
    ['期初旧账', 60, 100],
    ['复合肥', 305],
    ['优惠', -5],
    ['当场付款', -100, 300],
    ['复合肥', 80],
    ['当场付款', -80, 300],
    ['退货：复合肥', -80],
    ['退款', 30, 250],
    ['还款 · 现金', -100],
    ['减免', -2, 148],
    ['加收费用', 12, 160],
    ['减免欠款', -10, 150],
    ['预存 · 现金', -200, -50],
    ['退还预存 · 现金', 20, -30],
  ];
  expect(items).toMatchObject(
    expected.map(([name, amount, balance]) => ({
      name,
      amount: toFen(amount),
      balance: balance && toFen(balance),
    })),
  );
});

test('the totals lead from the opening to the closing balance', async ({ shop }) => {
  await postEveryKindOfDocument(shop);

  const { facts, totals } = await loadSlip(shop);

  expect([facts.at(-1), ...totals].map(({ label, value }) => `${label} ${value}`)).toEqual([
    '期初结欠 ¥40.00',
    '期初旧账 ¥60.00',
    '本期拿货 ¥380.00',
    '本期退货 -¥80.00',
    '本期付款 -¥430.00',
    '减免 -¥12.00',
    '加收费用 ¥12.00',
    '期末预存 ¥30.00',
  ]);
});

test('the period runs from midnight to midnight in the shop’s time zone', async ({ shop }) => {
  for (const [time, yuan] of [
    ['2025-02-28T23:59:59.999+08:00', 1],
    ['2025-03-01T00:00:00.000+08:00', 10],
    ['2025-03-31T23:59:59.999+08:00', 100],
    ['2025-04-01T00:00:00.000+08:00', 1000],
  ]) {
    await shop.sellOnCredit(time.slice(0, 10), yuan, { at: Date.parse(time) });
  }

  expect(await loadStatement(shop)).toMatchObject({
    openingBalance: toFen(1),
    closingBalance: toFen(111),
  });
});

test('void documents are left out', async ({ shop }) => {
  await shop.voidDocument('sale', await shop.sellOnCredit('2025-02-01', 40));
  await shop.voidDocument('repayment', await shop.takeRepayment('2025-03-02', 80));

  expect(await loadStatement(shop)).toMatchObject({
    openingBalance: 0,
    rows: [],
    closingBalance: 0,
  });
});

test('the documents of a merged record are included', async ({ shop }) => {
  const duplicate = await shop.addCustomer();
  await shop.sellOnCredit('2025-02-01', 40, { customerId: duplicate.id });
  await shop.sellOnCredit('2025-03-02', 80, { customerId: duplicate.id });
  await shop.mergeCustomer(duplicate);

  expect(await loadStatement(shop)).toMatchObject({
    openingBalance: toFen(40),
    closingBalance: toFen(120),
  });
});

test('only a statement made offline says when the device last synced', async ({ shop }) => {
  expect((await loadSlip(shop)).footnotes).toEqual([]);
  expect((await loadSlip(shop, shop.getTime('2025-11-28'))).footnotes).toEqual([
    expect.stringContaining('上次同步于 2025-11-28 09:00'),
  ]);
});

test('the worksheet has the items between an opening and a closing row', async ({ shop }) => {
  await shop.sellOnCredit('2025-02-01', 40);
  await shop.sellOnCredit('2025-03-02', 80);

  const { rows } = buildStatementSheet(await loadSlip(shop), await loadStatement(shop), MARCH);

  expect(rows).toEqual([
    ['2025-03-01', '期初结欠', undefined, undefined, undefined, toFen(40)],
    ['2025-03-02', '复合肥', '1袋', toFen(80), toFen(80), toFen(120)],
    ['2025-03-31', '期末结欠', undefined, undefined, undefined, toFen(120)],
  ]);
});
