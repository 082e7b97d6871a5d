import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@books/ledger';
import {
  buildProduct,
  buildPurchase,
  buildSale,
  buildSupplier,
} from '../support/change-builders.ts';
import { signInWithCode } from '../support/sign-in.ts';
import { getRelativeDate } from '../support/stock-builders.ts';
import {
  addLooseQuantity,
  addPacks,
  buildPromotion,
  chooseCustomer,
  expectBillTotal,
  getGoodsRow,
  openBill,
  openLine,
  tapGoods,
  TILL_OPTIONS,
  waitForSyncedDocument,
} from '../support/till.ts';
import { toFen } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

/** Checks a product screen's batch rows, each given as its quantity left and cost. */
async function expectBatches(app, expectedRows) {
  const section = app.getControl('heading', /批次/).locator('../..');
  const listRows = async () => (await section.textContent()).match(/\d+袋¥[\d.]+/g);
  await expect.poll(listRows).toEqual(expectedRows);
}

test('1. Empty start: a new shop shows zeros and prompts to add', async ({ server, openApp }) => {
  const app = await openApp();

  await signInWithCode(app, server, `${randomUUID()}@example.com`);
  await app.fillFields({ 店名: '丰收农资' });
  await app.tapButton('创建店铺');

  await app.expectFigures({ 销售额: '¥0.00', 毛利: '¥0.00', 单数: '0' });
  await expect(app.getButton(/客户欠款/)).toContainText('¥0.00');
  await expect(app.getButton(/添加第一个商品/)).toBeVisible();
  for (const [tab, emptyTitle, prompt] of [
    ['商品', '还没有商品', '添加商品'],
    ['客户', '还没有客户', '添加客户'],
    ['流水', '还没有销售记录', '开单'],
  ]) {
    await app.tapTab(tab);
    await expect(app.getText(emptyTitle)).toBeVisible();
    await expect(app.getButton(prompt).last()).toBeVisible();
  }
});

test('2. FIFO profit: 12 bags at ¥80 cost ¥620 and leave 8 of batch B', async ({
  owner,
  openApp,
}) => {
  await owner.seedStock();
  const app = await openApp(owner, TILL_OPTIONS);

  await addPacks(app, '复合肥', 12);
  await app.tapButton('收款');

  await app.tapButton('单据详情');
  await app.expectFigures({ 合计: '¥960.00', 成本: '¥620.00', 毛利: '¥340.00' });
  await app.tapButton(/^复合肥/);
  await expectBatches(app, ['8袋¥60.00']);
});

test('3. Loose sale: 5 kg from two 25 kg bags leaves 1 bag 20 kg', async ({ owner, openApp }) => {
  const [product, supplier] = await owner.saveInputs(
    buildProduct({ perPack: 25 }),
    buildSupplier(),
  );
  await owner.saveInputs(buildPurchase(product, 2, toFen(50), { supplierId: supplier.id }));
  const app = await openApp(owner, TILL_OPTIONS);

  await addLooseQuantity(app, 5);
  await app.tapButton('收款');
  await app.tapButton('完成');

  await app.tapTab('商品');
  await expect(app.getButton(/^复合肥/)).toContainText('库存 1袋 20kg');
});

test('4. Loose sale blocked: the loose unit is not offered when it is off', async ({
  owner,
  openApp,
}) => {
  await owner.seedStock({ looseAllowed: false });
  const app = await openApp(owner, TILL_OPTIONS);

  await expect(getGoodsRow(app, '复合肥')).toBeVisible();
  await expect(app.getButton('拆零')).toHaveCount(0);

  await tapGoods(app, '复合肥');
  await openLine(app, '复合肥');
  await expect(app.getField('数量')).toBeVisible();
  await expect(app.getControl('radio', 'kg')).toHaveCount(0);
});

test('5. Credit sale: ¥300 with ¥100 paid adds ¥200 and a ledger row', async ({
  owner,
  openApp,
}) => {
  await owner.seedStock({ packPrice: toFen(100) });
  const app = await openApp(owner, TILL_OPTIONS);

  await addPacks(app, '复合肥', 3);
  await chooseCustomer(app, '客户甲');
  await openBill(app);
  await app.fillFields({ 实付: 100 });
  await app.tapButton('收 ¥100.00，赊 ¥200.00');
  await app.tapButton('完成');

  await app.tapTab('客户');
  await app.tapButton('客户甲 ¥200.00 欠款');
  await expect(app.getButton(/\+¥200.00 余额 ¥200.00 复合肥/)).toBeVisible();
});

test('6. Repayment: ¥150 against ¥200 leaves a running balance of ¥50', async ({
  owner,
  openApp,
}) => {
  const { product, customer } = await owner.seedStock();
  await owner.saveInputs(buildSale(product, 2, toFen(100), { customerId: customer.id, paid: 0 }));
  const app = await openApp(owner, { path: '/customers' });

  await app.tapButton(/^客户甲/);
  await app.tapButton('收还款');
  await app.fillFields({ 金额: 150 });
  await app.tapButton('保存');
  await app.tapButton('完成');

  await expect(app.getButton(/^还款 .* -¥150.00 余额 ¥50.00/)).toBeVisible();
  await expect(app.getButton(/^销售单 .* \+¥200.00 余额 ¥200.00/)).toBeVisible();
  await app.expectFigures({ 欠款: '¥50.00' });
});

