import { MINUTE_MS } from '@books/ledger';
import { expect, test } from './fixtures.ts';

const PHONE_NUMBER = '13800138000';

test('a user who mistypes their number and their code still signs in', async ({
  server,
  openApp,
}) => {
  const app = await openApp();
  await app.page.clock.install();
  async function requestCode(phoneNumber) {
    await app.fillFields({ 手机号: phoneNumber });
    await app.tapButton('获取验证码');
  }

  await test.step('a short number is refused', async () => {
    await requestCode('1380013');
    await expect(app.getControl('alert')).toContainText('正确的手机号');
  });

  await test.step('a wrong number is changed', async () => {
    await requestCode('13800138001');
    await app.tapButton('换一个');
    await expect(app.getField('手机号')).toHaveValue('13800138001');
    await requestCode(PHONE_NUMBER);
  });

  await test.step('a wrong code is refused, and a new one is offered after a minute', async () => {
    await app.fillFields({ '6 位验证码': 123 });
    await app.tapButton('登录');
    await expect(app.getControl('alert')).toHaveText('验证码错误或已过期');
    await expect(app.getButton('重新获取验证码')).toBeHidden();
    await app.page.clock.fastForward(MINUTE_MS);
    await app.tapButton('重新获取验证码');
    await expect(app.getField('6 位验证码')).toBeEmpty();
  });

  await app.fillFields({ '6 位验证码': server.codes.get(`+86${PHONE_NUMBER}`) });
  await expect(app.getText(`当前账号 ${PHONE_NUMBER}`)).toBeVisible();
});
