import {
  addMonths,
  DEFAULT_UTC_OFFSET_MINUTES,
  getDayStart,
  getMonthStart,
  getShopDate,
} from '@books/ledger';
import { buildInput, buildRepayment, buildSale } from '../support/change-builders.ts';
import { toFen, toQty } from '../support/units.ts';
import { downloadFile, readSheets } from '../support/workbooks.ts';
import { expect, test } from './fixtures.ts';

const WECHAT = { method: 'mobile', channel: 'wechat' };
const ALIPAY = { method: 'mobile', channel: 'alipay' };

/**
 * The owner sells 12 bags to 客户甲 for ¥960 (¥500 by WeChat), takes one back for ¥80 in cash, and
 * pays ¥30 of rent and ¥400 to the supplier. A staff member takes a repayment of ¥100 by Alipay.
 * Sales are ¥880, profit ¥320 and net profit ¥290.
 */
async function seedTradingDay(server, owner) {
  const { product, customer, supplier } = await owner.seedStock({ category: '肥料 45% & #1' });
  const saleFields = { customerId: customer.id, paid: toFen(500), ...WECHAT };
  const [sale] = await owner.saveInputs(buildSale(product, 12, toFen(80), saleFields));
  const returnLines = [{ line: 0, qty: toQty(25) }];
  await owner.saveInputs(
    buildInput('saleReturn.post', {
      saleId: sale.id,
      lines: returnLines,
      refund: toFen(80),
      method: 'cash',
    }),
    buildInput('expense.post', { category: '房租', amount: toFen(30), method: 'cash' }),
    buildInput('supplierPayment.post', {
      supplierId: supplier.id,
      amount: toFen(400),
      method: 'bank',
    }),
  );
  const staff = await (
    await server.signIn()
  ).joinShop(await owner.createInvite({ voidSale: true }), '店员甲');
  await staff.saveInputs(buildRepayment(customer.id, toFen(100), ALIPAY));
  return { product, staff };
}

async function exportSheets(app, titleLineCount = 1) {
  await expect(app.getText(/合计暂不完整/)).toBeHidden();
  return readSheets(await downloadFile(app, '导出'), { titleLineCount });
}

async function expectRows(app, ...patterns) {
  for (const pattern of patterns) await expect(app.getButton(pattern)).toBeVisible();
}

