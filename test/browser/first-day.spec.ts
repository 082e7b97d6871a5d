// One shop's first day, entered only through the screens. The expected figures follow from this table.
//
// Stock     复合肥 10 bags at ¥120 and 20 at ¥125 (50 kg each), 草甘膦 40 at ¥8, 玉米种 20 at ¥40
//
// Document                       Total      Cost     Cash   WeChat  On account
// 复合肥 2 bags                  300.00    240.00   300.00
// 复合肥 7 kg                     24.50     16.80             24.50
// 草甘膦 3, rounded off           37.00     24.00    37.00
// 复合肥 10 bags, 地膜 1       1,565.00  1,210.70   565.00             1,000.00
// 玉米种 6, corrected from 8     330.00    240.00                        330.00
// Return of 复合肥 1 bag        -150.00   -125.00                       -150.00
// Repayment                                                  300.00     -300.00
// Purchase                                                  -820.00
// Supplier payment, expense                        -560.00

import { randomUUID } from 'node:crypto';
import { verifyEmailAddress } from '../support/sign-in.ts';
import { addLooseQuantity, addPacks, chooseCustomer, editLine, openBill } from '../support/till.ts';
import { expect, test } from './fixtures.ts';

async function saveAndAddAnother(app, firstLabel) {
  await app.tapButton('保存并继续添加');
  await expect(app.getField(firstLabel)).toBeEmpty();
}

async function createShop(app) {
  await app.fillFields({ 店名: '丰收农资' });
  await app.tapButton('创建店铺');
  await app.expectFigures({ 销售额: '¥0.00' });
}

async function enterProducts(app) {
  await app.tapButton(/录入商品/);
  await app.tapControl('switch', '可以拆零卖');
  await app.fillFields({ 商品名称: '复合肥', 规格: '50kg', 整件售价: 150, 拆零售价: 3.5 });
  await app.fillFields({ 期初库存: 10, 期初进价: 120 });
  await saveAndAddAnother(app, '商品名称');
  await app.fillFields({ 商品名称: '玉米种', 整件售价: 55, 期初库存: 20, 期初进价: 40 });
  await app.tapControl('checkbox', '种子');
  await saveAndAddAnother(app, '商品名称');
  await app.fillFields({ 商品名称: '草甘膦', 整件售价: 12.5, 整件单位: '瓶' });
  await app.tapControl('checkbox', '农药');
  await app.tapButton('保存');
}

async function enterOldDebts(app) {
  await app.tapButton(/录入客户/);
  await app.fillFields({ 姓名: '客户甲', 村: '东村', 期初金额: 1200 });
  await saveAndAddAnother(app, '姓名');
  await app.fillFields({ 姓名: '客户乙', 期初金额: 300 });
  await saveAndAddAnother(app, '姓名');
  await app.tapButtons('保存', /录入供应商/);
  await app.fillFields({ 供应商名称: '供应商甲', 期初旧账: 2000 });
  await app.tapButton('保存');
}

async function takeDelivery(app) {
  await app.tapButtons('进货', '选择供应商', /供应商甲/, '选择商品', /复合肥/);
  await app.fillFields({ 数量: 20, 进价: 125 });
  await app.tapButtons('选择商品', /草甘膦/);
  await app.getFigure('草甘膦').getByLabel('数量').fill('40');
  await app.getFigure('草甘膦').getByLabel('进价').fill('8');
  await app.tapButton('下一步');
  await app.tapOption('付一部分');
  await app.fillFields({ 本次付款: 820 });
  await app.tapOption('微信');
  await app.tapButton('保存');
  await expect(app.getButton(/供应商甲.*¥4,000.00/)).toBeVisible();
  await app.tapButton('返回');
}

async function inviteCashier(app, cashierApp) {
  await app.tapTab('更多');
  await app.tapButtons(/店员管理/, '邀请店员', '生成邀请码');
  const code = (await app.getFigure('邀请码').textContent()).slice(-6);
  await app.tapButtons('返回', '返回');
  await app.tapTab('首页');
  await cashierApp.tapOption('我有邀请码');
  await cashierApp.fillFields({ 邀请码: code, 您的称呼: '店员甲' });
  await cashierApp.tapButton('加入店铺');
}

async function sellAsCashier(app, cashierApp) {
  await cashierApp.tapButton('开单');
  await addPacks(cashierApp, '复合肥', 2);
  await cashierApp.tapButtons('收款', '再开一单');
  await addLooseQuantity(cashierApp, 7);
  await cashierApp.tapOption('微信');
  await cashierApp.tapButtons('收款', '完成');
  await app.expectFigures({ 销售额: '¥324.50', 毛利: '¥67.70' });
}

async function sellOffline(app, server) {
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await server.stopListening();
  await app.tapButton('开单');
  await addPacks(app, '草甘膦', 3);
  await app.tapControl('checkbox', '抹零');
  await app.tapButton('收款');
  await app.expectFigures({ 已收款: '¥37.00', 毛利: '¥13.00' });
  await app.openPath('/');
  await app.expectFigures({ 销售额: '¥361.50' });
  await expect(app.getText('离线 – 1 条记录等待同步')).toBeVisible();
  await server.listen();
}

