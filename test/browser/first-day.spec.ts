import { randomUUID } from 'node:crypto';
import { verifyEmailAddress } from '../support/sign-in.ts';
import { addLooseQuantity, addPacks, chooseCustomer, openBill, tapGoods } from '../support/till.ts';
import { expect, test } from './fixtures.ts';

async function buyBags(app, count, yuan) {
  await app.tapButton('进货');
  await app.tapButton('选择供应商');
  await app.tapButton(/县农资公司/);
  await app.tapButton('选择商品');
  await app.tapButton(/复合肥/);
  await app.fillFields({ 数量: count, 进价: yuan });
  await app.tapButton('下一步');
  await app.tapOption('已付清');
  await app.tapButton('保存');
  await expect(app.getButton('作废')).toBeVisible();
  await app.tapButton('返回');
}

test('a new shop buys, sells on credit, works offline and shares its books', async ({
  server,
  openApp,
}) => {
  const contact = `${randomUUID()}@example.com`;
  const app = await openApp(undefined, { hasServiceWorker: true });

  await test.step('sign in and create the shop', async () => {
    await verifyEmailAddress(app, server, contact);
    await app.fillFields({ 店名: '丰收农资' });
    await app.tapButton('创建店铺');
    await app.expectFigures({ 销售额: '¥0.00' });
  });

  await test.step('add a product, a customer and a supplier', async () => {
    await app.tapTab('商品');
    await app.tapButton('添加商品');
    await app.tapControl('switch', '可以拆零卖');
    await app.fillFields({ 商品名称: '复合肥', 整件售价: 80, 每件含量: 25, 拆零售价: 4 });
    await app.tapButton('保存');
    await app.tapTab('客户');
    await app.tapButton('添加客户');
    await app.fillFields({ 姓名: '客户甲', 村: '东村' });
    await app.tapButton('保存');
    await app.tapTab('更多');
    await app.tapButton('供应商');
    await app.tapButton('添加供应商');
    await app.fillFields({ 供应商名称: '县农资公司' });
    await app.tapButton('保存');
    await expect(app.getButton(/县农资公司/)).toBeVisible();
    await app.tapButton('返回');
    await app.tapTab('首页');
  });

  await test.step('buy two batches and sell across them, partly on credit', async () => {
    await buyBags(app, 10, 50);
    await buyBags(app, 10, 60);
    await app.tapButton('开单');
    await addPacks(app, '复合肥', 12);
    await chooseCustomer(app, '客户甲');
    await openBill(app);
    await app.fillFields({ 实付: 500 });
    await app.tapButton('收 ¥500.00，赊 ¥460.00');
    await app.expectFigures({ 成本: '¥620.00', 毛利: '¥340.00' });
  });

  await test.step('sell 2.5 kg loose', async () => {
    await app.tapButton('再开一单');
    await addLooseQuantity(app, 2.5);
    await app.tapButton('收款');
    await app.expectFigures({ 成本: '¥6.00', 毛利: '¥4.00' });
    await app.tapButton('完成');
  });

  await test.step('take a repayment', async () => {
    await app.tapTab('客户');
    await app.tapButton(/客户甲/);
    await app.tapButton('收还款');
    await app.fillFields({ 金额: 150 });
    await app.tapButton('保存');
    await app.tapButton('完成');
    await expect(app.getButton(/还款.*-¥150.00.*余额 ¥310.00/)).toBeVisible();
    await app.tapButton('返回');
    await app.tapTab('首页');
    await app.expectFigures({ 销售额: '¥970.00', 毛利: '¥344.00' });
  });

  const secondApp = await openApp();
  await verifyEmailAddress(secondApp, server, contact);
  await expect(secondApp.getButton(/客户欠款.*¥310.00/)).toBeVisible();

  await test.step('sell and restart the app while the server is stopped', async () => {
    await app.page.evaluate(() => navigator.serviceWorker.ready);
    await server.stopListening();
    await app.tapButton('开单');
    await tapGoods(app, '复合肥');
    await app.tapButton('收款');
    await app.expectFigures({ 毛利: '¥20.00' });
    await app.openPath('/');
    await app.expectFigures({ 销售额: '¥1,050.00' });
    await expect(app.getText('离线 – 1 条记录等待同步')).toBeVisible();
  });

  await test.step('both devices agree once the server is back', async () => {
    await server.listen();
    for (const device of [app, secondApp])
      await device.expectFigures({ 销售额: '¥1,050.00', 毛利: '¥364.00' });
  });
});
