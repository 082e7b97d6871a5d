import { addDays, DAY_MS, DEFAULT_UTC_OFFSET_MINUTES, getShopDate } from '@books/ledger';
import { decodeCursor } from '../../apps/server/src/sync/cursor.ts';
import { buildInput, buildProduct, buildSale } from '../support/change-builders.ts';
import { toFen, toQty } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

const getDateFromToday = (dayCount) =>
  addDays(getShopDate(Date.now(), DEFAULT_UTC_OFFSET_MINUTES), dayCount);

test('an empty Home guides through the first day until every step is done', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await app.expectFigures({ 销售额: '¥0.00', 毛利: '¥0.00', 毛利率: '—', 单数: '0' });
  await expect(app.getButton('添加第一个商品')).toBeVisible();

  await app.tapButton(/录入商品/);
  await expect(app.page).toHaveURL(/products\/edit/);
  await app.tapButton('返回');

  const { product } = await owner.seedStock();
  await expect(app.getText('开张准备 3/4')).toBeVisible();

  await owner.saveInputs(buildSale(product, 12));
  await app.expectFigures({ 销售额: '¥960.00', 毛利: '¥340.00', 毛利率: '35.4%', 单数: '1' });
  await expect(app.getText(/开张准备/)).toBeHidden();
});

test("Home's figures and chart follow the user's choices", async ({ owner, openApp }) => {
  const { product } = await owner.seedStock();
  await owner.saveInputs(
    buildSale(product, 2, toFen(40), { at: Date.now() - 29 * DAY_MS }),
    buildSale(product, 1),
  );
  const app = await openApp(owner);
  await app.expectFigures({ 销售额: '¥80.00', 当日销售: '¥80.00', 当日毛利: '¥30.00' });

  await test.step('a tap on the first bar shows that day, which made a loss', async () => {
    await app.getControl('img', '销售走势图').click({ position: { x: 46, y: 60 } });
    await app.expectFigures({ 当日销售: '¥80.00', 当日毛利: '-¥20.00' });
  });

  await test.step('a custom range that ends before it starts is refused', async () => {
    await app.tapOption('自选');
    await app.fillFields({ 结束日期: getDateFromToday(-1) });
    await expect(app.getText('结束日期不能早于开始日期')).toBeVisible();
    await expect(app.getButton('查看这段时间')).toBeDisabled();
  });

  await test.step('a custom range sums its days', async () => {
    await app.fillFields({ 开始日期: getDateFromToday(-29), 结束日期: getDateFromToday(0) });
    await app.tapButton('查看这段时间');
    await app.expectFigures({ 销售额: '¥160.00', 毛利: '¥10.00', 单数: '2' });
  });

  await test.step('one tap hides every profit', async () => {
    await app.tapButton('隐藏毛利');
    await expect(app.getText(/毛利/)).toHaveCount(0);
  });
});

test('Home lists what needs attention', async ({ server, owner, openApp }) => {
  const { product, customer, supplier } = await owner.seedStock({ lowStock: toQty(50) });
  const [seed] = await owner.saveInputs(buildProduct({ name: '玉米种' }));
  const expiredLine = {
    productId: seed.id,
    packs: 3,
    packCost: 100,
    expiresOn: getDateFromToday(-1),
  };
  await owner.saveInputs(
    buildInput('purchase.post', { supplierId: supplier.id, lines: [expiredLine], paid: 0 }),
    buildSale(product, 21, toFen(80), { customerId: customer.id, paid: 0 }),
  );
  const staff = await (await server.signIn()).joinShop(await owner.createInvite({}));
  await staff.pushInputs(buildSale(product, 1, toFen(70)));

  const app = await openApp(owner);

  await expect(app.getText(/毛利含估算/)).toBeVisible();
  await expect(app.getButton(/客户欠款 共 1 户 ¥1,680.00/)).toBeVisible();
  await expect(app.getButton(/复合肥 -1袋/)).toBeVisible();
  await expect(app.getButton(/玉米种 已过期/)).toBeVisible();
  await app.tapButton(/1 笔单据等您处理/);
  await expect(app.page).toHaveURL(/held-changes/);
});

test('totals say that they are incomplete until history has downloaded', async ({
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  await owner.saveInputs(buildSale(product, 1));
  const historyRelease = Promise.withResolvers();
  // The health check gives the page its origin without starting the app before the route is set.
  const app = await openApp(owner, { path: '/health', serviceWorkers: 'block' });
  await app.page.route(/changes\?/, async (route) => {
    const since = new URL(route.request().url()).searchParams.get('since');
    if (decodeCursor(since)?.download?.phase === 'history') await historyRelease.promise;
    await route.continue();
  });
  await app.openPath('/');

  await expect(app.getText(/合计暂不完整/)).toBeVisible();
  await app.tapButton('报表');
  await expect(app.getButton('导出')).toBeVisible();
  await expect(app.getText(/合计暂不完整/)).toBeVisible();

  historyRelease.resolve();

  await expect(app.getText(/合计暂不完整/)).toBeHidden();
  await app.expectFigures({ 销售额: '¥80.00' });
});
