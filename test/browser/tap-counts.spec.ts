// The most frequent jobs, from Home on a small touch screen. No step may need a scroll.

import { buildCustomer, buildProduct, buildSale } from '../support/change-builders.ts';
import { getGoodsRow, waitForSyncedDocument } from '../support/till.ts';
import { toFen } from '../support/units.ts';
import { expect, test as base } from './fixtures.ts';

const OTHER_RECORD_COUNT = 20;

const test = base.extend({
  /** Home of a shop where 客户甲 owes ¥180 for 复合肥 and 尿素. Other records sort before these. */
  async app({ owner, openApp }, use) {
    const { product, customer } = await owner.seedStock();
    const otherRecords = Array.from({ length: OTHER_RECORD_COUNT }, (_, index) => [
      buildProduct({ name: `地膜${index}` }),
      buildCustomer({ name: `大户${index}` }),
    ]);
    const [urea] = await owner.saveInputs(
      buildProduct({ name: '尿素', packPrice: toFen(100) }),
      ...otherRecords.flat(),
    );
    const credit = { customerId: customer.id, paid: 0 };
    await owner.saveInputs(
      buildSale(product, 1, toFen(80), credit),
      buildSale(urea, 1, toFen(100), credit),
    );
    await use(await openApp(owner, { hasTouch: true, isMobile: true }));
  },
});

async function tapInViewport(app, control) {
  await expect(control).toBeInViewport({ ratio: 0.9 });
  await control.tap();
  app.tapCount++;
}

async function searchByInitials(app, initials) {
  await tapInViewport(app, app.getControl('searchbox'));
  await app.page.keyboard.type(initials);
}

test('a cash sale of one often-sold product takes at most 3 taps', async ({ app, owner }) => {
  await tapInViewport(app, app.getButton('开单'));
  await tapInViewport(app, getGoodsRow(app, '尿素'));
  await tapInViewport(app, app.getButton('收款'));

  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    paid: toFen(100),
    method: 'cash',
  });
  expect(app.tapCount).toBeLessThanOrEqual(3);
});

test('two such products on credit to a recent customer take at most 6 taps', async ({
  app,
  owner,
}) => {
  await tapInViewport(app, app.getButton('开单'));
  await tapInViewport(app, getGoodsRow(app, '复合肥'));
  await tapInViewport(app, getGoodsRow(app, '尿素'));
  await tapInViewport(app, app.getButton(/^选择客户/));
  await tapInViewport(app, app.getButton(/^客户甲/));
  await tapInViewport(app, app.getButton('赊账'));

  expect(await waitForSyncedDocument(app, owner)).toMatchObject({ total: toFen(180), paid: 0 });
  expect(app.tapCount).toBeLessThanOrEqual(6);
});

test('a full repayment takes the customer’s initials and at most 5 taps', async ({
  app,
  owner,
}) => {
  await tapInViewport(app, app.getControl('tab', '客户'));
  await searchByInitials(app, 'khj');
  await tapInViewport(app, app.getButton(/^客户甲/));
  await tapInViewport(app, app.getButton('收还款'));
  await tapInViewport(app, app.getButton('保存'));

  expect(await waitForSyncedDocument(app, owner, 'repayments')).toMatchObject({
    amount: toFen(180),
  });
  expect(app.tapCount).toBeLessThanOrEqual(5);
});

test('a recent customer’s full repayment takes 3 taps', async ({ app, owner }) => {
  await tapInViewport(app, app.getButton('收还款'));
  await tapInViewport(app, app.getButton(/^客户甲/));
  await tapInViewport(app, app.getButton('保存'));

  expect(await waitForSyncedDocument(app, owner, 'repayments')).toMatchObject({
    amount: toFen(180),
  });
  expect(app.tapCount).toBe(3);
});

test('a product’s stock and price take its initials and at most 2 taps', async ({ app }) => {
  await tapInViewport(app, app.getControl('tab', '商品'));
  await searchByInitials(app, 'fhf');

  await expect(app.getButton(/^复合肥 库存 19袋 ¥80.00/)).toBeInViewport();
  expect(app.tapCount).toBeLessThanOrEqual(2);
});
