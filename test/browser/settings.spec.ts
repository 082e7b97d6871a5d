import { randomUUID } from 'node:crypto';
import { verifyEmailAddress } from '../support/sign-in.ts';
import { expect, test } from './fixtures.ts';

test('the owner renames the shop', async ({ owner, openApp }) => {
  const app = await openApp(owner, { path: '/settings' });
  await app.tapButton(/店铺信息/);
  await app.fillFields({ 店名: '河西农资' });
  await app.tapButton('保存');

  await expect.poll(() => owner.request('/shops')).toMatchObject({ shops: [{ name: '河西农资' }] });
});

test('a change of language reaches open screens and survives a restart', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner, { path: '/more' });
  await app.tapButton('设置');
  await app.tapOption('English');
  await app.tapButton('Back');
  await expect(app.getButton('Settings')).toBeVisible();

  await app.openPath('/more');
  await expect(app.getButton('Settings')).toBeVisible();
});

test('a user in two shops switches between them', async ({ owner, openApp }) => {
  await owner.createShop('河西农资');
  const app = await openApp(owner, { path: '/settings' });
  await app.tapButton('切换或添加店铺');
  await app.tapButton(/丰收农资/);
  await expect(app.getControl('heading', '丰收农资')).toBeVisible();

  await test.step('going back from the list keeps the shop', async () => {
    await app.tapTab('更多');
    await app.tapButton('设置');
    await app.tapButton('切换或添加店铺');
    await expect(app.getButton(/丰收农资 当前/)).toBeVisible();
    await app.tapButton('返回');
    await expect(app.getControl('heading', '丰收农资')).toBeVisible();
  });
});

test('a lost device is signed out from another', async ({ server, owner, openApp }) => {
  const lostApp = await openApp(await server.signIn(owner.contact));
  const app = await openApp(owner, { path: '/settings/account' });
  await app.tapButton('退出该设备');
  await app.tapButton('退出该设备');

  await expect(app.getButton('退出该设备')).toBeHidden();
  await lostApp.openPath('/');
  await expect(lostApp.getButton('获取验证码')).toBeVisible();
});

test('a user changes their e-mail address', async ({ server, owner, openApp }) => {
  const contact = `${randomUUID()}@example.com`;
  const app = await openApp(owner, { path: '/settings/account' });
  await app.tapButton(/邮箱/);
  await verifyEmailAddress(app, server, contact);

  await expect(app.getButton(`邮箱 ${contact}`)).toBeVisible();
});

test('signing out revokes the session on the server', async ({ owner, openApp }) => {
  const app = await openApp(owner, { path: '/settings' });
  await app.tapButton('退出登录');
  await app.tapButton('退出登录');

  await expect(app.getButton('获取验证码')).toBeVisible();
  await expect.poll(() => owner.request('/shops').catch((error) => error.status)).toBe(401);
});
