import { DAY_MS } from '@books/ledger';
import { buildSale } from '../support/change-builders.ts';
import { addPacks, TILL_OPTIONS } from '../support/till.ts';
import { toFen } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('without viewCost, a short sale’s profit is pending and then an estimate', async ({
  server,
  owner,
  openApp,
}) => {
  await owner.seedStock();
  const app = await openApp(await server.createStaff(owner, { viewProfit: true }), TILL_OPTIONS);
  await addPacks(app, '复合肥', 21);

  await app.page.context().setOffline(true);
  await app.tapButton('收款');
  await app.tapButton('单据详情');
  await expect(app.getText('成本和毛利在同步后显示。')).toBeVisible();
  await app.page.context().setOffline(false);

  await app.expectFigures({ 成本: '¥1,160.00', '毛利（暂估）': '¥520.00' });
});

test('the journal is narrowed by receipt number and by period', async ({ owner, openApp }) => {
  const { product } = await owner.seedStock();
  const oldSaleFields = { at: Date.now() - 40 * DAY_MS, receiptNumber: '7-0042' };
  await owner.saveInputs(buildSale(product, 2, toFen(80), oldSaleFields), buildSale(product, 1));
  const app = await openApp(owner, { path: '/sales' });
  const rows = app.getButton(/^散客/);
  await expect(rows).toHaveCount(2);

  await app.getControl('searchbox').fill('0042');
  await expect(rows).toHaveText([/¥160.00/]);
  await app.getControl('searchbox').clear();

  await app.tapButton('按日期');
  await expect(rows).toHaveText([/¥80.00/]);
});
