import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@books/ledger';
import { verifyEmailAddress } from '../support/sign-in.ts';
import { addPacks, tapGoods, TILL_OPTIONS } from '../support/till.ts';
import { expect, test } from './fixtures.ts';

test('1. Empty start: a new shop shows zeros and prompts to add', async ({ server, openApp }) => {
  const app = await openApp();

  await verifyEmailAddress(app, server, `${randomUUID()}@example.com`);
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