test('7. Void sale: both batches are restored and the profit leaves Home', async ({
  owner,
  openApp,
}) => {
  await owner.saveInputs(buildSale((await owner.seedStock()).product, 12));
  const app = await openApp(owner);
  await app.expectFigures({ 毛利: '¥340.00' });

  await app.tapTab('流水');
  await app.tapButton(/^散客/);
  await app.tapButton('作废');
  await app.tapButton('确认作废');

  await app.tapButton(/^复合肥/);
  await expectBatches(app, ['10袋¥50.00', '10袋¥60.00']);
  await app.openPath('/');
  await app.expectFigures({ 销售额: '¥0.00', 毛利: '¥0.00' });
});

test('8. Promotion dates: a ¥70 promotion that ended yesterday leaves ¥80', async ({
  owner,
  openApp,
}) => {
  const [ended, running] = await owner.saveInputs(buildProduct(), buildProduct({ name: '尿素' }));
  await owner.saveInputs(
    buildPromotion(ended, toFen(70), getRelativeDate(-1)),
    buildPromotion(running, toFen(70), getRelativeDate(1)),
  );
  const app = await openApp(owner, TILL_OPTIONS);
  await expect(getGoodsRow(app, '尿素')).toContainText('¥70.00');

  await tapGoods(app, '复合肥');

  await expectBillTotal(app, '¥80.00');
});

test('9. Staff without profit permission: sales show, and no profit or cost', async ({
  server,
  owner,
  openApp,
}) => {
  await owner.seedStock();
  const ownerApp = await openApp(owner, TILL_OPTIONS);
  const staff = await server.createStaff(owner, { viewProfit: false });
  const app = await openApp(staff);
  const expectNoProfitOrCost = () =>
    expect(app.getText(/毛利|成本|进价|库存金额|¥(340|620|480|60)\.00/)).toHaveCount(0);

  await addPacks(ownerApp, '复合肥', 12);
  await ownerApp.tapButton('收款');
  await ownerApp.expectFigures({ 毛利: '¥340.00' });

  await app.expectFigures({ 销售额: '¥960.00' });
  await expectNoProfitOrCost();
  await app.tapTab('商品');
  await expect(app.getButton(/^复合肥/)).toContainText('库存 8袋');
  await expectNoProfitOrCost();
  await app.tapTab('流水');
  await app.tapButton(/^散客/);
  await app.expectFigures({ 合计: '¥960.00' });
  await expectNoProfitOrCost();
  await app.tapButton(/^复合肥/);
  await expect(app.getText('供应商甲').first()).toBeVisible();
  await expectNoProfitOrCost();
  expect(JSON.stringify(await staff.pullBooks())).not.toMatch(
    /"(\w*cost\w*|profit|stockValue)":\d/i,
  );
});

test('10. Offline sync: a sale reaches the owner within a minute of reconnecting', async ({
  server,
  owner,
  openApp,
}) => {
  await owner.seedStock();
  const ownerApp = await openApp(owner, { path: '/sales' });
  const staffApp = await openApp(await server.createStaff(owner), TILL_OPTIONS);
  await tapGoods(staffApp, '复合肥');

  await staffApp.page.context().setOffline(true);
  await staffApp.tapButton('收款');
  await expect(staffApp.getText('离线 – 1 条记录等待同步')).toBeVisible();
  await expect(ownerApp.getText('还没有销售记录')).toBeVisible();
  await staffApp.page.context().setOffline(false);

  await expect(ownerApp.getButton(/¥80.00 现金 复合肥 1袋/)).toBeVisible({ timeout: MINUTE_MS });
});

test('11. Invite expiry: a code older than 72 hours is rejected', async ({
  server,
  owner,
  openApp,
}) => {
  const ownerApp = await openApp(owner, { path: '/staff/invite' });
  await ownerApp.tapButton('生成邀请码');
  const code = (await ownerApp.getFigure('邀请码').textContent()).slice(-6);
  server.clockOffset = 72 * HOUR_MS + MINUTE_MS;
  const app = await openApp(await server.signIn(), { preferences: { language: 'en' } });

  await app.tapOption('I have an invite');
  await app.fillFields({ 'Invite code': code, 'Your name': '店员甲' });
  await app.tapButton('Join shop');

  await expect(app.getControl('alert')).toHaveText('Invite code invalid or expired');
});

test('12. Walk-in payment: less than the total cannot be saved', async ({ owner, openApp }) => {
  await owner.seedStock();
  const app = await openApp(owner, TILL_OPTIONS);
  await tapGoods(app, '复合肥');
  await openBill(app);
  await expect(app.getField('实付')).toHaveValue('80');

  await app.fillFields({ 实付: 79.99 });
  await app.tapButton('收款');

  await expect(app.getControl('alert')).toHaveText([/散客须付清/, /散客须付清/]);
  await app.fillFields({ 实付: 80 });
  await app.tapButton('收款');
  await waitForSyncedDocument(app, owner);
  expect((await owner.pullBooks()).sales).toMatchObject([{ paid: toFen(80) }]);
});
