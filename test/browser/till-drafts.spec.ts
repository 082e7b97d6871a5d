import { DEFAULT_UTC_OFFSET_MINUTES, getShopDate } from '@books/ledger';
import { buildSale } from '../support/change-builders.ts';
import { getRelativeDate } from '../support/stock-builders.ts';
import {
  addLooseQuantity,
  addPacks,
  chooseCustomer,
  editLine,
  expectBillTotal,
  openBill,
  tapGoods,
  TILL_OPTIONS,
  waitForSyncedDocument,
} from '../support/till.ts';
import { toFen, toQty } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('every part of a half-entered bill survives a restart and is saved', async ({
  owner,
  openApp,
}) => {
  const { customer } = await owner.seedStock();
  const app = await openApp(owner, TILL_OPTIONS);

  await test.step('enter packs, loose goods, a gift and a discount', async () => {
    await addLooseQuantity(app, '２.５');
    await tapGoods(app, '复合肥');
    await editLine(app, '复合肥', { 数量: 3, 单价: 78 });
    await chooseCustomer(app, '客户甲');
    await openBill(app);
    await app.tapButton('送赠品');
    await app.tapButton(/^复合肥/);
    await app.tapButton('优惠');
    await app.fillFields({ 优惠金额: 4 });
    await app.tapButton('完成');
  });

  await test.step('enter a note, a date and a split part payment', async () => {
    await app.tapButton('备注等');
    await app.fillFields({ 备注: '送到地头', 取货人: '客户乙' });
    await app.tapControl('checkbox', '昨天');
    await app.tapButton('完成');
    await app.tapOption('支付宝');
    await app.tapControl('checkbox', '组合付款');
    await app.tapControl('checkbox', '找零');
    await app.fillFields({ 实付: 200, 其中现金: 83, 收到现金: 100 });
  });

  await test.step('leave, see that the bill is stored, and restart', async () => {
    await app.tapButton('关闭');
    await app.tapButton('返回');
    await app.tapButton('开单');
    await openBill(app);
    await app.expectFigures({ 应找零: '¥17.00' });
    await app.openPath('/sales/new');
  });

  await app.tapButton('收 ¥200.00，赊 ¥40.00');
  const sale = await waitForSyncedDocument(app, owner);
  expect(getShopDate(sale.at, DEFAULT_UTC_OFFSET_MINUTES)).toBe(getRelativeDate(-1));
  expect(sale).toMatchObject({
    customerId: customer.id,
    lines: [
      { unit: 'loose', qty: toQty(2.5), amount: toFen(10) },
      { unit: 'pack', qty: toQty(75), price: toFen(78) },
      { unit: 'pack', price: 0, cost: toFen(50) },
    ],
    discount: toFen(4),
    paid: toFen(200),
    channel: 'alipay',
    secondPayment: { method: 'cash', amount: toFen(83) },
    note: '送到地头',
    collectedBy: '客户乙',
  });
});

test('a parked bill waits while the next customer is served', async ({ owner, openApp }) => {
  await owner.seedStock({ packPrice: toFen(80.5) });
  const app = await openApp(owner, TILL_OPTIONS);
  await addPacks(app, '复合肥', 4);
  await chooseCustomer(app, '客户甲');
  await app.tapButton('挂单');

  await tapGoods(app, '复合肥');
  await app.tapControl('checkbox', '抹零');
  await app.tapOption('微信');
  await app.tapButton('收款');
  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    total: toFen(80),
    channel: 'wechat',
  });

  await app.openPath('/sales/new');
  await expectBillTotal(app, '¥0.00');
  await app.tapButton('取单 (1)');
  await app.tapButton(/客户甲 复合肥 4袋/);
  await expectBillTotal(app, '¥322.00');
});

test('correcting a sale leaves the half-entered bill alone', async ({ owner, openApp }) => {
  const { product, customer } = await owner.seedStock();
  const [mistake] = await owner.saveInputs(
    buildSale(product, 20, toFen(75), { customerId: customer.id, paid: 0 }),
  );
  const app = await openApp(owner, TILL_OPTIONS);
  await tapGoods(app, '复合肥');
  await app.tapButton('返回');

  await app.tapTab('流水');
  await app.getControl('searchbox').fill('khj');
  await app.tapButton(/客户甲/);
  await app.tapButton('更正');
  await editLine(app, '复合肥', { 数量: 2 });
  await app.tapButton('赊账');
  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    replaces: mistake.id,
    total: toFen(150),
    paid: 0,
  });

  await app.tapButton('完成');
  await app.tapTab('首页');
  await app.tapButton('开单');
  await expectBillTotal(app, '¥80.00');
});
