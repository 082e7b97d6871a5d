import { readFile } from 'node:fs/promises';
import { getPrintedPage } from '../support/printed-page.ts';
import { seedDebtor } from '../support/seed-debtor.ts';
import { expect, test } from './fixtures.ts';

async function seedVillages(owner) {
  await seedDebtor(owner, 100, {
    name: '客户甲',
    village: '东村',
    ageInDays: 400,
    phone: '138 0013 8000 儿子',
  });
  await seedDebtor(owner, 300, { name: '客户乙', village: '东村', ageInDays: 10 });
  await seedDebtor(owner, 200, { name: '客户丙', village: '西村', ageInDays: 90 });
}

async function downloadSharedFile(app, optionName) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.tapButton('分享');
  await app.tapButton(optionName);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'latin1'),
  };
}

test('the collection list sorts, filters by village and prints', async ({ owner, openApp }) => {
  await seedVillages(owner);
  const app = await openApp(owner, { path: '/customers' });
  await app.tapButton('催收');
  const rows = app.getButton(/^客户.*¥/);

  await expect(rows).toHaveText([/客户乙/, /客户丙/, /客户甲/]);
  await app.tapOption('东村');
  await app.expectFigures({ '2 户共欠': '¥400.00' });
  await expect(app.getText('欠了 400 天')).toBeVisible();

  await app.tapOption('欠得久');
  await app.tapButton('打印清单');
  await expect(getPrintedPage(app).locator('tbody tr')).toHaveText([/客户甲/, /客户乙/, /¥400.00/]);
});

test('a debtor is reminded of the due date, and called', async ({ owner, openApp }) => {
  await seedVillages(owner);
  const app = await openApp(owner, {
    path: '/collections',
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await app.tapButton('提醒客户甲');
  await app.page.getByLabel('约定还款日').fill('2099-10-01');
  await app.tapButton('发送提醒');
  await expect(app.getText('2099-10-01 到期')).toBeVisible();
  await expect
    .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/客户甲.*丰收农资.*¥100.00.*2099-10-01/s);

  // Cancelling the navigation keeps Chromium from starting the machine's own dialler.
  await app.page.evaluate(() =>
    navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      window.openedUrl = event.destination.url;
    }),
  );
  await app.tapButton('给客户甲打电话');
  await expect.poll(() => app.page.evaluate(() => window.openedUrl)).toBe('tel:13800138000');
});

test('a village’s statements and IOUs print in one job each', async ({ owner, openApp }) => {
  await seedVillages(owner);
  const app = await openApp(owner, { path: '/collections' });
  const slips = getPrintedPage(app).locator('article');

  await app.tapButton('整村打单');
  await app.tapButton('打印 2 份');
  await expect(slips).toHaveText([
    /对账单.*客户乙.*复合肥/s,
    /对账单.*客户甲.*期初结欠\s*¥100.00/s,
  ]);

  await app.tapOption('欠条');
  await app.tapButton('打印 2 份');
  await expect(slips).toHaveText([/客户乙.*叁佰元整/s, /客户甲.*壹佰元整/s]);
});

test('a statement is shared as a picture and a workbook, and dated when offline', async ({
  server,
  owner,
  openApp,
}) => {
  const customer = await seedDebtor(owner, 200);
  const app = await openApp(owner, { path: `/customers/${customer.id}` });
  await app.tapButton('对账单');
  await app.expectFigures({ 期初结欠: '¥0.00', 期末结欠: '¥200.00' });

  const workbook = await downloadSharedFile(app, '导出 Excel');
  expect(workbook.name).toMatch(/^对账单_客户甲_.*\.xlsx$/);
  expect(workbook.content).toContain('xl/worksheets/sheet1.xml');
  const image = await downloadSharedFile(app, '分享图片');
  expect(image.content).toMatch(/^.PNG/);

  await test.step('offline, the statement and the IOU say when the device last synced', async () => {
    const footnote = app.getText(/离线开具。本机上次同步于 \d{4}-/);
    await expect(footnote).toBeHidden();
    await server.stopListening();
    await expect(footnote).toBeVisible();
    await app.tapButton('返回');
    await app.tapButton('欠条');
    await expect(app.getText(/贰佰元整/)).toBeVisible();
    await expect(footnote).toBeVisible();
    await server.listen();
  });
});