test('each report opens the documents behind its figures', async ({ server, owner, openApp }) => {
  await seedTradingDay(server, owner);
  const app = await openApp(owner, { path: '/reports' });
  await app.expectFigures({ 销售额: '¥880.00', 毛利: '¥320.00' });
  await expectRows(
    app,
    /客户欠款 ¥360.00/,
    /客户预存 ¥0.00/,
    /欠供应商 ¥700.00/,
    /库存金额 ¥540.00/,
  );

  await test.step('net profit', async () => {
    await app.tapButton('净利润');
    await app.expectFigures({ 净利润: '¥290.00' });
    await app.tapButton(/费用支出 -¥30.00/);
    await expectRows(app, /-¥30.00 房租/);
    await app.tapButton('返回');
    await app.tapButton('返回');
  });

  await test.step('stock', async () => {
    await app.tapButton('进销存');
    await app.tapButton(/复合肥 ¥540.00.*期初 0袋 入库 21袋 出库 12袋 结存 9袋/);
    await expectRows(app, /客户甲.*-12袋 -¥620.00/);
    await app.tapButton('返回');
    await app.tapButton('返回');
  });

  await test.step('sales by a category whose name needs escaping in a URL', async () => {
    await app.tapButton('按分类');
    await app.tapButton(/肥料 45% & #1/);
    await app.expectFigures({ 合计: '¥880.00' });
    await app.tapButton('返回');
    await app.tapButton('返回');
  });

  await test.step('sales by customer', async () => {
    await app.tapButton('按客户');
    await app.tapButton(/客户甲.*¥880.00 毛利 ¥320.00/);
    await app.expectFigures({ 合计: '¥880.00' });
    await app.tapButton(/¥960.00.*复合肥/);
    await app.expectFigures({ 成本: '¥620.00' });
  });
});

test('this month is compared with the same days of last year', async ({ owner, openApp }) => {
  const { product } = await owner.seedStock();
  const monthStart = getMonthStart(getShopDate(Date.now(), DEFAULT_UTC_OFFSET_MINUTES));
  const at = getDayStart(addMonths(monthStart, -12), DEFAULT_UTC_OFFSET_MINUTES);
  await owner.saveInputs(buildSale(product, 2, toFen(80), { at }), buildSale(product, 3));

  const app = await openApp(owner, { path: '/reports/comparison' });

  await app.expectFigures({ 比去年同期多卖: '¥80.00', 销售额: '+50.0%' });
  await app.tapButton(/^去年同期 1 单/);
  await app.expectFigures({ 合计: '¥160.00' });
});

test("the owner's export has each report, with money as numbers", async ({
  server,
  owner,
  openApp,
}) => {
  await seedTradingDay(server, owner);
  const app = await openApp(owner, { path: '/reports' });
  await app.expectFigures({ 销售额: '¥880.00' });

  const sheets = await exportSheets(app);

  expect(sheets.按商品).toContainEqual({
    名称: '复合肥',
    数量: 275,
    单位: 'kg',
    销售额: 880,
    毛利: 320,
    毛利率: '36.4%',
  });
  expect(sheets.净利润).toContainEqual({ 项目: '净利润', 金额: 290 });
  // The balances sheet has a second title line, with the date of its figures.
  expect((await exportSheets(app, 2)).现在的家底).toContainEqual({ 项目: '库存金额', 金额: 540 });
});

test('the day close shows the money by method, kind and member', async ({
  server,
  owner,
  openApp,
}) => {
  await seedTradingDay(server, owner);
  const app = await openApp(owner, { path: '/day-close' });

  await app.expectFigures({ 净收款: '¥90.00', 收入: '¥600.00', 支出: '¥510.00' });
  await expectRows(app, '微信 +¥500.00', '支付宝 +¥100.00', '现金 -¥110.00', '银行 -¥400.00');
  await expectRows(app, '退货退款 -¥80.00', '付供应商货款 -¥400.00', '其中赊账或用预存 ¥460.00');
  expect((await exportSheets(app)).按收付方式).toContainEqual({
    项目: '现金',
    收入: 0,
    支出: 110,
    净收款: -110,
  });

  await test.step('one member', async () => {
    await app.tapOption('店员甲');
    await app.expectFigures({ 净收款: '¥100.00' });
    await app.tapButton('净收款 看单据');
    await app.expectFigures({ 合计: '¥100.00' });
    await app.tapButton('返回');
  });

  await test.step('the day before', async () => {
    await app.tapButton('上一期');
    await expect(app.getText('这段时间没有记录')).toBeVisible();
  });
});

test('a member without viewProfit gets no cost or profit in any report', async ({
  server,
  owner,
  openApp,
}) => {
  const { staff } = await seedTradingDay(server, owner);
  const hiddenWords = /毛利|净利|成本|库存金额|供应商/;
  const app = await openApp(staff, { path: '/reports' });

  await app.expectFigures({ 销售额: '¥880.00' });
  await expectRows(app, /客户欠款 ¥360.00/);
  await expect(app.getText(hiddenWords)).toHaveCount(0);
  expect(JSON.stringify(await exportSheets(app))).not.toMatch(hiddenWords);

  await test.step('the stock report has quantities only', async () => {
    await app.tapButton('进销存');
    await expectRows(app, '复合肥 期初 0袋 入库 21袋 出库 12袋 结存 9袋');
    expect(JSON.stringify(await exportSheets(app))).not.toMatch(hiddenWords);
    await app.tapButton('返回');
  });

  await test.step('the day close says what it leaves out', async () => {
    await app.tapButton('资金收支');
    await app.expectFigures({ 净收款: '¥520.00' });
    await expect(app.getText(/不含费用支出和与供应商的收付款/)).toBeVisible();
  });
});

test('the activity list shows who voided and who discounted', async ({
  server,
  owner,
  openApp,
}) => {
  const { product, staff } = await seedTradingDay(server, owner);
  const [sale] = await owner.saveInputs(buildSale(product, 1, toFen(80), { discount: toFen(5) }));
  await staff.saveInputs(buildInput('sale.void', { id: sale.id }));
  const app = await openApp(owner, { path: '/activity' });
  await expectRows(app, /优惠 销售单.*¥5.00/, /店员甲 作废 销售单.*¥75.00/);

  await app.tapOption('作废');
  await expect(app.getButton(/优惠 销售单/)).toBeHidden();

  await app.tapButton(/店员甲 作废/);
  await expect(app.page).toHaveURL(new RegExp(`sales/${sale.id}`));
});