async function sellToNewCustomer(app) {
  await app.tapButton('开单');
  await addPacks(app, '复合肥', 10);
  await app.getControl('searchbox').fill('地膜');
  await app.tapButton('添加商品');
  await app.fillFields({ 整件售价: 65 });
  await app.tapButtons('保存', /^选择客户/, '添加客户');
  await app.fillFields({ 姓名: '客户丙' });
  await app.tapButton('保存');
  await openBill(app);
  await app.fillFields({ 实付: 565 });
  await app.tapButton('收 ¥565.00，赊 ¥1,000.00');
  // 393 kg at ¥2.40 and 107 kg at ¥2.50. 地膜 has no cost until it is bought.
  await app.expectFigures({ 成本: '¥1,210.70', 毛利: '¥354.30' });
}

async function correctSale(app) {
  await app.tapButton('再开一单');
  await addPacks(app, '玉米种', 8);
  await chooseCustomer(app, '客户甲');
  await app.tapButtons('赊账', '单据详情', '更正');
  await editLine(app, '玉米种', { 数量: 6 });
  await app.tapButtons('赊账', '完成');
  await app.expectFigures({ 销售额: '¥2,256.50', 毛利: '¥525.00', 单数: '5' });
}

async function takeReturnAndRepayment(app) {
  await app.tapTab('流水');
  await app.tapButtons(/^客户丙/, '退货');
  await app.getField('退货数量').first().fill('1');
  await app.tapButtons('保存', '完成', '返回');
  await app.tapTab('首页');
  await app.tapButtons('收还款', /^客户乙/);
  await app.tapOption('微信');
  await app.tapButtons('保存', '完成');
  await expect(app.getButton(/客户欠款.*¥2,380.00/)).toBeVisible();
}

async function recordOutgoings(app) {
  await app.tapTab('更多');
  await app.tapButtons('费用支出', '记一笔支出');
  await app.fillFields({ 金额: 60 });
  await app.tapOption('装卸');
  await app.tapButton('保存');
  await app.expectFigures({ 支出合计: '¥60.00' });
  await app.tapButtons('返回', '供应商', /供应商甲/, '付货款');
  await app.fillFields({ 金额: 500 });
  await app.tapButton('保存');
  await app.expectFigures({ 欠货款: '¥3,500.00' });
  await app.tapButtons('返回', '返回');
}

async function writeOffBag(app) {
  await app.tapTab('商品');
  await app.tapButtons(/^复合肥/, '报损 / 盘点');
  await app.fillFields({ 报损数量: 1, 原因: '破损' });
  await app.tapButton('保存');
  await app.expectFigures({ 库存: '17袋 43kg' });
  await app.tapButton('返回');
}

async function closeDay(app) {
  await app.tapTab('首页');
  await app.tapButton('日结');
  await app.expectFigures({ 收入: '¥1,226.50', 支出: '¥1,380.00' });
  await expect(app.getButton(/^微信.*-¥495.50/)).toBeVisible();
  await app.tapButton('点现金');
  await app.fillFields({ 开门时有: 200, 现在点到: 540 });
  await app.expectFigures({ 应有现金: '¥542.00', 少了: '¥2.00' });
}

async function readReports(app) {
  await app.tapButton('报表');
  await app.expectFigures({ 销售额: '¥2,106.50', 毛利: '¥500.00' });
  for (const row of [/客户欠款.*¥2,380.00/, /欠供应商.*¥3,500.00/, /库存金额.*¥3,088.50/])
    await expect(app.getButton(row)).toBeVisible();
  await app.tapButton('净利润');
  // The damaged bag cost ¥125, and the expense ¥60.
  await app.expectFigures({ 净利润: '¥315.00' });
}

test('a new shop trades for a day, and its books add up', async ({ server, openApp }) => {
  test.slow();
  const ownerAddress = `${randomUUID()}@example.com`;
  const app = await openApp(undefined, { hasServiceWorker: true });
  const secondApp = await openApp();
  await verifyEmailAddress(app, server, ownerAddress);
  await verifyEmailAddress(secondApp, server, `${randomUUID()}@example.com`);

  await test.step('create the shop', () => createShop(app));
  await test.step('enter products', () => enterProducts(app));
  await test.step('enter old debts', () => enterOldDebts(app));
  await test.step('take a delivery, partly on credit', () => takeDelivery(app));
  await test.step('invite a cashier', () => inviteCashier(app, secondApp));
  await test.step('the cashier sells for cash and WeChat', () => sellAsCashier(app, secondApp));
  await test.step('sell and restart while the server is stopped', () => sellOffline(app, server));
  await test.step('add a product and a customer in mid-bill', () => sellToNewCustomer(app));
  await test.step('correct a sale', () => correctSale(app));
  await test.step('take a return and a repayment', () => takeReturnAndRepayment(app));
  await test.step('pay an expense and the supplier', () => recordOutgoings(app));
  await test.step('write off a damaged bag', () => writeOffBag(app));
  await test.step('close the day', () => closeDay(app));
  await test.step('the owner reads the reports on the second device', async () => {
    await secondApp.expectFigures({ 销售额: '¥2,106.50' });
    await secondApp.tapTab('更多');
    await secondApp.tapButtons('设置', '退出登录', '退出登录');
    await verifyEmailAddress(secondApp, server, ownerAddress);
    await readReports(secondApp);
  });
});
