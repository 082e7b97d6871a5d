import { expect } from '@playwright/test';

/** Signs a BrowserApp in through the UI, with the code that the TestServer captured. */
export async function signInWithCode(app, server, contact) {
  await app.fillFields({ 手机号或邮箱: contact });
  await app.tapButton('获取验证码');
  await expect(app.getField('6 位验证码')).toBeVisible();
  await app.fillFields({ '6 位验证码': server.codes.get(contact) });
  await app.tapButton('登录');
}
