import { buildCustomer, buildRepayment, buildSale } from '../support/change-builders.ts';
import { getRelativeDate } from '../support/stock-builders.ts';
import {
  addPacks,
  buildPromotion,
  getGoodsRow,
  openBill,
  openLine,
  tapGoods,
  TILL_OPTIONS,
  waitForSyncedDocument,
} from '../support/till.ts';
import { toFen } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('staff without editPrice get promotion prices and only the allowed round-off', async ({
  server,
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  await owner.saveInputs(
    { type: 'shop.save', data: { id: owner.shopId, roundOffLimit: toFen(1) } },
    buildPromotion(product, toFen(70.5), getRelativeDate(1)),
  );
  const app = await openApp(await server.createStaff(owner, {}), TILL_OPTIONS);
  await expect(getGoodsRow(app, '复合肥')).toContainText('¥70.50/袋促销');
  await tapGoods(app, '复合肥');
  await openLine(app, '复合肥');
  await app.expectFigures({ 单价: '¥70.50/袋' });
  await expect(app.getField('单价')).toHaveCount(0);
  await app.tapButton('完成');

  await openBill(app);
  await app.tapButton('优惠');
  await expect(app.getField('优惠金额')).toBeFocused();
  await app.fillFields({ 优惠金额: 1.5 });
  await app.tapButton('完成');
  await expect(app.getControl('alert')).toContainText('超过');
  await app.tapButton('抹零到 ¥70.00');
  await app.tapButton('收款');

  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    discount: toFen(0.5),
    total: toFen(70),
  });
});

test('a customer’s bill shows their last price, and asks past their credit limit', async ({
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  const [{ id: customerId }] = await owner.saveInputs(
    buildCustomer({ name: '客户乙', creditLimit: toFen(100) }),
  );
  await owner.saveInputs(
    buildSale(product, 1, toFen(78), { customerId }),
    buildRepayment(customerId, toFen(50)),
  );
  const app = await openApp(owner, { path: `/sales/new?customerId=${customerId}` });

  await addPacks(app, '复合肥', 2);
  await openLine(app, '复合肥');
  await app.tapButton('上次 ¥78.00');
  await app.tapButton('完成');
  await expect(app.getText('预存不够，用完后还欠 ¥106.00')).toBeVisible();
  await app.tapButton('用预存');
  await expect(app.getText('客户乙将欠 ¥106.00，额度是 ¥100.00。')).toBeVisible();
  await app.tapButton('仍然赊账');

  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    customerId,
    total: toFen(156),
    paid: 0,
  });
});
