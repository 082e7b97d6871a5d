import { BrowserApp } from '../support/browser-app.ts';
import {
  failNextCommit,
  fillDisk,
  freezeBeforeCommit,
  killBrowser,
} from '../support/device-faults.ts';
import {
  expectBillTotal,
  getGoodsRow,
  tapGoods,
  waitForReceipt,
  waitForSyncedDocument,
} from '../support/till.ts';
import { toFen } from '../support/units.ts';
import { expect, test as base } from './fixtures.ts';

const test = base.extend({
  /** Opens the New sale screen, always in the same browser profile. */
  async openTill({ owner, openApp }, use, testInfo) {
    await owner.seedStock();
    await use(() =>
      openApp(owner, { path: '/sales/new', profileDirectory: testInfo.outputPath('profile') }),
    );
  },
});

async function startOfflineBill(app) {
  await tapGoods(app, '复合肥');
  await expectBillTotal(app, '¥80.00');
  await app.page.context().setOffline(true);
}

const listSaleIds = async (user) => (await user.pullBooks()).sales.map((sale) => sale.id);

test('a sale survives the browser being killed as its receipt shows', async ({
  owner,
  openTill,
}) => {
  const app = await openTill();
  await startOfflineBill(app);
  await app.tapButton('收款');
  const saleId = await waitForReceipt(app);
  await killBrowser(app);
  expect(await listSaleIds(owner)).toEqual([]);

  await openTill();
  await expect.poll(() => listSaleIds(owner)).toEqual([saleId]);
});

test('a sale killed in mid-transaction is rolled back, and its bill is kept', async ({
  owner,
  openTill,
}) => {
  const killedApp = await openTill();
  await startOfflineBill(killedApp);
  const { frozen } = await freezeBeforeCommit(killedApp);
  await killedApp.tapButton('收款');
  await frozen;
  await killBrowser(killedApp);

  const app = await openTill();
  await expect(getGoodsRow(app, '复合肥')).toContainText('20');
  await app.tapButton('收款');
  expect(await waitForSyncedDocument(app, owner)).toMatchObject({ receiptNumber: '1-0001' });
});

test('on a full disk the bill stays on screen, and saves once there is room', async ({
  owner,
  openTill,
}) => {
  const app = await openTill();
  await startOfflineBill(app);
  const freeDisk = await fillDisk(app);
  await app.tapButton('收款');
  await expect(app.getText('没有保存成功')).toBeVisible();
  await expectBillTotal(app, '¥80.00');

  await freeDisk();
  await app.page.context().setOffline(false);
  await app.tapButton('收款');
  expect(await waitForSyncedDocument(app, owner)).toMatchObject({ receiptNumber: '1-0001' });
});

test('a sale whose commit fails halfway does not reach the books later', async ({
  owner,
  openTill,
}) => {
  const app = await openTill();
  await startOfflineBill(app);
  await failNextCommit(app);
  await app.tapButton('收款');
  await expect(app.getText('没有保存成功')).toBeVisible();

  await app.page.context().setOffline(false);
  await tapGoods(app, '复合肥');
  await app.tapButton('收款');
  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    total: toFen(160),
    receiptNumber: '1-0001',
  });
});

test('a second tab says so, and takes over once the first is closed', async ({ openTill }) => {
  const firstTab = await openTill();
  await expect(getGoodsRow(firstTab, '复合肥')).toBeVisible();
  const secondTab = new BrowserApp(await firstTab.page.context().newPage(), firstTab.url);
  await secondTab.openPath('/sales/new');
  await expect(secondTab.getText('账本已在另一个标签页打开')).toBeVisible();

  await firstTab.page.close();
  await secondTab.tapButton('重试');
  await expect(getGoodsRow(secondTab, '复合肥')).toBeVisible();
  expect(secondTab.problems).toEqual([]);
});

test("an unsent sale outlasts more users than SQLite's file pool holds", async ({
  server,
  owner,
  openTill,
}) => {
  const app = await openTill();
  async function switchUser({ session }) {
    await app.page.evaluate(
      (state) => localStorage.setItem('session', JSON.stringify({ state, version: 0 })),
      { session },
    );
    await app.page.goto('about:blank');
    await app.page.context().setOffline(false);
    await app.openPath('/sales/new');
  }
  await startOfflineBill(app);
  await app.tapButton('收款');
  const saleId = await waitForReceipt(app);

  for (let staffCount = 0; staffCount < 3; staffCount++) {
    await switchUser(await server.createStaff(owner));
    await expect(getGoodsRow(app, '复合肥')).toContainText('20');
  }
  expect(await listSaleIds(owner)).toEqual([]);

  await switchUser(owner);
  await expect.poll(() => listSaleIds(owner)).toEqual([saleId]);
});
