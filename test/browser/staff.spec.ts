import { buildInput, buildSale } from '../support/change-builders.ts';
import { toFen } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('an invited user joins with the permissions chosen for the invite', async ({
  server,
  owner,
  openApp,
}) => {
  const ownerApp = await openApp(owner, { path: '/staff' });
  await ownerApp.tapButton('邀请店员');
  await ownerApp.tapControl('switch', /^改价/);
  await ownerApp.tapButton('生成邀请码');
  const code = (await ownerApp.getFigure('邀请码').textContent()).slice(-6);
  await ownerApp.tapButton('返回');

  const staffApp = await openApp(await server.signIn());
  await staffApp.tapOption('我有邀请码');
  await staffApp.fillFields({ 邀请码: code.toLowerCase(), 您的称呼: '店员甲' });
  await staffApp.tapButton('加入店铺');

  await expect(staffApp.getControl('heading', '丰收农资')).toBeVisible();
  await expect(ownerApp.getButton('店员甲 开单、收还款 · 改价')).toBeVisible();
});

test("a grant, a revoke and a removal each reach the member's device", async ({
  server,
  owner,
  openApp,
}) => {
  await owner.saveInputs(buildSale((await owner.seedStock()).product, 12));
  const staff = await server.createStaff(owner);
  const staffApp = await openApp(staff);
  const ownerApp = await openApp(owner, { path: `/staff/${staff.userId}` });

  await ownerApp.tapControl('switch', /^看毛利/);
  await staffApp.expectFigures({ 毛利: '¥340.00' });

  await ownerApp.tapControl('switch', /^看毛利/);
  await expect(staffApp.getFigure('毛利')).toBeHidden();

  await ownerApp.tapButton('移出本店');
  await ownerApp.tapButton('移除');
  await expect(staffApp.getText('您已不是这家店的成员')).toBeVisible();
});

test('the owner accepts one refused sale and dismisses another', async ({
  server,
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  const staff = await server.createStaff(owner);
  await staff.pushInputs(buildSale(product, 2, toFen(70)), buildSale(product, 1, toFen(1)));
  const app = await openApp(owner, { path: '/held-changes' });

  await app.tapButton('入账');
  await app.tapButton('入账');
  await expect(app.getButton('不入账')).toHaveCount(1);
  await app.tapButton('不入账');
  await app.tapButton('不入账');

  await expect(app.getText('没有要处理的记录')).toBeVisible();
  await expect
    .poll(async () => (await owner.pullBooks()).sales)
    .toMatchObject([{ total: toFen(140), createdBy: staff.userId }]);
});

test('a refused change is listed with its reason, and can be retried or discarded', async ({
  server,
  owner,
  openApp,
}) => {
  const staff = await server.createStaff(owner, { manageCustomers: true });
  const setPermission = (manageCustomers) =>
    owner.saveInputs(
      buildInput('member.save', { userId: staff.userId, perms: { manageCustomers } }),
    );
  const app = await openApp(staff, { path: '/customers' });
  await app.page.route('**/changes', (route) => route.abort());
  for (const name of ['客户甲', '客户乙']) {
    await app.tapButton('添加客户');
    await app.fillFields({ 姓名: name });
    await app.tapButton('保存');
    await expect(app.getButton(new RegExp(`^${name}`))).toBeVisible();
  }
  await setPermission(false);
  await app.page.unrouteAll();

  await app.tapButton('有 2 条记录没能入账');
  await expect(app.getText('您没有这项权限，请找店主开通')).toHaveCount(2);
  await setPermission(true);
  await app.tapButton('重试');
  await expect(app.getButton('删掉')).toHaveCount(1);
  await expect(app.getText(/客户乙/)).toBeVisible();
  await app.tapButton('删掉');
  await expect(app.getButton('取消')).toBeVisible();
  await app.tapButton('删掉');

  await expect(app.getText('已全部同步')).toBeVisible();
  expect((await owner.pullBooks()).customers).toMatchObject([{ name: '客户甲' }]);
});
