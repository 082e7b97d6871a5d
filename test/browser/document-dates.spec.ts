// A browser's date field accepts a typed date beyond its maximum.

import { buildSale } from '../support/change-builders.ts';
import { getRelativeDate } from '../support/stock-builders.ts';
import { openBill, tapGoods, TILL_OPTIONS } from '../support/till.ts';
import { expect, test } from './fixtures.ts';

const DATE_ERROR = '请选 2000 年至今天的日期';

const typeFutureDate = (app) => app.page.locator('input[type=date]').fill(getRelativeDate(2));

test('a sale refuses a future date', async ({ owner, openApp }) => {
  await owner.seedStock();
  const app = await openApp(owner, TILL_OPTIONS);
  await tapGoods(app, '复合肥');
  await openBill(app);
  await app.tapButton('备注等');

  await typeFutureDate(app);
  await app.tapButton('完成');
  await app.tapButton(/^收款/);

  await expect(app.getControl('alert')).toHaveText(DATE_ERROR);
});

test('a customer return refuses a future date', async ({ owner, openApp }) => {
  const [sale] = await owner.saveInputs(buildSale((await owner.seedStock()).product, 1));
  const app = await openApp(owner, { path: `/sale-returns/new?saleId=${sale.id}` });
  await app.fillFields({ 退货数量: 1 });

  await typeFutureDate(app);
  await app.tapButton('保存');

  await expect(app.getControl('alert')).toHaveText(DATE_ERROR);
});

test('a loss refuses a future date', async ({ owner, openApp }) => {
  const { product } = await owner.seedStock();
  const app = await openApp(owner, { path: `/adjustments/new?productId=${product.id}` });
  await app.fillFields({ 报损数量: 1 });
  await app.tapControl('checkbox', '破损');

  await typeFutureDate(app);
  await app.tapButton('保存');

  await expect(app.getControl('alert')).toHaveText(DATE_ERROR);
});
