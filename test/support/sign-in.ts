import { expect } from '@playwright/test';

/** Proves an address through the UI, with the code that the TestServer captured. */
export async function verifyEmailAddress(app, server, address) {
  await app.tapOption('用邮箱');
  await app.fillFields({ 邮箱: address });
  await app.tapButton('获取验证码');
  await expect(app.getField('6 位验证码')).toBeVisible();
  await app.fillFields({ '6 位验证码': server.codes.get(address) });
}
